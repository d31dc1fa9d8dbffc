import { NOT_MATCHED, type Matching } from '../matching/match.ts';
import { indexLights, type Lights } from '../matching/stopLines.ts';
import { alertKindSchema, type Alert, type AlertKind } from '../model/city.ts';
import type { Units, Vehicle } from '../model/driver.ts';
import { SILENT_VOICE, type Voice } from '../notices/chooser.ts';
import { indexZones, type ZoneBanner, type Zones } from '../notices/zones.ts';
import { IDLE, type Session } from '../session/session.ts';
import type { OpenTrip } from '../session/trip.ts';
import type { SignalBook } from '../signals/book.ts';
import { NO_INERTIA, type Inertia } from '../tracking/inertia.ts';
import type { Track } from '../tracking/track.ts';
import { NO_WARNINGS, type Warnings } from '../warning/warnings.ts';
import { silentCard } from './card.ts';
import type { Guidance } from './guidance.ts';
import type { Visit } from './visit.ts';

/** What belongs to one vehicle. It starts afresh between a real drive and a simulated one. */
interface Journey {
  track: Track | null;
  inertia: Inertia;
  session: Session;
  matching: Matching;
  visit: Visit | null;
  zoneBanner: ZoneBanner | null;
  voice: Voice;
}

export interface DriveState extends Journey {
  lights: Lights;
  zones: Zones;
  vehicle: Vehicle;
  units: Units;
  alertKinds: readonly AlertKind[];
  alerts: { items: readonly Alert[]; demo: boolean };
  signals: SignalBook;
  demoSignals: boolean;
  online: boolean;
  /** The server's time less the events' clock. Null until an answer has come. */
  epochOffsetMs: number | null;
  /** Since when signals have been wanted and none has come. */
  unansweredSince: number | null;
  warnings: Warnings;
  trip: OpenTrip | null;
  guidance: Guidance;
}

export const NEW_JOURNEY: Journey = {
  track: null,
  inertia: NO_INERTIA,
  session: IDLE,
  matching: NOT_MATCHED,
  visit: null,
  zoneBanner: null,
  voice: SILENT_VOICE,
};

export const initialDrive: DriveState = {
  ...NEW_JOURNEY,
  lights: indexLights([]),
  zones: indexZones([], 'UTC', false),
  vehicle: 'car',
  units: 'kmh',
  alertKinds: alertKindSchema.options,
  alerts: { items: [], demo: false },
  signals: new Map(),
  demoSignals: false,
  online: true,
  epochOffsetMs: null,
  unansweredSince: null,
  warnings: NO_WARNINGS,
  trip: null,
  guidance: {
    ...silentCard('weakPosition'),
    at: 0,
    session: 'idle',
    parked: false,
    locked: false,
    position: null,
    units: 'kmh',
    warnings: 0,
    liveDataUnavailable: false,
    demo: false,
    wantedCrossingIds: [],
    notice: null,
    alertsAhead: [],
    trip: null,
    happenings: [],
  },
};
