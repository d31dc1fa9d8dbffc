import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { liveBackend } from '../../src/liveBackend.ts';
import { backendSettings, listenSettings } from '../../src/settings.ts';
import { memoryLog, testFolder } from '../support/live.ts';

test('the defaults are loopback and every feed off, and a blank value is no value', () => {
  expect(listenSettings({ PORT: '', HOST: ' ' })).toEqual({ HOST: '127.0.0.1', PORT: 8080 });
  expect(backendSettings({ MQTT_URL: '\r', TRAFFIC_URL: '' })).toEqual({ MQTT_TOPICS: ['#'] });
});

test.each(['http', '-1', '65536', '80.5', '0x50'])('PORT=%s is refused', (PORT) => {
  expect(() => listenSettings({ PORT })).toThrow('PORT: must be a whole number from 0 to 65535');
});

test.each([
  ['MQTT_URL', 'broker.example:1883?secret'],
  ['MQTT_URL', 'http://user:secret@broker.example'],
  ['MQTT_URL', 'mqtt:secret'],
  ['MQTT_URL', 'mqtt://user:secret/x@broker.example'],
  ['MQTT_URL', 'mqtt://user:123#secret@broker.example'],
  ['MQTT_URL', 'mqtt://user:secret%@broker.example'],
  ['MQTT_TOPICS', 'spat/#/secret'],
  ['MQTT_TOPICS', ','],
  ['CAR_PARKS_URL', 'file:///secret'],
])('%s=%s is refused by name, without repeating it', (name, value) => {
  const read = () => backendSettings({ [name]: value });
  expect(read).toThrow(new RegExp(`^${name}: (?!.*secret)`));
});

function fileOf(text: string) {
  const file = path.join(testFolder(), 'lights.geojson');
  writeFileSync(file, text);
  return file;
}

const start = (env: Record<string, string>, log = memoryLog()) =>
  liveBackend(backendSettings(env), log);

test('uncovered lights are read as people save them, and other features are skipped', async () => {
  const point = (properties: unknown, ...coordinates: number[]) => ({
    properties,
    geometry: { type: 'Point', coordinates },
  });
  const features = [
    point({ name: 'Gran Vía' }, -8.72, 42.23, 80),
    point(null, -8.71, 42.24),
    point({}, -8.71, 42.24),
    { geometry: null },
  ];
  const text = `\uFEFF${JSON.stringify({ features }, null, 2).replaceAll('\n', '\r\n')}`;
  const log = memoryLog();
  const { signals } = await start({ UNCOVERED_LIGHTS_FILE: fileOf(text) }, log);
  expect(signals.crossings.read()).toMatchObject({
    origin: 'live',
    items: [
      { name: 'Gran Vía', lat: 42.23, lon: -8.72, centralized: false, approaches: [] },
      { name: '', lat: 42.24 },
    ],
  });
  expect(log.text()).toContain('skipped 1 features, such as feature 4');
});

test('a file or folder that cannot be used stops the start, and is named', async () => {
  await expect(start({ UNCOVERED_LIGHTS_FILE: fileOf('[]') })).rejects.toThrow(
    /^UNCOVERED_LIGHTS_FILE .*not a GeoJSON/,
  );
  await expect(start({ UNCOVERED_LIGHTS_FILE: path.join(testFolder(), 'absent') })).rejects.toThrow(
    'no such file',
  );
  await expect(start({ MQTT_URL: 'mqtt://127.0.0.1:1', DATA_DIR: fileOf('') })).rejects.toThrow(
    /^DATA_DIR .* cannot be written/,
  );
});
