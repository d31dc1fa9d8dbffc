import { isFault, RecordingCheck, toFeatures, type RecordedMessage } from '@tla/server';
import { readRecording, replaySource, unusedMessages } from '../recordings.ts';
import { reportText } from './reportText.ts';

const PROGRESS_EVERY_MS = 2_000;

async function readWithProgress(
  file: string | undefined,
  take: (recorded: RecordedMessage) => void,
) {
  let messages = 0;
  let shownAt = performance.now();
  for await (const batch of readRecording(file)) {
    batch.forEach(take);
    messages += batch.length;
    const last = batch.at(-1);
    if (!last || performance.now() - shownAt < PROGRESS_EVERY_MS) continue;
    shownAt = performance.now();
    console.error(`Checked ${messages} messages, up to ${new Date(last.receivedAt).toISOString()}`);
  }
}

/** One feature a line, as QGIS writes it. */
async function printCrossingsFile(file: string | undefined) {
  const { pipeline } = await replaySource();
  await readWithProgress(file, (recorded) => pipeline.takeLayouts(recorded.message, recorded));
  const lines = toFeatures(pipeline.layouts).map((feature) => JSON.stringify(feature));
  if (lines.length === 0) console.error('The recording has no MAP with an approach.');
  console.log(`{"type":"FeatureCollection","features":[\n${lines.join(',\n')}\n]}`);
}

async function printReport(file: string | undefined) {
  const source = await replaySource();
  const recording = new RecordingCheck(source);
  await readWithProgress(file, (recorded) => recording.take(recorded));
  const reports = recording.reports();
  const unused = unusedMessages(source);
  if (reports.length === 0) {
    throw new Error(
      `${file ?? 'standard input'}: no message names a crossing. ${unused ?? 'It is empty.'}`,
    );
  }
  console.log(reportText(reports, unused));
  if (reports.some(({ findings }) => findings.some(isFault))) process.exitCode = 1;
}

export const check = (file: string | undefined, { geojson }: { geojson?: boolean }) =>
  geojson ? printCrossingsFile(file) : printReport(file);
