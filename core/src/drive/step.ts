import { NOT_MATCHED } from '../matching/match.ts';
import { indexLights } from '../matching/stopLines.ts';
import { isDemoOrigin } from '../model/answer.ts';
import { indexZones } from '../notices/zones.ts';
import { addAnswer } from '../signals/book.ts';
import { addSample, checkAgainstGps } from '../tracking/inertia.ts';
import { addFix, speedChange } from '../tracking/track.ts';
import type { DriveEvent, EventOf } from './events.ts';
import { NEW_JOURNEY, type DriveState } from './state.ts';
import { tick } from './tick.ts';

function takeCity(state: DriveState, city: EventOf<'city'>): DriveState {
  const lights = indexLights(city.crossings);
  return {
    ...state,
    lights,
    matching: lights === state.lights ? state.matching : NOT_MATCHED,
    zones: indexZones(city.zones, city.timeZone, isDemoOrigin(city.zonesOrigin ?? 'live')),
  };
}

function takeFix(state: DriveState, fix: EventOf<'fix'>): DriveState {
  const otherVehicle = state.track && state.track.simulated !== (fix.simulated ?? false);
  const base = otherVehicle ? { ...state, ...NEW_JOURNEY } : state;
  const track = addFix(base.track, fix, base.inertia);
  const change = base.track && track && speedChange(base.track, track);
  return { ...base, track, inertia: change ? checkAgainstGps(base.inertia, change) : base.inertia };
}

const epochOffsetMs = ({ at, answer }: EventOf<'signals' | 'alerts'>) =>
  Date.parse(answer.serverTime) - at;

/** Every driving decision is made here. Only a tick renews `guidance`. */
export function step(state: DriveState, event: DriveEvent): DriveState {
  switch (event.type) {
    case 'city':
      return takeCity(state, event);
    case 'settings':
      return {
        ...state,
        vehicle: event.vehicle ?? state.vehicle,
        units: event.units ?? state.units,
        alertKinds: event.alertKinds ?? state.alertKinds,
      };
    case 'signals':
      return {
        ...state,
        signals: addAnswer(state.signals, event),
        demoSignals: isDemoOrigin(event.answer.origin),
        epochOffsetMs: epochOffsetMs(event),
        unansweredSince: event.at,
      };
    case 'alerts':
      return {
        ...state,
        alerts: { items: event.answer.items, demo: isDemoOrigin(event.answer.origin) },
        epochOffsetMs: epochOffsetMs(event),
      };
    case 'fix':
      return takeFix(state, event);
    case 'motion': {
      const sample = { at: event.at, reading: [event.forwardMs2, 0, 0] as const };
      return { ...state, inertia: addSample(state.inertia, sample, true) };
    }
    case 'acceleration': {
      const sample = { at: event.at, reading: [event.x, event.y, event.z] as const };
      return { ...state, inertia: addSample(state.inertia, sample, false) };
    }
    case 'network':
      return { ...state, online: event.online };
    case 'tick':
      // A clock that ran backwards would make old signals look fresh.
      return tick(
        state,
        state.session.state === 'idle' ? event.at : Math.max(event.at, state.guidance.at),
      );
  }
}
