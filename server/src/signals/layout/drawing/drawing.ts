import { distanceM, type Place } from '@tla/core';
import { describeIssue } from '../../../input/reading.ts';
import { MAX_CROSSINGS, MAX_DRAWN_APPROACHES } from '../../../limits.ts';
import type { Layout } from '../layout.ts';
import { drawnLayout } from './drawnLayout.ts';
import { approachFeatureSchema, crossingFeatureSchema, type ApproachFeature } from './features.ts';

/** What a crossings file says, by crossing id. */
export interface Drawing {
  layouts: Map<string, Layout>;
  /** With a name and a place to list the crossing by, should it have no layout. */
  switchedOff: Map<string, { name?: string; place?: Place }>;
}

/** Stop lines this far apart belong to two crossings, so one has the other's number by mistake. */
const WIDEST_CROSSING_M = 1_000;

const endOf = ({ geometry }: ApproachFeature) => geometry.at(-1)!;

function misfit(approach: ApproachFeature, others: ApproachFeature[]) {
  if (others.length >= MAX_DRAWN_APPROACHES)
    return `it has over ${MAX_DRAWN_APPROACHES} approaches`;
  const apartM = distanceM(endOf(others[0] ?? approach), endOf(approach));
  return apartM > WIDEST_CROSSING_M ? "it ends over 1 km from the crossing's first line" : null;
}

/** One bad feature refuses the whole file: with its line left out, a driver would get a neighbour's. */
export function readDrawing(features: readonly unknown[]): Drawing {
  const switchedOff: Drawing['switchedOff'] = new Map();
  const names = new Map<string, string | undefined>();
  const approaches = new Map<string, ApproachFeature[]>();

  features.forEach((feature, index) => {
    const { data, error } = crossingFeatureSchema.safeParse(feature);
    if (error) throw new Error(`feature ${index + 1}: ${describeIssue(error)}`);
    const { crossing, name, off } = data.properties;
    names.set(crossing, names.get(crossing) ?? name);
    if (names.size > MAX_CROSSINGS) throw new Error(`it has over ${MAX_CROSSINGS} crossings`);
    if (off) switchedOff.set(crossing, { name, place: data.geometry });

    const approach = approachFeatureSchema.safeParse(feature);
    const others = approaches.get(crossing) ?? [];
    const fault = approach.success ? misfit(approach.data, others) : describeIssue(approach.error);
    if (approach.success && !fault) approaches.set(crossing, [...others, approach.data]);
    else if (!off) throw new Error(`feature ${index + 1}, of crossing ${crossing}: ${fault}`);
  });

  const layouts = Array.from(
    approaches,
    ([id, lines]) => [id, drawnLayout(id, names.get(id), lines)] as const,
  );
  return { layouts: new Map(layouts), switchedOff };
}
