import type { z } from 'zod';

/** A stored JSON value, or undefined when it is absent or damaged. */
export function readStored<Value>(
  schema: z.ZodType<Value>,
  text: string | null | undefined,
): Value | undefined {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}
