import {
  addAcceleration,
  addManoeuvre,
  isTrusted,
  restoreMount,
  statusOf,
  UNCALIBRATED,
  type Calibration,
} from '../calibration/calibration.ts';
import type { DriveEvent, EventOf } from '../model/events.ts';
import type { Phase } from '../model/signal.ts';
import { aidWithFix, aidWithReading, startAiding, type Aided } from './aiding.ts';
import { carryForward, type Estimate } from './estimate.ts';
import { lagMs } from './filter.ts';
import { isNews, readFix } from './fix.ts';
import { addFix, type Track } from './track.ts';
import { manoeuvreBetween, velocityOf, type Velocity } from './velocity.ts';

export interface Tracking {
  calibration: Calibration;
  track: Track | null;
  /** The last that GPS measured. */
  velocity: Velocity | null;
  /** Null while the accelerometer is not trusted. */
  aided: Aided | null;
  /** Since when the light ahead has shown green. */
  greenAt: number | null;
}

export const NO_TRACKING: Tracking = {
  calibration: UNCALIBRATED,
  track: null,
  velocity: null,
  aided: null,
  greenAt: null,
};

function aidedAfterFix(aided: Aided | null, track: Track, calibration: Calibration) {
  if (!isTrusted(calibration, track.fix.takenAt)) return null;
  return aided && track.measurement
    ? aidWithFix(aided, track.measurement, calibration)
    : startAiding(track.filter, calibration);
}

function feedFix(tracking: Tracking, event: EventOf<'fix'>): Tracking {
  const fix = readFix(event);
  if (!fix || (tracking.track && !isNews(fix, tracking.track.fix))) return tracking;
  const track = addFix(tracking.track, fix);

  const velocity = velocityOf(track);
  const manoeuvre = manoeuvreBetween(tracking.velocity, velocity, lagMs(track.filter));
  const calibration = manoeuvre
    ? addManoeuvre(tracking.calibration, manoeuvre)
    : tracking.calibration;
  return {
    calibration,
    track,
    velocity: manoeuvre ? velocity : (tracking.velocity ?? velocity),
    aided: aidedAfterFix(tracking.aided, track, calibration),
    greenAt: tracking.greenAt,
  };
}

function feedSample(tracking: Tracking, event: EventOf<'acceleration' | 'motion'>): Tracking {
  const { track, aided } = tracking;
  const calibration = addAcceleration(tracking.calibration, event);
  const reading = calibration.readings.recent.at(-1);
  if (!reading || reading === tracking.calibration.readings.recent.at(-1)) {
    return { ...tracking, calibration };
  }
  if (!track || !isTrusted(calibration, event.at)) return { ...tracking, calibration, aided: null };
  const next = aided
    ? aidWithReading(aided, reading, calibration)
    : startAiding(track.filter, calibration);
  return { ...tracking, calibration, aided: next };
}

export function feedTracking(tracking: Tracking, event: DriveEvent): Tracking {
  switch (event.type) {
    case 'fix':
      return feedFix(tracking, event);
    case 'motion':
    case 'acceleration':
      return feedSample(tracking, event);
    case 'mount':
      return { ...tracking, calibration: restoreMount(tracking.calibration, event) };
    default:
      return tracking;
  }
}

/** A vehicle that stood at a green may be gone, though no fix says so. */
export function noteLight(
  tracking: Tracking,
  estimate: Estimate | null,
  phase: Phase | null,
  at: number,
): Tracking {
  // The silence that this brings shows no light, and must not end itself.
  if (phase === null && estimate?.lost) return tracking;
  const greenAt = phase === 'green' ? (tracking.greenAt ?? at) : null;
  return greenAt === tracking.greenAt ? tracking : { ...tracking, greenAt };
}

export const sensorStatus = (tracking: Tracking, at: number) => statusOf(tracking.calibration, at);

/** The calibration to keep for the next drive. It is a new object only when it is worth saving. */
export const mountToSave = (tracking: Tracking) => tracking.calibration.saved;

/** Null before the first fix. */
export function estimateAt(
  { calibration, track, aided, greenAt }: Tracking,
  at: number,
): Estimate | null {
  const inUse = isTrusted(calibration, at) ? aided : null;
  return track && carryForward(track, inUse, greenAt, at);
}
