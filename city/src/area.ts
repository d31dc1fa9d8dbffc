import type { Place } from '@tla/core';

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** A box round the municipality, without its islands. */
export const BOUNDS: Bounds = { south: 42.13, west: -8.83, north: 42.265, east: -8.62 };

export const isInside = ({ lat, lon }: Place, { south, west, north, east }: Bounds) =>
  lat >= south && lat <= north && lon >= west && lon <= east;
