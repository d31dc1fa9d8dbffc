import { seededRandom } from '@tla/sim';
import { LightLog, measure } from '../../../bench/forecast/marks.ts';
import type { GroupReading } from '../../src/signals/decode/message.ts';
import { createForecast } from '../../src/signals/forecast/index.ts';

type Aspect = 'green' | 'amber' | 'red' | 'preGreen' | 'dark' | 'flashing';
/** The feed's timing for a state that runs from `start` to `end`. */
export type Feed = (at: number, start: number, end: number) => Partial<GroupReading>;

export const exact: Feed = (_at, _start, end) => ({ minEnd: end, maxEnd: end });

export function reading(signalGroup: number, aspect: Aspect, timing = {}): GroupReading {
  const unlit = aspect === 'dark' || aspect === 'flashing';
  return {
    signalGroup,
    phase: unlit ? 'unknown' : aspect === 'preGreen' ? 'red' : aspect,
    giveWay: aspect === 'flashing',
    preGreen: aspect === 'preGreen',
    minEnd: null,
    maxEnd: null,
    likelyEnd: null,
    ...timing,
  };
}

/** Plays states to a forecast once a second, and marks what it says of group 1. */
export class Crossing {
  forecast = createForecast();
  random = seededRandom(7);
  at = Date.parse('2026-03-10T10:20:00Z');
  feed: Feed = () => ({});
  private log = new LightLog();

  /** `others` are groups 2 and up. Gives what was said in the state's first second. */
  show(aspect: Aspect, seconds: number, ...others: Aspect[]) {
    const [start, end] = [this.at, this.at + seconds * 1000];
    const said = [];
    for (; this.at < end; this.at += 1000) {
      const own = reading(1, aspect, this.feed(this.at, start, end));
      const rest = others.map((other, index) => reading(index + 2, other));
      this.forecast.observe(this.at, [own, ...rest]);
      said.push(this.forecast.timing(1, this.at));
      this.log.see(this.at, own);
      this.log.hear(this.at, said.at(-1)!);
    }
    return said[0]!;
  }

  /** Lengths are seconds, or a range to draw whole seconds from. */
  cycles(count: number, green: number | [number, number], red: number | [number, number]) {
    for (let cycle = 0; cycle < count; cycle += 1) {
      this.show('green', this.draw(green));
      this.show('amber', 3);
      this.show('red', this.draw(red));
    }
    return this;
  }

  draw(length: number | [number, number]) {
    return Array.isArray(length) ? Math.round(this.random.between(...length)) : length;
  }

  silence(seconds: number) {
    this.at += seconds * 1000;
  }

  restart() {
    this.forecast = createForecast(JSON.parse(JSON.stringify(this.forecast.save())));
  }

  /** How the red and green readings did during `play`, as far as their phases have ended. */
  during(play: () => unknown, phase?: 'red' | 'green') {
    const from = this.at;
    play();
    const marks = this.log.marks().filter((mark) => mark.at >= from);
    return measure(marks.filter((mark) => !phase || mark.phase === phase));
  }

  /** The different lengths that have been learned, in seconds. */
  learned(colour: 'green' | 'red') {
    const { phases } = (this.forecast.save() as any).groups[0][colour];
    return [...new Set(phases.map(([, length]: number[]) => length! / 1000))];
  }
}
