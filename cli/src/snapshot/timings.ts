import {
  DEFAULT_AMBER_SECONDS,
  kmhToMps,
  stopLineOf,
  turnDeg,
  type Approach,
  type Crossing,
} from '@tla/core';
import { seededRandom, type SignalPlan } from '@tla/sim';
import { chainLine, type Road } from './roads.ts';
import { CYCLES_SECONDS, GREEN_WAVES } from './vigoFacts.ts';

const ALL_RED_SECONDS = 2;
const OPPOSITE_DEG = 150;
const ON_WAVE_M = 5;
/** Shares of the cycle: the main road gets most, a left turn least. */
const WEIGHTS = { main: 5, side: 3, left: 1.5 };
const SEED = 1;
const ACTUATED_EVERY = 5;
/** The demo drive meets these wherever it starts, and never first, so it opens on a countdown. */
const ALSO_ACTUATED = ['Gran Vía - Carmen', 'Praza de América'];
/** The share of an actuated green that the traffic decides, at each of its ends. */
const SLACK_SHARE = 1 / 6;

const turnsLeft = ({ movements }: Approach) => movements?.includes('left') === true;

const mayShareGreen = (a: Approach, b: Approach) =>
  !turnsLeft(a) && !turnsLeft(b) && Math.abs(turnDeg(a.bearingDeg, b.bearingDeg)) >= OPPOSITE_DEG;

/** The groups that take turns at green. A lone one alternates with an unseen side street. */
function stagesOf(approaches: readonly Approach[]) {
  const stages: Approach[][] = [];
  for (const approach of approaches) {
    const shared = stages.find((stage) => stage.every((other) => mayShareGreen(approach, other)));
    if (shared) shared.push(approach);
    else stages.push([approach]);
  }
  return stages.length === 1 ? [...stages, []] : stages;
}

/** The first approach's green starts at `offsetSeconds`. */
function planCrossing(
  approaches: readonly Approach[],
  cycleSeconds: number,
  offsetSeconds: number,
) {
  const stages = stagesOf(approaches).map((members, index) => {
    const kind = index === 0 ? 'main' : members.some(turnsLeft) ? 'left' : 'side';
    return { members, weight: WEIGHTS[kind] };
  });
  const changeSeconds = DEFAULT_AMBER_SECONDS + ALL_RED_SECONDS;
  const sharedSeconds = cycleSeconds - stages.length * changeSeconds;
  const totalWeight = stages.reduce((sum, { weight }) => sum + weight, 0);
  let startSeconds = Math.round(offsetSeconds);
  return stages.flatMap(({ members, weight }) => {
    const greenSeconds = Math.floor((sharedSeconds * weight) / totalWeight);
    const plan = { cycleSeconds, offsetSeconds: startSeconds % cycleSeconds, greenSeconds };
    startSeconds += greenSeconds + changeSeconds;
    return members.map(({ id }): [string, SignalPlan] => [id, plan]);
  });
}

const actuated = ([id, plan]: [string, SignalPlan]): [string, SignalPlan] => [
  id,
  { ...plan, slackSeconds: Math.round(plan.greenSeconds * SLACK_SHARE) },
];

/** Plans by approach id. Along a green wave each green starts as the platoon arrives. */
export function planSignals(roads: readonly Road[], crossings: readonly Crossing[]) {
  const random = seededRandom(SEED);
  const waves = GREEN_WAVES.map((wave) => ({ ...wave, line: chainLine(roads, wave.chain) }));

  function plan({ approaches }: Crossing) {
    for (const { line, cycleSeconds, speedKmh } of waves) {
      for (const approach of approaches) {
        const stopLine = stopLineOf(approach);
        const { alongM, asideM } = line.nearest(stopLine);
        const turn = Math.abs(turnDeg(line.bearingAt(alongM), approach.bearingDeg));
        if (asideM > ON_WAVE_M || turn > 180 - OPPOSITE_DEG) continue;
        const waveFirst = [approach, ...approaches.filter((other) => other !== approach)];
        return planCrossing(waveFirst, cycleSeconds, alongM / kmhToMps(speedKmh));
      }
    }
    // More stages need a longer cycle.
    const [short, long] = [CYCLES_SECONDS.slice(0, 2), CYCLES_SECONDS.slice(2)];
    const cycleSeconds = random.pick(stagesOf(approaches).length > 2 ? long : short);
    return planCrossing(approaches, cycleSeconds, random.between(0, cycleSeconds));
  }

  const plans = crossings
    .filter(({ centralized }) => centralized)
    .flatMap((crossing, index) => {
      const isActuated = index % ACTUATED_EVERY === 0 || ALSO_ACTUATED.includes(crossing.name);
      return isActuated ? plan(crossing).map(actuated) : plan(crossing);
    });
  return Object.fromEntries(plans);
}
