import { describe, expect, test } from 'vitest';
import { decideAt, light, said } from './situations.ts';

describe('acceptance checks', () => {
  test('1: a green that will be passed', () => {
    expect(decideAt(40, light('green', 12, 80))).toMatchObject({
      arrow: 'green',
      advice: { kind: 'atLeast', speed: 30 },
      band: { from: 30, to: 50 },
    });
  });

  test('2: a green that will be missed', () => {
    expect(decideAt(40, light('green', 4, 100))).toMatchObject({
      arrow: 'amber',
      advice: { kind: 'prepareToStop' },
      band: null,
    });
  });

  test('3: a speed that meets the end of a red', () => {
    expect(decideAt(50, light('red', 20, 200))).toMatchObject({
      arrow: 'red',
      advice: { kind: 'atMost', speed: 35 },
      band: { from: 15, to: 35 },
    });
  });
});

describe('rounding', () => {
  test('A1: "at most" rounds down', () => {
    expect(said(50, light('red', 45, 219))).toBe('red ≤ 15');
  });

  test('A2: "at least" rounds up, is floored at 15 and is checked against the limit again', () => {
    expect(said(40, light('green', 21, 95))).toBe('green ≥ 20');
    expect(said(40, light('green', 40, 20))).toBe('green ≥ 15');
    expect(said(44, light('green', 21, 255, { limitKmh: 48 }))).toBe('amber prepareToStop');
  });

  test('a legal pass that no figure fits keeps its arrow and has no words', () => {
    expect(said(47, light('green', 21, 255, { limitKmh: 48 }))).toBe('green');
    expect(said(10, light('green', 40, 20, { limitKmh: 10 }))).toBe('green');
  });

  test.each([15, 20, 25, 30, 35, 40, 45, 50])('exactly %i km/h is its own figure', (kmh) => {
    for (const seconds of [7, 11, 18, 21]) {
      const metres = (kmh * seconds) / 3.6;
      expect(said(kmh, light('red', seconds, metres))).toBe(`green ≤ ${kmh}`);
      expect(said(kmh, light('green', seconds + 1, metres))).toBe(`green ≥ ${kmh}`);
    }
  });

  test('A8: under 15 km/h unrounded is "Stop"', () => {
    expect(said(50, light('red', 45, 180))).toBe('red stop');
    expect(said(50, light('red', 45, 0))).toBe('red stop');
  });

  test('a car already slow enough to meet the green is not told to stop', () => {
    expect(said(12, light('red', 45, 180))).toBe('green');
  });

  test('A10: miles are converted first, then rounded to the safe side', () => {
    const mph = { units: 'mph' } as const;
    expect(said(25, light('red', 5, 250, { limitKmh: 30 }), mph)).toBe('green ≤ 15');
    expect(said(40, light('green', 12, 80), mph)).toBe('green ≥ 20');
    expect(said(40, light('green', 40, 20), mph)).toBe('green ≥ 10');
    // 15.5 km/h would round down to 5 mph.
    expect(said(50, light('red', 45, 194), mph)).toBe('red stop');
  });
});

describe('on green', () => {
  test('A3: a speed-up allows for reaction and gentle acceleration', () => {
    expect(said(25, light('green', 11, 100))).toBe('amber ≥ 45');
    expect(said(25, light('green', 11, 110))).toBe('amber prepareToStop');
    expect(said(25, light('green', 11, 100, { limitKmh: 40 }))).toBe('amber prepareToStop');
  });

  test('A4: a green arrow never depends on speeding', () => {
    expect(said(60, light('green', 7, 100))).toBe('amber prepareToStop');
    expect(said(60, light('green', 9, 100))).toBe('green ≥ 45');
    expect(said(45, light('green', 9, 100, { limitKmh: 30 }))).toBe('amber prepareToStop');
  });

  test('A9: a car that cannot stop and clears before red is not told to brake', () => {
    expect(said(50, light('green', 1, 10))).toBe('amber');
    expect(said(50, light('green', 0.2, 0))).toBe('amber');
    expect(said(50, light('amber', 2, 10))).toBe('amber');
  });

  test('a car that can stop, or will not clear, is told to', () => {
    expect(said(50, light('green', 1, 45))).toBe('amber prepareToStop');
    expect(said(50, light('green', 1, 30, { amberSeconds: 0 }))).toBe('amber prepareToStop');
    expect(said(50, light('amber', 1, 30))).toBe('red prepareToStop');
  });

  test('A11: a lost green gives way to the next', () => {
    expect(said(50, light('green', 4, 290, { secondsToGreen: 47 }))).toBe('amber ≤ 20');
    expect(said(50, light('green', 4, 290))).toBe('amber prepareToStop');
    expect(said(50, light('green', 4, 150, { secondsToGreen: 47 }))).toBe('amber prepareToStop');
  });
});

describe('on amber and red', () => {
  test('A6: the end of amber is not the start of green', () => {
    expect(said(50, light('amber', 2, 100))).toBe('red prepareToStop');
    expect(said(20, light('amber', 2, 290))).toBe('red prepareToStop');
  });

  test('amber with a time to green is advised on as red is', () => {
    const amber = (metres: number) => light('amber', 2, metres, { secondsToGreen: 30 });
    expect(said(50, amber(240))).toBe('red ≤ 25');
    expect(said(25, amber(240))).toBe('green ≤ 25');
    expect(said(50, amber(100))).toBe('red stop');
  });

  test('a red that is not known to end in green promises none', () => {
    expect(said(40, light('red', 5, 250, { secondsToGreen: null }))).toBe('red prepareToStop');
  });

  test('A7: the limit caps the figure', () => {
    expect(said(40, light('red', 5, 250))).toBe('green ≤ 50');
    expect(said(40, light('red', 5, 250, { limitKmh: 30 }))).toBe('green ≤ 30');
  });

  test('a speeding car that would arrive on red has a red arrow', () => {
    expect(said(70, light('red', 14, 250))).toBe('red ≤ 50');
  });

  test('A12: arrow and advice both wait out the margin', () => {
    const margin = { marginSeconds: 2 };
    expect(said(35, light('red', 20, 200))).toBe('green ≤ 35');
    expect(said(35, light('red', 20, 200, margin))).toBe('red ≤ 30');
    expect(said(50, light('red', 20, 200, { ...margin, secondsToGreen: 20 }))).toBe('red ≤ 30');
  });

  test('A13: no green arrow when the next green is over before arrival', () => {
    const short = { greenSeconds: 20 };
    expect(said(15, light('red', 1, 250, short))).toBe('red prepareToStop');
    expect(said(50, light('red', 1, 250, short))).toBe('green ≤ 50');
    expect(said(70, light('red', 1, 290, short))).toBe('red prepareToStop');
    expect(decideAt(30, light('red', 1, 200, short))).toMatchObject({
      arrow: 'amber',
      band: { from: 40, to: 50 },
    });
  });
});

describe('A18: a driver who must speed up for the next green', () => {
  const short = { greenSeconds: 12 };

  test('is given "at least" alone only if the limit itself arrives after the margin', () => {
    expect(said(30, light('red', 10, 200, short))).toBe('amber ≥ 35');
    expect(said(20, light('red', 20, 250, short))).toBe('amber 30–40');
    expect(said(25, light('red', 13, 200, { ...short, marginSeconds: 2 }))).toBe('amber 35–45');
  });

  test('keeps the lower end once they are on course', () => {
    const ahead = light('red', 20, 250, short);
    expect(said(36, ahead)).toBe('green ≤ 40');
    expect(said(36, ahead, { previous: decideAt(20, ahead) })).toBe('green 30–40');
  });
});

describe('vehicles', () => {
  test('a heavier vehicle is given longer to gather speed', () => {
    const green = light('green', 16, 150);
    expect(said(25, green)).toBe('amber ≥ 40');
    expect(said(25, green, { vehicle: 'bus' })).toBe('amber ≥ 45');
  });

  test('a bus is not urged on once it could no longer stop gently', () => {
    const green = light('green', 7, 68);
    expect(said(40, green)).toBe('amber ≥ 45');
    expect(said(40, green, { vehicle: 'bus' })).toBe('amber prepareToStop');
  });

  test('a bus needs more room to stop than a car', () => {
    expect(said(50, light('green', 1, 45), { vehicle: 'bus' })).toBe('amber');
  });
});
