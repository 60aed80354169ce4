import type { z } from 'zod';

export const byteLength = (text: string): number => new TextEncoder().encode(text).length;

/** Null for what is missing, damaged or in another format. */
export function parseStored<S extends z.ZodType>(
  schema: S,
  text: string | null
): z.output<S> | null {
  if (text === null) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
