import { seededRandom } from '@tla/sim';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { tsharkPath } from '../../../e2e/support/needs.ts';
import { decoderFor } from '../../src/signals/decode/uper/decoder.ts';
import { MessageFrame } from '../../src/signals/decode/uper/frameTypes.ts';
import { decodeUper } from '../../src/signals/decode/uper/index.ts';
import { testFolder } from '../support/live.ts';
import { etsiUper } from './encode.ts';
import { austinFrames, recordings } from './recorded.ts';
import { anyMessage } from './samples.ts';

const tshark = tsharkPath();

const AS_ITS = 'uat:user_dlts:"User 0 (DLT=147)","its","0","","0",""';
const BODY_FIELD =
  /<field name="dsrc(?:\.[a-z]\w*)?\.\w+" showname="[.01 ]*([\w-]+)(?:: ([\w-]+))?[^>]* show="([^"]*)"/g;

/** Each message's fields in order, with the ways that tshark writes each value. */
function tsharkFields(messages: Buffer[]) {
  const capture = path.join(testFolder(), 'messages.pcap');
  const input = messages
    .map((bytes) => `0000 ${bytes.toString('hex').replace(/../g, '$& ')}\n`)
    .join('');
  const options = { stdio: 'pipe', encoding: 'utf8', maxBuffer: 2 ** 28 } as const;
  execFileSync(path.join(tshark!, '../text2pcap'), ['-l', '147', '-', capture], {
    ...options,
    input,
  });
  const packets = execFileSync(
    tshark!,
    ['-n', '-r', capture, '-o', AS_ITS, '-T', 'pdml'],
    options,
  ).split('<packet>');
  return packets.slice(1).map((packet) =>
    [...packet.matchAll(BODY_FIELD)].map(([, name, label, shown]) => ({
      // A list's items go by their type's name.
      name: /^[A-Z]/.test(name) ? '' : name,
      values: [shown, label, shown.replaceAll(':', '').toUpperCase()],
    })),
  );
}

function ourFields(value: any, name = ''): { name: string; value?: string }[] {
  if (typeof value === 'boolean') return [{ name, value: value ? 'True' : 'False' }];
  if (typeof value !== 'object') return [{ name, value: String(value) }];
  if (Buffer.isBuffer(value)) return [{ name }];
  if (Array.isArray(value)) return [{ name }, ...value.flatMap((item) => ourFields(item))];
  if ('length' in value) return [{ name, value: value.value }];
  return [{ name }, ...Object.entries(value).flatMap(([key, field]) => ourFields(field, key))];
}

function expectAgreement(messages: Buffer[]) {
  const packets = tsharkFields(messages);
  expect(packets).toHaveLength(messages.length);
  for (const [index, theirs] of packets.entries()) {
    const { spat, map } = decodeUper(messages[index]) as any;
    const ours = ourFields(spat ?? map);
    expect(ours.map(({ name }) => name)).toEqual(theirs.map(({ name }) => name));
    expect(
      ours.filter(({ value }, at) => value !== undefined && !theirs[at].values.includes(value)),
    ).toEqual([]);
  }
}

describe.skipIf(!tshark)('tshark reads the same fields and values', () => {
  test('in random messages with every optional field and extension', () => {
    const random = seededRandom(1);
    expectAgreement(Array.from({ length: 200 }, () => etsiUper(anyMessage(random, true))));
  });

  test.skipIf(!recordings)("in Hamburg's MAPEM and SPATEM", () => {
    const files = ['mapem', 'spatem'].map((kind) =>
      path.join(recordings!, `wire/hamburg-${kind}.uper`),
    );
    expectAgreement(files.map((file) => readFileSync(file)));
  });

  test.skipIf(!recordings)("in Austin's frames, given the ETSI header that tshark needs", () => {
    const frames = austinFrames()
      .filter((_frame, index) => index % 25 === 0)
      .map(decoderFor<any>(MessageFrame));
    expect(new Set(frames.map(({ messageId }) => messageId))).toEqual(new Set([18, 19]));
    expectAgreement(
      frames.map(({ messageId, value }) =>
        Buffer.from([2, messageId === 19 ? 4 : 5, 0, 0, 0, 1, ...value]),
      ),
    );
  });
});
