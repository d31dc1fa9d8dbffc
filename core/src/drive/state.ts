import { NOT_ADVISING, type Advising } from '../advice/advise.ts';
import { NOTHING_SPOKEN, type Spoken } from '../advice/spoken.ts';
import { NOT_MATCHED, type Matching } from '../matching/match.ts';
import { indexLights, type Lights } from '../matching/stopLines.ts';
import type { Units, Vehicle } from '../model/driver.ts';
import { SILENT_VOICE, type Voice } from '../notices/chooser.ts';
import { NO_SURROUNDINGS, type Surroundings } from '../notices/surroundings.ts';
import type { ZoneBanner } from '../notices/zones.ts';
import type { Passage } from '../session/passage.ts';
import { IDLE, type Session } from '../session/session.ts';
import type { OpenTrip } from '../session/trip.ts';
import { NO_RECEPTION, type Reception } from '../signals/reception.ts';
import { NO_TRACKING, type Tracking } from '../tracking/tracking.ts';
import { NO_WARNINGS, type Warnings } from '../warning/warnings.ts';
import type { Guidance } from './guidance.ts';

/** What belongs to one vehicle. It starts afresh between a real drive and a simulated one. */
interface Journey {
  tracking: Tracking;
  session: Session;
  matching: Matching;
  passage: Passage | null;
  zoneBanner: ZoneBanner | null;
  voice: Voice;
  advising: Advising;
  spoken: Spoken;
}

/** Each stage's own state, and the guidance of the last tick. */
export interface DriveState extends Journey {
  /** Null before the first fix. */
  simulated: boolean | null;
  lights: Lights;
  vehicle: Vehicle;
  units: Units;
  spokenAdvice: boolean;
  reception: Reception;
  surroundings: Surroundings;
  warnings: Warnings;
  trip: OpenTrip | null;
  guidance: Guidance;
}

export const NEW_JOURNEY: Journey = {
  tracking: NO_TRACKING,
  session: IDLE,
  matching: NOT_MATCHED,
  passage: null,
  zoneBanner: null,
  voice: SILENT_VOICE,
  advising: NOT_ADVISING,
  spoken: NOTHING_SPOKEN,
};

export const initialDrive: DriveState = {
  ...NEW_JOURNEY,
  simulated: null,
  lights: indexLights([], 'car'),
  vehicle: 'car',
  units: 'kmh',
  spokenAdvice: false,
  reception: NO_RECEPTION,
  surroundings: NO_SURROUNDINGS,
  warnings: NO_WARNINGS,
  trip: null,
  guidance: {
    ...NOT_ADVISING.card,
    at: 0,
    session: 'idle',
    parked: false,
    locked: false,
    standing: true,
    position: null,
    sensor: 'noReadings',
    mount: null,
    units: 'kmh',
    warnings: 0,
    liveDataUnavailable: false,
    demo: false,
    wantedCrossingIds: [],
    notice: null,
    alertsAhead: [],
    trip: null,
    effects: [],
  },
};
