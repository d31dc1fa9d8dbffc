import type { Happening, TripProgress } from '../drive/guidance.ts';

export interface OpenTrip extends TripProgress {
  startOdometerM: number;
}

export const openTrip = (at: number, odometerM: number, simulated: boolean): OpenTrip => ({
  startedAt: at,
  endedAt: at,
  distanceKm: 0,
  lightsMet: 0,
  greenPasses: 0,
  redRiskWarnings: 0,
  simulated,
  startOdometerM: odometerM,
});

interface Progress {
  at: number;
  moving: boolean;
  odometerM: number;
  passedLight: boolean;
  happenings: readonly Happening[];
}

export function advanceTrip(trip: OpenTrip, progress: Progress): OpenTrip {
  const { at, moving, odometerM, passedLight, happenings } = progress;
  if (!moving && !passedLight && happenings.length === 0) return trip;
  const count = (kind: Happening['kind']) => happenings.filter((each) => each.kind === kind).length;
  return {
    ...trip,
    endedAt: moving ? at : trip.endedAt,
    distanceKm: (odometerM - trip.startOdometerM) / 1000,
    lightsMet: trip.lightsMet + Number(passedLight),
    greenPasses: trip.greenPasses + count('greenPass'),
    redRiskWarnings: trip.redRiskWarnings + count('redWarning'),
  };
}
