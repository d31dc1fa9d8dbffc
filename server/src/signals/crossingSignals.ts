import { SURE_CONFIDENCE, UNKNOWN_AFTER_MS, type SignalState } from '@tla/core';
import { toInstant } from '../input/reading.ts';
import { drawnBackwards } from './checks/coverage.ts';
import { CrossingChecks } from './checks/crossingChecks.ts';
import { lateGreenLapsesAt } from './checks/overdueGreens.ts';
import {
  unknownReading,
  type Arrival,
  type GroupReading,
  type MapMessage,
  type SpatMessage,
} from './decode/message.ts';
import { NO_TIMING, type Timing } from './forecast/contract.ts';
import { createForecast, type Calibration, type CrossingForecast } from './forecast/index.ts';
import { isOpen, type Layout } from './layout/layout.ts';
import { CrossingState, isFresh } from './state/crossingState.ts';

const DOUBTED_CONFIDENCE = SURE_CONFIDENCE / 2;

/** A crossing's signals stand until its next message, or until one of them lapses. */
interface Standing {
  signals: SignalState[];
  layout: Layout;
  from: number;
  until: number;
}

/** Takes one crossing's messages through state, checks and forecast, and gives its signals. */
export class CrossingSignals {
  state = new CrossingState();
  readonly checks = new CrossingChecks();
  forecast: CrossingForecast;
  private standing: Standing | null = null;

  constructor(private readonly calibration: Calibration) {
    this.forecast = createForecast(undefined, calibration);
  }

  /** Drops the lights' states, and starts the forecast from `learned`. Throws if that is damaged. */
  restart(learned?: unknown) {
    this.forecast = createForecast(learned, this.calibration);
    this.state = new CrossingState();
    this.standing = null;
  }

  takeMap(map: MapMessage, arrival: Arrival, before: Layout | undefined, after: Layout) {
    this.checks.takeMap(map, arrival);
    if (after !== before) this.checks.takeLayout(before, after, this.state);
    this.standing = null;
  }

  takeSpat(spat: SpatMessage, arrival: Arrival, layout: Layout | undefined) {
    this.standing = null;
    const { readings, rejection } = this.state.take(spat, arrival);
    if (!readings) return rejection;
    const withheld = this.checks.takeSpat(spat, arrival, this.state, layout);
    const believed = (reading: GroupReading) => {
      const fault = withheld.get(reading.signalGroup);
      // A late green was true when it was sent, so it can still be learned from.
      return fault && fault !== 'lateGreen' ? unknownReading(reading) : reading;
    };
    const hasLane = (signalGroup: number) =>
      layout?.groups.some((group) => group.signalGroup === signalGroup) ?? true;
    this.forecast.observe(this.state.observedAt, readings.map(believed), hasLane);
    return rejection;
  }

  /** The same array for as long as nothing changes. A group never heard of is left out. */
  signals(layout: Layout, now: number) {
    const { standing } = this;
    if (standing?.layout === layout && now >= standing.from && now < standing.until)
      return standing.signals;
    const signals = this.signalsAt(layout, now);
    this.standing = { signals, layout, from: now, until: this.nextLapse(now) };
    return signals;
  }

  private signalsAt(layout: Layout, now: number) {
    const { state } = this;
    const withheld = this.checks.withheld(state, layout, now);
    const backwards = drawnBackwards(layout);
    // Most groups share this time, and formatting one is slow.
    const newest = state.last && toInstant(state.observedAt);
    const signals: SignalState[] = [];
    for (const group of layout.groups) {
      const { signalGroup } = group;
      const held = state.groups.get(signalGroup);
      if (!held) continue;
      const holds =
        isFresh(held.at, now) &&
        !withheld.has(signalGroup) &&
        isOpen(group, state.enabledLanes) &&
        !backwards.includes(group);
      const { phase, giveWay, dark } = holds ? held.reading : unknownReading(group);
      signals.push({
        approachId: group.approach.id,
        phase,
        ...(phase === 'unknown' || held.implied ? NO_TIMING : this.timing(signalGroup, held.at)),
        observedAt: newest && held.at === state.observedAt ? newest : toInstant(held.at),
        ...(giveWay && { giveWay }),
        ...(dark && { dark }),
        signalGroup,
      });
    }
    return signals;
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

  /** The first moment after `now` at which a group turns unknown for want of news. */
  private nextLapse(now: number) {
    let next = Infinity;
    for (const { reading, at } of this.state.groups.values()) {
      for (const lapse of [at + UNKNOWN_AFTER_MS, lateGreenLapsesAt(reading, this.state)]) {
        if (lapse > now) next = Math.min(next, lapse);
      }
    }
    return next;
  }
}
