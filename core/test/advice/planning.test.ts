import { describe, expect, test } from 'vitest';
import { decideAt, light, said } from './situations.ts';

const PLANNED = { greenSeconds: 40 };

describe('the queue', () => {
  test('a long red is given time to clear', () => {
    expect(said(50, light('red', 20, 200, PLANNED))).toBe('red ≤ 30');
    expect(said(50, light('red', 20, 200, { ...PLANNED, heldSeconds: 40 }))).toBe('red ≤ 25');
  });

  test('the arrow says "adjust" when only the queue is in the way', () => {
    expect(said(35, light('red', 20, 200, { ...PLANNED, heldSeconds: 40 }))).toBe('amber ≤ 25');
  });

  test('a vehicle that the red itself barely delays is not held back for it', () => {
    expect(said(50, light('red', 10, 200, { ...PLANNED, heldSeconds: 40 }))).toBe('green ≤ 50');
  });

  test('it never turns a speed that meets green into "Stop"', () => {
    expect(said(20, light('red', 45, 190, { ...PLANNED, heldSeconds: 40 }))).toBe('red ≤ 15');
  });

  test('it does not use up a short green', () => {
    expect(said(50, light('red', 20, 200, { greenSeconds: 6, heldSeconds: 40 }))).toBe('red ≤ 35');
  });
});

describe('the following light', () => {
  const first = light('green', 40, 200, PLANNED);
  const redFor = (seconds: number) => ({ following: light('red', seconds, 300, PLANNED) });

  test('a wait too long for the road between starts before the first light', () => {
    expect(said(50, first, redFor(45))).toBe('amber ≤ 25');
    expect(said(25, first, redFor(45))).toBe('green ≤ 25');
  });

  test('the metres that slowing takes are allowed for', () => {
    expect(said(50, first, redFor(30))).toBe('amber ≤ 45');
  });

  test('a green that ends while the first light is awaited is not counted on', () => {
    const awaited = light('red', 30, 200, PLANNED);
    const greenFor = (seconds: number) => ({
      following: light('green', seconds, 300, { secondsToGreen: 65 }),
    });
    expect(said(50, awaited, greenFor(30))).toBe('red ≤ 15');
    expect(said(50, awaited, greenFor(40))).toBe('red ≤ 20');
  });

  test('the stretch before it comes into reach is driven at the limit, and uses up little', () => {
    const farRedFor = (seconds: number) => ({ following: light('red', seconds, 600, PLANNED) });
    expect(said(50, first, farRedFor(90))).toBe('amber ≤ 25');
    expect(said(50, first, farRedFor(70))).toBe('green ≥ 20');
  });

  test('a plan under way is not dropped for a few metres of GPS error', () => {
    const long = light('green', 80, 200, PLANNED);
    const previous = decideAt(15, long, redFor(74));
    expect(previous.advice).toEqual({ kind: 'atMost', speed: 15 });
    expect(said(15, long, redFor(76))).toBe('green ≥ 15');
    expect(said(15, long, { ...redFor(76), previous })).toBe('green ≤ 15');
  });

  test('nothing changes when the road between is long enough, or the light will be green', () => {
    expect(said(50, first, redFor(25))).toBe('green ≥ 20');
    const following = light('green', 30, 300, { secondsToGreen: 70 });
    expect(said(50, first, { following })).toBe('green ≥ 20');
  });

  test('nothing changes when slowing would not save the stop, or would risk the first green', () => {
    expect(said(50, first, redFor(100))).toBe('green ≥ 20');
    expect(said(50, light('green', 22, 200, PLANNED), redFor(45))).toBe('green ≥ 35');
  });
});

describe('a wait that the vehicle cannot slow for', () => {
  test('is "Stop" from the start, not a figure that is taken back a moment later', () => {
    expect(said(50, light('red', 45, 190, PLANNED))).toBe('red stop');
    expect(said(50, light('green', 4, 190, { secondsToGreen: 45 }))).toBe('amber prepareToStop');
  });

  test('gets its figure when it falls only a little short, or the feed gives no plan', () => {
    expect(said(50, light('red', 45, 219, PLANNED))).toBe('red ≤ 15');
    expect(said(50, light('red', 45, 190))).toBe('red ≤ 15');
  });
});

describe('a steady figure', () => {
  const after = (kmh: number, ahead: Parameters<typeof decideAt>[1]) => ({
    previous: decideAt(kmh, ahead),
  });
  const red = (metres: number) => light('red', 30, metres, PLANNED);

  test('"at most" is not moved by a few metres of GPS error', () => {
    expect([said(20, red(215)), said(20, red(222))]).toEqual(['green ≤ 20', 'green ≤ 25']);
    expect(said(20, red(222), after(20, red(215)))).toBe('green ≤ 20');
    expect(said(20, red(215), after(20, red(222)))).toBe('green ≤ 25');
    expect(said(20, red(250), after(20, red(215)))).toBe('green ≤ 25');
  });

  test('"at most" drops at once when holding it would arrive on red', () => {
    expect(said(25, red(205), after(25, red(222)))).toBe('red ≤ 20');
  });

  test('a dip under 15 km/h does not release a driver who was held back', () => {
    expect(said(12, red(120))).toBe('green');
    expect(said(12, red(120), after(15, red(130)))).toBe('red stop');
  });

  test('"Stop" does not come and go at 15 km/h', () => {
    const stopped = after(15, red(123));
    expect(said(15, red(127))).toBe('green ≤ 15');
    expect(said(15, red(127), stopped)).toBe('red stop');
    expect(said(15, red(132), stopped)).toBe('green ≤ 15');
  });

  test('"at least" is held for one step, and rises at once', () => {
    const green = (metres: number) => light('green', 21, metres, PLANNED);
    expect(said(45, green(160), after(45, green(170)))).toBe('green ≥ 35');
    expect(said(45, green(130), after(45, green(170)))).toBe('green ≥ 25');
    expect(said(45, green(170), after(45, green(160)))).toBe('green ≥ 35');
  });

  test('a green once given up is not taken back for a few metres', () => {
    const green = (metres: number) => light('green', 11, metres, PLANNED);
    const lost = after(50, green(141));
    expect(said(50, green(137))).toBe('green ≥ 50');
    expect(said(50, green(137), lost)).toBe('amber prepareToStop');
    expect(said(50, green(120), lost)).toBe('green ≥ 50');
  });
});
