import { seededRandom } from '@tla/sim';
import { isDeepStrictEqual } from 'node:util';
import { feedWith, T0 } from '../support/feed.ts';
import { group, mapMessage, spatMessage } from '../support/messages.ts';
import { etsiUper, j2735Uper } from './encode.ts';
import { anyMessage, DAMAGES, type Damage } from './samples.ts';

/** Too many bits away from 1 for damage to turn its messages into those of crossing c1. */
const DAMAGED_ID = 0xfff0;
const DAMAGED_PER_GOOD = 10;

const cycling = (id: number, at: number) =>
  spatMessage(id, at, [group(1, at % 20_000 < 10_000 ? 'green' : 'red'), group(2, 'red')]);

/** Mixes seeded damaged messages into c1's feed, and compares c1 with an undisturbed twin. */
export function fuzz(damage: Damage, messages: number) {
  const random = seededRandom(3);
  const originals = Array.from({ length: 25 }, () => [
    anyMessage(random),
    mapMessage(DAMAGED_ID),
    cycling(DAMAGED_ID, T0),
  ])
    .flat()
    .flatMap((message) => [etsiUper(message), j2735Uper(message)]);
  const [fuzzed, twin] = [feedWith().source, feedWith().source];
  const tally = { refused: 0, failed: 0, changedAnswers: 0, eachMs: new Float32Array(messages) };
  let receivedAt = T0;

  for (let sent = 0; sent < messages; sent += 1) {
    const bytes = DAMAGES[damage](random.pick(originals), random);
    const startedAt = performance.now();
    const { rejections } = fuzzed.take(bytes, { receivedAt });
    tally.eachMs[sent] = performance.now() - startedAt;
    const reasons = rejections.map(({ rejection }) => rejection.reason);
    if (reasons.includes('malformed')) tally.refused += 1;
    if (reasons.includes('failed')) tally.failed += 1;
    if (sent % DAMAGED_PER_GOOD > 0) continue;

    receivedAt += 1000;
    const good = etsiUper(cycling(1, receivedAt));
    const [answer, expected] = [fuzzed, twin].map((source) => {
      source.take(good, { receivedAt });
      return source.signals(['c1'], receivedAt).items;
    });
    if (answer?.[1]?.phase !== 'red' || !isDeepStrictEqual(answer, expected))
      tally.changedAnswers += 1;
  }
  return tally;
}
