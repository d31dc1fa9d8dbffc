import {
  beforeLine,
  liveAnswer,
  scriptedSignal,
  standInCrossing,
  standInSignal,
} from '@tla/sim/stand-in';
import { initialDrive, step, type Guidance } from '../src/index.ts';

export { beforeLine, standInCrossing };
export const EPOCH = Date.parse('2027-01-13T08:00:00Z');

/** Drives the core along the stand-in's northbound road, keeping every tick's guidance. */
export class Road {
  state = initialDrive;
  at = 0;
  epoch = EPOCH;
  ticks: Guidance[] = [];
  /** Where the vehicle truly was at each warning. */
  warnedAtM: number[] = [];
  metres = 0;
  speedMps = 0;
  feed: ((now: number) => any[]) | null = null;

  constructor(city = {}) {
    this.send({
      type: 'city',
      timeZone: 'Europe/Madrid',
      crossings: [standInCrossing()],
      zones: [],
      ...city,
    });
  }

  get now() {
    return this.epoch + this.at;
  }

  get guidance() {
    return this.state.guidance;
  }

  get effects() {
    return this.ticks.flatMap((tick) => tick.effects);
  }

  send(event) {
    this.state = step(this.state, { at: this.at, ...event });
    return this;
  }

  answer(items, more = {}) {
    return this.send({ type: 'signals', answer: { ...liveAnswer(items, this.now), ...more } });
  }

  signal(phase, seconds, more = {}) {
    return this.answer([standInSignal(phase, seconds, this.now, more)]);
  }

  /** Answers once a second from now on, while `run` drives. */
  play(script, more = {}) {
    const startedAt = this.now;
    this.feed = (now) => [{ ...scriptedSignal(script, startedAt, now), ...more }];
    return this;
  }

  place(metres, kmh) {
    this.metres = metres;
    this.speedMps = kmh / 3.6;
    return this;
  }

  fix(metres, kmh, more = {}) {
    this.place(metres, kmh);
    return this.send({
      type: 'fix',
      ...beforeLine(metres),
      speedMs: kmh / 3.6,
      headingDeg: 0,
      accuracyM: 5,
      ...more,
    });
  }

  wait(ms) {
    this.at += ms;
    return this;
  }

  tick() {
    const before = this.guidance.warnings;
    this.send({ type: 'tick' });
    this.ticks.push(this.guidance);
    if (this.guidance.warnings > before) this.warnedAtM.push(this.metres);
    return this.guidance;
  }

  /** A fix and an answer each second, and a tick every `tickMs`. */
  run(seconds, { mps2 = 0, tickMs = 100, fix = {} as any, motion = null as any } = {}) {
    for (const end = this.at + seconds * 1000; this.at < end; this.at += 100) {
      if (this.at % 1000 === 0) {
        if (this.feed) this.answer(this.feed(this.now));
        if (fix)
          this.fix(this.metres, this.speedMps * 3.6, typeof fix === 'function' ? fix(this) : fix);
      }
      if (motion) this.send(motion(this.speedMps > 0 ? mps2 : 0));
      if (this.at % tickMs === 0) this.tick();
      const nextMps = Math.max(0, this.speedMps + mps2 / 10);
      this.metres -= (this.speedMps + nextMps) / 20;
      this.speedMps = nextMps;
    }
    return this;
  }
}
