export interface Limits {
  maxBytes: number;
  timeoutMs: number;
}

/** An answer's text, in pieces as it arrives. */
export type Body = AsyncIterable<string>;

async function* textWithin(response: Response, maxBytes: number): Body {
  const tooLarge = new Error(`the answer is over the limit of ${maxBytes / 1e6} MB`);
  if (Number(response.headers.get('content-length')) > maxBytes) throw tooLarge;
  const decoder = new TextDecoder();
  let bytes = 0;
  for await (const chunk of response.body ?? []) {
    bytes += chunk.length;
    if (bytes > maxBytes) throw tooLarge;
    yield decoder.decode(chunk, { stream: true });
  }
  if (bytes === 0) throw new Error('the answer is empty');
}

/** Fetches a URL and hands its body to `read`. The timeout runs until `read` has the last byte. */
export async function download<Result>(
  url: string,
  { maxBytes, timeoutMs }: Limits,
  stop: AbortController,
  read: (body: Body, lastModified: number | null) => Promise<Result>,
) {
  const late = new Error(`no whole answer within ${timeoutMs / 1000} s`);
  const timer = setTimeout(() => stop.abort(late), timeoutMs);
  try {
    const response = await fetch(url, { signal: stop.signal });
    if (!response.ok) throw new Error(`the source answered ${response.status}`);
    const lastModified = Date.parse(response.headers.get('last-modified') ?? '');
    return await read(textWithin(response, maxBytes), lastModified || null);
  } finally {
    clearTimeout(timer);
    // Lets go of a body that was not read to its end.
    stop.abort();
  }
}
