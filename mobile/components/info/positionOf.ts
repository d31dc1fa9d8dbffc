import type { Place } from '@tla/core';

/** A key point's position is optional. */
export const positionOf = ({ lat, lon }: Partial<Place> = {}): Place | null =>
  lat === undefined || lon === undefined ? null : { lat, lon };
