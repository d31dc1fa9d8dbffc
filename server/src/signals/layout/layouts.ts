import { MAX_CROSSINGS, MAX_MAP_LAYERS } from '../../limits.ts';
import type { MapMessage, MapPart } from '../decode/message.ts';
import { Rejection } from '../decode/rejection.ts';
import { layOut } from './approaches.ts';
import type { Drawing } from './drawing/drawing.ts';
import { layoutOf, type Layout } from './layout.ts';

/** It keeps its approaches, so that the app can tell which roads meet a light with no data. */
const switchedOff = (layout: Layout): Layout => ({
  ...layout,
  crossing: { ...layout.crossing, centralized: false },
  switchedOff: true,
});

/** The crossings that MAP messages and the crossings file describe. The file has the last word. */
export class Layouts {
  private readonly layers = new Map<string, MapMessage[]>();
  private readonly mapped = new Map<string, Layout>();
  drawing: Drawing = { layouts: new Map(), switchedOff: new Map() };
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
    this.mapped.set(crossingId, layOut(crossingId, parts));
    this.layers.set(crossingId, layers);
    this.choose(crossingId);
    return true;
  }

  draw(drawing: Drawing) {
    this.drawing = drawing;
    this.byId.clear();
    for (const known of [this.mapped, drawing.layouts, drawing.switchedOff]) {
      for (const crossingId of known.keys()) this.choose(crossingId);
    }
  }

  /** MAP messages, as JSON, that would describe the same crossings again. */
  *messages() {
    for (const layers of this.layers.values()) {
      for (const { json } of layers) yield json;
    }
  }

  private choose(crossingId: string) {
    const off = this.drawing.switchedOff.get(crossingId);
    const layout =
      this.drawing.layouts.get(crossingId) ??
      this.mapped.get(crossingId) ??
      (off?.place && layoutOf(crossingId, off.name, off.place, []));
    if (layout) this.byId.set(crossingId, off ? switchedOff(layout) : layout);
  }
}
