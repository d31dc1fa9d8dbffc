import { forgetDriveLogs } from '@/lib/drive/drives';
import { forgetResources } from '@/lib/queries/resources';
import { eraseRecords } from '@/lib/storage/records';
import { renewDeviceId } from './deviceId';
import { useSavedPlaces } from './savedPlaces';
import { useSettings } from './settings';
import { clearTrips } from './trips';

/** Leaves the app as newly installed. Rejects, with nothing changed, if the file cannot go. */
export async function clearData() {
  await eraseRecords();
  clearTrips();
  forgetDriveLogs();
  renewDeviceId();
  forgetResources();
  useSavedPlaces.setState(useSavedPlaces.getInitialState());
  useSettings.setState(useSettings.getInitialState());
}
