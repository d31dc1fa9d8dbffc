import type {
  Alert,
  CarPark,
  Crossing,
  Origin,
  Phase,
  SignalState,
  TravelTime,
  Zone,
} from '@tla/core';
import type { Backend, Feed, FeedHealth } from '@tla/server';
import { standInCrossing, standInSignal } from '@tla/sim/stand-in';

/** What the server's sources say. A test changes it as it goes. */
export class StandInCity {
  crossings: Crossing[] = [standInCrossing()];
  alerts: Alert[] = [];
  zones: Zone[] = [];
  travelTimes: TravelTime[] = [];
  carParks: CarPark[] = [];
  signalsOrigin: Origin = 'live';
  /** The signals at a moment in epoch milliseconds. An approach's id starts with its crossing's. */
  signals: (now: number) => SignalState[] = () => [];

  /** Every answer gives this for the first approach, freshly observed. */
  show(phase: Phase, secondsToChange: number, more: Partial<SignalState> = {}) {
    this.signals = (now) => [standInSignal(phase, secondsToChange, now, more)];
  }

  backend(): Backend {
    const health = (origin: Origin = 'live'): FeedHealth => ({
      origin,
      state: 'ok',
      updatedAt: new Date().toISOString(),
      rejected: 0,
      lastError: null,
    });
    const copy = <Item>(items: Item[], origin: Origin = 'live') => ({
      origin,
      updatedAt: health().updatedAt,
      stale: false,
      items,
    });
    const feed = <Item>(items: () => Item[]): Feed<Item> => ({ read: () => copy(items()), health });
    const close = async () => {};
    return {
      signals: {
        crossings: { read: () => copy(this.crossings, this.signalsOrigin), health },
        signals: (ids, now) => {
          const asked = ({ approachId }: SignalState) =>
            ids?.some((id) => approachId.startsWith(`${id}-`)) ?? true;
          return copy(this.signals(now).filter(asked), this.signalsOrigin);
        },
        health,
        close,
      },
      city: {
        alerts: feed(() => this.alerts),
        zones: feed(() => this.zones),
        travelTimes: feed(() => this.travelTimes),
        carParks: feed(() => this.carParks),
        close,
      },
    };
  }
}
