import type { Crossing, Origin, SignalState } from '@tla/core';
import type { Copy, FeedHealth, SignalReport, SignalSource } from '../backend.ts';
import { feedOf, soundHealth } from '../feedHealth.ts';
import { toInstant } from '../input/reading.ts';
import { isFault } from './checks/findings.ts';
import type { Drawing } from './layout/drawing/drawing.ts';
import { SignalPipeline } from './pipeline.ts';
import { isFresh } from './state/crossingState.ts';
import type { Rejection, RejectionReason } from './decode/rejection.ts';
import type { Arrival } from './decode/message.ts';
import { lightsApartFrom } from './layout/uncoveredLights.ts';

/** Brokers and radios do these all day, so they are counted but are nobody's error. */
const ROUTINE = new Set<RejectionReason>([
  'repeated',
  'outOfOrder',
  'retained',
  'notSignalMessage',
]);

/** `/status` names what messages have done within this time, so that it clears by itself. */
const FINDINGS_LAST_MS = 3_000;

const isoTime = (time: number | null) => (time === null ? null : toInstant(time));

/** A signal source made of MAP and SPaT messages, wherever they come from. */
export class PipelineSource implements SignalSource {
  readonly pipeline = new SignalPipeline();
  drawingError: string | null = null;
  private readonly rejected: Partial<Record<RejectionReason, number>> = {};
  private messages = 0;
  private lastError: string | null = null;
  private mapChangedAt: number | null = null;
  private crossingList: Crossing[] | null = null;
  private newest = { at: null as number | null, iso: null as string | null };

  constructor(
    private readonly origin: Origin,
    private readonly uncoveredLights: readonly Crossing[] = [],
    /** Told of each rejection that someone should look into. */
    private readonly onFault?: (rejection: Rejection) => void,
  ) {}

  take(message: unknown, arrival: Arrival) {
    this.messages += 1;
    const receipt = this.pipeline.take(message, arrival);
    for (const { rejection, crossingId } of receipt.rejections) this.count(rejection, crossingId);
    if (receipt.mapChanged) this.noteMapChange(arrival.receivedAt);
    return receipt;
  }

  /** Puts a crossings file in force, in place of any earlier one. */
  draw(drawing: Drawing) {
    this.pipeline.layouts.draw(drawing);
    this.noteMapChange(Date.now());
  }

  /** Takes a MAP that an earlier run saved, and throws if it is not one. */
  restoreMap(message: unknown) {
    const receivedAt = Date.now();
    if (!this.pipeline.take(message, { receivedAt, retained: true, restored: true }).mapChanged) {
      throw new Error('not a MAP message');
    }
    this.noteMapChange(receivedAt);
  }

  /** The MAP messages in force, as JSON. */
  maps() {
    return this.pipeline.layouts.messages();
  }

  *learning() {
    for (const [crossingId, { forecast }] of this.pipeline.crossings) {
      // With no layout it may be a stray id, which must not pile up from run to run.
      if (this.pipeline.layouts.byId.has(crossingId))
        yield { crossingId, learned: forecast.save() };
    }
  }

  /** Starts a crossing from what `learning` gave in an earlier run, and throws if that is damaged. */
  resume(crossingId: string, learned: unknown) {
    this.pipeline.resume(crossingId, learned);
  }

  readonly crossings = feedOf(
    () => (this.crossingList ??= this.listCrossings()),
    (): FeedHealth => {
      const health = soundHealth(this.crossingsOrigin(), isoTime(this.mapChangedAt));
      const awaited = this.origin !== 'none' && this.mapChangedAt === null;
      return { ...health, ...(awaited && { state: 'waiting' }), lastError: this.drawingError };
    },
  );

  signals(crossingIds: readonly string[] | null, now: number): Copy<SignalState> {
    const { pipeline, origin } = this;
    const items =
      crossingIds?.length === 1
        ? pipeline.states(crossingIds[0]!, now)
        : [...(crossingIds ?? pipeline.layouts.byId.keys())].flatMap((id) =>
            pipeline.states(id, now),
          );
    const at = pipeline.observedAt;
    if (at !== this.newest.at) this.newest = { at, iso: isoTime(at) };
    const stale = origin !== 'none' && (at === null || !isFresh(at, now));
    return { origin, updatedAt: this.newest.iso, stale, items };
  }

  health(): FeedHealth {
    const { origin, updatedAt, stale } = this.signals([], Date.now());
    const heard = stale ? 'stale' : 'ok';
    return {
      origin,
      state: origin === 'none' ? 'off' : updatedAt === null ? 'waiting' : heard,
      updatedAt,
      rejected: Object.values(this.rejected).reduce((sum, count) => sum + count, 0),
      lastError: this.lastError,
    };
  }

  report(now = Date.now()): SignalReport {
    const findings = this.pipeline
      .findings(now - FINDINGS_LAST_MS, now)
      .flatMap(({ crossingId, findings }) =>
        findings.map((finding) => ({ crossingId, ...finding })),
      );
    return {
      messages: this.messages,
      rejected: { ...this.rejected },
      crossings: this.pipeline.layouts.byId.size,
      silentCrossings: this.pipeline.silentCrossings(now),
      faults: findings.filter(isFault),
      remarks: findings.filter((finding) => !isFault(finding)),
      countdowns: this.pipeline.score(),
    };
  }

  async close() {}

  private noteMapChange(at: number) {
    this.mapChangedAt = at;
    this.crossingList = null;
  }

  private count(rejection: Rejection, crossingId: string | null) {
    const { reason, detail } = rejection;
    this.rejected[reason] = (this.rejected[reason] ?? 0) + 1;
    if (ROUTINE.has(reason)) return;
    this.lastError = crossingId ? `${crossingId}: ${detail}` : detail;
    this.onFault?.(rejection);
  }

  /** The files of crossings and of uncovered lights are real data even while the feed is off. */
  private crossingsOrigin() {
    const fromFiles = this.uncoveredLights.length + this.pipeline.layouts.byId.size > 0;
    return this.origin === 'none' && fromFiles ? 'live' : this.origin;
  }

  private listCrossings() {
    const layouts = [...this.pipeline.layouts.byId.values()];
    const approaches = layouts.flatMap(({ groups }) => groups.map(({ approach }) => approach));
    return [
      ...layouts.map(({ crossing }) => crossing),
      ...lightsApartFrom(approaches, this.uncoveredLights),
    ];
  }
}
