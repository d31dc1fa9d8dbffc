import { connect } from 'mqtt';
import type { Log } from '../../log.ts';
import { readCertificates, type CertificateSettings } from './certificates.ts';

const RETRY_MS = 1_000;
const RETRY_SUBSCRIPTION_MS = 5_000;
/** A link that has died without a word is given up after one and a half times this. */
const KEEPALIVE_SECONDS = 5;

interface BrokerSettings extends CertificateSettings {
  MQTT_URL: string;
  MQTT_TOPICS: string[];
}

/** OpenSSL's `message` is a dump of its own state, and its `reason` is the readable part. */
const causeOf = (error: Error & { reason?: string; code?: unknown }) =>
  error.reason || error.message || String(error.code ?? error.name);

/** Keeps a subscription up through every failure. The address is never logged or reported. */
export function subscribe(
  settings: BrokerSettings,
  onMessage: (payload: Buffer, retained: boolean) => void,
  log: Log,
) {
  const { MQTT_URL: url, MQTT_TOPICS: topics } = settings;
  let linkFault: string | null = null;
  const refusedTopics = new Set<string>();
  let closing = false;

  const client = connect(url, {
    ...readCertificates(settings, url),
    keepalive: KEEPALIVE_SECONDS,
    connectTimeout: 5_000,
    reconnectPeriod: RETRY_MS,
    // Otherwise one refusal, as from a broker that is still starting, would be final.
    reconnectOnConnackError: true,
    // The library's own resubscription drops a refused topic without a word.
    resubscribe: false,
    // A session kept by the broker would queue up old signal states for us.
    clean: true,
  });

  function ask(topic: string) {
    client.subscribe(topic, { qos: 0 }, (error) => {
      if (!error) return void refusedTopics.delete(topic);
      if (!client.connected || refusedTopics.has(topic)) return;
      refusedTopics.add(topic);
      log.warn(`The broker refused the topic ${topic}.`);
    });
  }

  function fail(cause: string) {
    if (cause !== linkFault && !closing) log.warn(`No link to the broker: ${cause}. Retrying.`);
    linkFault = cause;
  }

  client.on('connect', () => {
    linkFault = null;
    log.info('Connected to the broker.');
    topics.forEach(ask);
  });
  client.on('error', (error) => fail(causeOf(error)));
  client.on('close', () => fail(linkFault ?? 'the connection closed'));
  client.on('message', (_topic, payload, packet) => onMessage(payload, packet.retain));

  const retrying = setInterval(() => {
    if (client.connected) refusedTopics.forEach(ask);
  }, RETRY_SUBSCRIPTION_MS);

  return {
    fault() {
      if (linkFault) return `no link to the broker: ${linkFault}`;
      return refusedTopics.size > 0 ? `the broker refuses ${[...refusedTopics].join(', ')}` : null;
    },
    async close() {
      closing = true;
      clearInterval(retrying);
      await client.endAsync(true);
    },
  };
}
