import { UNKNOWN_AFTER_MS, type SignalState } from '@tla/core';
import { MAX_CROSSINGS } from '../limits.ts';
import { CrossingSignals } from './crossingSignals.ts';
import { Decoder } from './decode/decoder.ts';
import type { Arrival, SignalMessage, SpatMessage } from './decode/message.ts';
import { failed, Rejection } from './decode/rejection.ts';
import { createForecast, sumScores } from './forecast/index.ts';
import { Layouts } from './layout/layouts.ts';
import { isFresh } from './state/crossingState.ts';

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
export class SignalPipeline {
  private readonly decoder = new Decoder();
  readonly layouts = new Layouts();
  readonly crossings = new Map<string, CrossingSignals>();
  private readonly standing = new Map<string, Standing>();
  /** The newest evidence from any crossing. */
  observedAt: number | null = null;

  /** `sent` is a payload's bytes, or a JSON value. */
  take(sent: unknown, arrival: Arrival): Receipt {
    const receipt: Receipt = { spatFor: [], mapChanged: false, rejections: [] };
    for (const message of this.decoder.decode(sent, arrival)) {
      const { crossingId, kind } = message;
      const outcome =
        'rejection' in message ? message.rejection : this.takeDecoded(message, arrival);
      if (outcome instanceof Rejection) receipt.rejections.push({ crossingId, rejection: outcome });
      if (crossingId === null) continue;
      if (outcome !== false) this.standing.delete(crossingId);
      if (outcome === true) receipt.mapChanged = true;
      if (kind === 'spat') receipt.spatFor.push(crossingId);
    }
    return receipt;
  }

  /** Starts a crossing from what an earlier run had learned. */
  resume(crossingId: string, learned: unknown) {
    const crossing = new CrossingSignals(createForecast(learned));
    this.crossings.set(crossingId, crossing);
    return crossing;
  }

  /** Drops every light's state for good, and keeps what was learned. */
  forgetLights() {
    for (const [crossingId, { forecast }] of this.crossings)
      this.resume(crossingId, forecast.save());
    this.standing.clear();
    this.observedAt = null;
  }

  /** The same array for as long as nothing about the crossing changes. */
  states(crossingId: string, now: number): SignalState[] {
    const standing = this.standing.get(crossingId);
    if (standing && now >= standing.from && now < standing.until) return standing.states;
    const layout = this.layouts.byId.get(crossingId);
    const crossing = this.crossings.get(crossingId);
    if (!layout || !crossing) return [];
    const states = layout.groups.flatMap((approach) => crossing.signal(approach, now) ?? []);
    this.standing.set(crossingId, { states, from: now, until: crossing.state.nextExpiry(now) });
    return states;
  }

  silentCrossings(now: number) {
    return [...this.layouts.byId.keys()].filter(
      (id) => !isFresh(this.crossings.get(id)?.state.observedAt ?? -Infinity, now),
    );
  }

  score() {
    return sumScores(Array.from(this.crossings.values(), ({ forecast }) => forecast.score()));
  }

  /** Whatever one message sets off, the city carries on. */
  private takeDecoded(message: SignalMessage, arrival: Arrival) {
    try {
      return message.kind === 'map' ? this.layouts.take(message) : this.takeSpat(message, arrival);
    } catch (error) {
      if (message.kind === 'spat') this.crossings.delete(message.crossingId);
      return failed(error);
    }
  }

  private takeSpat(spat: SpatMessage, arrival: Arrival) {
    const { receivedAt } = arrival;
    const crossing = this.crossingFor(spat.crossingId, receivedAt);
    if (crossing instanceof Rejection) return crossing;
    const rejection = crossing.take(spat, arrival);
    if (isFresh(crossing.state.observedAt, receivedAt)) {
      const newest = this.observedAt;
      const newestStands =
        newest !== null && newest > crossing.state.observedAt && newest <= receivedAt;
      if (!newestStands) this.observedAt = crossing.state.observedAt;
    }
    return rejection;
  }

  private crossingFor(crossingId: string, now: number) {
    const crossing = this.crossings.get(crossingId);
    if (crossing) {
      const clockWentBack = crossing.state.observedAt - now >= UNKNOWN_AFTER_MS;
      return clockWentBack ? this.resume(crossingId, undefined) : crossing;
    }
    // Ids that no MAP describes must never crowd out a real crossing.
    if (this.crossings.size >= MAX_CROSSINGS && !this.layouts.byId.has(crossingId)) {
      return new Rejection('pastLimit', `more than ${MAX_CROSSINGS} crossings`);
    }
    return this.resume(crossingId, undefined);
  }
}
