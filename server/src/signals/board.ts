import { UNKNOWN_AFTER_MS, type SignalState } from '@tla/core';
import { createForecast, type ForecastScore } from './forecast/index.ts';
import { MAX_CROSSINGS } from '../limits.ts';
import { CrossingWatch, isFresh } from './crossingWatch.ts';
import { openMessage, type Entry } from './envelope.ts';
import { Layouts } from './layouts.ts';
import { Rejection } from './rejection.ts';
import { readSpat, type Arrival } from './spat.ts';

export interface Receipt {
  /** The crossings that a SPaT message named, whether or not it was used. */
  spatFor: string[];
  mapChanged: boolean;
  rejections: { crossingId: string | null; rejection: Rejection }[];
}

/** A crossing's states stand until its next message, or until one of them gets too old. */
interface Standing {
  states: SignalState[];
  from: number;
  until: number;
}

/** Every crossing's layout and lights, from messages and a clock passed in. */
export class SignalBoard {
  readonly layouts = new Layouts();
  readonly watches = new Map<string, CrossingWatch>();
  private readonly standing = new Map<string, Standing>();
  /** The newest evidence from any crossing. */
  observedAt: number | null = null;

  take(message: unknown, arrival: Arrival): Receipt {
    const receipt: Receipt = { spatFor: [], mapChanged: false, rejections: [] };
    for (const entry of openMessage(message)) {
      if (entry instanceof Rejection) {
        receipt.rejections.push({ crossingId: null, rejection: entry });
        continue;
      }
      const { crossingId, kind } = entry;
      const outcome = this.takeEntry(entry, arrival);
      if (outcome !== false) this.standing.delete(crossingId);
      if (outcome instanceof Rejection) receipt.rejections.push({ crossingId, rejection: outcome });
      if (outcome === true) receipt.mapChanged = true;
      if (kind === 'spat') receipt.spatFor.push(crossingId);
    }
    return receipt;
  }

  /** Starts a crossing from what an earlier run had learned. */
  resume(crossingId: string, learned: unknown) {
    const watch = new CrossingWatch(createForecast(learned));
    this.watches.set(crossingId, watch);
    return watch;
  }

  /** Drops every light's state for good, and keeps what was learned. */
  forgetLights() {
    for (const [crossingId, { forecast }] of this.watches) this.resume(crossingId, forecast.save());
    this.standing.clear();
    this.observedAt = null;
  }

  /** The same array for as long as nothing about the crossing changes. */
  states(crossingId: string, now: number): SignalState[] {
    const standing = this.standing.get(crossingId);
    if (standing && now >= standing.from && now < standing.until) return standing.states;
    const layout = this.layouts.byId.get(crossingId);
    const watch = this.watches.get(crossingId);
    if (!layout || !watch) return [];
    const states = layout.groups.flatMap((approach) => watch.state(approach, now) ?? []);
    this.standing.set(crossingId, { states, from: now, until: watch.nextExpiry(now) });
    return states;
  }

  silentCrossings(now: number) {
    return [...this.layouts.byId.keys()].filter(
      (id) => !isFresh(this.watches.get(id)?.observedAt ?? -Infinity, now),
    );
  }

  score(): ForecastScore {
    const total = { readings: 0, shown: 0, right: 0 };
    for (const { forecast } of this.watches.values()) {
      const { readings, shown, right } = forecast.score();
      total.readings += readings;
      total.shown += shown;
      total.right += right;
    }
    return total;
  }

  /** Whatever one message sets off, such as nesting too deep to copy, the city carries on. */
  private takeEntry(entry: Entry, arrival: Arrival) {
    try {
      return entry.kind === 'map' ? this.layouts.take(entry) : this.takeSpat(entry, arrival);
    } catch (error) {
      if (entry.kind === 'spat') this.watches.delete(entry.crossingId);
      return new Rejection('failed', (error as Error).message);
    }
  }

  private takeSpat(entry: Entry, arrival: Arrival) {
    const { receivedAt } = arrival;
    const spat = readSpat(entry, arrival);
    if (spat instanceof Rejection) return spat;
    const watch = this.watchFor(entry.crossingId, receivedAt);
    if (watch instanceof Rejection) return watch;
    const rejection = watch.take(spat, arrival);
    if (isFresh(watch.observedAt, receivedAt)) {
      const newest = this.observedAt;
      const newestStands = newest !== null && newest > watch.observedAt && newest <= receivedAt;
      if (!newestStands) this.observedAt = watch.observedAt;
    }
    return rejection;
  }

  private watchFor(crossingId: string, now: number) {
    const watch = this.watches.get(crossingId);
    if (watch) {
      const clockWentBack = watch.observedAt - now >= UNKNOWN_AFTER_MS;
      return clockWentBack ? this.resume(crossingId, undefined) : watch;
    }
    // Ids that no MAP describes must never crowd out a real crossing.
    if (this.watches.size >= MAX_CROSSINGS && !this.layouts.byId.has(crossingId)) {
      return new Rejection('pastLimit', `more than ${MAX_CROSSINGS} crossings`);
    }
    return this.resume(crossingId, undefined);
  }
}
