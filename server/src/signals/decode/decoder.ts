import { MAX_CROSSINGS } from '../../limits.ts';
import { entryAsJson, openMessage, type Entry } from './envelope.ts';
import { readMap } from './map.ts';
import type { Arrival, MapMessage, SignalMessage } from './message.ts';
import { reconciled } from './oncePerGroup.ts';
import { readPayload } from './payload.ts';
import { readPlain } from './plain.ts';
import { failed, Rejection } from './rejection.ts';
import { readSpat } from './spat.ts';

/** A message that cannot be read, with as much as is known of what it was. */
export interface Unreadable {
  kind: SignalMessage['kind'] | null;
  crossingId: string | null;
  rejection: Rejection;
}

const unnamed = (rejection: Rejection): Unreadable => ({ kind: null, crossingId: null, rejection });
const isSpat = (entry: SignalMessage | Unreadable) => 'readings' in entry;

/** Turns whatever a feed sends into `SignalMessage`s. No later stage knows a dialect. */
export class Decoder {
  /** By crossing and layer. Roadside units repeat their MAP every second, and it is slow to read. */
  private readonly lastMaps = new Map<string, MapMessage>();

  /** `sent` is a payload's bytes, or a JSON value. */
  decode(sent: unknown, arrival: Arrival): (SignalMessage | Unreadable)[] {
    const value = sent instanceof Uint8Array ? readPayload(sent) : sent;
    if (value instanceof Rejection) return [unnamed(value)];
    const entries = openMessage(value).map((entry): SignalMessage | Unreadable => {
      if (entry instanceof Rejection) return unnamed(entry);
      const message = this.read(entry, arrival);
      if (!(message instanceof Rejection)) return message;
      const kind = entry.kind === 'map' ? 'map' : 'spat';
      return { kind, crossingId: entry.crossingId, rejection: message };
    });
    const spats = entries.filter(isSpat);
    return entries.map((entry) => (isSpat(entry) ? reconciled(entry, spats) : entry));
  }

  private read(entry: Entry, arrival: Arrival) {
    try {
      if (entry.kind === 'map') return this.readMapOnce(entry);
      return entry.kind === 'plain' ? readPlain(entry, arrival) : readSpat(entry, arrival);
    } catch (error) {
      // Such as nesting too deep to copy.
      return failed(error);
    }
  }

  private readMapOnce(entry: Entry): MapMessage | Rejection {
    const { crossingId, layer = 0 } = entry;
    const key = `${crossingId}/${layer}`;
    const json = entryAsJson(entry);
    const last = this.lastMaps.get(key);
    if (last?.json === json) return last;
    const part = readMap(entry);
    if (part instanceof Rejection) return part;
    const message: MapMessage = { kind: 'map', crossingId, layer, part, json };
    if (last || this.lastMaps.size < MAX_CROSSINGS) this.lastMaps.set(key, message);
    return message;
  }
}
