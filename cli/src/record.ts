import './silenceMqttDebug.ts';
import { backendSettings, createLog, isUper, MAX_MESSAGE_BYTES, subscribe } from '@tla/server';
import { once } from 'node:events';
import { stopSignal } from './stopSignal.ts';

const MEGABYTE = 2 ** 20;
/** Messages cannot wait for a slow reader, since their times of arrival would then be wrong. */
const MAX_UNWRITTEN_BYTES = 64 * MEGABYTE;

const utf8 = new TextDecoder();

/** JSON is kept as it was written, on one line. Anything else is kept byte for byte. */
function payloadField(payload: Buffer) {
  const text = !isUper(payload) && utf8.decode(payload);
  return text && isJson(text)
    ? `"message":${text.replace(/[\r\n][\r\n\t ]*/g, '')}`
    : `"uper":"${payload.toString('hex')}"`;
}

function isJson(text: string) {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

export async function record() {
  const { MQTT_URL, ...settings } = backendSettings(process.env);
  if (!MQTT_URL) throw new Error('MQTT_URL: set it to the broker to record');
  const log = createLog();
  const overflow = new AbortController();
  let recorded = 0;

  function print(payload: Buffer, retained: boolean) {
    if (process.stdout.writableLength > MAX_UNWRITTEN_BYTES) return overflow.abort();
    if (payload.length > MAX_MESSAGE_BYTES) {
      return log.warn(`Left out a message of over ${MAX_MESSAGE_BYTES / MEGABYTE} MB.`);
    }
    const arrival = `"receivedAt":"${new Date().toISOString()}"${retained ? ',"retained":true' : ''}`;
    process.stdout.write(`{${arrival},${payloadField(payload)}}\n`);
    recorded += 1;
  }

  const link = subscribe({ MQTT_URL, ...settings }, print, log);
  await Promise.race([stopSignal(), once(overflow.signal, 'abort')]);
  const fault = link.fault();
  await link.close();
  log.info(`Recorded ${recorded} messages.`);
  if (overflow.signal.aborted) {
    throw new Error(
      `stopped, since the output is ${MAX_UNWRITTEN_BYTES / MEGABYTE} MB behind the feed`,
    );
  }
  if (recorded === 0 && fault) throw new Error(fault);
}
