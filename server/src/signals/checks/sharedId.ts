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
  /** Only a MAP clears it: two that were each sent once go on sharing the id in silence. */
  suspected = false;

  take(map: MapMessage, receivedAt: number) {
    const { layer, part } = this.last ?? map;
    this.last = map;
    const allowedM = layer === map.layer ? SAME_PLACE_M : SAME_CROSSING_M;
    const corrected =
      part.revision !== undefined && map.part.revision === (part.revision + 1) % REVISIONS;
    const moved = distanceM(part.centre, map.part.centre) > allowedM;
    if (moved && (this.suspected || !corrected)) this.movedAt = receivedAt;
    this.suspected = receivedAt - this.movedAt < CLEARS_AFTER_MS;
  }
}
