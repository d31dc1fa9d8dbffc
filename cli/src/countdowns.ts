import { signalsText } from '@tla/server';
import { once } from 'node:events';
import { readRecording, replaySource, unusedMessages } from './recordings.ts';

export async function countdowns(file: string | undefined) {
  const source = await replaySource();
  for await (const batch of readRecording(file)) {
    let lines = '';
    for (const recorded of batch) {
      for (const crossingId of source.take(recorded.message, recorded).spatFor) {
        lines += `${signalsText(source, [crossingId], recorded.receivedAt)}\n`;
      }
    }
    if (lines !== '' && !process.stdout.write(lines)) await once(process.stdout, 'drain');
  }
  const unused = unusedMessages(source);
  if (unused) console.error(unused);
}
