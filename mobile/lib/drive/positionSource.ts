import type { EventOf } from '@tla/core';

export type Fix = EventOf<'fix'>;

/** The phone's receiver or the demo's car. Each is made with the function that takes its fixes. */
export interface PositionSource {
  /** Called before each tick, in place of a timer: timers stop on a locked phone. */
  pulse(at: number): void;
  stop?(): void;
}
