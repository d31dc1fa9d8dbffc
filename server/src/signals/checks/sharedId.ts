import { distanceM } from '@tla/core';
import type { MapMessage } from '../decode/message.ts';

/** A new survey moves a reference point by less than this. */
const SAME_PLACE_M = 50;
/** Each layer of a large crossing may have a reference point of its own. */
const SAME_CROSSING_M = 300;
const REVISIONS = 128;
const CLEARS_AFTER_MS = 60_000;

/** Notices MAPs of two places under one id, whose SPaT messages cannot be told apart. */
export class SharedId {
  private last: MapMessage | undefined;
  private movedAt = -Infinity;
  /** Those of the two MAPs that first met. */
  private sharedRevisions: (number | undefined)[] = [];
  /** Only a new revision clears it: a MAP that is sent rarely, or once, goes on sharing the id. */
  suspected = false;

  take(map: MapMessage, receivedAt: number) {
    const { layer, part } = this.last ?? map;
    this.last = map;
    const allowedM = layer === map.layer ? SAME_PLACE_M : SAME_CROSSING_M;
    const corrected =
      part.revision !== undefined && map.part.revision === (part.revision + 1) % REVISIONS;
    const moved = distanceM(part.centre, map.part.centre) > allowedM;
    if (!this.suspected) {
      if (!moved || corrected) return;
      this.sharedRevisions = [part.revision, map.part.revision];
    }
    if (moved) this.movedAt = receivedAt;
    this.suspected =
      this.sharedRevisions.includes(map.part.revision) ||
      receivedAt - this.movedAt < CLEARS_AFTER_MS;
  }
}
