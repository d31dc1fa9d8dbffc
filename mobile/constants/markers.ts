/** What the marker images and the map that places them must agree on. Sizes are in points. */

export const PIN_SIZES = {
  disc: { width: 40, height: 40 },
  /** A disc on the left, with room for a figure centred `figureX` right of the middle. */
  counted: { width: 70, height: 28, figureX: 11 },
  /** A disc on a stem, which lifts it clear of a crossing's marker at the same place. */
  flag: { width: 40, height: 60, headHeight: 40 },
  vehicle: { width: 56, height: 56 },
  /** Wide, so that an anchor inside the image can shift the digit to any place in a figure. */
  digit: { width: 52, height: 20 },
} as const;

export const DIGIT = { fontSize: 15, advance: 9.5 } as const;

export const ALERT_ICONS = {
  jam: 'car-multiple',
  works: 'traffic-cone',
  accident: 'alert',
  closure: 'cancel',
} as const;
