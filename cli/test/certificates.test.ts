import { connectAsync } from 'mqtt';
import { readFileSync, writeFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { backendSettings, liveBackend } from '@tla/server';
import { mosquittoPath } from '../../e2e/support/needs.ts';
import { memoryLog, testFolder } from '../../server/test/support/live.ts';
import { group, mapMessage, spatMessage } from '../../server/test/support/messages.ts';
import { freePort, startMosquitto, until } from '../../server/test/support/processes.ts';
import { etsiUper, j2735Uper } from '../../server/test/uper/encode.ts';
import { certificateIn } from './certificates.ts';
import { command, getJson } from './commands.ts';

const mosquitto = mosquittoPath();

async function privateAuthority() {
  const folder = testFolder();
  const authority = certificateIn(folder, 'authority');
  const [broker, client] = ['broker', 'client'].map((name) =>
    certificateIn(folder, name, authority),
  );
  const port = await freePort();
  const env = {
    MQTT_URL: `mqtts://127.0.0.1:${port}`,
    MQTT_CA_FILE: authority.cert,
    MQTT_CERT_FILE: client.cert,
    MQTT_KEY_FILE: client.key,
  };
  return { folder, port, env, broker, stranger: certificateIn(folder, 'stranger') };
}

async function startGuardedMosquitto() {
  const { folder, port, env, broker, stranger } = await privateAuthority();
  const tls = `cafile ${env.MQTT_CA_FILE}\ncertfile ${broker.cert}\nkeyfile ${broker.key}\nrequire_certificate true`;
  const running = await startMosquitto(mosquitto!, folder, port, tls);
  onTestFinished(async () => void (await running.stop()));
  return { env, stranger };
}

const start = async (env: NodeJS.ProcessEnv) => liveBackend(backendSettings(env), memoryLog());

test.skipIf(!mosquitto)(
  'serve and record take UPER from a Mosquitto that asks for a certificate',
  async () => {
    const { env, stranger } = await startGuardedMosquitto();
    const [ca, cert, key] = [env.MQTT_CA_FILE, env.MQTT_CERT_FILE, env.MQTT_KEY_FILE].map((file) =>
      readFileSync(file, 'utf8'),
    );
    const city = await connectAsync(env.MQTT_URL, { ca, cert, key });
    onTestFinished(() => city.endAsync(true));
    const map = etsiUper(mapMessage(7));
    await city.publishAsync('map', map, { retain: true });

    const saveOnWindows = (file: string, text: string) =>
      writeFileSync(file, `\uFEFF${text.replaceAll('\n', '\r\n')}`);
    saveOnWindows(env.MQTT_CA_FILE, readFileSync(stranger.cert, 'utf8') + ca);
    saveOnWindows(env.MQTT_CERT_FILE, cert);
    saveOnWindows(env.MQTT_KEY_FILE, key);
    const recorder = command(['record'], env);
    const url = await command(['serve'], env).address();
    await until(async () => {
      await city.publishAsync('spat', j2735Uper(spatMessage(7, Date.now(), [group(1, 'green')])));
      return (await getJson(`${url}/signals?crossingId=c7`)).items[0].phase === 'green';
    });
    expect(await until(() => recorder.output.stdout)).toContain(map.toString('hex'));
  },
);

test.skipIf(!mosquitto)(
  'a certificate that either side refuses is named as the cause',
  async () => {
    const { env, stranger } = await startGuardedMosquitto();
    for (const [change, cause] of [
      [{ MQTT_CA_FILE: '' }, /self.signed certificate/],
      [{ MQTT_CA_FILE: stranger.cert }, /self.signed certificate/],
      [{ MQTT_CERT_FILE: '', MQTT_KEY_FILE: '' }, /certificate required$/],
      [{ MQTT_CERT_FILE: stranger.cert, MQTT_KEY_FILE: stranger.key }, /unknown ca$/],
    ] as const) {
      const { signals } = await start({ ...env, ...change });
      onTestFinished(() => signals.close());
      await expect.poll(() => signals.health().lastError, { timeout: 15_000 }).toMatch(cause);
    }
  },
);

test('files that cannot work stop the start, and name their setting', async () => {
  const { env, stranger } = await privateAuthority();
  for (const [change, cause] of [
    [{ MQTT_CA_FILE: 'missing.pem' }, /^MQTT_CA_FILE: .*no such file/],
    [{ MQTT_CA_FILE: stranger.key }, /^MQTT_CA_FILE: .* is not a PEM certificate$/],
    [{ MQTT_KEY_FILE: stranger.cert }, /^MQTT_KEY_FILE: .* is not a PEM private key/],
    [{ MQTT_KEY_FILE: stranger.key }, /^MQTT_KEY_FILE: it is not the key of the certificate/],
    [{ MQTT_KEY_FILE: '' }, /must be set together$/],
    [{ MQTT_URL: env.MQTT_URL.replace('mqtts', 'mqtt') }, /^MQTT_URL: must start with mqtts/],
  ] as const) {
    await expect(start({ ...env, ...change })).rejects.toThrow(cause);
  }
});
