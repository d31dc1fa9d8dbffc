import { goesStraight, turnDeg } from '@tla/core';
import { isOpen, type GroupApproach, type Layout } from '../layout/layout.ts';
import { isFresh, type CrossingState } from '../state/crossingState.ts';

const CROSSING_FROM_DEG = 45;
const CROSSING_TO_DEG = 135;

function cross({ approach: a }: GroupApproach, { approach: b }: GroupApproach) {
  const angleDeg = Math.abs(turnDeg(a.bearingDeg, b.bearingDeg));
  return angleDeg >= CROSSING_FROM_DEG && angleDeg <= CROSSING_TO_DEG;
}

/** A conflict monitor: the groups that claim a protected green straight across one another. */
export function conflictingGreens(state: CrossingState, { groups }: Layout, now: number) {
  const going = groups.filter((group) => {
    const held = state.groups.get(group.signalGroup);
    return (
      held?.reading.protectedGreen &&
      isFresh(held.at, now) &&
      goesStraight(group.approach) &&
      isOpen(group, state.enabledLanes)
    );
  });
  return going
    .filter((group) => going.some((other) => cross(group, other)))
    .map(({ signalGroup }) => signalGroup);
}
