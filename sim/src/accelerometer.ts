import type { EventOf, Mount } from '@tla/core';
import type { Random } from './random.ts';

/** What the vehicle is truly doing. */
export interface TrueMotion {
  speedMps: number;
  forwardMps2: number;
  /** Towards the inside of a left turn. */
  leftMps2?: number;
  /** Rise over run: 0.1 is a climb of 10%. */
  slope?: number;
}

const GRAVITY_MPS2 = 9.81;
const IDLING_MPS2 = 0.05;
/** The road shakes a phone in full from this speed. */
const SHAKEN_FROM_MPS = 5;
const STEEPEST_SLOPE = 0.1;

/** A road that climbs and falls by up to 10%, with a crest every 400 to 1,200 m. */
export function rollingHills(random: Random) {
  const [phase, lengthM] = [random.between(0, 2 * Math.PI), random.between(400, 1200)];
  return (drivenM: number) => STEEPEST_SLOPE * Math.sin(phase + (2 * Math.PI * drivenM) / lengthM);
}

/**
 * The raw accelerometer of a phone in a holder, leaning back and turned to one side at random, and
 * shaken by the road. `mount` is what a perfect calibration would save.
 */
export function phoneAccelerometer(random: Random) {
  const [lean, turn] = [random.between(0, 1.2), random.between(-0.7, 0.7)];
  const roughnessMps2 = random.between(0.25, 0.5);

  function inPhoneAxes(forward: number, left: number, up: number) {
    const away = forward * Math.cos(turn) + left * Math.sin(turn);
    return [
      forward * Math.sin(turn) - left * Math.cos(turn),
      up * Math.cos(lean) + away * Math.sin(lean),
      up * Math.sin(lean) - away * Math.cos(lean),
    ] as const;
  }

  function read(at: number, motion: TrueMotion): EventOf<'acceleration'> {
    const { speedMps, forwardMps2, leftMps2 = 0, slope = 0 } = motion;
    const pitch = Math.atan(slope);
    const shake = () =>
      random.noise(IDLING_MPS2 + roughnessMps2 * Math.min(1, speedMps / SHAKEN_FROM_MPS));
    const [x, y, z] = inPhoneAxes(
      forwardMps2 + GRAVITY_MPS2 * Math.sin(pitch) + shake(),
      leftMps2 + shake(),
      GRAVITY_MPS2 * Math.cos(pitch) + shake(),
    );
    return { type: 'acceleration', at, x, y, z };
  }

  const mount: Mount = { gravity: inPhoneAxes(0, 0, 1), forward: inPhoneAxes(1, 0, 0) };
  return { mount, read };
}

/** The same sample from a phone that has been tipped back, or forward for a negative angle. */
export function tipped(sample: EventOf<'acceleration'>, radians: number): EventOf<'acceleration'> {
  const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
  return { ...sample, y: sample.y * cos - sample.z * sin, z: sample.y * sin + sample.z * cos };
}
