import { crossingSchema } from '@tla/core';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { readJsonLines } from '../../../cli/src/jsonLines.ts';
import { recordingsDir } from '../../../e2e/support/needs.ts';
import { PipelineSource } from '../../src/signals/source.ts';
import { recordedMessageSchema } from '../../src/signals/decode/recording.ts';
import { feedWith } from '../support/feed.ts';
import { mapMessage } from '../support/messages.ts';

const folder = recordingsDir();
const sample = (name: string) => JSON.parse(readFileSync(`${folder}/signals/${name}.json`, 'utf8'));

function colourOf(state: string) {
  if (state.endsWith('Allowed')) return 'green';
  if (state.endsWith('clearance')) return 'amber';
  return /^(stop|pre)-/.test(state) ? 'red' : 'unknown';
}

describe.skipIf(!folder)('real feeds', () => {
  test.each([
    ['antwerp-2019-05-01', 1, 6],
    ['antwerp-2019-06-07', 1, 6],
    ['austin-2025-09-11', 2, 15],
    ['hamburg-colours-only', 40, 40],
    ['us-controller-227', 1, 6],
  ])(
    '%s: every mapped group always has the colour that was last sent',
    { timeout: 180_000 },
    async (name, crossings, approaches) => {
      const source = new PipelineSource('replay');
      const sent = new Map<string, string>();
      const wrong: unknown[] = [];
      let checked = 0;
      for await (const batch of readJsonLines(
        `${folder}/signals/${name}.jsonl.gz`,
        recordedMessageSchema,
      )) {
        for (const { receivedAt, message } of batch as any[]) {
          for (const id of source.take(message, { receivedAt }).spatFor) {
            for (const state of (message.spat ?? message.value).intersections[0].states) {
              sent.set(
                `${id}/${state.signalGroup}`,
                colourOf(state['state-time-speed'][0].eventState),
              );
            }
            for (const item of source.signals([id], receivedAt).items) {
              checked += 1;
              const ageMs = receivedAt - Date.parse(item.observedAt);
              if (item.phase !== sent.get(`${id}/${item.signalGroup}`) || ageMs < 0 || ageMs > 3000)
                wrong.push(item);
            }
          }
        }
      }
      expect(wrong.slice(0, 3)).toEqual([]);
      expect(checked).toBeGreaterThan(40_000);
      expect(source.report().rejected).toEqual({});
      const listed = crossingSchema.array().parse(source.crossings.read().items);
      expect([listed.length, listed.flatMap((crossing) => crossing.approaches).length]).toEqual([
        crossings,
        approaches,
      ]);
    },
  );

  test('Friedrichshafen: vehicle lanes only, and no countdown from the midpoint of a wide window', () => {
    const { send, source, approaches } = feedWith(sample('friedrichshafen-mapem'));
    const now = Date.UTC(2022, 0) + 363_398 * 60_000 + 8000;
    expect(send(sample('friedrichshafen-spatem'), now)).toEqual([]);
    const { items } = source.signals(['c49-309'], now);
    expect(items.map(({ signalGroup }) => signalGroup)).toEqual([
      1, 2, 3, 4, 5, 6, 7, 17, 18, 19, 20, 21, 22,
    ]);
    expect(items.slice(4, 8).map(({ phase }) => phase)).toEqual([
      'red',
      'green',
      'green',
      'unknown',
    ]);
    expect(items.filter(({ confidence }) => confidence >= 0.7)).toEqual([]);
    expect(
      approaches()
        .slice(0, 2)
        .map(({ movements }) => movements),
    ).toEqual([['straight', 'right'], ['left']]);
  });

  test("Hamburg in UPER: a later event's narrow window does not pass for the red's own", () => {
    const source = new PipelineSource('replay');
    const receivedAt = Date.UTC(2025, 0) + 480_142 * 60_000 + 43_000;
    for (const name of ['mapem', 'spatem']) {
      source.take(readFileSync(`${folder}/wire/hamburg-${name}.uper`), { receivedAt });
    }
    const { items } = source.signals(['c3-2501'], receivedAt);
    expect(items.map(({ signalGroup, phase }) => `${signalGroup} ${phase}`)).toEqual([
      '1 green',
      '4 red',
      '7 green',
    ]);
    expect(items.filter(({ confidence }) => confidence >= 0.7)).toEqual([]);
    expect(source.report(receivedAt).faults).toEqual([]);
  });

  test("Vanetza: both messages are read, and its MAP's lanes of no length guide nobody", () => {
    const { send, source, state } = feedWith(sample('vanetza-mapem'));
    expect(source.crossings.read().items).toMatchObject([
      { id: 'c25', lat: 40.63693, lon: -8.65324, approaches: [] },
    ]);
    const now = Date.parse('2025-11-11T15:38:18Z');
    expect(send(sample('vanetza-spatem'), now)).toEqual([]);
    send(mapMessage(1), now);
    expect(state(now)!.phase).toBe('red');
  });
});
