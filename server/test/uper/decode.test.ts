import { seededRandom } from '@tla/sim';
import { describe, expect, test } from 'vitest';
import { decodeUper, isUper, MAX_UPER_BYTES } from '../../src/signals/decode/uper/index.ts';
import { group, lane, mapMessage, northbound, spatMessage } from '../support/messages.ts';
import { ADDED, etsiUper, j2735Uper } from './encode.ts';
import { AUSTIN, austinFrames, recordedLines, recordings } from './recorded.ts';
import { anyMessage } from './samples.ts';

const hex = (digits: string) => Buffer.from(digits, 'hex');
const RED = etsiUper(spatMessage(1, null, [group(1, 'red')]));
const intersectionOf = (message: object) =>
  (decodeUper(etsiUper(message)) as any).map.intersections[0];

test.skipIf(!recordings)("Austin's frames read as their JSON twins", () => {
  const twins = recordedLines(AUSTIN.json).map(({ message }) => JSON.stringify(message));
  expect(austinFrames().map((frame) => JSON.stringify(decodeUper(frame)))).toEqual(twins);
});

test('any message reads back in both framings, less the fields of a later standard', () => {
  const random = seededRandom(2);
  for (let run = 0; run < 100; run += 1) {
    const message = anyMessage(random, true);
    const known = JSON.stringify(message.spat ?? message.map, (key, value) =>
      key === ADDED ? undefined : value,
    );
    const [etsi, j2735] = [etsiUper(message), j2735Uper(message)].map(decodeUper) as any[];
    expect([etsi.spat ?? etsi.map, j2735.value].map((body) => JSON.stringify(body))).toEqual([
      known,
      known,
    ]);
  }
});

describe('from a later standard', () => {
  const typed = (id: number, laneType: unknown) =>
    northbound(id, 2, { laneAttributes: { directionalUse: '80', sharedWith: '0000', laneType } });

  test('a kind of lane or of shape costs only that lane', () => {
    const lanes = [typed(1, ADDED), northbound(2, 2, { nodeList: ADDED }), northbound(3, 2, {})];
    expect(intersectionOf(mapMessage(1, lanes)).laneSet).toEqual([lanes[2]]);
  });

  test('a kind of speed limit costs only that limit', () => {
    const speedLimits = [ADDED, 'vehicleMaxSpeed'].map((type) => ({ type, speed: 694 }));
    expect(intersectionOf(mapMessage(1, undefined, { speedLimits })).speedLimits).toEqual([
      speedLimits[1],
    ]);
  });

  test("more bits in a vehicle lane's attributes are kept", () => {
    const busLane = typed(1, { vehicle: { value: '1080', length: 9 } });
    expect(intersectionOf(mapMessage(1, [busLane])).laneSet).toEqual([busLane]);
  });
});

test('a frame of over 16 KB, which comes in fragments, is read whole', () => {
  const points = Array.from({ length: 63 }, (_, north) => [1, north + 1] as const);
  const message = mapMessage(
    1,
    Array.from({ length: 255 }, (_, id) => lane(id, points)),
  );
  const frame = j2735Uper(message);
  expect(frame.length).toBeGreaterThan(4 * 16_384);
  expect((decodeUper(frame) as any).value.intersections).toEqual(message.map.intersections);
});

test('the first protocol version, and padding with zeros, change nothing', () => {
  const { spat } = decodeUper(RED) as any;
  expect(decodeUper(Buffer.from([1, ...RED.subarray(1), 0, 0, 0]))).toMatchObject({ spat });
});

test("a vehicle's own message is no fault, and has no body", () => {
  expect(decodeUper(hex('0202000000010a0b'))).toEqual({ header: { messageId: 2 } });
  expect(decodeUper(hex('0014020a0b'))).toEqual({ messageId: 20 });
});

test.each([
  ['it is cut short', RED.subarray(0, -1)],
  ['it is cut short', hex('0013c4')],
  ['it goes on past its end', Buffer.concat([RED, RED])],
  ['it is over 128 KB', Buffer.concat([RED], MAX_UPER_BYTES + 1)],
  ["a list's length is 256, and at most 255 is valid", hex('02040000000100000000000000ff')],
])('a refusal names its cause: %s', (cause, bytes) => {
  expect(() => decodeUper(bytes)).toThrow(`a UPER message that cannot be read: ${cause}`);
});

test.each(['{}', ' {}', '\t{}', '\r\n{}', '\uFEFF{}', ''])('the text %j is not UPER', (text) => {
  expect(isUper(Buffer.from(text))).toBe(false);
});
