import { SURE_CONFIDENCE, type Phase } from '@tla/core';
import type { Risks } from './calibration.ts';
import type { RemainingTime } from './combination.ts';
import { agree, RIGHT_WITHIN_MS, type Colour, type Timing } from './contract.ts';
import type { FeedWindow } from './feedWindow.ts';
import type { Following } from './following.ts';
import { LONG_COUNTDOWN_SECONDS } from './scorer.ts';

const NEXT_PHASE = { green: 'amber', amber: 'red', red: 'green' } satisfies Record<Colour, Phase>;
/** The likeliest of many times flatters itself, so confidence is its chance to this power. */
const UNDERSTATEMENT = 3;
/** A window reaches to the outer edges of its first and last seconds. */
const HALF_SECOND_MS = 500;
/** No driver can use an earliest end that is nearer, or a latest end that is farther. */
const NEAREST_USEFUL_MS = 4_000;
const FARTHEST_USEFUL_MS = 80_000;
/** The rule of succession: where traffic has a say, this many more precedents are taken to differ. */
const DISSENTERS = 1;
/** A green that ends early is the dangerous error, so its countdown never runs more risk of that. */
const EARLY_GREEN_RISK = 0.04;

/** What is said of a phase's end. Times are epoch milliseconds. */
export interface Outlook {
  colour: Colour;
  countdown: {
    likeliest: number;
    /** The chance that it is wrong, or 1 for a green that may end early. */
    risk: number;
    confidence: number;
    /** False for a red that overruns too often for its green to be counted on. */
    greenFollows: boolean;
  };
  /** `latest` is Infinity where only the earliest end is known. */
  window: { earliest: number; latest: number; confidence: number };
}

interface Circumstances {
  colour: Colour;
  now: number;
  window: FeedWindow;
  /** Whether traffic has no more say in this phase's end. */
  settled: boolean;
  risks: Risks;
}

const hundredths = (chance: number) => Math.floor(100 * chance) / 100;
/** Tenths are as fine as a controller's own times, and keep the answers short. */
const seconds = (ms: number) => Math.max(0, Math.round(ms / 100) / 10);

function readCountdown(
  { distribution, sampleSize }: RemainingTime,
  { colour, now, window, settled, risks }: Circumstances,
) {
  const { ms, chance: share } = distribution.likeliest();
  const echoesFeed = !window.tight && agree(now + ms, window.likelyEnd ?? Infinity);
  const chance = settled || echoesFeed ? share : (share * sampleSize) / (sampleSize + DISSENTERS);
  const allowed = ms < LONG_COUNTDOWN_SECONDS * 1000 ? risks.shortCountdown : risks.longCountdown;
  const reachMs = RIGHT_WITHIN_MS + HALF_SECOND_MS;
  const mayEndEarly = colour === 'green' && distribution.earliest(EARLY_GREEN_RISK) < ms - reachMs;
  const mayOverrun = distribution.latest(risks.greenCall) > ms + reachMs;
  const risk = mayEndEarly ? 1 : 1 - chance;
  const shown = risk <= allowed;
  const claimed = Math.min(chance ** UNDERSTATEMENT, (echoesFeed && window.likelyConfidence) || 1);
  return {
    likeliest: now + ms,
    risk,
    confidence: shown ? Math.max(hundredths(claimed), SURE_CONFIDENCE) : hundredths(claimed / 2),
    greenFollows: !(colour === 'red' && shown && mayOverrun),
  };
}

/** The edge on the side where the light is green carries the smaller risk. */
function readWindow({ distribution }: RemainingTime, { colour, now, risks }: Circumstances) {
  const { greenCall, otherCall } = risks;
  const isGreen = colour === 'green';
  return {
    earliest: now + distribution.earliest(isGreen ? greenCall : otherCall) - HALF_SECOND_MS,
    latest: now + distribution.latest(isGreen ? otherCall : greenCall) + HALF_SECOND_MS,
    confidence: hundredths(1 - greenCall - otherCall),
  };
}

/** Reads the countdown and the window off the distribution of the time that remains. */
export const readOutlook = (remaining: RemainingTime, circumstances: Circumstances): Outlook => ({
  colour: circumstances.colour,
  countdown: readCountdown(remaining, circumstances),
  window: readWindow(remaining, circumstances),
});

/** The fields of a signal state, in seconds from `at`. A countdown leaves no need for a window. */
export function timingAt(
  { colour, countdown, window }: Outlook,
  following: Following,
  at: number,
): Timing {
  const { likeliest, confidence, greenFollows } = countdown;
  const { earliest, latest } = window;
  const hasLatest = latest - at < FARTHEST_USEFUL_MS;
  const { amberMs, waitMs, shortestGreenMs } = following;
  const timing: Timing = {
    secondsToChange: confidence > 0 ? seconds(likeliest - at) : 0,
    confidence,
    nextPhase: colour === 'green' && amberMs === 0 ? 'red' : NEXT_PHASE[colour],
    marginSeconds: seconds(RIGHT_WITHIN_MS),
  };
  if (amberMs !== undefined) timing.amberSeconds = seconds(amberMs);

  if (confidence >= SURE_CONFIDENCE) {
    if (waitMs !== undefined) timing.secondsToGreen = seconds(likeliest + waitMs - at);
  } else if (colour !== 'amber' && (earliest - at > NEAREST_USEFUL_MS || hasLatest)) {
    timing.window = { earliestSeconds: seconds(earliest - at), confidence: window.confidence };
    if (hasLatest) timing.window.latestSeconds = seconds(latest - at);
  }

  if (timing.secondsToGreen !== undefined || (colour === 'red' && timing.window)) {
    timing.greenSeconds = greenFollows ? seconds(shortestGreenMs) : 0;
  }
  return timing;
}
