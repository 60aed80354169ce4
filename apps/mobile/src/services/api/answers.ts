import type { z } from 'zod';

import { markOutdated } from '@/store/connection';

import { foreignAnswer, unreadableAnswer } from './errors';

type Path = z.core.$ZodIssue['path'];

function jsonIn(text: string): object {
  try {
    const value: unknown = JSON.parse(text);
    if (typeof value === 'object' && value !== null) return value;
  } catch {
    // Such as a Wi-Fi network's sign-in page.
  }
  throw foreignAnswer();
}

/** Leaves out the innermost list item on each path. A path through no list changes nothing. */
function withoutItemsOn(value: unknown, paths: Path[]): unknown {
  if (paths.length === 0 || typeof value !== 'object' || value === null) return value;
  const under = (key: PropertyKey): Path[] =>
    paths.filter(([first]) => first === key).map(path => path.slice(1));
  if (!Array.isArray(value)) {
    const fields = Object.entries(value);
    return Object.fromEntries(fields.map(([key, part]) => [key, withoutItemsOn(part, under(key))]));
  }
  const endsHere = (path: Path): boolean => path.every(step => typeof step !== 'number');
  return value.flatMap((item, at) =>
    under(at).some(endsHere) ? [] : [withoutItemsOn(item, under(at))]
  );
}

/**
 * An answer under this version's contract. Unknown fields are dropped. So is, in a read, an item
 * of a kind that this version has never heard of, and the app then says that it needs an update.
 */
export function readAnswer(schema: z.ZodType, text: string, isRead: boolean): unknown {
  const json = jsonIn(text);
  const whole = schema.safeParse(json);
  if (whole.success) return whole.data;

  markOutdated();
  const unknownKinds = whole.error.issues.filter(
    ({ code }) => isRead && (code === 'invalid_value' || code === 'invalid_union')
  );
  const rest = schema.safeParse(
    withoutItemsOn(
      json,
      unknownKinds.map(({ path }) => path)
    )
  );
  if (rest.success) return rest.data;
  throw unreadableAnswer();
}
