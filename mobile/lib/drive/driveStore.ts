import { replaceEqualDeep } from '@tanstack/react-query';
import { initialDrive, type Guidance } from '@tla/core';
import { create } from 'zustand';
import type { MissingData } from '@/lib/queries';

export type LocationStatus =
  /** Not read yet. */
  | 'checking'
  /** The system's question has not been answered: `askForLocation()` puts it. */
  | 'undetermined'
  | 'granted'
  | 'denied'
  /** Allowed earlier in this run, then taken away. */
  | 'withdrawn'
  /** Allowed, but too coarse to tell one street from the next. */
  | 'approximate'
  /** Switched off for the whole device. */
  | 'servicesOff';

export interface DriveSnapshot {
  /** The demo's while one runs. */
  guidance: Guidance;
  location: LocationStatus;
  /** Only a browser may ask before it gives the accelerometer's readings. */
  sensorPermission: PermissionState;
  demoRunning: boolean;
  /** The backend's signals are simulated or replayed, and the real vehicle is standing. */
  demoAvailable: boolean;
  /** The system's permission. The `backgroundGuidance` setting is the driver's choice. */
  backgroundAllowed: boolean;
  backgroundRunning: boolean;
  /** What the banner names. Empty while all live data is coming. */
  missingData: MissingData[];
}

export const useDrive = create<DriveSnapshot>(() => ({
  guidance: initialDrive.guidance,
  location: 'checking',
  sensorPermission: 'granted',
  demoRunning: false,
  demoAvailable: false,
  backgroundAllowed: false,
  backgroundRunning: false,
  missingData: [],
}));

/** What keeps the vehicle from being placed. The demo's car needs no location. */
export const locationProblem = ({ location, demoRunning }: DriveSnapshot) =>
  demoRunning || location === 'granted' || location === 'checking' ? null : location;

/** Whatever is unchanged keeps its identity, at any depth, so a selector of it redraws nothing. */
export function publish(change: Partial<DriveSnapshot>) {
  useDrive.setState((shown) => replaceEqualDeep(shown, { ...shown, ...change }), true);
}
