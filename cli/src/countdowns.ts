import { PipelineSource, recordedMessageSchema, signalsText } from '@tla/server';
import { once } from 'node:events';
import { readJsonLines } from './jsonLines.ts';

export async function countdowns(file: string | undefined) {
  const source = new PipelineSource('replay');
  for await (const batch of readJsonLines(file, recordedMessageSchema)) {
    let lines = '';
    for (const { receivedAt, message } of batch) {
      for (const crossingId of source.take(message, { receivedAt }).spatFor) {
        lines += `${signalsText(source, [crossingId], receivedAt)}\n`;
      }
    }
    if (lines !== '' && !process.stdout.write(lines)) await once(process.stdout, 'drain');
  }

  const reasons = Object.entries(source.report().rejected).map(([why, count]) => `${count} ${why}`);
  if (reasons.length === 0) return;
  const { lastError } = source.health();
  console.error(`Not used: ${reasons.join(', ')}.${lastError ? ` Last fault: ${lastError}` : ''}`);
}
