import { expect, test } from 'vitest';
import { fuzz } from './fuzz.ts';

const MESSAGES = 2_000;

// UPER has no checksum, so damage that falls inside a value gives another valid message.
test.each([
  ['cut', 1],
  ['random', 0.99],
  ['absurd lengths', 0.7],
  ['flipped', 0.4],
] as const)('%s: at least %d of messages are refused, and none costs another', (damage, share) => {
  const { refused, failed, changedAnswers } = fuzz(damage, MESSAGES);
  expect({ failed, changedAnswers }).toEqual({ failed: 0, changedAnswers: 0 });
  expect(refused / MESSAGES).toBeGreaterThanOrEqual(share);
});
