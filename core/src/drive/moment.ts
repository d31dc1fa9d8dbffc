import { updateMatching, type Match, type Matching } from '../matching/match.ts';
import type { StopLine } from '../matching/stopLines.ts';
import type { Zone } from '../model/city.ts';
import { activeZoneAt, limitOnTheWayKmh } from '../notices/zones.ts';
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
  /** The lowest limit of an active zone between the vehicle and a stop line. */
  zoneLimitKmh(line: StopLine, distanceM: number): number;
}

export function momentAt(state: DriveState, at: number): Moment {
  const epochMs = state.epochOffsetMs === null ? null : at + state.epochOffsetMs;
  const pose = state.track && poseAt(state.track, state.inertia, at);
  const { passed, ...matching } = pose
    ? updateMatching(state.matching, state.lights, pose)
    : { ...state.matching, passed: null };
  const zonesApply = !state.zones.demo || pose?.simulated;
  const located = pose && !pose.weak;
  const zone = located && zonesApply ? activeZoneAt(state.zones, pose, epochMs) : null;
  return {
    at,
    epochMs,
    pose,
    matching,
    match: located ? matching.match : null,
    passed,
    zone,
    zoneLimitKmh: (line, distanceM) =>
      Math.min(
        zone?.limitKmh ?? Infinity,
        zonesApply ? limitOnTheWayKmh(state.zones, line, distanceM, epochMs) : Infinity,
      ),
  };
}
