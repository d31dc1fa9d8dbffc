import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioPlayer,
} from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import TONE from '@/assets/sounds/warning.wav';
import { i18n } from '@/lib/i18n';
import { now } from './clock';

/** A sound that has not reported its end by then has failed. */
const LONGEST_MS = { tone: 3_000, speech: 15_000 };
const RELEASE_RETRIES = 10;
/** Left to itself, iOS closes the session just after a pause, under the tone that follows it. */
const PLAYER_OPTIONS = { keepAudioSessionActive: true };
const VOICES: Record<string, string> = { en: 'en-GB', es: 'es-ES' };

/** On Android, expo-speech takes a tag with a region for an unknown language. */
const voiceLanguage = () => (Platform.OS === 'android' ? i18n.language : VOICES[i18n.language]);

interface Sound {
  kind: keyof typeof LONGEST_MS;
  startedAt: number;
}

const players: Partial<Record<Sound['kind'], AudioPlayer>> = {};
let current: Sound | null = null;
let releaseRetries = 0;

function cutShort() {
  if (current?.kind === 'speech') Speech.stop().catch(console.warn);
  if (current) players[current.kind]?.pause();
  current = null;
}

/** iOS refuses while a voice is still winding down. */
function release(retries: number) {
  releaseRetries = 0;
  setIsAudioActiveAsync(false).catch(() => (releaseRetries = retries));
}

/** Ends whatever is sounding, and lets other apps' music come back up. */
export function hush() {
  if (!current) return;
  cutShort();
  release(RELEASE_RETRIES);
}

export function preloadSounds() {
  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  }).catch(console.warn);
  players.tone = createAudioPlayer(TONE, PLAYER_OPTIONS);
  players.tone.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
    if (current?.kind === 'tone' && (didJustFinish || error)) hush();
  });
  // Android's voice does not lower music by itself, so a silent player runs beside it.
  if (Platform.OS !== 'android') return;
  players.speech = createAudioPlayer(TONE, PLAYER_OPTIONS);
  players.speech.muted = true;
  players.speech.loop = true;
}

async function begin(kind: Sound['kind'], speak?: (done: () => void) => void) {
  cutShort();
  const sound = (current = { kind, startedAt: now() });
  const done = () => void (current === sound && hush());
  try {
    await Promise.all([setIsAudioActiveAsync(true), players[kind]?.seekTo(0)]);
    if (current !== sound) return;
    players[kind]?.play();
    speak?.(done);
  } catch (error) {
    console.warn(error);
    done();
  }
}

export function playTone() {
  // Android halves a player's volume for good whenever another app speaks over it.
  if (players.tone) players.tone.volume = 1;
  void begin('tone');
}

export const say = (text: string) =>
  void begin('speech', (done) =>
    Speech.speak(text, {
      language: voiceLanguage(),
      onDone: done,
      onStopped: done,
      onError: done,
    }),
  );

/** Called by the drive loop, since timers stop on a locked phone. */
export function endHungSound() {
  if (current && now() - current.startedAt > LONGEST_MS[current.kind]) hush();
  if (!current && releaseRetries > 0) release(releaseRetries - 1);
}
