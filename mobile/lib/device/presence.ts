import { AppState, type AppStateStatus } from 'react-native';
import { create } from 'zustand';

/** iOS is `inactive` under a call banner or the control centre, with the app still in sight. */
const isOnScreen = (state: AppStateStatus) => state !== 'background';

export const usePresence = create(() => ({
  onScreen: isOnScreen(AppState.currentState),
  carConnected: false,
  /** Swiped away on Android, which leaves the app's code running. */
  closed: false,
}));

/** The driver can see guidance, on the phone or on the car's display. */
export function inSight() {
  const { onScreen, carConnected } = usePresence.getState();
  return onScreen || carConnected;
}

export function watchPresence() {
  const report = (state: AppStateStatus) => usePresence.setState({ onScreen: isOnScreen(state) });
  AppState.addEventListener('change', report);
  report(AppState.currentState);
}
