import type { z } from 'zod';

/** Returns undefined when `text` is not JSON or its value fails `schema`. */
export function parseJson<Value>(text: string, schema: z.ZodType<Value>): Value | undefined {
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch {
    return undefined;
  }
  return schema.safeParse(value).data;
}
