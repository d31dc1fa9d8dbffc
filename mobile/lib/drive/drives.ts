import {
  initialDrive,
  mountToSave,
  step,
  type Alert,
  type DriveEvent,
  type EventOf,
  type Mount,
} from '@tla/core';
import { now } from '@/lib/device/clock';
import { deleteSharedFile } from '@/lib/device/shareFile';
import { loadMount, recordTrip, savedMount, saveMount } from '@/lib/stores';
import { driveLog, isDriving, type DriveLog } from './driveLog';
import type { PositionSource } from './positionSource';

type StandingEvent = EventOf<'city' | 'settings' | 'clock' | 'alerts' | 'network'>;

/** The latest of each event that holds until replaced. A new drive starts from these. */
const standing = new Map<StandingEvent['type'], StandingEvent>();

const mountEvents = (mount: Mount | null): DriveEvent[] =>
  mount ? [{ type: 'mount', at: now(), ...mount }] : [];

const inForce = (mount: Mount | null) => [...standing.values(), ...mountEvents(mount)];

const freshState = () => inForce(savedMount()).reduce(step, initialDrive);

/** It outlasts its drive, so that a driver can park, leave the app and still report. */
let lastDriven: DriveLog | null = null;

/** One vehicle: its state in the core, what that was fed, and where its fixes come from. */
function newDrive() {
  const pushed: Alert[] = [];
  const withPushed = (event: DriveEvent): DriveEvent =>
    event.type === 'alerts' && pushed.length > 0
      ? { ...event, answer: { ...event.answer, items: [...event.answer.items, ...pushed] } }
      : event;

  // Not the guidance's mount, which a new drive lacks until its first tick.
  const newLog = (): DriveLog => driveLog(() => inForce(mountToSave(drive.state.tracking)));

  const drive = {
    state: freshState(),
    log: newLog(),
    positions: null as PositionSource | null,
    feed(event: DriveEvent) {
      const fed = withPushed(event);
      drive.state = step(drive.state, fed);
      drive.log.add(fed, drive.state.guidance);
      if (isDriving(drive.state.guidance)) lastDriven = drive.log;
    },
    restart() {
      drive.state = freshState();
      drive.log = newLog();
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

export async function restoreMount() {
  await loadMount();
  mountEvents(savedMount()).forEach(drives.real.feed);
}

export function keepMount() {
  const { mount } = drives.real.state.guidance;
  if (mount) saveMount(mount);
}

export const latestDriveLog = () => lastDriven ?? shownDrive().log;

export function forgetDriveLogs() {
  lastDriven = null;
  drives.real.log.clear();
  deleteSharedFile().catch(console.warn);
}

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
  drives.real.restart();
}

export function openDemo() {
  restartRealDrive();
  return (drives.demo = newDrive());
}

export function closeDemo() {
  closeTrip(drives.demo);
  drives.demo = null;
}
