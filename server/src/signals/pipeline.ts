import { UNKNOWN_AFTER_MS, type SignalState } from '@tla/core';
import { MAX_CROSSINGS } from '../limits.ts';
import { inWords, worstFirst } from './checks/findings.ts';
import { CrossingSignals } from './crossingSignals.ts';
import { Decoder, type Unreadable } from './decode/decoder.ts';
import type { Arrival, MapMessage, SignalMessage, SpatMessage } from './decode/message.ts';
import { failed, Rejection } from './decode/rejection.ts';
import { Calibration, sumScores } from './forecast/index.ts';
import { Layouts } from './layout/layouts.ts';
import { isFresh } from './state/crossingState.ts';

export interface Receipt {
  /** The crossings that a SPaT message named, whether or not it was used. */
  spatFor: string[];
  mapChanged: boolean;
  rejections: { crossingId: string | null; rejection: Rejection }[];
}

/** Every crossing's layout and lights, from messages and a clock passed in. */
export class SignalPipeline {
  private readonly decoder = new Decoder();
  private readonly calibration = new Calibration();
  readonly layouts = new Layouts();
  readonly crossings = new Map<string, CrossingSignals>();
  /** The newest evidence from any crossing. */
  observedAt: number | null = null;

  /** `sent` is a payload's bytes, or a JSON value. */
  take(sent: unknown, arrival: Arrival): Receipt {
    const receipt: Receipt = { spatFor: [], mapChanged: false, rejections: [] };
    for (const message of this.decoder.decode(sent, arrival)) {
      const { crossingId, kind } = message;
      const outcome = this.takeDecoded(message, arrival);
      if (crossingId && kind === 'spat') receipt.spatFor.push(crossingId);
      if (outcome === true) receipt.mapChanged = true;
      if (outcome instanceof Rejection) {
        receipt.rejections.push({ crossingId, rejection: outcome });
        if (crossingId && this.hasRoomFor(crossingId))
          this.crossing(crossingId).checks.takeRejection(outcome, arrival);
      }
    }
    return receipt;
  }

  /** As `take`, where only the layouts are wanted. It spares the forecast's time. */
  takeLayouts(sent: unknown, arrival: Arrival) {
    for (const message of this.decoder.decode(sent, arrival)) {
      if ('part' in message) this.takeDecoded(message, arrival);
    }
  }

  /** Starts a crossing from what an earlier run had learned. */
  resume(crossingId: string, learned: unknown) {
    this.crossing(crossingId).restart(learned);
  }

  /** Drops every light's state for good, and keeps what was learned. */
  forgetLights() {
    for (const crossing of this.crossings.values()) crossing.restart(crossing.forecast.save());
    this.observedAt = null;
  }

  /** The same array for as long as nothing about the crossing changes. */
  states(crossingId: string, now: number): SignalState[] {
    const layout = this.layouts.byId.get(crossingId);
    const crossing = this.crossings.get(crossingId);
    return layout && crossing && !layout.switchedOff ? crossing.signals(layout, now) : [];
  }

  /** For each crossing, what stands at `now` and what its messages have done from `since` on. */
  findings(since: number, now: number) {
    const { byId } = this.layouts;
    return Array.from(new Set([...byId.keys(), ...this.crossings.keys()]), (crossingId) => {
      const { checks, state } = this.crossing(crossingId);
      const findings = this.layouts.drawing.switchedOff.has(crossingId)
        ? inWords([{ kind: 'switchedOff' }])
        : checks.findings(state, byId.get(crossingId), since, now);
      return { crossingId, findings };
    }).sort(worstFirst);
  }

  silentCrossings(now: number) {
    const isSilent = (id: string) =>
      !isFresh(this.crossings.get(id)?.state.observedAt ?? -Infinity, now);
    return [...this.layouts.byId].flatMap(([id, { switchedOff }]) =>
      !switchedOff && isSilent(id) ? id : [],
    );
  }

  score() {
    return sumScores(Array.from(this.crossings.values(), ({ forecast }) => forecast.score()));
  }

  /** Whatever one message sets off, the city carries on. */
  private takeDecoded(message: SignalMessage | Unreadable, arrival: Arrival) {
    if ('rejection' in message) return message.rejection;
    try {
      return message.kind === 'map'
        ? this.takeMap(message, arrival)
        : this.takeSpat(message, arrival);
    } catch (error) {
      if (message.kind === 'spat') this.crossings.get(message.crossingId)?.restart();
      return failed(error);
    }
  }

  private takeMap(map: MapMessage, arrival: Arrival) {
    const { crossingId } = map;
    const before = this.layouts.byId.get(crossingId);
    const changed = this.layouts.take(map);
    if (changed instanceof Rejection) return changed;
    this.crossing(crossingId).takeMap(map, arrival, before, this.layouts.byId.get(crossingId)!);
    return changed;
  }

  private takeSpat(spat: SpatMessage, arrival: Arrival) {
    const { crossingId } = spat;
    const { receivedAt } = arrival;
    if (!this.hasRoomFor(crossingId))
      return new Rejection('pastLimit', `more than ${MAX_CROSSINGS} crossings`);
    const crossing = this.crossing(crossingId);
    const clockWentBack = crossing.state.observedAt - receivedAt >= UNKNOWN_AFTER_MS;
    if (clockWentBack) crossing.restart();
    const rejection = crossing.takeSpat(spat, arrival, this.layouts.byId.get(crossingId));
    this.noteEvidence(crossing.state.observedAt, receivedAt);
    return rejection;
  }

  private noteEvidence(observedAt: number, now: number) {
    const newest = this.observedAt;
    const newestStands = newest !== null && newest > observedAt && newest <= now;
    if (isFresh(observedAt, now) && !newestStands) this.observedAt = observedAt;
  }

  /** Ids with no layout must never crowd out a real crossing. */
  private hasRoomFor(crossingId: string) {
    const { crossings, layouts } = this;
    return (
      crossings.size < MAX_CROSSINGS || crossings.has(crossingId) || layouts.byId.has(crossingId)
    );
  }

  private crossing(crossingId: string) {
    const crossing = this.crossings.get(crossingId) ?? new CrossingSignals(this.calibration);
    this.crossings.set(crossingId, crossing);
    return crossing;
  }
}
