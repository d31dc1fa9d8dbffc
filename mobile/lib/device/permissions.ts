import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { publish, useDrive, type LocationStatus } from '@/lib/drive/driveStore';
import { changeSettings } from '@/lib/stores/settings';
import { askForNotices } from './notices';

/** Browsers have no background location, and no settings page that a site may open. */
export const onPhone = Platform.OS !== 'web';

const ONCE_ALLOWED: LocationStatus[] = ['granted', 'approximate', 'withdrawn'];

async function statusOf(permission: Location.LocationPermissionResponse): Promise<LocationStatus> {
  // iOS reports the permission as denied while location is off, so this comes first.
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  const before = useDrive.getState().location;
  if (permission.status === Location.PermissionStatus.UNDETERMINED) {
    // A browser may go on saying so after a permission given for this visit only.
    return !onPhone && before === 'granted' ? before : 'undetermined';
  }
  if (permission.status === Location.PermissionStatus.DENIED) {
    return ONCE_ALLOWED.includes(before) ? 'withdrawn' : 'denied';
  }
  const coarse =
    permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse';
  return coarse ? 'approximate' : 'granted';
}

async function publishStatus(permission: Promise<Location.LocationPermissionResponse>) {
  try {
    const location = await statusOf(await permission);
    const backgroundAllowed = onPhone && (await Location.getBackgroundPermissionsAsync()).granted;
    publish({ location, backgroundAllowed });
  } catch {
    // As in a browser without the Permissions API.
    publish({ location: 'denied', backgroundAllowed: false });
  }
  return useDrive.getState().location;
}

export const checkLocation = () => publishStatus(Location.getForegroundPermissionsAsync());

interface GuardedMotion {
  requestPermission?(): Promise<PermissionState>;
}

/** Safari puts its question only during a tap. At other times it gives an earlier answer, or fails. */
export async function askForSensor() {
  const motion = globalThis.DeviceMotionEvent as GuardedMotion | undefined;
  const sensorPermission = await motion?.requestPermission?.().catch(() => 'prompt' as const);
  if (sensorPermission) publish({ sensorPermission });
}

export function askForLocation() {
  void askForSensor();
  return publishStatus(Location.requestForegroundPermissionsAsync());
}

/** Asks for background location and for notices, and sets background guidance by the answer. */
export async function askForBackground() {
  const granted =
    onPhone &&
    (await askForLocation()) === 'granted' &&
    (await Location.requestBackgroundPermissionsAsync()).granted;
  if (granted) await Promise.all([askForNotices().catch(console.warn), checkLocation()]);
  changeSettings({ backgroundGuidance: granted });
  return granted;
}

/** In a browser this asks again, and finds a permission since allowed from the address bar. */
export async function openSystemSettings() {
  await (onPhone ? Linking.openSettings() : askForLocation());
}
