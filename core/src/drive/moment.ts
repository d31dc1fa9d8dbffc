import type { Place } from '../geo/plane.ts';
import { updateMatching, type Match, type Matching } from '../matching/match.ts';
import type { StopLine } from '../matching/stopLines.ts';
import type { Zone } from '../model/city.ts';
import { activeZoneAt } from '../notices/zones.ts';
import { poseAt, type Pose } from '../tracking/pose.ts';
import type { DriveState } from './state.ts';

/** Where the vehicle is at one tick. */
export interface Moment {
  at: number;
  epochMs: number | null;
  pose: Pose | null;
  matching: Matching;
  /** Null while the position is weak, though `matching` still remembers the line. */
  match: Match | null;
  passed: StopLine | null;
  zone: Zone | null;
  zoneAt(place: Place): Zone | null;
}

export function momentAt(state: DriveState, at: number): Moment {
  const epochMs = state.epochOffsetMs === null ? null : at + state.epochOffsetMs;
  const pose = state.track && poseAt(state.track, state.inertia, at);
  const { passed, ...matching } = pose
    ? updateMatching(state.matching, state.lights, pose)
    : { ...state.matching, passed: null };
  const zonesApply = !state.zones.demo || pose?.simulated;
  const zoneAt = (place: Place) => (zonesApply ? activeZoneAt(state.zones, place, epochMs) : null);
  const located = pose && !pose.weak;
  return {
    at,
    epochMs,
    pose,
    matching,
    match: located ? matching.match : null,
    passed,
    zone: located ? zoneAt(pose) : null,
    zoneAt,
  };
}
