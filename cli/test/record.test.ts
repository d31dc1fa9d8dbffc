import { MAX_MESSAGE_BYTES } from '@tla/server';
import { connectAsync } from 'mqtt';
import { expect, onTestFinished, test } from 'vitest';
import { startBroker } from '../../server/test/support/live.ts';
import { group, mapMessage, spatMessage } from '../../server/test/support/messages.ts';
import { freePort, until } from '../../server/test/support/processes.ts';
import { etsiUper } from '../../server/test/uper/encode.ts';
import { command, printedFor } from './commands.ts';

async function startCity() {
  const broker = await startBroker();
  const city = await connectAsync(broker.url);
  onTestFinished(() => city.endAsync(true));
  async function startRecorder() {
    const recorder = command(['record'], { MQTT_URL: broker.url, MQTT_TOPICS: 'its/#' });
    await broker.subscribed;
    return recorder;
  }
  return { city, startRecorder };
}

test('a recording holds what the broker sent, and plays back as it was served', async () => {
  const { city, startRecorder } = await startCity();
  const map = mapMessage(1, undefined, { name: 'Gran Vía,\n  south' });
  const oldGreen = spatMessage(1, null, [group(1, 'green')]);
  await city.publishAsync('its/map', `\uFEFF${JSON.stringify(map, null, 2)}\r\n`, { retain: true });
  await city.publishAsync('its/old', JSON.stringify(oldGreen), { retain: true });
  const recorder = await startRecorder();
  const lines = () => recorder.output.stdout.split('\n').slice(0, -1);
  await until(() => lines().length === 2);
  const red = etsiUper(spatMessage(1, Date.now(), [group(1, 'red')]));
  await city.publishAsync('other/topic', '{}');
  for (const payload of ['online', '', 'null', 'x'.repeat(MAX_MESSAGE_BYTES + 1), red]) {
    await city.publishAsync('its/spat', payload);
  }
  await until(() => lines().length === 6);
  expect(await recorder.stop('SIGINT')).toBe(0);

  const receivedAt = expect.stringMatching(/\.\d{3}Z$/);
  expect(lines().map((line) => JSON.parse(line))).toEqual([
    { receivedAt, retained: true, message: map },
    { receivedAt, retained: true, message: oldGreen },
    { receivedAt, uper: Buffer.from('online').toString('hex') },
    { receivedAt, uper: '' },
    { receivedAt, message: null },
    { receivedAt, uper: red.toString('hex') },
  ]);
  expect(recorder.output.stderr).toMatch(/over 1 MB.*Recorded 6 messages/s);
  const answers = await printedFor(['countdowns'], recorder.output.stdout);
  expect(answers.map(({ items }) => items[0].phase)).toEqual(['unknown', 'red']);
});

test('an output that nobody reads ends the recording, with every line whole', async () => {
  const { city, startRecorder } = await startCity();
  const recorder = await startRecorder();
  recorder.child.stdout.pause();
  for (let sent = 0; sent < 40; sent += 1)
    await city.publishAsync('its/x', Buffer.alloc(MAX_MESSAGE_BYTES));
  await until(() => recorder.output.stderr.includes('the output is 64 MB behind the feed'));
  recorder.child.stdout.resume();
  expect(await recorder.exited).toBe(1);
  expect(recorder.output.stdout.slice(-5)).toBe('00"}\n');
});

test('with no broker set, or none reached, it fails and says why', async () => {
  const unset = command(['record']);
  const unreached = command(['record'], { MQTT_URL: `mqtt://127.0.0.1:${await freePort()}` });
  await until(() => unreached.output.stderr.includes('Retrying'));
  expect([await unset.exited, await unreached.stop()]).toEqual([1, 1]);
  expect(unset.output.stderr).toContain('MQTT_URL: set it');
  expect(unreached.output.stderr).toMatch(/no link to the broker: connect ECONNREFUSED.*\n$/);
});
