import { mkdirSync, writeFileSync } from 'node:fs';

// Writes the red-light tone: eight alternating beeps over 1.44 s, because a car radio that has just
// woken cuts the start. Both pitches and their overtones lie above road noise.

const RATE = 22_050;
const PITCHES_HZ = [1_319, 988];
const BEEPS = 8;
const BEEP_S = 0.18;
const SOUNDING_S = 0.15;
const FADE_S = 0.008;

function sampleAt(seconds: number) {
  const intoBeep = seconds % BEEP_S;
  const turn = 2 * Math.PI * PITCHES_HZ[Math.floor(seconds / BEEP_S) % 2]! * intoBeep;
  const loudness = Math.min(1, intoBeep / FADE_S, Math.max(0, SOUNDING_S - intoBeep) / FADE_S);
  return loudness * (0.8 * Math.sin(turn) + 0.25 * Math.sin(2 * turn));
}

const samples = Int16Array.from(
  { length: Math.round(BEEPS * BEEP_S * RATE) },
  (_, index) => sampleAt(index / RATE) * 0x7fff,
);

const words = (...values: number[]) => Buffer.from(Uint32Array.from(values).buffer);
const halves = (...values: number[]) => Buffer.from(Uint16Array.from(values).buffer);
const chunk = (name: string, ...parts: Buffer[]) => {
  const body = Buffer.concat(parts);
  return Buffer.concat([Buffer.from(name), words(body.length), body]);
};
const monoPcm16 = chunk('fmt ', halves(1, 1), words(RATE, RATE * 2), halves(2, 16));

mkdirSync('mobile/assets/sounds', { recursive: true });
writeFileSync(
  'mobile/assets/sounds/warning.wav',
  chunk('RIFF', Buffer.from('WAVE'), monoPcm16, chunk('data', Buffer.from(samples.buffer))),
);
