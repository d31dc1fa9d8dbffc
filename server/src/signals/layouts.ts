import { MAX_CROSSINGS, MAX_MAP_LAYERS } from '../limits.ts';
import { layOut, type Layout } from './approaches.ts';
import type { Entry } from './envelope.ts';
import { readMap, type MapPart } from './map.ts';
import { Rejection } from './rejection.ts';

interface Layer {
  /** The layer as a message of its own, which tells a repeat and is what a restart reads. */
  message: string;
  part: MapPart;
}

function asMessage({ inDegrees, layer, intersection }: Entry) {
  const body = { map: { layerID: layer, intersections: [intersection] } };
  return JSON.stringify(inDegrees ? { fields: body } : body);
}

/** The crossings that MAP messages have described. */
export class Layouts {
  private readonly layers = new Map<string, Map<number, Layer>>();
  readonly byId = new Map<string, Layout>();

  /** Says whether the crossing changed. The latest MAP wins: revisions wrap and get reset. */
  take(entry: Entry): boolean | Rejection {
    const { crossingId, layer } = entry;
    const known = this.layers.get(crossingId);
    if (!known && this.layers.size >= MAX_CROSSINGS) {
      return new Rejection('pastLimit', `more than ${MAX_CROSSINGS} crossings`);
    }
    const message = asMessage(entry);
    if (known?.get(layer)?.message === message) return false;
    const part = readMap(entry);
    if (part instanceof Rejection) return part;

    // Lanes of another revision may no longer be under the same groups.
    const others = [...(known ?? [])].filter(
      ([id, other]) => id !== layer && other.part.revision === part.revision,
    );
    if (others.length >= MAX_MAP_LAYERS) {
      return new Rejection('pastLimit', `more than ${MAX_MAP_LAYERS} layers`);
    }
    const layers = [...others, [layer, { message, part }] as const].sort(([a], [b]) => a - b);
    const parts = layers.map(([, kept]) => kept.part) as [MapPart, ...MapPart[]];
    this.byId.set(crossingId, layOut(crossingId, parts));
    this.layers.set(crossingId, new Map(layers));
    return true;
  }

  /** MAP messages, as JSON, that would describe the same crossings again. */
  *messages() {
    for (const layers of this.layers.values()) {
      for (const { message } of layers.values()) yield message;
    }
  }
}
