import { MAX_CROSSINGS, MAX_MAP_LAYERS } from '../../limits.ts';
import { layOut, type Layout } from './approaches.ts';
import type { MapMessage, MapPart } from '../decode/message.ts';
import { Rejection } from '../decode/rejection.ts';

/** The crossings that MAP messages have described. */
export class Layouts {
  private readonly layers = new Map<string, MapMessage[]>();
  readonly byId = new Map<string, Layout>();

  /** Says whether the crossing changed. The latest MAP wins: revisions wrap and get reset. */
  take(message: MapMessage): boolean | Rejection {
    const { crossingId, layer, part, json } = message;
    const known = this.layers.get(crossingId) ?? [];
    if (known.length === 0 && this.layers.size >= MAX_CROSSINGS) {
      return new Rejection('pastLimit', `more than ${MAX_CROSSINGS} crossings`);
    }
    if (known.some((other) => other.json === json)) return false;

    // Lanes of another revision may no longer be under the same groups.
    const others = known.filter(
      (other) => other.layer !== layer && other.part.revision === part.revision,
    );
    if (others.length >= MAX_MAP_LAYERS) {
      return new Rejection('pastLimit', `more than ${MAX_MAP_LAYERS} layers`);
    }
    const layers = [...others, message].sort((a, b) => a.layer - b.layer);
    const parts = layers.map((kept) => kept.part) as [MapPart, ...MapPart[]];
    this.byId.set(crossingId, layOut(crossingId, parts));
    this.layers.set(crossingId, layers);
    return true;
  }

  /** MAP messages, as JSON, that would describe the same crossings again. */
  *messages() {
    for (const layers of this.layers.values()) {
      for (const { json } of layers) yield json;
    }
  }
}
