import Flatbush from 'flatbush';
import { planeAt, type Place } from './plane.ts';

/** Gives the items whose outline's bounding box comes within `radiusM` of a place. */
export type SpatialIndex<Item> = (place: Place, radiusM: number) => Item[];

export function spatialIndex<Item>(
  items: readonly Item[],
  outlineOf: (item: Item) => readonly Place[],
): SpatialIndex<Item> {
  if (items.length === 0) return () => [];
  const tree = new Flatbush(items.length);
  for (const item of items) {
    let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
    for (const { lat, lon } of outlineOf(item)) {
      west = Math.min(west, lon);
      south = Math.min(south, lat);
      east = Math.max(east, lon);
      north = Math.max(north, lat);
    }
    tree.add(west, south, east, north);
  }
  tree.finish();

  return (place, radiusM) => {
    const { lat, lon } = planeAt(place).toPlace({ x: radiusM, y: radiusM });
    return tree
      .search(2 * place.lon - lon, 2 * place.lat - lat, lon, lat)
      .map((position) => items[position]!);
  };
}
