import { crossingSchema } from '@tla/core';
import { describe, expect, test } from 'vitest';
import { DIALECTS } from '../support/dialects.ts';
import { feedWith, second, T0 } from '../support/feed.ts';
import { group, leadsTo, mapMessage, northbound, spatMessage } from '../support/messages.ts';

/** Lane `id` is under group `id`. */
const laneWith = (id: number, value: string, sharedWith = '0000') =>
  northbound(id, 3 * id, {
    ...leadsTo([21, id]),
    laneAttributes: { sharedWith, laneType: { vehicle: { value, length: 8 } } },
  });

function usersOf(map: object) {
  const { approaches, reservedApproaches = [] } = crossingSchema.parse(
    feedWith(map).source.crossings.read().items[0],
  );
  return [
    ...approaches.map(({ id }) => `${id} all`),
    ...reservedApproaches.map(({ id, vehicles }) => `${id} ${vehicles}`),
  ];
}

describe.each(Object.entries(DIALECTS))('V1 in the %s dialect', (_name, speak) => {
  test.each([
    ['10', ['c1-a2002 bus']],
    ['08', ['c1-a2002 taxi']],
    ['1C', ['c1-a2002 bus,taxi']],
    ['04', []],
  ])("a lane with the attributes %s is kept out of the cars' approaches", (bits, reserved) => {
    expect(usersOf(speak(mapMessage(1, [laneWith(1, '00'), laneWith(2, bits)])))).toEqual([
      'c1-a1001 all',
      ...reserved,
    ]);
    expect(usersOf(speak(mapMessage(1, [laneWith(2, bits)])))).toEqual(reserved);
  });
});

test("a bus lane's red is served beside the cars' green", () => {
  const { send, source } = feedWith(mapMessage(1, [laneWith(1, '00'), laneWith(2, '10')]));
  send(spatMessage(1, T0, [group(1, 'green'), group(2, 'red')]));
  expect(source.signals(['c1'], T0).items).toMatchObject([
    { approachId: 'c1-a1001', phase: 'green' },
    { approachId: 'c1-a2002', phase: 'red' },
  ]);
});

test("a bus lane under the cars' own signal adds no approach", () => {
  const bus = { ...laneWith(2, '10'), ...leadsTo([21, 1]) };
  expect(usersOf(mapMessage(1, [laneWith(1, '00'), bus]))).toEqual(['c1-a1001 all']);
});

test('a lane shared with buses is theirs alone only where the MAP names cars on others', () => {
  const beside = (sharedWith: string) =>
    usersOf(mapMessage(1, [laneWith(1, '00', sharedWith), laneWith(2, '00', '0C00')]));
  expect(beside('1000')).toEqual(['c1-a1001 all', 'c1-a2002 bus,taxi']);
  expect(beside('0000')).toEqual(['c1-a1001 all', 'c1-a2002 all']);
});

test.each([
  [['equippedTransit'], ['c1-a1002 bus']],
  [[2, 1], ['c1-a1002 bus,taxi']],
  [['equippedBicycle'], []],
  [undefined, ['c1-a1002 bus']],
])('a connection for the user class %s is reserved, also after a restart', (types, reserved) => {
  const connectsTo = [
    { connectingLane: { lane: 21 }, signalGroup: 1 },
    { connectingLane: { lane: 21 }, signalGroup: 2, userClass: 7 },
  ];
  const restrictionList = types && [{ id: 7, users: types.map((basicType) => ({ basicType })) }];
  const map = {
    map: { ...mapMessage(1, [northbound(1, 2, { connectsTo })]).map, restrictionList },
  };
  const [saved] = feedWith(map).source.maps();
  for (const message of [map, JSON.parse(saved!)])
    expect(usersOf(message)).toEqual(['c1-a1001 all', ...reserved]);
});

test('a revocable lane has a colour only while the SPaT enables it', () => {
  const { send, phases } = feedWith(
    mapMessage(1, [laneWith(1, '00'), laneWith(2, '80'), laneWith(3, '80')]),
  );
  const greens = [1, 2, 3].map((signalGroup) => group(signalGroup, 'green'));
  send(spatMessage(1, T0, greens, { enabledLanes: [3] }));
  expect(phases()).toEqual(['green', 'unknown', 'green']);
  send(spatMessage(1, second(1), greens), second(1));
  expect(phases(second(1))).toEqual(['green', 'unknown', 'unknown']);
});
