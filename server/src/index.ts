export type * from './backend.ts';
export { createServer } from './http/createServer.ts';
export { signalsText } from './http/signalsText.ts';
export { liveBackend } from './liveBackend.ts';
export { createLog, type Log } from './log.ts';
export {
  backendSettings,
  listenSettings,
  recordingSettings,
  type ListenSettings,
} from './settings.ts';
export { PipelineSource } from './signals/source.ts';
export { isUper } from './signals/decode/uper/index.ts';
export { subscribe } from './signals/transport/broker.ts';
export { MAX_MESSAGE_BYTES } from './limits.ts';
export { liveCityFeeds } from './feeds/city.ts';
export { demoCityFeeds } from './demo/cityFeeds.ts';
export { simulatedSignals } from './demo/signals.ts';
export { playRecording } from './demo/recording.ts';
export { isFault, type Finding } from './signals/checks/findings.ts';
export { recordedMessageSchema, type RecordedMessage } from './signals/decode/recording.ts';
export { followCrossingsFile, readCrossingsFile } from './signals/layout/drawing/crossingsFile.ts';
export { toFeatures } from './signals/layout/drawing/toFeatures.ts';
export { RecordingCheck, type CrossingReport } from './signals/recordingCheck.ts';
