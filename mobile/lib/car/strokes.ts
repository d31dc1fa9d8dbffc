import type { Stroke } from '@/modules/car';

export const line = (color: string, width: number, ...lines: number[][]): Stroke => ({
  color,
  width,
  lines,
});

/** A very short line, whose round ends make a disc. */
export const disc = (color: string, diameter: number, x: number, y: number) =>
  line(color, diameter, [x, y, x + 0.1, y]);
