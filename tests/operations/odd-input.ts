import fc from 'fast-check';
import { z } from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;

const encoded = (value: unknown): string => Buffer.from(JSON.stringify(value)).toString('base64url');

const ODD_TEXT = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    'a\udfffb',
    '\u202e\u0301',
    '😀'.repeat(40),
    '\r\nX-Injected: 1',
    'ﷺ'.repeat(90),
  ],
  ...["'; select 1; --", '%_\\', '{"a"', '<b>', '__proto__', 'constructor', '*:& |!(', 'x'.repeat(3000)],
  ...[
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
    '2026-02-30',
    '00000000-0000-0000-0000-000000000000',
  ],
];
const ODD_NUMBERS = [0, -1, 0.5, 5e-324, 2 ** 15, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1, 2 ** 63, 1e308];
const ODD_SHAPES = [null, true, [], {}, [[]], [null], { length: 1e9 }, JSON.parse('{"__proto__":{"x":1}}')];

const oddValue = fc.constantFrom<unknown>(...ODD_TEXT, ...ODD_NUMBERS, ...ODD_SHAPES, undefined);
const oddCursor = fc
  .oneof(oddValue, fc.array(oddValue, { minLength: 1, maxLength: 3 }))
  .map((value) => encoded(value ?? null));

function text(schema: JsonSchema, ids: string[]): fc.Arbitrary<unknown> {
  if (schema.format === 'uuid') return fc.constantFrom(...ids);
  if (schema.format === 'date-time')
    return fc
      .date({ noInvalidDate: true, min: new Date(0), max: new Date(4e12) })
      .map((date) => date.toISOString());
  if (schema.format === 'email') return fc.constant('mari@example.com');
  if (schema.pattern && !/\(\?[=!<]/.test(schema.pattern))
    return fc.stringMatching(new RegExp(schema.pattern));
  const { minLength = 1, maxLength = 40 } = schema;
  return fc.oneof(fc.string({ minLength, maxLength }), fc.string({ unit: 'binary', minLength, maxLength }));
}

function fitting(schema: JsonSchema, name: string, ids: Record<string, string[]>): fc.Arbitrary<unknown> {
  const inner = (part: unknown, partName = name) => nearlyValid(part as JsonSchema, partName, ids);
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map((choice) => inner(choice)));
  if (schema.enum ?? 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  if (name === 'cursor') return oddCursor;

  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([key, field]) => [key, inner(field, key)]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
    }
    case 'array': {
      const item = inner(schema.items ?? {});
      const tooMany = item.map((value) => Array(Math.min((schema.maxItems ?? 500) + 1, 501)).fill(value));
      return fc.oneof(
        {
          arbitrary: fc.array(item, {
            minLength: schema.minItems ?? 0,
            maxLength: (schema.minItems ?? 0) + 2,
          }),
          weight: 9,
        },
        tooMany,
      );
    }
    case 'integer':
    case 'number': {
      const { minimum = -1000, maximum = 1e15 } = schema;
      return fc.constantFrom(minimum, maximum, Math.min(Math.max(1, minimum), maximum));
    }
    case 'string':
      return text(schema, ids[name] ?? Object.values(ids).flat());
    default:
      return fc.constantFrom(true, false, null);
  }
}

/** Mostly what the schema asks for, so that requests get past validation and reach the database. */
function nearlyValid(schema: JsonSchema, name: string, ids: Record<string, string[]>): fc.Arbitrary<unknown> {
  const isLeaf = schema.type !== 'object' && schema.type !== 'array';
  return fc.oneof({ arbitrary: fitting(schema, name, ids), weight: isLeaf ? 3 : 20 }, oddValue);
}

/** Input for one part of a request. `ids` gives rows that exist, by the name of the field that takes them. */
export function inputFor(
  schema: z.ZodType | undefined,
  ids: Record<string, string[]>,
): fc.Arbitrary<unknown> {
  if (!schema) return fc.constant(undefined);
  return nearlyValid(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), '', ids);
}

/** Percent-encodes as a careless client would: half a surrogate pair becomes bytes that are not UTF-8. */
export function urlPart(value: unknown): string {
  const written = typeof value === 'string' ? value : String(JSON.stringify(value));
  return [...written.slice(0, 3000)]
    .map((character) => (/\p{Surrogate}/u.test(character) ? '%ED%A0%80' : encodeURIComponent(character)))
    .join('');
}

export const MALFORMED_BODIES = [
  '',
  '{',
  '\ufeff{}',
  '{"a":1e999}',
  '['.repeat(50_000) + ']'.repeat(50_000),
  new Uint8Array([0xff, 0xfe, 0]),
];
