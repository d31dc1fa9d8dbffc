import { instantSchema, type Answer, type UsageBatch } from '@tla/core';
import axios from 'axios';
import { z } from 'zod';

const TIMEOUT_MS = 10_000;
const NOT_MODIFIED = 304;

/** With no address, a browser asks the server that served the page. */
const baseURL = process.env.EXPO_PUBLIC_API_URL?.trim() || undefined;

/** The last answer of each slow feed. */
const taggedByPath = new Map<string, { etag: string; answer: Answer<unknown> }>();

/** Rejects when the backend is unreachable, slow, refuses, or answers in another shape. */
export async function fetchAnswer<Item>(
  path: string,
  schema: z.ZodType<Answer<Item>>,
  timeout = TIMEOUT_MS,
): Promise<Answer<Item>> {
  const tagged = taggedByPath.get(path);
  const response = await axios.get<unknown>(path, {
    baseURL,
    timeout,
    headers: tagged && { 'If-None-Match': tagged.etag },
    validateStatus: (status) => status === 200 || (status === NOT_MODIFIED && !!tagged),
  });
  if (tagged && response.status === NOT_MODIFIED) {
    const serverTime = instantSchema.parse(response.headers['x-server-time']);
    return { ...(tagged.answer as Answer<Item>), serverTime };
  }

  const { data: answer, error } = schema.safeParse(response.data);
  if (error) throw new Error(`The answer to ${path} is malformed:\n${z.prettifyError(error)}`);

  const etag: unknown = response.headers.etag;
  if (typeof etag === 'string' && !path.startsWith('/signals')) {
    taggedByPath.set(path, { etag, answer });
  }
  return answer;
}

export async function postEvents(batch: UsageBatch) {
  await axios.post('/events', batch, { baseURL, timeout: TIMEOUT_MS });
}
