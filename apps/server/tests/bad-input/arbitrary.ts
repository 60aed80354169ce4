import fc from 'fast-check';

/** Text that breaks a parser, a query, a header or a column, where that is not guarded. */
const AWKWARD_TEXT = [
  ...['', ' ', '\0', 'a\0b', '\ud800', 'x\udc00', '\n', '\r\nSet-Cookie: a', '\u202e', '\u0301'],
  ...["'; --", '%', '_', '\\', '"', ',', '../..', '=1+1', '<a href="x">&#0;&#xD800;', '$1', '?'],
  ...['__proto__', 'constructor', 'null', '林小禾', 'İß', 'مرحبا', '👩‍👩‍👧'],
];
const EDGE_DATES = ['1900-01-01', '2199-12-31', '2024-02-29', '2027-03-01', '2027-02-28'];
const NON_DATES = [
  '2023-02-29',
  '2027-13-01',
  '0000-01-01',
  '9999-12-31',
  '2027-1-1',
  '2027-03-01T00:00:00Z',
];
const WRONG_TYPES = [null, true, '4', 4, -0.5, 2 ** 31, 2 ** 53, 1e308, [], [null], {}, { a: 1 }];

/** Each of these is one character, and grows to several under Unicode normalisation. */
const expanding = fc.integer({ min: 0x3300, max: 0x3357 }).map(code => String.fromCodePoint(code));

/** Real values, by the name of the field that they fit. */
export type RealValues = Record<string, unknown[]>;

function text({ maxLength = 40, format }): fc.Arbitrary<unknown> {
  if (format === 'date') return fc.constantFrom(...EDGE_DATES);
  if (format === 'uuid') return fc.uuid();
  const longest = Math.min(maxLength, 200);
  return fc.oneof(
    fc.constantFrom(...AWKWARD_TEXT),
    fc.string({ unit: 'binary', maxLength: 20 }),
    fc.string({ unit: expanding, minLength: longest, maxLength: longest }),
    fc.constantFrom('x', '😀').map(unit => unit.repeat(maxLength))
  );
}

/** Values that a JSON schema describes, with a bent for its edges. */
function inside(schema, field: string, real: RealValues): fc.Arbitrary<unknown> {
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map(each => inside(each, field, real)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if ('const' in schema) return fc.constant(schema.const);
  switch (schema.type) {
    case 'string':
      return real[field] ? fc.constantFrom(...real[field]) : text(schema);
    case 'integer':
      return fc.constantFrom(schema.minimum, schema.minimum + 1, schema.maximum);
    case 'boolean':
      return fc.boolean();
    case 'array': {
      const minLength = schema.minItems ?? 0;
      return fc.array(inside(schema.items, field, real), { minLength, maxLength: minLength + 2 });
    }
    case 'object':
      if (!schema.properties)
        return fc.dictionary(
          fc.constantFrom(...Object.keys(real), '__proto__'),
          fc.constantFrom(...WRONG_TYPES)
        );
      return fc.record(
        Object.fromEntries(
          Object.entries(schema.properties).map(([key, each]) => [key, inside(each, key, real)])
        ),
        { requiredKeys: schema.required ?? [], noNullPrototype: true }
      );
    default:
      return fc.constant(null);
  }
}

/** Values that just miss the schema, at its top or somewhere within it. */
function outside(schema, field: string, real: RealValues): fc.Arbitrary<unknown> {
  const misses: fc.Arbitrary<unknown>[] = [fc.constantFrom(undefined, ...WRONG_TYPES)];
  for (const each of schema.anyOf ?? []) misses.push(outside(each, field, real));
  if (schema.type === 'string') misses.push(fc.constantFrom(...AWKWARD_TEXT));
  if (schema.format === 'date') misses.push(fc.constantFrom(...NON_DATES));
  if (schema.maxLength) misses.push(fc.constant('x'.repeat(schema.maxLength + 1)));
  if (schema.type === 'integer')
    misses.push(fc.constantFrom(schema.minimum - 1, schema.maximum + 1));
  if (real[field]) misses.push(fc.constantFrom(...Object.values(real).flat()));
  if (schema.type === 'array') {
    const item = inside(schema.items, field, real);
    const most = schema.maxItems;
    misses.push(
      outside(schema.items, field, real).map(value => [value]),
      fc.tuple(item, fc.constantFrom(most, most + 1)).map(([value, n]) => Array(n).fill(value))
    );
  }
  for (const [key, each] of Object.entries(schema.properties ?? {})) {
    const both = fc.tuple(inside(schema, field, real), outside(each, key, real));
    misses.push(both.map(([whole, value]) => ({ ...(whole as object), [key]: value })));
  }
  return fc.oneof(...misses);
}

const file = fc.record({
  name: fc.constantFrom(...AWKWARD_TEXT),
  contentType: fc.constantFrom('text/csv', 'image/jpeg', 'application/pdf', ''),
  bytes: fc
    .tuple(fc.constantFrom('', 'Domain,Item,Points\n', 'PK\x03\x04', 'GIF89a'), fc.uint8Array())
    .map(([start, rest]) => Buffer.concat([Buffer.from(start), rest])),
});

/** Changes to one or two fields of a valid input, so that the rest still reaches the feature's code. */
export function changesTo(schema, real: RealValues): fc.Arbitrary<object> {
  const fields = Object.entries<object>(schema.properties);
  if (fields.length === 0) return fc.constant({});
  const change = fc.oneof(
    ...fields.map(([field, each]) =>
      (field === 'file'
        ? file
        : fc.oneof({ weight: 2, arbitrary: inside(each, field, real) }, outside(each, field, real))
      ).map(value => [field, value])
    )
  );
  return fc.array(change, { minLength: 1, maxLength: 2 }).map(Object.fromEntries);
}
