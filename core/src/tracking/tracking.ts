import type { DriveEvent } from '../model/events.ts';
import {
  addSample,
  checkAgainstGps,
  NO_ACCELEROMETER,
  type Accelerometer,
} from './accelerometer.ts';
import { carryForward, type Estimate } from './estimate.ts';
import { addFix, speedChange, type Track } from './track.ts';

export interface Tracking {
  track: Track | null;
  accelerometer: Accelerometer;
}

export const NO_TRACKING: Tracking = { track: null, accelerometer: NO_ACCELEROMETER };

export function feedTracking(tracking: Tracking, event: DriveEvent): Tracking {
  const { accelerometer } = tracking;
  switch (event.type) {
    case 'fix': {
      const track = addFix(tracking.track, event, accelerometer);
      const change = tracking.track && track && speedChange(tracking.track, track);
      return {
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
    default:
      return tracking;
  }
}

/** Null before the first fix. */
export const estimateAt = ({ track, accelerometer }: Tracking, at: number): Estimate | null =>
  track && carryForward(track, accelerometer, at);
