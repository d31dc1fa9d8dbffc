export { deviceId } from './deviceId';
export { loadMount, savedMount, saveMount } from './mount';
export { storesReady, useStoresReady } from './ready';
export { changeSettings, useSettings, type Settings } from './settings';
export { recordTrip } from './tripRecorder';
