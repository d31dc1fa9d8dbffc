import { movePlace } from '../geo/plane.ts';
import { linesAhead } from '../matching/roadAhead.ts';
import { MOVING_MS, msToKmh } from '../model/driver.ts';
import { LATE_AFTER_MS } from '../model/signal.ts';
import { findAlertsAhead } from '../notices/alerts.ts';
import { chooseNotice } from '../notices/chooser.ts';
import { updateZoneBanner, zoneOnShow } from '../notices/zones.ts';
import { isParked, updateSession, type Session } from '../session/session.ts';
import { advanceTrip, openTrip } from '../session/trip.ts';
import { updateWarnings } from '../warning/warnings.ts';
import { cardFor } from './card.ts';
import type { Happening } from './guidance.ts';
import { momentAt, type Moment } from './moment.ts';
import type { DriveState } from './state.ts';
import { outcomeOf, updateVisit } from './visit.ts';

/** Far enough that a light's signals have arrived when it comes into reach. */
const PREFETCH_M = 80;

/** The matched line and the one after it are kept through a weak spell, such as a tunnel. */
function wantedCrossingIds({ lights }: DriveState, { pose, matching: { match } }: Moment) {
  let coming = match?.beyond ?? match?.after;
  if (!coming && pose && !pose.weak && pose.headingDeg !== null) {
    const probe = movePlace(pose, pose.headingDeg, PREFETCH_M);
    coming = linesAhead(lights, probe, pose.headingDeg).find(
      ({ line }) => line.id !== match?.line.id,
    );
  }
  const crossings = [match?.line.crossing, coming?.line.crossing];
  return [
    ...new Set(crossings.flatMap((crossing) => (crossing?.centralized ? [crossing.id] : []))),
  ];
}

function alertsAheadOf({ alerts, alertKinds }: DriveState, { pose, epochMs }: Moment) {
  if (!pose || pose.weak || pose.headingDeg === null || !pose.headingSure || epochMs === null)
    return [];
  if (alerts.demo && !pose.simulated) return [];
  return findAlertsAhead(
    alerts.items,
    alertKinds,
    { ...pose, headingDeg: pose.headingDeg },
    epochMs,
  );
}

function updateTrip(state: DriveState, moment: Moment, session: Session, happenings: Happening[]) {
  const { track, trip } = state;
  const { at, pose, passed } = moment;
  if (trip && (trip.simulated !== track?.simulated || isParked(session, at))) {
    return { trip: null, closed: trip };
  }
  if (!track || !pose || (!trip && session.state !== 'driving')) return { trip, closed: null };
  const { odometerM, simulated } = track;
  const moving = !pose.lost && pose.speedMs > MOVING_MS;
  const passedLight = passed?.crossing.centralized ?? false;
  const open = trip ?? openTrip(at, odometerM, simulated);
  return {
    trip: advanceTrip(open, { at, moving, odometerM, passedLight, happenings }),
    closed: null,
  };
}

export function tick(state: DriveState, at: number): DriveState {
  const moment = momentAt(state, at);
  const { pose } = moment;
  const session = updateSession(state.session, pose, at);
  const card = cardFor(state, moment);
  const { warnings, warnedOf } = updateWarnings(state, moment);

  const zoneBanner = updateZoneBanner(state.zoneBanner, moment.zone, at);
  const alertsAhead = alertsAheadOf(state, moment);
  const claims = { warnedAt: warnings.lastAt, zone: zoneOnShow(zoneBanner, at), alertsAhead };
  const { notice, speak, voice } = chooseNotice(claims, state.voice, at);

  const happenings = outcomeOf(state.visit, moment.passed);
  if (warnedOf) happenings.push({ kind: 'redWarning', crossingId: warnedOf.crossing.id });
  const { trip, closed } = updateTrip(state, moment, session, happenings);
  if (closed) happenings.push({ kind: 'tripClosed', trip: closed });
  if (speak) happenings.push({ kind: 'speakAlert', ...speak });

  const wanted = wantedCrossingIds(state, moment);
  const unansweredSince = wanted.length > 0 ? (state.unansweredSince ?? at) : null;
  const unanswered = at - (unansweredSince ?? at) >= LATE_AFTER_MS;

  return {
    ...state,
    session,
    matching: moment.matching,
    visit: updateVisit(moment.passed ? null : state.visit, moment, card),
    warnings,
    zoneBanner,
    voice,
    trip,
    unansweredSince,
    guidance: {
      at,
      session: session.state,
      parked: isParked(session, at),
      locked: at < session.lockedUntil,
      position: pose && {
        lat: pose.lat,
        lon: pose.lon,
        speedKmh: msToKmh(pose.speedMs),
        headingDeg: pose.headingDeg,
        simulated: pose.simulated,
      },
      units: state.units,
      warnings: warnings.count,
      liveDataUnavailable: !state.online || unanswered || card.silence === 'stale',
      demo: state.demoSignals,
      wantedCrossingIds: wanted,
      notice,
      alertsAhead,
      trip,
      happenings,
      // Last, because adding fields after a spread costs several times as much.
      ...card,
    },
  };
}
