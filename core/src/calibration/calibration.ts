import { toRadians } from '../geo/plane.ts';
import type { EventOf } from '../model/events.ts';
import type { Mount, SensorStatus } from '../model/sensing.ts';
import { agrees, updateAgreement, type Agreement } from './agreement.ts';
import { fittedMount, refutes, updateFit, type Manoeuvre, type MountFit } from './mountFit.ts';
import { isSteady, startPosture, updatePosture, type Posture } from './posture.ts';
import {
  addSample,
  GRAVITY_MPS2,
  LONGEST_GAP_MS,
  meanReading,
  NO_READINGS,
  type Readings,
} from './readings.ts';
import { dot, magnitude, type Vector } from './vector.ts';

/** Which way is forward for the accelerometer, and whether it can be trusted just now. */
export interface Calibration {
  readings: Readings;
  /** The samples already lie along the vehicle, so there is no mount to learn. */
  aligned: boolean;
  posture: Posture | null;
  movedAt: number;
  fit: MountFit | null;
  fittedAt: number;
  /** Outlives a move, since a phone is usually put back as it was. */
  mount: Mount | null;
  /** Null until the mount has been checked. */
  agreement: Agreement | null;
  /** Follows `mount` in steps that are worth saving. */
  saved: Mount | null;
}

export const UNCALIBRATED: Calibration = {
  readings: NO_READINGS,
  aligned: false,
  posture: null,
  movedAt: -Infinity,
  fit: null,
  fittedAt: -Infinity,
  mount: null,
  agreement: null,
  saved: null,
};

const ALIGNED: Mount = { forward: [1, 0, 0], gravity: [0, 0, 1] };
const SENSOR_RANGE_MPS2 = 100;
const SETTLING_MS = 3_000;
const WORTH_SAVING_DEG = 5;
/** A fit this far from the mount in use is another mount, which needs checking afresh. */
const OTHER_MOUNT_DEG = 20;

function isWithin(degrees: number, mount: Mount, other: Mount | null) {
  if (!other) return false;
  const cosine = Math.min(dot(mount.forward, other.forward), dot(mount.gravity, other.gravity));
  return cosine > Math.cos(toRadians(degrees));
}

const hasReadings = ({ readings }: Calibration, at: number) =>
  at - (readings.recent.at(-1)?.at ?? -Infinity) <= LONGEST_GAP_MS;

export function restoreMount(calibration: Calibration, { gravity, forward }: Mount): Calibration {
  const mount = { gravity, forward };
  return calibration.aligned
    ? calibration
    : { ...calibration, mount, saved: mount, agreement: null };
}

export function addAcceleration(
  before: Calibration,
  event: EventOf<'acceleration' | 'motion'>,
): Calibration {
  const aligned = event.type === 'motion';
  const mps2: Vector = aligned ? [event.forwardMs2, 0, GRAVITY_MPS2] : [event.x, event.y, event.z];
  const size = magnitude(mps2);
  if (!(size > 0 && size < SENSOR_RANGE_MPS2)) return before;
  const { saved } = before;
  const calibration =
    aligned === before.aligned
      ? before
      : { ...UNCALIBRATED, aligned, saved, mount: aligned ? ALIGNED : saved };

  const readings = addSample(calibration.readings, event.at, mps2);
  if (readings.recent === calibration.readings.recent) return { ...calibration, readings };
  const reading = readings.recent.at(-1)!;
  const posture = calibration.posture
    ? updatePosture(calibration.posture, reading)
    : startPosture(reading);
  // The slope is no longer known after a gap in the readings.
  const agreement = hasReadings(calibration, reading.at) ? calibration.agreement : null;
  if (isSteady(posture)) return { ...calibration, readings, posture, agreement };
  return {
    ...calibration,
    readings,
    posture: startPosture(reading),
    movedAt: reading.at,
    agreement: null,
  };
}

/** After a move, the fit is kept only for a phone that sits as it did: it may have been a bump. */
function fitStillHolds(
  { mount, movedAt, fittedAt }: Calibration,
  reading: Vector,
  manoeuvre: Manoeuvre,
) {
  if (movedAt < fittedAt) return true;
  return mount !== null && agrees(updateAgreement(null, mount, reading, manoeuvre));
}

/** Learns the mount from what GPS saw, and checks it against that and gravity. */
export function addManoeuvre(before: Calibration, manoeuvre: Manoeuvre): Calibration {
  const { aligned, readings, movedAt, saved } = before;
  const reading = meanReading(readings, manoeuvre.from, manoeuvre.to);
  if (!reading || manoeuvre.from < movedAt + SETTLING_MS / 2) return before;

  const keptFit = fitStillHolds(before, reading, manoeuvre) ? before.fit : null;
  const fit = aligned ? null : updateFit(keptFit, reading, manoeuvre);
  const calibration = { ...before, fit, fittedAt: manoeuvre.to };
  const fitted = fit && fittedMount(fit);
  const mount = fitted ?? before.mount;
  if (!mount) return calibration;
  if (fit && refutes(fit, mount)) {
    return { ...calibration, fit: { ...fit, lasting: fit.recent }, agreement: null };
  }

  const earlier = isWithin(OTHER_MOUNT_DEG, mount, calibration.mount)
    ? calibration.agreement
    : null;
  const agreement = updateAgreement(earlier, mount, reading, manoeuvre);
  const worthSaving = fitted && agrees(agreement) && !isWithin(WORTH_SAVING_DEG, fitted, saved);
  return { ...calibration, mount, agreement, saved: worthSaving ? fitted : saved };
}

export function statusOf(calibration: Calibration, at: number): SensorStatus {
  const { movedAt, agreement } = calibration;
  if (!hasReadings(calibration, at)) return 'noReadings';
  if (at - movedAt < SETTLING_MS) return 'moved';
  return agreement && agrees(agreement) ? 'inUse' : 'calibrating';
}

/** A calibration whose readings may be used. */
export type Trusted = Calibration & { mount: Mount; posture: Posture; agreement: Agreement };

export const isTrusted = (calibration: Calibration, at: number): calibration is Trusted =>
  statusOf(calibration, at) === 'inUse';
