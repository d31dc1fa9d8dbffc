import type { Mount } from '../model/sensing.ts';
import type { Manoeuvre } from './mountFit.ts';
import { GRAVITY_MPS2 } from './readings.ts';
import { across, addScaled, dot, magnitude, type Vector } from './vector.ts';

/** How well gravity and GPS explain the readings, given a mount. */
export interface Agreement {
  /** Recent mean of the forward reading less GPS acceleration: the slope, or a tilt. */
  offsetMps2: number;
  /** Recent mean of what gravity and turns leave unexplained on the other axes. */
  askewMps2: number;
  /** Mean square of the offset's changes from fix to fix, in (m/s²)². */
  misfit: number;
}

const AVERAGING_SHARE = 0.3;
/** Gravity 13° from where the mount has it. Few streets are that steep. */
const MOST_TILT_MPS2 = 2.2;
const MOST_MISFIT_MPS2 = 1.2;
/** Caps one bad fix, so that it is forgotten within seconds. */
const WORST_CHANGE_MPS2 = 3;

export function updateAgreement(
  agreement: Agreement | null,
  mount: Mount,
  reading: Vector,
  { forwardMps2, sidewaysMps2 }: Manoeuvre,
): Agreement {
  const felt = addScaled(reading, mount.gravity, -GRAVITY_MPS2);
  const offsetMps2 = dot(felt, mount.forward) - forwardMps2;
  const askewMps2 = Math.max(0, magnitude(across(felt, mount.forward)) - sidewaysMps2);
  if (!agreement) return { offsetMps2, askewMps2, misfit: 0 };

  const averaged = (mean: number, value: number) => mean + (value - mean) * AVERAGING_SHARE;
  // The lag of GPS speed varies, so it is less exact while the speed is changing.
  const allowance = Math.max(1, Math.abs(forwardMps2));
  const changeMps2 = Math.min(
    Math.abs(offsetMps2 - agreement.offsetMps2) / allowance,
    WORST_CHANGE_MPS2,
  );
  return {
    offsetMps2: averaged(agreement.offsetMps2, offsetMps2),
    askewMps2: averaged(agreement.askewMps2, askewMps2),
    misfit: averaged(agreement.misfit, changeMps2 ** 2),
  };
}

export const agrees = ({ offsetMps2, askewMps2, misfit }: Agreement) =>
  Math.hypot(offsetMps2, askewMps2) < MOST_TILT_MPS2 && misfit < MOST_MISFIT_MPS2 ** 2;
