import { Calibration } from './calibration.ts';
import { NO_TIMING, type CrossingForecast } from './contract.ts';
import { studyCycle } from './cycle.ts';
import { GroupForecast } from './groupForecast.ts';
import { loadGroups, saveGroups, unlearnedGroup, type LearnedGroup } from './learned.ts';
import { sumScores } from './scorer.ts';

export { Calibration } from './calibration.ts';
export type * from './contract.ts';
export { GroupScorer, sumScores } from './scorer.ts';

const STUDY_CYCLE_EVERY_MS = 60_000;
/** The largest prime of 14 bits. */
const STAGES = 16_381;

/** A digest of which groups show green. Saved histories hold it, so it must not change. */
function stageOf(groups: Iterable<GroupForecast>) {
  let digest = 0;
  for (const { stageCode } of groups) {
    if (stageCode !== 0) digest = (digest * 521 + stageCode) % STAGES;
  }
  return digest;
}

/** Throws if `saved` is not what `save` gave. A city's crossings should share one `calibration`. */
export function createForecast(saved?: unknown, calibration = new Calibration()): CrossingForecast {
  const groups = new Map<number, GroupForecast>();
  const learned = () => [...groups.values()].map((group) => group.learned);
  let heardAt = -Infinity;
  let cycle = studyCycle([]);
  let studiedAt = -Infinity;

  function addGroup(learnedGroup: LearnedGroup) {
    const group = new GroupForecast(learnedGroup, calibration);
    groups.set(learnedGroup.signalGroup, group);
    return group;
  }

  if (saved !== undefined) loadGroups(saved).forEach(addGroup);

  return {
    observe(at, readings, isWanted = () => true) {
      for (const reading of readings) {
        const { signalGroup } = reading;
        const group = groups.get(signalGroup) ?? addGroup(unlearnedGroup(signalGroup));
        group.read(reading, at, heardAt);
      }
      if (at - studiedAt >= STUDY_CYCLE_EVERY_MS) {
        cycle = studyCycle(learned().map(({ histories }) => histories));
        studiedAt = at;
      }
      let cutShortAt = -Infinity;
      for (const group of groups.values()) cutShortAt = Math.max(cutShortAt, group.cutShortAt);
      const moment = { at, heardAt, stage: stageOf(groups.values()), cycle, cutShortAt };
      for (const [signalGroup, group] of groups) group.advance(moment, isWanted(signalGroup));
      heardAt = at;
    },
    timing: (signalGroup, at) => groups.get(signalGroup)?.timing(at) ?? NO_TIMING,
    score: () => sumScores([...groups.values()].map((group) => group.score())),
    save: () => saveGroups(learned()),
  };
}
