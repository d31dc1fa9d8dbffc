export { deviceId } from './deviceId';
export { storesReady, useStoresReady } from './ready';
export { changeSettings, useSettings, type Settings } from './settings';
export { recordTrip } from './tripRecorder';
