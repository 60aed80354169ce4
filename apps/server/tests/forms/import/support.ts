import { readForm } from '../../../src/forms/import/read-form';

/** What a file gives, as one `[group, text, maxScore, guidance]` per item. */
export async function rowsOf(file, kind = 'template', choices) {
  const { groups } = await readForm({ kind, choices, bytes: Buffer.from(file) });
  return groups.flatMap(group =>
    group.items.map(item => [group.name, item.text, item.maxScore, item.guidance])
  );
}

export const refusalOf = (file, kind = 'template') =>
  rowsOf(file, kind).then(
    rows => Promise.reject(new Error(`Accepted: ${JSON.stringify(rows)}`)),
    error => error
  );
