import { onlineManager } from '@tanstack/react-query';
import { now } from '@/lib/device/clock';
import { watchNetwork } from '@/lib/device/network';
import { demoCrossings, recheckCity } from './cityData';
import { feedStanding } from './drives';

let deviceOnline = true;
let online = true;

/** Tells the core of any change. A demo backend on this very computer needs no network. */
export function checkConnection() {
  const before = online;
  online = deviceOnline || demoCrossings() !== null;
  if (online !== before) feedStanding({ type: 'network', at: now(), online });
  return online;
}

export function watchConnection(onChange: () => void) {
  // For that demo's sake, requests are tried whatever the browser says.
  onlineManager.setEventListener(() => undefined);
  watchNetwork((connected) => {
    if (connected !== deviceOnline) recheckCity();
    deviceOnline = connected;
    onChange();
  });
}
