import { advise } from '../advice/advise.ts';
import { afterSaying, followLight, remarkDue } from '../advice/spoken.ts';
import { updateMatching } from '../matching/match.ts';
import { pointAhead } from '../matching/roadAhead.ts';
import { wantedCrossingIds } from '../matching/wanted.ts';
import { mpsToKmh } from '../model/driver.ts';
import { chooseNotice } from '../notices/chooser.ts';
import { lookAround } from '../notices/surroundings.ts';
import { updateZoneBanner, zoneOnShow } from '../notices/zones.ts';
import { outcomeOf, updatePassage } from '../session/passage.ts';
import { isLocked, isParked, isStanding, updateSession } from '../session/session.ts';
import { updateTrip } from '../session/trip.ts';
import { isBarred, signalsOf, type SignalsAt } from '../signals/lineSignals.ts';
import { awaitSignals, isCutOff } from '../signals/reception.ts';
import { estimateAt, mountToSave, noteLight, sensorStatus } from '../tracking/tracking.ts';
import { updateWarnings } from '../warning/warnings.ts';
import type { Effect } from './guidance.ts';
import type { DriveState } from './state.ts';

/** Runs the stages in order, handing each what the ones before it found. */
export function tick(state: DriveState, at: number): DriveState {
  const { lights, vehicle, units } = state;
  const estimate = estimateAt(state.tracking, at);

  const enquiry = { at, realVehicle: !state.simulated };
  const signalsAt: SignalsAt = (line) => signalsOf(state.reception, line.approaches, enquiry);

  const { passed, ...matching } = updateMatching(state.matching, lights, estimate, (held) =>
    isBarred(held, signalsAt),
  );
  const located = estimate && !estimate.weak;
  const match = located ? matching.match : null;
  const uncovered =
    located && estimate.headingDeg !== null
      ? pointAhead(lights, estimate, estimate.headingDeg, match)
      : null;
  const wanted = wantedCrossingIds(matching, lights, estimate);

  const reception = awaitSignals(state.reception, wanted.length > 0, at);

  const { zone, zoneLimitKmh, alertsAhead } = lookAround(state.surroundings, estimate, at);
  const advising = advise(state.advising, {
    at,
    estimate,
    match,
    uncovered,
    signalsAt,
    zoneLimitKmh,
    vehicle,
    units,
  });
  const { card } = advising;
  const { warnings, warnedOf } = updateWarnings(state.warnings, {
    at,
    estimate,
    match,
    passed,
    signalsAt,
    vehicle,
  });

  const zoneBanner = updateZoneBanner(state.zoneBanner, zone, at);
  const claims = { warnedAt: warnings.lastAt, zone: zoneOnShow(zoneBanner, at), alertsAhead };
  const spoken = followLight(state.spoken, advising, passed !== null);
  const due = state.spokenAdvice ? remarkDue(spoken, advising) : null;
  const { notice, speak, speakAdvice, voice } = chooseNotice(
    { advice: due, ...claims },
    state.voice,
    at,
  );
  const remark = speakAdvice && due?.remark;

  const session = updateSession(state.session, estimate, at);
  const outcomes = outcomeOf(state.passage, passed);
  if (warnedOf) outcomes.push({ kind: 'redWarning', crossingId: warnedOf.crossing.id });
  const passage = updatePassage(passed ? null : state.passage, {
    estimate,
    match,
    phase: card.phase,
    onTrip: state.trip !== null,
  });
  const passedLight = passed?.crossing.centralized ?? false;
  const { trip, closed } = updateTrip(state.trip, { at, estimate, session, passedLight, outcomes });

  const effects: Effect[] = [...outcomes];
  if (closed) effects.push({ kind: 'tripClosed', trip: closed });
  if (speak) effects.push({ kind: 'speakAlert', ...speak });
  if (remark) effects.push({ kind: 'speakAdvice', remark });

  return {
    ...state,
    tracking: noteLight(state.tracking, estimate, card.phase, at),
    matching,
    reception,
    advising,
    warnings,
    zoneBanner,
    voice,
    spoken: remark ? afterSaying(spoken, remark, advising) : spoken,
    session,
    passage,
    trip,
    guidance: {
      at,
      session: session.state,
      parked: isParked(session, at),
      locked: isLocked(session, at),
      standing: isStanding(session, at),
      position: estimate && {
        lat: estimate.lat,
        lon: estimate.lon,
        speedKmh: mpsToKmh(estimate.speedMps),
        headingDeg: estimate.headingDeg,
        simulated: estimate.simulated,
      },
      sensor: sensorStatus(state.tracking, at),
      mount: mountToSave(state.tracking),
      units,
      warnings: warnings.count,
      liveDataUnavailable:
        isCutOff(reception, at) || card.countdownStale || card.silence === 'stale',
      demo: reception.demo,
      wantedCrossingIds: wanted,
      notice,
      alertsAhead,
      trip,
      effects,
      // Last, because adding fields after a spread costs several times as much.
      ...card,
    },
  };
}
