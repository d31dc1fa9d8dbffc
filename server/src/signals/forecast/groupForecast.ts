import type { GroupReading } from '../decode/message.ts';
import type { Calibration } from './calibration.ts';
import { NO_TIMING, type Timing } from './contract.ts';
import { feedWindow, NO_WINDOW } from './feedWindow.ts';
import type { LearnedGroup } from './learned.ts';
import { PhaseForecast, type CrossingMoment } from './phaseForecast.ts';
import { PhaseTracker } from './phaseTracker.ts';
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
    if (phase && phase !== this.forecast?.phase) {
      if (this.forecast) this.finish(this.forecast);
      this.forecast = new PhaseForecast(phase, this.learned.histories, this.calibration.risks());
    }
    if (phase) this.preGreenFrom = reading.preGreen ? (this.preGreenFrom ?? at) : null;
    this.window = feedWindow(reading, this.learned.preGreenMs);
    const lit = reading.preGreen ? 2 : Number(reading.phase === 'green');
    this.stageCode = lit && 2 * reading.signalGroup + lit;
  }

  /** Called once all of a message's groups have been read. */
  advance(moment: CrossingMoment) {
    const { at } = moment;
    const phase = this.tracker.showing;
    if (!this.tracker.covers(at)) return;
    if (phase) this.forecast?.advance(moment, this.window);

    const began = at === phase?.firstSeen;
    if (phase && !began && at - this.scoredAt < SCORED_EVERY_MS) return;
    this.scorer.add(at, phase?.colour ?? 'unknown', this.timing(at));
    this.scoredAt = at;
    if (!began) return;
    const latest = this.scorer.takeScore();
    this.calibration.note(at, latest);
    this.scored = sumScores([this.scored, latest]);
  }

  timing(at: number): Timing {
    return this.forecast && this.tracker.showing ? this.forecast.timing(at) : NO_TIMING;
  }

  score() {
    return sumScores([this.scored, this.scorer.score()]);
  }

  private finish(forecast: PhaseForecast) {
    const { colour, firstSeen, timed, end } = forecast.phase;
    if (end === undefined) return;
    const preGreenMs = end - (this.preGreenFrom ?? end);
    if (colour === 'red' && preGreenMs <= LONGEST_PRE_GREEN_MS)
      this.learned.preGreenMs = preGreenMs;
    if (!timed || end <= firstSeen) return;
    const { lengths } = this.learned.histories[colour];
    if (colour === 'green' && wasCutShort(end - firstSeen, lengths)) this.cutShortAt = end;
    forecast.finish(end);
  }
}
