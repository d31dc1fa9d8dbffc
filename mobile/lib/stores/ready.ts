import { useEffect } from 'react';
import { create } from 'zustand';
import { loadKeptCopies } from '@/lib/queries/resources';
import { PATIENCE_MS } from '@/lib/storage/database';
import { loadDeviceId } from './deviceId';
import { loadSavedPlaces } from './savedPlaces';
import { loadSettings } from './settings';
import { loadLastTrip } from './trips';

const useReady = create(() => false);
let ready: Promise<void> | undefined;

/** Starts the load on the first call. It always resolves, with defaults if storage cannot open. */
export function storesReady() {
  ready ??= new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, PATIENCE_MS);
    void Promise.all([
      loadSettings(),
      loadDeviceId(),
      loadSavedPlaces(),
      loadLastTrip(),
      loadKeptCopies(),
    ]).then(() => {
      clearTimeout(timer);
      resolve();
    });
  }).then(() => useReady.setState(true));
  return ready;
}

export function useStoresReady() {
  useEffect(() => void storesReady(), []);
  return useReady();
}
