export type * from './advice/card.ts';
export {
  saysStop,
  type Advice,
  type Arrow,
  type Reason,
  type SpeedBand,
} from './advice/decision.ts';
export type { Remark } from './advice/spoken.ts';
export * from './model/events.ts';
export * from './drive/guidance.ts';
export * from './geo/line.ts';
export * from './geo/plane.ts';
export * from './geo/spatialIndex.ts';
export * from './model/answer.ts';
export * from './model/city.ts';
export * from './model/driver.ts';
export { mountSchema, type Mount, type SensorStatus } from './model/sensing.ts';
export * from './model/signal.ts';
export * from './model/usage.ts';
export { viewSignal } from './drive/viewSignal.ts';
export { replayLine } from './drive/replayLine.ts';
export { initialDrive, type DriveState } from './drive/state.ts';
export { step } from './drive/step.ts';
export type { Notice } from './notices/chooser.ts';
export { alertHasEnded, type AlertAhead } from './notices/alerts.ts';
export { zoneIsActive } from './notices/hours.ts';
export { roadTo } from './matching/corridor.ts';
export { approachesFor, goesStraight, isReserved } from './matching/stopLines.ts';
export type { SignalView } from './signals/ageing.ts';
export { TRIP_BREAK_MS, type SessionState } from './session/session.ts';
export type { TripProgress } from './session/trip.ts';
export { mountToSave } from './tracking/tracking.ts';
