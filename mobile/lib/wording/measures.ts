import { kmhToUnits, type Units } from '@tla/core';
import { i18n } from '@/lib/i18n';

const METRES_PER_YARD = 0.9144;
const METRES_PER_MILE = 1609.344;

/** `speed` is already in the driver's units. */
export const speedWords = (speed: number, units: Units) =>
  `${speed} ${i18n.t(`drive.units.${units}`)}`;

/** Rounded down, so that a limit in mph is never above the real one. */
export const limitIn = (units: Units, limitKmh: number) => Math.floor(kmhToUnits(limitKmh, units));

/** In coarse steps: a figure that changes ten times a second pulls the eye from the road. */
export function distanceWords(metres: number, units: Units) {
  const [short, long] = units === 'mph' ? ['yd', 'mi'] : ['m', 'km'];
  const near = units === 'mph' ? metres / METRES_PER_YARD : metres;
  const step = near < 300 ? 10 : 50;
  const rounded = Math.round(near / step) * step;
  if (rounded <= 0) return `< ${step} ${short}`;
  if (rounded < 1000) return `${rounded} ${short}`;
  const far = metres / (units === 'mph' ? METRES_PER_MILE : 1000);
  return `${far.toLocaleString(i18n.language, { maximumFractionDigits: 1 })} ${long}`;
}
