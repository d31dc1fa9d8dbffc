import { NOT_MATCHED } from '../matching/match.ts';
import { indexLights } from '../matching/stopLines.ts';
import type { Crossing } from '../model/city.ts';
import type { Vehicle } from '../model/driver.ts';
import type { DriveEvent } from '../model/events.ts';
import { feedSurroundings } from '../notices/surroundings.ts';
import { feedReception } from '../signals/reception.ts';
import { feedTracking } from '../tracking/tracking.ts';
import { NEW_JOURNEY, type DriveState } from './state.ts';
import { tick } from './tick.ts';

function withLights(state: DriveState, crossings: readonly Crossing[], vehicle: Vehicle) {
  const lights = indexLights(crossings, vehicle);
  return lights === state.lights ? state : { ...state, lights, vehicle, matching: NOT_MATCHED };
}

/** What an event changes beyond any one stage: the city, the settings, or which vehicle this is. */
function configure(state: DriveState, event: DriveEvent): DriveState {
  switch (event.type) {
    case 'city':
      return withLights(state, event.crossings, state.vehicle);
    case 'settings':
      return {
        ...withLights(state, state.lights.crossings, event.vehicle ?? state.vehicle),
        units: event.units ?? state.units,
        spokenAdvice: event.spokenAdvice ?? state.spokenAdvice,
      };
    case 'fix': {
      const simulated = event.simulated ?? false;
      if (simulated === state.simulated) return state;
      return { ...state, ...(state.simulated !== null && NEW_JOURNEY), simulated };
    }
    default:
      return state;
  }
}

/** Every driving decision is made here. Only a tick renews `guidance`. */
export function step(before: DriveState, event: DriveEvent): DriveState {
  if (event.type === 'tick') {
    // A clock that ran backwards would make old signals look fresh.
    const first = before.session.state === 'idle';
    return tick(before, first ? event.at : Math.max(event.at, before.guidance.at));
  }
  const state = configure(before, event);
  return {
    ...state,
    tracking: feedTracking(state.tracking, event),
    reception: feedReception(state.reception, event),
    surroundings: feedSurroundings(state.surroundings, event),
  };
}
