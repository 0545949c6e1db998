import fc from 'fast-check';
import * as z from 'zod';

type Schema = z.core.JSONSchema.JSONSchema;

export interface World {
  now: number;
  /** Values that exist in the database, for a field of this name. */
  known: (field: string) => unknown[];
}

const DAY = 86_400_000;

const ODD_TEXTS = [
  '',
  ' ',
  '\0',
  '\ud800',
  '%',
  '_\\',
  `'"; --`,
  '=SUM(A1)',
  '<b>Zoë</b>',
  'İß🏋️‍♀️',
  '__proto__',
  'constructor',
  '9'.repeat(25),
  '-1',
  'x'.repeat(3000),
];

const ODD_DAYS = ['0000-01-01', '0001-01-01', '1969-12-31', '9999-12-31'];

/** Mostly the ordinary, so that calls get past the first check. */
const mostly = (ordinary, odd) =>
  fc.oneof({ weight: 7, arbitrary: ordinary }, { weight: 1, arbitrary: odd });

function texts(schema: Schema, field: string, world: World) {
  const instants = fc
    .integer({ min: -20 * DAY, max: 20 * DAY })
    .map((offset) => new Date(world.now + offset).toISOString());
  const oddDays = fc.constantFrom(...ODD_DAYS);
  if (schema.format === 'date') {
    return mostly(
      instants.map((text) => text.slice(0, 10)),
      oddDays
    );
  }
  if (schema.format === 'date-time') {
    const times = fc.constantFrom('00:00:00+23:59', '23:59:59.999999-23:59');
    return mostly(
      instants,
      fc.tuple(oddDays, times).map((it) => it.join('T'))
    );
  }

  const known = world.known(field);
  const isId = schema.format === 'uuid';
  const fresh = isId ? fc.uuid() : fc.stringMatching(/^[A-Za-z][a-z ]{0,11}$/);
  if (isId && field === 'id') {
    return mostly(fresh, fc.constantFrom(...known));
  }
  const ordinary = known.length > 0 ? fc.constantFrom(...known) : fresh;
  if (field === 'studioId') return ordinary;
  if (isId) return mostly(ordinary, fresh);
  if (schema.format === 'email')
    return mostly(
      fc.uuid().map((id) => `${id}@example.com`),
      fc.emailAddress()
    );
  // fast-check cannot read Unicode properties.
  if (schema.pattern && !schema.pattern.includes('\\p{')) {
    const fitting = fc.stringMatching(new RegExp(schema.pattern));
    return known.length > 0 ? mostly(ordinary, fitting) : fitting;
  }
  return mostly(ordinary, fc.constantFrom(...ODD_TEXTS));
}

function numbers(schema: Schema) {
  const min = schema.minimum ?? -Number.MAX_VALUE;
  const max = schema.maximum ?? Number.MAX_VALUE;
  const low = Math.max(min, 0);
  const small = fc.integer({ min: low, max: Math.min(max, low + 3) });
  return fc.oneof(small, small, small, fc.constantFrom(min, max));
}

function fromSchema(schema: Schema, field: string, world: World) {
  const nested = (part, name = field) => fromSchema(part, name, world);
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map((choice) => nested(choice)));
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  switch (schema.type) {
    case 'string':
      return texts(schema, field, world);
    case 'integer':
    case 'number':
      return numbers(schema);
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    case 'array': {
      const minLength = schema.minItems ?? 0;
      const maxLength = Math.min(schema.maxItems ?? 3, minLength + 3);
      return fc.array(nested(schema.items), { minLength, maxLength });
    }
    case 'object': {
      const fields = Object.entries(schema.properties ?? {});
      return fc.record(
        Object.fromEntries(fields.map(([key, it]) => [key, nested(it, key)])),
        { requiredKeys: schema.required ?? [], noNullPrototype: true }
      );
    }
    default:
      return fc.jsonValue();
  }
}

export function validInputs(schema: z.ZodType | undefined, world: World) {
  if (!schema) return fc.constant(undefined);
  const json = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  return fromSchema(json, '', world) as fc.Arbitrary<object>;
}

const junk = fc.oneof(
  fc.constantFrom(...ODD_TEXTS, null, undefined, -1, 0.5, 2 ** 31, 1e308),
  fc.jsonValue({ maxDepth: 2 })
);

/** Replaces one value, at any depth, with junk. */
function damage(value: unknown, turns: number[], replacement: unknown) {
  const keys = value && typeof value === 'object' ? Object.keys(value) : [];
  if (keys.length === 0 || turns.length === 0) return replacement;
  const key = keys[turns[0] % keys.length];
  const copy = Array.isArray(value) ? [...value] : { ...(value as object) };
  copy[key] = damage(value![key], turns.slice(1), replacement);
  return copy;
}

export function brokenInputs<T>(valid: fc.Arbitrary<T>, minDepth: number) {
  return fc
    .tuple(
      valid,
      fc.array(fc.nat(), { minLength: minDepth, maxLength: 6 }),
      junk
    )
    .map((parts) => damage(...parts) as T);
}
