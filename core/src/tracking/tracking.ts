import type { DriveEvent } from '../model/events.ts';
import type { Mount, SensorStatus } from '../model/sensing.ts';
import {
  addSample,
  checkAgainstGps,
  feltMps2,
  NO_ACCELEROMETER,
  type Accelerometer,
} from './accelerometer.ts';
import { carryForward, type Estimate } from './estimate.ts';
import { addFix, speedChange, type Track } from './track.ts';

export interface Tracking {
  track: Track | null;
  accelerometer: Accelerometer;
  mount: Mount | null;
}

export const NO_TRACKING: Tracking = { track: null, accelerometer: NO_ACCELEROMETER, mount: null };

export function feedTracking(tracking: Tracking, event: DriveEvent): Tracking {
  const { accelerometer } = tracking;
  switch (event.type) {
    case 'fix': {
      const track = addFix(tracking.track, event, accelerometer);
      const change = tracking.track && track && speedChange(tracking.track, track);
      return {
        ...tracking,
        track,
        accelerometer: change ? checkAgainstGps(accelerometer, change) : accelerometer,
      };
    }
    case 'motion': {
      const sample = { at: event.at, reading: [event.forwardMs2, 0, 0] as const };
      return { ...tracking, accelerometer: addSample(accelerometer, sample, true) };
    }
    case 'acceleration': {
      const sample = { at: event.at, reading: [event.x, event.y, event.z] as const };
      return { ...tracking, accelerometer: addSample(accelerometer, sample, false) };
    }
    case 'mount':
      return { ...tracking, mount: { gravity: event.gravity, forward: event.forward } };
    default:
      return tracking;
  }
}

/** Null before the first fix. */
export const estimateAt = ({ track, accelerometer }: Tracking, at: number): Estimate | null =>
  track && carryForward(track, accelerometer, at);

export function sensorStatus({ accelerometer }: Tracking, at: number): SensorStatus {
  if (at - (accelerometer.samples.at(-1)?.at ?? -Infinity) > 500) return 'noReadings';
  return feltMps2(accelerometer, at - 500, at) === null ? 'calibrating' : 'inUse';
}

/** The calibration to keep for the next drive. It is a new object only when it is worth saving. */
export const mountToSave = (tracking: Tracking) => tracking.mount;
