import { describe, expect, test } from 'vitest';
import { openMessage } from '../../src/signals/decode/envelope.ts';
import { readSpat } from '../../src/signals/decode/spat.ts';
import { DIALECTS, EVENT_STATES } from '../support/dialects.ts';
import { feedWith, T0 } from '../support/feed.ts';
import { EXITS, group, leadsTo, mapMessage, northbound, spatMessage } from '../support/messages.ts';

const read = (message: object, receivedAt = T0): any =>
  readSpat(openMessage(message)[0] as any, { receivedAt });
const marks = (timing: object) => ({
  signalGroup: 1,
  'state-time-speed': [{ eventState: 'stop-And-Remain', timing }],
});

describe.each(Object.entries(DIALECTS))('in the %s dialect', (_name, speak) => {
  test('each state has its colour', () => {
    const states = EVENT_STATES.map((state, number) => group(number + 1, state));
    const { readings } = read(speak(spatMessage(1, T0, states)));
    expect(
      readings.map(
        (r: any) => `${r.phase}${r.giveWay ? ' giveWay' : ''}${r.preGreen ? ' preGreen' : ''}`,
      ),
    ).toEqual([
      'unknown',
      'unknown',
      'red',
      'red',
      'red preGreen',
      'green',
      'green',
      'amber',
      'amber',
      'unknown giveWay',
    ]);
  });

  test.each([
    ['nothing', '0000', 'green', true],
    ['manual', '8000', 'green', false],
    ['stop time', '4000', 'green', false],
    ['failure flash, while the lights cycle', '2000', 'green', true],
    ['pre-empt', '1000', 'green', false],
    ['priority', '0800', 'green', false],
    ['fixed time and traffic dependent', '0600', 'green', true],
    ['standby', '0100', 'unknown', false],
    ['failure', '0080', 'unknown', false],
    ['off', '0040', 'unknown', false],
    ['recent map changes', '0030', 'green', true],
    ['no valid MAP', '0008', 'unknown', false],
    ['no valid SPaT', '0004', 'unknown', false],
  ])('a status of %s', (_meaning, status, phase, sure) => {
    const { send, state } = feedWith(speak(mapMessage(1)));
    send(speak(spatMessage(1, T0, [group(1, 'green', T0 + 12_000)], { status })));
    expect(state(T0)!.phase).toBe(phase);
    expect(state(T0)!.confidence >= 0.7).toBe(sure);
  });
});

test('a tight window becomes a countdown with a margin', () => {
  const { send, state } = feedWith();
  send(spatMessage(1, T0, [group(1, 'red', T0 + 20_000)]), T0 + 300);
  expect(state(T0 + 900)).toMatchObject({
    approachId: 'c1-a1001',
    phase: 'red',
    nextPhase: 'green',
    observedAt: '2026-03-10T10:20:00.000Z',
  });
  expect(state(T0 + 900)!.secondsToChange).toBeCloseTo(20, -0.5);
  expect(state(T0 + 900)!.marginSeconds).toBeGreaterThanOrEqual(2);
});

test('flashing amber is give way, with no timing', () => {
  const { send, state } = feedWith();
  send(spatMessage(1, T0, [group(1, 'caution-Conflicting-Traffic', T0 + 5_000)]));
  expect(state(T0)).toMatchObject({
    phase: 'unknown',
    giveWay: true,
    secondsToChange: 0,
    confidence: 0,
  });
  expect(state(T0 + 10_000)!.giveWay).toBeUndefined();
});

test('a dark head is told apart from one that is unavailable, while the word is fresh', () => {
  const { send, state } = feedWith();
  send(spatMessage(1, T0, [group(1, 'unavailable', T0 + 5_000)]));
  expect(state(T0)!.dark).toBeUndefined();
  send(spatMessage(1, T0 + 1_000, [group(1, 'dark', T0 + 5_000)]));
  expect(state(T0 + 1_000)).toMatchObject({ phase: 'unknown', dark: true });
  expect(state(T0 + 11_000)!.dark).toBeUndefined();
});

test('a controller that is off takes down the groups it does not list', () => {
  const { send, state } = feedWith();
  send(spatMessage(1, T0, [group(1, 'green', T0 + 30_000), group(2, 'red')]));
  send(spatMessage(1, T0 + 1000, [group(2, 'dark')], { status: '0040' }), T0 + 1000);
  expect(state(T0 + 1000)!.phase).toBe('unknown');
});

test('only the first event is the present state', () => {
  const events = [{ eventState: 'stop-And-Remain' }, { eventState: 'protected-Movement-Allowed' }];
  expect(
    read(spatMessage(1, T0, [{ signalGroup: 1, 'state-time-speed': events }])).readings[0].phase,
  ).toBe('red');
});

test('an unreadable state makes only its own group unknown', () => {
  const { send, state } = feedWith();
  send(spatMessage(1, T0, [group(1, 'green', T0 + 30_000), group(2, 'red')]));
  send(spatMessage(1, T0 + 1000, [group(1, 'constructor'), group(2, 'green')]), T0 + 1000);
  expect([state(T0 + 1000, 1)!.phase, state(T0 + 1000, 2)!.phase]).toEqual(['unknown', 'green']);
});

test('null stands for a field that is absent', () => {
  const id = { region: null, id: 1 };
  const { send, state } = feedWith(mapMessage(1, undefined, { id, name: null, speedLimits: null }));
  send(spatMessage(1, null, [group(1, 'red')], { id, moy: null, timeStamp: null, status: null }));
  expect(state(T0)!.phase).toBe('red');
});

test('a bad intersection does not cost the others in its message', () => {
  const { send, state } = feedWith();
  const good = spatMessage(1, T0, [group(1, 'red')]).spat.intersections[0];
  expect(send({ spat: { intersections: [{ id: { id: 2 }, states: 'no' }, null, good] } })).toEqual([
    'malformed',
    'malformed',
  ]);
  expect(state(T0)!.phase).toBe('red');
});

test('group 0 is never known, and group 255 is green while the crossing is alive', () => {
  const lanes = [northbound(1, 2, leadsTo([21, 0], [22, 255])), ...EXITS];
  const { send, state } = feedWith(mapMessage(1, lanes));
  send(spatMessage(1, T0, [group(0, 'green', T0 + 9_000), group(3, 'red')]));
  expect(state(T0, 0)!.phase).toBe('unknown');
  expect(state(T0, 255)).toMatchObject({ phase: 'green', secondsToChange: 0, confidence: 0 });
  expect(state(T0 + 10_000, 255)!.phase).toBe('unknown');
});

describe('time', () => {
  test.each([
    ['over the hour', '2026-03-10T10:59:58Z', 30, '2026-03-10T11:00:03Z'],
    ['back over the hour', '2026-03-10T11:00:01Z', 35_990, '2026-03-10T10:59:59Z'],
    ['over New Year', '2026-12-31T23:59:58Z', 30, '2027-01-01T00:00:03Z'],
    ['at the end of a leap year', '2028-12-31T23:59:58Z', 30, '2029-01-01T00:00:03Z'],
  ])('a mark %s', (_when, sent, minEndTime, end) => {
    const at = Date.parse(sent);
    const spat = read(spatMessage(1, at, [marks({ minEndTime })]), at + 2_500);
    expect([spat.at, spat.readings[0].minEnd]).toEqual([at, Date.parse(end)]);
  });

  test('a message from just after New Year, on a server just before it', () => {
    const at = Date.parse('2027-01-01T00:00:00.200Z');
    expect(read(spatMessage(1, at, []), at - 700).at).toBe(at);
  });

  test.each([36_000, 36_001, 36_111, -1, '120', null])('the mark %s is no time', (mark) => {
    const { readings } = read(
      spatMessage(1, T0, [marks({ minEndTime: mark, maxEndTime: mark, likelyTime: mark })]),
    );
    expect(readings[0]).toMatchObject({
      phase: 'red',
      minEnd: null,
      maxEnd: null,
      likelyEnd: null,
    });
  });

  test('the outer minute stands in for a missing or invalid moy', () => {
    const { moy, ...rest } = spatMessage(1, T0 - 3_600_000, []).spat.intersections[0] as any;
    for (const intersection of [rest, { ...rest, moy: 527_040 }]) {
      expect(read({ spat: { timeStamp: moy, intersections: [intersection] } }).at).toBe(
        T0 - 3_600_000,
      );
    }
  });

  test('milliseconds alone fall in the nearest minute', () => {
    expect(read(spatMessage(1, null, [], { timeStamp: 59_500 }), T0 + 200).at).toBe(T0 - 500);
  });

  test('with unknown milliseconds, the arrival stands in', () => {
    expect(read(spatMessage(1, T0, [], { timeStamp: 65_535 }), T0 + 42_000).at).toBe(T0 + 42_000);
  });
});
