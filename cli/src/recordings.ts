import {
  PipelineSource,
  readCrossingsFile,
  recordedMessageSchema,
  recordingSettings,
} from '@tla/server';
import { readJsonLines } from './jsonLines.ts';

export const readRecording = (file: string | undefined) =>
  readJsonLines(file, recordedMessageSchema);

/** A source for a recording's messages, with any `CROSSINGS_FILE` in force. */
export async function replaySource() {
  const { CROSSINGS_FILE } = recordingSettings(process.env);
  const source = new PipelineSource('replay');
  if (CROSSINGS_FILE) source.draw(await readCrossingsFile(CROSSINGS_FILE));
  return source;
}

/** A sentence on the messages that were not used, if there were any. */
export function unusedMessages(source: PipelineSource) {
  const reasons = Object.entries(source.report().rejected).map(([why, count]) => `${count} ${why}`);
  if (reasons.length === 0) return null;
  const { lastError } = source.health();
  return `Not used: ${reasons.join(', ')}.${lastError ? ` Last fault: ${lastError}` : ''}`;
}
