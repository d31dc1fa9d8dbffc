export const TIME_ZONE = 'Europe/Madrid';

/** A box round the municipality, without its islands. */
export const BOUNDS = { south: 42.13, west: -8.83, north: 42.265, east: -8.62 };
