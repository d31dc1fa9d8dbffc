import type { GroupReading } from '../decode/message.ts';
import type { Calibration } from './calibration.ts';
import { NO_TIMING, type Timing } from './contract.ts';
import { feedWindow, NO_WINDOW } from './feedWindow.ts';
import { Intervals } from './intervals.ts';
import type { LearnedGroup } from './learned.ts';
import { PhaseForecast, type CrossingMoment } from './phaseForecast.ts';
import { PhaseTracker, TIMED_WITHIN_MS, type TrackedPhase } from './phaseTracker.ts';
import { wasCutShort } from './planChange.ts';
import { emptyScore, GroupScorer, sumScores } from './scorer.ts';

const LONGEST_PRE_GREEN_MS = 5_000;
/** A faster feed is scored about once a second, so that it weighs no more than any other. */
const SCORED_EVERY_MS = 750;

/** Follows one signal group from phase to phase, and scores what it says of each. */
export class GroupForecast {
  /** Its part in the crossing's stage: 0 unless it is green, or about to be. */
  stageCode = 0;
  /** When its green was last cut short. */
  cutShortAt = -Infinity;
  private readonly tracker = new PhaseTracker();
  private readonly scorer = new GroupScorer();
  private scored = emptyScore();
  private scoredAt = -Infinity;
  private phase: TrackedPhase | null = null;
  private intervals = new Intervals();
  private forecast: PhaseForecast | null = null;
  private window = NO_WINDOW;
  private preGreenFrom: number | null = null;

  constructor(
    readonly learned: LearnedGroup,
    private readonly calibration: Calibration,
  ) {}

  /** `heardAt` is the crossing's previous message. */
  read(reading: GroupReading, at: number, heardAt: number) {
    this.tracker.see(reading, at, heardAt);
    const phase = this.tracker.showing;
    if (phase && phase !== this.phase) {
      if (this.phase) this.finish(this.phase);
      this.phase = phase;
      this.intervals = new Intervals();
      this.forecast = null;
    }
    if (phase) this.preGreenFrom = reading.preGreen ? (this.preGreenFrom ?? at) : null;
    this.window = feedWindow(reading, this.learned.preGreenMs);
    const lit = reading.preGreen ? 2 : Number(reading.phase === 'green');
    this.stageCode = lit && 2 * reading.signalGroup + lit;
  }

  /** Called once all of a message's groups have been read. One that is not `wanted` only learns. */
  advance(moment: CrossingMoment, wanted: boolean) {
    const { at, heardAt, stage } = moment;
    const { tracker, window, learned, calibration } = this;
    const phase = tracker.showing;
    if (!tracker.covers(at)) return;
    if (!wanted) this.forecast = null;
    if (phase) {
      const timed = at === phase.firstSeen ? phase.timed : at - heardAt <= TIMED_WITHIN_MS;
      const interval = this.intervals.follow(at, stage, window, timed);
      if (wanted)
        this.forecast ??= new PhaseForecast(phase, learned.histories, calibration.risks());
      this.forecast?.advance(moment, interval, window);
    }
    if (wanted) this.scoreReading(at, phase);
  }

  timing(at: number): Timing {
    return this.forecast && this.tracker.showing ? this.forecast.timing(at) : NO_TIMING;
  }

  /** As of its last change of phase, so that `/status` need not mark a whole city's calls. */
  score() {
    return this.scored;
  }

  private scoreReading(at: number, phase: TrackedPhase | null) {
    const began = at === phase?.firstSeen;
    if (phase && !began && at - this.scoredAt < SCORED_EVERY_MS) return;
    this.scorer.add(at, phase?.colour ?? 'unknown', this.timing(at));
    this.scoredAt = at;
    if (!began) return;
    const latest = this.scorer.takeScore();
    this.calibration.noteCalls(at, latest);
    this.scored = sumScores([this.scored, latest]);
  }

  private finish({ colour, firstSeen, timed, end }: TrackedPhase) {
    if (end === undefined) return;
    if (this.forecast) this.calibration.noteCountdowns(end, this.forecast.countdowns.mark(end));
    const preGreenMs = end - (this.preGreenFrom ?? end);
    if (colour === 'red' && preGreenMs <= LONGEST_PRE_GREEN_MS)
      this.learned.preGreenMs = preGreenMs;
    if (!timed || end <= firstSeen) return;
    const history = this.learned.histories[colour];
    if (colour === 'green' && wasCutShort(end - firstSeen, history.lengths)) this.cutShortAt = end;
    history.add(firstSeen, end, this.intervals.close(end));
  }
}
