import { bearingDeg, distanceM, turnDeg, type Alert, type Place } from '@tla/core';
import { toInstant } from '../../input/reading.ts';
import { parseStretchName } from './stretchNames.ts';
import type { Stretch } from './traffic.ts';

const SAME_CARRIAGEWAY_M = 10;
const SAME_DIRECTION_DEG = 30;
/** A stretch often starts with the curve out of a junction. */
const BEARING_OVER_M = 150;

interface Jam extends Stretch {
  middle: Place;
}

/** Whether the middle of a jam is also part of another. */
function liesOn({ line, middle }: Jam, other: Jam) {
  if (distanceM(middle, other.middle) > other.line.lengthM) return false;
  const { alongM, asideM } = other.line.nearest(middle);
  const turn = turnDeg(line.bearingAt(line.lengthM / 2), other.line.bearingAt(alongM));
  return asideM < SAME_CARRIAGEWAY_M && Math.abs(turn) < SAME_DIRECTION_DEG;
}

const worstFirst = (a: Stretch, b: Stretch) =>
  Number(b.jam === 'high') - Number(a.jam === 'high') || b.line.lengthM - a.line.lengthM;

/** Gives each copy's jams, one for stretches that overlap. A jam starts when it is first seen. */
export function followJams() {
  let previous: Alert[] = [];
  return (stretches: readonly Stretch[], updatedAt: number): Alert[] => {
    const jammed: Jam[] = [];
    for (const stretch of stretches.filter(({ jam }) => jam).sort(worstFirst)) {
      const jam = { ...stretch, middle: stretch.line.at(stretch.line.lengthM / 2) };
      if (!jammed.some((other) => liesOn(jam, other))) jammed.push(jam);
    }
    previous = jammed.map(({ name, line, jam }) => {
      const id = `jam-${name}`;
      return {
        id,
        kind: 'jam',
        source: 'traffic',
        ...line.at(0),
        bearingDeg: Math.round(bearingDeg(line.at(0), line.at(BEARING_OVER_M))),
        street: parseStretchName(name).street,
        description: name,
        severity: jam!,
        startsAt: previous.find((alert) => alert.id === id)?.startsAt ?? toInstant(updatedAt),
        endsAt: null,
      };
    });
    return previous;
  };
}
