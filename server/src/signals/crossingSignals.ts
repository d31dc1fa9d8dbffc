import { SURE_CONFIDENCE, type SignalState } from '@tla/core';
import { toInstant } from '../input/reading.ts';
import type { Arrival, SpatMessage } from './decode/message.ts';
import { NO_TIMING, type CrossingForecast, type Timing } from './forecast/contract.ts';
import type { GroupApproach } from './layout/approaches.ts';
import { ALWAYS_GREEN_GROUP, CrossingState, isFresh } from './state/crossingState.ts';

const DOUBTED_CONFIDENCE = SURE_CONFIDENCE / 2;

/** Takes one crossing's SPaT messages through the stages, and gives its signals. */
export class CrossingSignals {
  readonly state = new CrossingState();

  constructor(readonly forecast: CrossingForecast) {}

  take(spat: SpatMessage, arrival: Arrival) {
    const { readings, rejection } = this.state.take(spat, arrival);
    if (readings) this.forecast.observe(this.state.observedAt, readings);
    return rejection;
  }

  /** The approach's signal at `now`, or null if its group has never been heard of. */
  signal({ approachId, signalGroup }: GroupApproach, now: number): SignalState | null {
    const held = this.state.groups.get(signalGroup);
    if (!held) return null;
    const fresh = isFresh(held.at, now);
    const phase = fresh ? held.reading.phase : 'unknown';
    const timed = phase !== 'unknown' && signalGroup !== ALWAYS_GREEN_GROUP;
    return {
      approachId,
      phase,
      ...(timed ? this.timing(signalGroup, held.at) : NO_TIMING),
      observedAt: toInstant(held.at),
      ...(fresh && held.reading.giveWay && { giveWay: true }),
      ...(fresh && held.reading.dark && { dark: true }),
      signalGroup,
    };
  }

  private timing(signalGroup: number, at: number): Timing {
    const timing = this.forecast.timing(signalGroup, at);
    if (this.state.timingHolds) return timing;
    const { secondsToChange, nextPhase, confidence, marginSeconds } = timing;
    return {
      secondsToChange,
      nextPhase,
      confidence: Math.min(confidence, DOUBTED_CONFIDENCE),
      marginSeconds,
    };
  }
}
