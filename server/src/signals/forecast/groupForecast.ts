import type { Phase } from '@tla/core';
import { z } from 'zod';
import { confidenceOf, SHOWN_CHANCE, type Colour, type Estimate } from './accuracy.ts';
import { Claims } from './claims.ts';
import { NO_TIMING, type ForecastScore, type GroupReading, type Timing } from './contract.ts';
import { studyCycle, type Cycle } from './cycle.ts';
import { feedWindow, NO_WINDOW } from './feedWindow.ts';
import { History, savedHistorySchema } from './history.ts';
import { PhaseWatch, TIMED_WITHIN_MS, type Ending } from './phaseWatch.ts';
import { RunForecast } from './runForecast.ts';
import { Scorecard } from './scorecard.ts';
import { GroupScorer } from './scorer.ts';
import { kindOf, type Trust } from './trust.ts';

const MARGIN_SECONDS = 2;
/** The optional fields have no near-certain last seconds to lift their share, so they need more. */
const OPTIONAL_CHANCE = 0.88;
const LONGEST_PRE_GREEN_MS = 5_000;
const NEXT_PHASE = { green: 'amber', amber: 'red', red: 'green' } satisfies Record<Colour, Phase>;

export const savedGroupSchema = z.object({
  signalGroup: z.int(),
  preGreenMs: z.number().min(0).max(LONGEST_PRE_GREEN_MS),
  green: savedHistorySchema,
  amber: savedHistorySchema,
  red: savedHistorySchema,
});

const seconds = (ms: number) => Math.max(0, Math.round(ms) / 1000);

/** What is learned about one signal group, and what that says of its present phase. */
export class GroupForecast {
  /** Its part in the crossing's stage: 0 unless it is green, or about to be. */
  stageCode = 0;
  readonly scorer = new GroupScorer();
  private readonly watch = new PhaseWatch();
  private readonly histories: Record<Colour, History>;
  /** Null until it is asked for after a phase has ended. */
  private studied: Cycle | null = null;
  private forecast: RunForecast | null = null;
  private scorecard = new Scorecard();
  private window = NO_WINDOW;
  private preGreenFrom: number | null = null;
  private preGreenMs: number;

  constructor(
    private readonly signalGroup: number,
    private readonly trust: Trust,
    private readonly onScore: (at: number, score: Pick<ForecastScore, 'shown' | 'right'>) => void,
    saved?: z.output<typeof savedGroupSchema>,
  ) {
    this.histories = {
      green: new History(saved?.green),
      amber: new History(saved?.amber),
      red: new History(saved?.red),
    };
    this.preGreenMs = saved?.preGreenMs ?? 0;
  }

  /** `heardAt` is the crossing's previous message. */
  read(reading: GroupReading, at: number, heardAt: number) {
    const ending = this.watch.see(reading, at, heardAt);
    if (ending && this.forecast) this.finish(this.forecast, ending);

    const run = this.watch.showing;
    if (run && run !== this.forecast?.run) {
      const claims = new Claims(this.trust, run.colour, this.signalGroup);
      this.forecast = new RunForecast(run, this.histories[run.colour], this.cycle.period, claims);
      this.scorecard = new Scorecard();
    }
    if (run) this.preGreenFrom = reading.preGreen ? (this.preGreenFrom ?? at) : null;
    this.window = feedWindow(reading, this.preGreenMs);
    const lit = reading.preGreen ? 2 : Number(reading.phase === 'green');
    this.stageCode = lit && 2 * this.signalGroup + lit;
  }

  advance(at: number, heardAt: number, stage: number) {
    const { forecast, watch } = this;
    if (!watch.showing) this.scorer.add(at, 'unknown', NO_TIMING);
    if (!forecast || !watch.showing || !watch.covers(at)) return;
    const beganUnseen = at === forecast.run.firstSeen && !forecast.run.timed;
    forecast.advance(at, stage, this.window, at - heardAt <= TIMED_WITHIN_MS && !beganUnseen);
    const { estimate } = forecast;
    const shown = estimate !== null && estimate.chance >= SHOWN_CHANCE;
    this.scorecard.note(shown ? Math.max(estimate.time, at) : null);
    this.scorer.add(at, forecast.run.colour, this.timing(at));
  }

  timing(at: number): Timing {
    if (!this.forecast || !this.watch.showing) return NO_TIMING;
    const { estimate, run } = this.forecast;
    const { amber, green, toGreen } = this.cycle;
    const timing: Timing = {
      secondsToChange: estimate ? seconds(estimate.time - at) : 0,
      confidence: estimate ? confidenceOf(estimate.chance) : 0,
      nextPhase: run.colour === 'green' && amber?.time === 0 ? 'red' : NEXT_PHASE[run.colour],
      marginSeconds: MARGIN_SECONDS,
    };
    if (amber && amber.chance >= OPTIONAL_CHANCE) timing.amberSeconds = seconds(amber.time);
    if (this.isSure(green, 'green')) timing.greenSeconds = seconds(green.time);
    if (!estimate || estimate.chance < SHOWN_CHANCE) return timing;

    const wait = toGreen[run.colour];
    if (run.colour === 'red') timing.secondsToGreen = timing.secondsToChange;
    else if (run.timed && this.isSure(wait, 'red') && run.firstSeen + wait.time > estimate.time) {
      timing.secondsToGreen = seconds(run.firstSeen + wait.time - at);
    }
    return timing;
  }

  save(): z.input<typeof savedGroupSchema> {
    const { green, amber, red } = this.histories;
    const { signalGroup, preGreenMs } = this;
    return { signalGroup, preGreenMs, green: green.save(), amber: amber.save(), red: red.save() };
  }

  private get cycle() {
    return (this.studied ??= studyCycle(this.histories));
  }

  private finish(forecast: RunForecast, ending: Ending) {
    forecast.end(ending);
    const { colour } = forecast.run;
    if (colour === 'amber' || !ending.timed) return;
    this.studied = null;
    this.onScore(ending.by, this.scorecard.mark(ending.by));
    const preGreenMs = ending.by - (this.preGreenFrom ?? ending.by);
    if (colour === 'red' && preGreenMs <= LONGEST_PRE_GREEN_MS) this.preGreenMs = preGreenMs;
  }

  /** A length from the past counts only while past lengths of that colour are holding. */
  private isSure(length: Estimate | null | undefined, colour: Colour): length is Estimate {
    if (!length) return false;
    const kind = kindOf('length', Infinity);
    return this.trust.temper(length.chance, kind, colour, this.signalGroup) >= OPTIONAL_CHANCE;
  }
}
