import { isFault, RecordingCheck } from '@tla/server';
import { readRecording, replaySource, unusedMessages } from '../recordings.ts';
import { reportText } from './reportText.ts';

const PROGRESS_EVERY_MS = 2_000;

async function checkWithProgress(file: string | undefined, recording: RecordingCheck) {
  let messages = 0;
  let shownAt = performance.now();
  for await (const batch of readRecording(file)) {
    for (const recorded of batch) recording.take(recorded);
    messages += batch.length;
    const last = batch.at(-1);
    if (!last || performance.now() - shownAt < PROGRESS_EVERY_MS) continue;
    shownAt = performance.now();
    console.error(`Checked ${messages} messages, up to ${new Date(last.receivedAt).toISOString()}`);
  }
}

/** One feature a line, as QGIS writes it. */
const collectionText = (features: object[]) =>
  `{"type":"FeatureCollection","features":[\n${features.map((feature) => JSON.stringify(feature)).join(',\n')}\n]}`;

export async function check(file: string | undefined, { geojson }: { geojson?: boolean }) {
  const source = await replaySource();
  const recording = new RecordingCheck(source);
  await checkWithProgress(file, recording);
  if (geojson) return console.log(collectionText(recording.features()));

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
