import { readDrawing } from '../../src/signals/layout/drawing/drawing.ts';
import { PipelineSource } from '../../src/signals/source.ts';
import { mapMessage } from './messages.ts';

export const T0 = Date.parse('2026-03-10T10:20:00Z');
export const second = (count: number) => T0 + count * 1000;

/** Every message goes through JSON, as it does on the wire. */
function emptyFeed() {
  const source = new PipelineSource('live');
  const send = (message: object, receivedAt = T0, retained = false) =>
    source
      .take(JSON.parse(JSON.stringify(message)), { receivedAt, retained })
      .rejections.map(({ rejection }) => rejection.reason);
  return {
    source,
    send,
    approaches: () => source.crossings.read().items[0]!.approaches,
    /** Each approach's phase, in the order of their groups. */
    phases: (now = T0) => source.signals(['c1'], now).items.map(({ phase }) => phase),
    faults: (now = T0) => source.report(now).faults.map(({ kind }) => kind),
    remarks: (now = T0) => source.report(now).remarks.map(({ kind }) => kind),
    state: (now: number, group = 1) =>
      source.signals(['c1'], now).items.find(({ signalGroup }) => signalGroup === group),
  };
}

/** A source that has had these MAPs, or else that of crossing c1. */
export function feedWith(...maps: object[]) {
  const feed = emptyFeed();
  for (const map of maps.length > 0 ? maps : [mapMessage(1)]) feed.send(map);
  return feed;
}

/** A source whose crossings file has these features. */
export function feedDrawn(...features: object[]) {
  const feed = emptyFeed();
  feed.source.draw(readDrawing(features));
  return feed;
}
