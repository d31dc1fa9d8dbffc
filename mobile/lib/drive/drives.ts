import { initialDrive, step, type Alert, type DriveEvent, type EventOf } from '@tla/core';
import { recordTrip } from '@/lib/stores';
import type { PositionSource } from './positionSource';

type StandingEvent = EventOf<'city' | 'settings' | 'alerts' | 'network'>;

/** The latest of each event that holds until replaced. A new drive starts from these. */
const standing = new Map<StandingEvent['type'], StandingEvent>();

const freshState = () => [...standing.values()].reduce(step, initialDrive);

/** One vehicle: its state in the core, and where its fixes come from. */
function newDrive() {
  const pushed: Alert[] = [];
  const withPushed = (event: DriveEvent): DriveEvent =>
    event.type === 'alerts' && pushed.length > 0
      ? { ...event, answer: { ...event.answer, items: [...event.answer.items, ...pushed] } }
      : event;

  const drive = {
    state: freshState(),
    positions: null as PositionSource | null,
    feed(event: DriveEvent) {
      drive.state = step(drive.state, withPushed(event));
    },
    addAlert(alert: Alert) {
      pushed.push(alert);
      const alerts = standing.get('alerts');
      if (alerts) drive.feed(alerts);
    },
  };
  return drive;
}

export type Drive = ReturnType<typeof newDrive>;

/** The demo has a state of its own, so that nothing simulated can leak into a real trip. */
export const drives: { real: Drive; demo: Drive | null } = { real: newDrive(), demo: null };

export const shownDrive = () => drives.demo ?? drives.real;

export function feedAll(event: DriveEvent) {
  drives.real.feed(event);
  drives.demo?.feed(event);
}

export function feedStanding(event: StandingEvent) {
  standing.set(event.type, event);
  feedAll(event);
}

function closeTrip(drive: Drive | null) {
  const trip = drive?.state.guidance.trip;
  if (trip) recordTrip(trip, true);
}

export function restartRealDrive() {
  closeTrip(drives.real);
  drives.real.state = freshState();
}

export function openDemo() {
  restartRealDrive();
  return (drives.demo = newDrive());
}

export function closeDemo() {
  closeTrip(drives.demo);
  drives.demo = null;
}
