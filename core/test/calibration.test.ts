import { phoneAccelerometer, seededRandom, tipped } from '@tla/sim';
import { describe, expect, test } from 'vitest';
import { dot } from '../src/calibration/vector.ts';
import { toRadians } from '../src/index.ts';
import { Road } from './road.ts';

const SEEDS = [1, 2, 3];

/** A phone in a holder, far from the red light. `move` changes each of its samples. */
function mountedPhone(seed) {
  const { mount, read } = phoneAccelerometer(seededRandom(seed));
  const road = new Road().play([['red', 600]]).place(5000, 0);
  const phone = {
    mount,
    road,
    move: (sample) => sample,
    drive(seconds, mps2 = 0) {
      const motion = (forwardMps2) =>
        phone.move(read(road.at, { speedMps: road.speedMps, forwardMps2 }));
      road.run(seconds, { mps2, motion });
      return phone;
    },
    driveOff: () => phone.drive(3).drive(9, 1.5).drive(5),
    driveBlock: () => phone.driveOff().drive(8, -1.8),
    restore(saved = mount) {
      road.send({ type: 'mount', ...saved });
      return phone;
    },
  };
  return phone;
}

test('with no readings, the guidance says so', () => {
  expect(new Road().place(200, 50).run(3).guidance.sensor).toBe('noReadings');
});

describe.each(SEEDS)('phone %i', (seed) => {
  test('learns a new mount from a start and a stop, and offers it for saving', () => {
    const { road, mount, drive, driveBlock } = mountedPhone(seed);
    drive(3);
    expect(road.guidance).toMatchObject({ sensor: 'calibrating', mount: null });
    driveBlock();
    expect(road.guidance.sensor).toBe('inUse');
    expect(dot(road.guidance.mount.forward, mount.forward)).toBeGreaterThan(0.97);
  });

  test('uses a saved mount before driving off', () => {
    expect(mountedPhone(seed).restore().drive(3).road.guidance.sensor).toBe('inUse');
  });

  test('does not trust a saved mount that gravity contradicts', () => {
    const phone = mountedPhone(seed).restore();
    phone.move = (sample) => tipped(sample, toRadians(25));
    expect(phone.drive(10).road.ticks.some(({ sensor }) => sensor === 'inUse')).toBe(false);
  });

  test('corrects a saved mount that faces backwards', () => {
    const phone = mountedPhone(seed);
    const { forward, gravity } = phone.mount;
    phone.restore({ gravity, forward: forward.map((part) => -part) });
    expect(dot(phone.driveBlock().road.guidance.mount.forward, forward)).toBeGreaterThan(0.97);
  });

  test('stays in use through an emergency stop', () => {
    const { road } = mountedPhone(seed).restore().driveOff().drive(2, -6.5);
    expect(road.ticks.slice(-20).map(({ sensor }) => sensor)).toEqual(Array(20).fill('inUse'));
  });

  test.each([-60, -25, 25, 60])('tipped by %i° before a red, holds no warning back', (degrees) => {
    const phone = mountedPhone(seed).restore().driveOff();
    phone.road.place(150, 13.5 * 3.6);
    phone.drive(5).move = (sample) => tipped(sample, toRadians(degrees));
    expect(phone.drive(2).road.guidance.sensor).not.toBe('inUse');
    expect(phone.drive(4).road.warnedAtM[0]).toBeGreaterThan(40);
  });

  test('falls back to GPS while it rattles', () => {
    const random = seededRandom(seed);
    const phone = mountedPhone(seed).restore().driveOff();
    phone.move = (sample) => ({ ...sample, x: sample.x + random.noise(5) });
    expect(phone.drive(2).road.guidance.sensor).toBe('moved');
  });
});
