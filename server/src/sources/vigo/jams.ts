import { turnDeg, type Alert } from '@tla/core';
import { toInstant } from '../reading.ts';
import { parseStretchName } from './stretchNames.ts';
import type { Stretch } from './traffic.ts';

const SAME_CARRIAGEWAY_M = 10;
const SAME_DIRECTION_DEG = 30;

/** Whether the middle of a stretch is also part of another. */
function liesOn({ line }: Stretch, other: Stretch) {
  const middleM = line.lengthM / 2;
  const { alongM, asideM } = other.line.nearest(line.at(middleM));
  const turn = turnDeg(line.bearingAt(middleM), other.line.bearingAt(alongM));
  return asideM < SAME_CARRIAGEWAY_M && Math.abs(turn) < SAME_DIRECTION_DEG;
}

const worstFirst = (a: Stretch, b: Stretch) =>
  Number(b.jam === 'high') - Number(a.jam === 'high') || b.line.lengthM - a.line.lengthM;

/** Gives each copy's jams, one for stretches that overlap. A jam starts when it is first seen. */
export function followJams() {
  let previous: Alert[] = [];
  return (stretches: readonly Stretch[], updatedAt: number): Alert[] => {
    const jammed: Stretch[] = [];
    for (const stretch of stretches.filter(({ jam }) => jam).sort(worstFirst)) {
      if (!jammed.some((other) => liesOn(stretch, other))) jammed.push(stretch);
    }
    previous = jammed.map(({ name, line, jam }) => {
      const id = `jam-${name}`;
      return {
        id,
        kind: 'jam',
        ...line.at(line.lengthM / 2),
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
