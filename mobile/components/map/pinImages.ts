import { PIN_SIZES } from '@/constants/markers';

export interface PinImage {
  source: number;
  width: number;
  height: number;
  /** How far right of the middle a figure is centred. */
  figureX?: number;
  /** It stands on its place, with the middle of its head this far above it. */
  headHeight?: number;
}

const { disc, counted, flag, vehicle } = PIN_SIZES;

/** Drawn by scripts/drawImages.ts. */
export const PIN_IMAGES = {
  'lamp-green': { ...disc, source: require('@/assets/markers/lamp-green.png') },
  'lamp-amber': { ...disc, source: require('@/assets/markers/lamp-amber.png') },
  'lamp-red': { ...disc, source: require('@/assets/markers/lamp-red.png') },
  'lamp-delayed': { ...disc, source: require('@/assets/markers/lamp-delayed.png') },
  'lamp-unknown': { ...disc, source: require('@/assets/markers/lamp-unknown.png') },
  'lamp-uncovered': { ...disc, source: require('@/assets/markers/lamp-uncovered.png') },
  'dot-green': { ...disc, source: require('@/assets/markers/dot-green.png') },
  'dot-amber': { ...disc, source: require('@/assets/markers/dot-amber.png') },
  'dot-red': { ...disc, source: require('@/assets/markers/dot-red.png') },
  'dot-delayed': { ...disc, source: require('@/assets/markers/dot-unknown.png') },
  'dot-unknown': { ...disc, source: require('@/assets/markers/dot-unknown.png') },
  'dot-uncovered': { ...disc, source: require('@/assets/markers/dot-uncovered.png') },
  'alert-jam': { ...flag, source: require('@/assets/markers/alert-jam.png') },
  'alert-works': { ...flag, source: require('@/assets/markers/alert-works.png') },
  'alert-accident': { ...flag, source: require('@/assets/markers/alert-accident.png') },
  'alert-closure': { ...flag, source: require('@/assets/markers/alert-closure.png') },
  destination: { ...flag, source: require('@/assets/markers/destination.png') },
  'car-park': { ...disc, source: require('@/assets/markers/car-park.png') },
  'car-park-counted': { ...counted, source: require('@/assets/markers/car-park-counted.png') },
  vehicle: { ...vehicle, source: require('@/assets/markers/vehicle.png') },
  'vehicle-still': { ...vehicle, source: require('@/assets/markers/vehicle-still.png') },
} satisfies Record<string, PinImage>;

export const DIGIT_IMAGES: number[] = [
  require('@/assets/markers/digit-0.png'),
  require('@/assets/markers/digit-1.png'),
  require('@/assets/markers/digit-2.png'),
  require('@/assets/markers/digit-3.png'),
  require('@/assets/markers/digit-4.png'),
  require('@/assets/markers/digit-5.png'),
  require('@/assets/markers/digit-6.png'),
  require('@/assets/markers/digit-7.png'),
  require('@/assets/markers/digit-8.png'),
  require('@/assets/markers/digit-9.png'),
];
