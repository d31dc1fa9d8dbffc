import type { z } from 'zod';

const withoutNulls = (value: unknown): unknown =>
  JSON.parse(JSON.stringify(value, (_key, field) => field ?? undefined));

/** Some bridges write null for a field that is absent. Only their messages pay for a second try. */
export function parseIntersection<Value>(schema: z.ZodType<Value>, intersection: unknown) {
  const result = schema.safeParse(intersection);
  return result.success ? result : schema.safeParse(withoutNulls(intersection));
}
