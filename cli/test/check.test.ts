import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import {
  crossingsFileText,
  drawnEastbound,
  drawnNorthbound,
} from '../../server/test/support/drawing.ts';
import { T0 } from '../../server/test/support/feed.ts';
import { startBroker, testFolder } from '../../server/test/support/live.ts';
import {
  CROSSROADS,
  group,
  leadsTo,
  mapMessage,
  northbound,
  plainMessage,
  spatMessage,
} from '../../server/test/support/messages.ts';
import { until } from '../../server/test/support/processes.ts';
import { command, getJson } from './commands.ts';
import { line, recording } from './recordingFiles.ts';

async function run(args: string[], env = {}) {
  const { exited, output } = command(args, env);
  return { code: await exited, ...output };
}

function crossingsFile(text: string) {
  const CROSSINGS_FILE = path.join(testFolder(), 'crossings.geojson');
  writeFileSync(CROSSINGS_FILE, text);
  return { CROSSINGS_FILE };
}

const colours = (id: number, ...shown: string[]) =>
  line(
    0,
    spatMessage(
      id,
      T0,
      shown.map((colour, index) => group(index + 1, colour)),
    ),
  );

const twoCrossings = () =>
  recording([
    line(0, mapMessage(1, CROSSROADS, { name: 'Urzáiz\u001b[2J' })),
    line(0, mapMessage(2)),
    colours(1, 'green', 'red', 'red'),
    colours(2, 'green', 'green'),
  ]);

test('check puts the faulty crossing first, says what to do, and exits 1', async () => {
  const { code, stdout } = await run(['check', twoCrossings()]);
  expect(code).toBe(1);
  expect(stdout).toMatch(
    /^2 crossings, 1 with faults\.\n\nc2: 1 fault\n {2}Fault: Conflicting greens.*\n.*groups 1, 2; once.*\n.*To do: /,
  );
  expect(stdout).toMatch(/\nc1 Urzáiz \[2J: OK\n {2}Remark: .*no lane/);
  expect(stdout).toContain('Group  Countdowns shown  right  Arrivals called  right');
});

test('it exits 0 once that crossing is switched off', async () => {
  const off = crossingsFile(crossingsFileText([{ properties: { crossing: 2, off: true } }]));
  expect(await run(['check', twoCrossings()], off)).toMatchObject({
    code: 0,
    stdout: expect.stringContaining('switched off'),
  });
});

test('a recording with no crossing in it does not pass', async () => {
  expect(await run(['check', recording([line(0, { temperature: 12 })])])).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('no message names a crossing. Not used: 1 notSignalMessage'),
  });
});

test('--geojson reads back as CROSSINGS_FILE, in place of the MAP', async () => {
  const busLane = northbound(3, 5, {
    ...leadsTo([21, 3]),
    laneAttributes: { laneType: { vehicle: '90' } },
  });
  const spat = colours(1, 'green', 'red', 'green');
  const drawn = await run([
    'check',
    '--geojson',
    recording([line(0, mapMessage(1, [...CROSSROADS, busLane])), colours(7, 'red')]),
  ]);
  expect(drawn.code).toBe(0);
  expect(JSON.parse(drawn.stdout).features[2].properties).toMatchObject({
    crossing: '1',
    group: '3',
    movements: 'straight',
    vehicles: 'bus',
    revocable: '3',
  });

  const env = crossingsFile(drawn.stdout);
  expect((await run(['check', '--geojson', recording([spat])], env)).stdout).toBe(drawn.stdout);
  const { items } = JSON.parse((await run(['countdowns', recording([spat])], env)).stdout);
  expect(items.map(({ phase }: any) => phase)).toEqual(['green', 'red', 'unknown']);
});

test('the demo plays plain messages on a drawn crossing', async () => {
  const lines = [0, 8, 16, 24].map((at) => line(at, plainMessage(1, T0 + at * 1000, { 1: 'red' })));
  const demo = command(
    ['demo', '--recording', recording(lines)],
    crossingsFile(crossingsFileText([drawnNorthbound()])),
  );
  const url = await demo.address();
  await expect
    .poll(() => getJson(`${url}/signals`))
    .toMatchObject({ origin: 'replay', items: [{ phase: 'red' }] });
});

test('serve names the same fault in /status, and takes a crossing out with no restart', async () => {
  const broker = await startBroker();
  const env = crossingsFile(crossingsFileText([drawnNorthbound(), drawnEastbound()]));
  const url = await command(['serve'], { ...env, MQTT_URL: broker.url }).address();
  const faults = async () => (await getJson(`${url}/status`)).signalFeed.faults;
  await until(async () => {
    await broker.publish(plainMessage(1, Date.now(), { 1: 'green', 2: 'green' }));
    return (await faults())[0].kind === 'conflictingGreens';
  });
  expect((await getJson(`${url}/signals?crossingId=c1`)).items).toMatchObject([
    { phase: 'unknown' },
    { phase: 'unknown' },
  ]);

  writeFileSync(env.CROSSINGS_FILE, crossingsFileText([drawnNorthbound({ off: true })]));
  await until(async () => !(await getJson(`${url}/crossings`)).items[0].centralized);
  expect([(await getJson(`${url}/signals?crossingId=c1`)).items, await faults()]).toEqual([[], []]);
});
