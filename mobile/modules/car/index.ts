import { requireOptionalNativeModule, type NativeModule } from 'expo';

/**
 * Lines with round ends, each a flat list of x, y pairs. Coordinates and width are hundredths of a
 * square that is fitted to the middle of the area drawn on, with y running down.
 */
export interface Stroke {
  /** As #rrggbb. */
  color: string;
  width: number;
  lines: number[][];
}

export interface CarCard {
  title: string;
  text: string;
  image: Stroke[];
  color: string;
}

export interface CarBanner {
  title: string;
  text: string | null;
  /** CarPlay requires a button on an alert. */
  dismissLabel: string;
}

/** All that the car shows. CarFrame.swift and CarFrame.kt read this shape. */
export interface CarFrame {
  background: string;
  map: Stroke[];
  card: CarCard;
  banner: CarBanner | null;
  /** For the mute button, which only Android Auto has. */
  muted: boolean;
}

type CarEvents = {
  /** Four times a second while a car is connected. JavaScript timers stop on a locked phone. */
  onBeat(): void;
  onMutePressed(): void;
  onDisconnect(): void;
};

interface CarDisplay extends InstanceType<typeof NativeModule<CarEvents>> {
  /** Both frames are JSON. `blank` takes over after `lifeMs`, with no help from JavaScript. */
  show(frame: string, blank: string, lifeMs: number): void;
}

/** Null on the web and in builds made without CAR_DISPLAY=1. */
export const carDisplay = requireOptionalNativeModule<CarDisplay>('CarDisplay');
