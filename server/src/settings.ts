import { validateTopic } from 'mqtt';
import { z } from 'zod';
import { describeIssue } from './input/reading.ts';

/** No message here repeats a value, since an address may hold a password or a key. */

const PORT_RULE = 'must be a whole number from 0 to 65535';

const listenSchema = z.object({
  PORT: z
    .string()
    .regex(/^\d+$/, PORT_RULE)
    .transform(Number)
    .refine((port) => port <= 65_535, PORT_RULE)
    .default(8080),
  HOST: z.string().default('127.0.0.1'),
});

function hasReadableCredentials(address: string) {
  try {
    const { username, password, pathname, search, hash } = new URL(address);
    decodeURIComponent(username + password);
    // An unescaped / ? or # in a password would turn part of it into the host's name.
    return !(pathname + search + hash).includes('@');
  } catch {
    return false;
  }
}

const brokerUrl = z
  .url({
    protocol: /^(mqtts?|wss?)$/,
    hostname: /./,
    error: 'must look like mqtt://user:password@host:1883, or use mqtts, ws or wss',
  })
  .refine(hasReadableCredentials, 'has a user or password that needs percent-encoding');

const feedUrl = z
  .url({ protocol: /^https?$/, error: 'must be an http or https address' })
  .optional();

const topics = z
  .string()
  .transform((list) => list.split(',').flatMap((topic) => topic.trim() || []))
  .refine(
    (filters) => filters.length > 0 && filters.every(validateTopic),
    'must be comma-separated topic filters, with + or a final # as whole levels',
  );

const backendSchema = z.object({
  DATA_DIR: z.string().optional(),
  MQTT_URL: brokerUrl.optional(),
  MQTT_TOPICS: topics.default(['#']),
  MQTT_CERT_FILE: z.string().optional(),
  MQTT_KEY_FILE: z.string().optional(),
  MQTT_CA_FILE: z.string().optional(),
  CAR_PARKS_URL: feedUrl,
  TRAFFIC_URL: feedUrl,
  INCIDENTS_URL: feedUrl,
  ZONES_FILE: z.string().optional(),
  UNCOVERED_LIGHTS_FILE: z.string().optional(),
  CROSSINGS_FILE: z.string().optional(),
});

export type ListenSettings = z.infer<typeof listenSchema>;
export type BackendSettings = z.infer<typeof backendSchema>;

/** A blank value counts as not set, as in an environment file with an empty line for it. */
function read<Settings>(schema: z.ZodType<Settings>, environment: NodeJS.ProcessEnv) {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (error) throw new Error(describeIssue(error));
  return data;
}

export const listenSettings = (environment: NodeJS.ProcessEnv) => read(listenSchema, environment);
export const backendSettings = (environment: NodeJS.ProcessEnv) => read(backendSchema, environment);
export const recordingSettings = (environment: NodeJS.ProcessEnv) =>
  read(backendSchema.pick({ CROSSINGS_FILE: true }), environment);
