import { distanceM, placeOf, stopLineOf, type Place } from '@tla/core';
import { oncePer } from '../../oncePer.ts';
import { nameOfGroup, type GroupId } from '../decode/message.ts';
import type { GroupApproach, Layout } from '../layout/layout.ts';
import { isFresh, type CrossingState } from '../state/crossingState.ts';
import type { Evidence, FindingKind } from './findings.ts';
import { inSeconds } from './timeliness.ts';

/** A short lane inside a large junction may lead this far from its centre and still be right. */
const LEADS_AWAY_M = 15;

function leadsAway({ approach }: GroupApproach, centre: Place) {
  const start = placeOf(approach.path[0]!);
  return distanceM(centre, stopLineOf(approach)) - distanceM(centre, start) > LEADS_AWAY_M;
}

const about = (kind: FindingKind, groups: readonly GroupId[]): Evidence[] =>
  groups.length > 0 ? [{ kind, groups: [...new Set(groups.map(nameOfGroup))] }] : [];

/** Their lights would reach the drivers who are leaving the junction, so they are withheld. */
export const drawnBackwards = oncePer(({ junction, groups }: Layout) =>
  groups.filter((group) => leadsAway(group, junction)),
);

const layoutEvidence = (layout: Layout): Evidence[] =>
  layout.groups.length === 0
    ? [{ kind: 'noApproaches' }]
    : about('drawnBackwards', drawnBackwards(layout));

function groupEvidence(state: CrossingState, { groups, unguidedGroups = [] }: Layout): Evidence[] {
  if (state.groups.size === 0) return [{ kind: 'noSpat' }];
  const withLane = new Set([...groups.map(({ signalGroup }) => signalGroup), ...unguidedGroups]);
  const sent = [...state.groups.values()].flatMap(({ reading, implied }) =>
    implied ? [] : reading,
  );
  return [
    ...about(
      'groupsNeverSent',
      groups.filter(({ signalGroup }) => !state.groups.has(signalGroup)),
    ),
    ...about(
      'groupsWithoutLane',
      sent.filter(({ signalGroup }) => !withLane.has(signalGroup)),
    ),
  ];
}

/** How a crossing's layout and its messages fail to meet, as things stand at `now`. */
export function coverageEvidence(
  state: CrossingState,
  layout: Layout | undefined,
  now: number,
): Evidence[] {
  if (!layout) return state.groups.size > 0 ? [{ kind: 'noLayout' }] : [];
  const evidence = [...layoutEvidence(layout), ...groupEvidence(state, layout)];
  if (state.last && !isFresh(state.observedAt, now)) {
    evidence.push({ kind: 'silent', detail: `for ${inSeconds(now - state.observedAt)}` });
  }
  return evidence;
}
