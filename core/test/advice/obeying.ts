import { brakeForLine, followAdvice, phoneGps, seededRandom, signalAt } from '@tla/sim';
import { standInSignal } from '@tla/sim/stand-in';
import { beforeLine, Road } from '../road.ts';

const STEP_SECONDS = 0.1;
const LIMIT_MPS = 50 / 3.6;

/** One signal of a fixed plan, as each kind of source would report it. */
export const FEEDS = {
  plain: ({ phase, secondsToChange }, now) => standInSignal(phase, secondsToChange, now),
  countdown: (truth, now) => standInSignal(truth.phase, 0, now, { ...truth, marginSeconds: 2 }),
  window: ({ phase, secondsToChange, greenSeconds }, now) =>
    standInSignal(phase, secondsToChange, now, {
      marginSeconds: 2,
      ...(phase === 'red' && { greenSeconds: greenSeconds - 3 }),
      ...(phase !== 'amber' && {
        confidence: 0.3,
        window: {
          earliestSeconds: Math.max(0, secondsToChange - 3),
          latestSeconds: secondsToChange + 4,
          confidence: 0.95,
        },
      }),
    }),
};

/** From 295 m out, at some point of a cycle. */
export function obey(seed: number, feed: keyof typeof FEEDS, settings = {}) {
  const random = seededRandom(seed);
  const plan = {
    cycleSeconds: 70,
    offsetSeconds: Math.round(random.between(0, 70)),
    greenSeconds: Math.round(random.between(12, 40)),
  };
  const road = new Road().send({ type: 'settings', ...settings });
  road.feed = (now) => [FEEDS[feed](signalAt(plan, now), now)];
  const gps = phoneGps(random);
  return obeyToTheLine(road.place(295, random.between(30, 50)), gps);
}

/** A driver obeys the card, and the lamp that the road's feed reports. */
function obeyToTheLine(road: Road, gps) {
  const [driver, fixes] = [followAdvice(), []];
  for (; road.metres > 0 && road.at < 200_000; road.wait(STEP_SECONDS * 1000)) {
    const { at, metres, speedMps } = road;
    const [signal] = road.feed(road.now);
    if (at % 1000 === 0) {
      road.answer([signal]);
      fixes.push(gps(at, { ...beforeLine(metres), speedMps, headingDeg: 0 }));
    }
    while (fixes[0]?.at <= at) road.send({ ...fixes.shift(), at });
    const { advice, units } = road.tick();
    road.speedMps = Math.min(
      LIMIT_MPS,
      speedMps + STEP_SECONDS,
      driver({ at, advice, units, speedMps, lineM: metres }, STEP_SECONDS),
      signal.phase === 'green' ? Infinity : brakeForLine(speedMps, metres, STEP_SECONDS),
    );
    road.metres -= road.speedMps * STEP_SECONDS;
  }
  return road;
}

/** Each time that what `read` gives changed, and changed back within 3 s. */
export function flipsBack(ticks, read) {
  const changes = ticks
    .map((tick) => ({ at: tick.at, value: JSON.stringify(read(tick)) }))
    .filter(({ value }, index, all) => value !== all[index - 1]?.value);
  return changes.filter(
    ({ at, value }, index) =>
      value === changes[index - 2]?.value && at - changes[index - 1].at < 3000,
  );
}
