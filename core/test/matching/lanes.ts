import { standInSignal } from '@tla/sim/stand-in';
import { beforeLine, Road, standInCrossing } from '../road.ts';

/** A northbound approach, mapped for 300 m. Its id starts with its crossing's. */
export function lane(id, phase, { beforeM = 0, eastM = 0, ...more }: any = {}) {
  const [crossingId] = id.split('-');
  const path = [beforeM + 300, beforeM].map((metres) => Object.values(beforeLine(metres, eastM)));
  const [approach] = standInCrossing(crossingId, beforeLine(beforeM, eastM)).approaches;
  return { phase, approach: { ...approach, id, path, movements: ['straight'], ...more } };
}

/** Each lane keeps its colour, and only the crossings that the core asks for are answered. */
export function roadWith(...lanes) {
  const approaches = lanes.map(({ approach }) => approach);
  const crossings = [...new Set(approaches.map(({ crossingId }) => crossingId))].map((id) => ({
    ...standInCrossing(id),
    approaches: approaches.filter((each) => each.crossingId === id && !each.vehicles),
    reservedApproaches: approaches.filter((each) => each.crossingId === id && each.vehicles),
  }));
  const road = new Road({ crossings });
  road.feed = (now) =>
    lanes
      .filter(
        ({ approach }) =>
          road.at === 0 || road.guidance.wantedCrossingIds.includes(approach.crossingId),
      )
      .map(({ approach, phase }) => standInSignal(phase, 60, now, { approachId: approach.id }));
  return road;
}

export const coloursShown = (road) => [...new Set(road.ticks.map(({ phase }) => phase))];
