import { now } from '@/lib/device/clock';
import { usePresence } from '@/lib/device/presence';
import { useSettings } from '@/lib/stores';
import { listensToAdvice } from './announcer';
import { feedStanding } from './drives';

function feedSettings() {
  const { vehicle, units, alertKinds } = useSettings.getState();
  feedStanding({
    type: 'settings',
    at: now(),
    vehicle,
    units,
    alertKinds,
    spokenAdvice: listensToAdvice(),
  });
}

/** Keeps the core told of the driver's settings, and of whether advice is to be spoken now. */
export function watchSettings() {
  useSettings.subscribe(feedSettings);
  usePresence.subscribe(feedSettings);
  feedSettings();
}
