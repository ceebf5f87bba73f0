import { z } from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;

function exampleOfJson(
  schema: JsonSchema,
  known: Record<string, unknown>,
): unknown {
  if (schema.anyOf) return exampleOfJson(schema.anyOf[0], known);
  if (schema.enum || schema.const) return schema.const ?? schema.enum?.[0];
  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([name, field]) => [
          name,
          known[name] ?? exampleOfJson(field as JsonSchema, known),
        ]),
      );
    case 'array':
      return (schema.prefixItems ?? [schema.items]).map(item =>
        exampleOfJson(item as JsonSchema, known),
      );
    case 'string':
      return schema.format === 'uuid'
        ? crypto.randomUUID()
        : 'text'.padEnd(schema.minLength ?? 0, 't');
    case 'boolean':
      return true;
    default:
      return 1;
  }
}

/** A valid input with every field filled, from `known` where that has the field's name. */
export function exampleOf(schema: z.ZodType, known: Record<string, unknown>) {
  const example = exampleOfJson(z.toJSONSchema(schema, { io: 'input' }), known);
  schema.parse(example);
  return example;
}

export const deeplyNested = JSON.parse('['.repeat(500) + ']'.repeat(500));

const oddValues = [
  ...[undefined, null, true, [], {}, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308],
  ...['', ' ', 'a\0b', '🚚', '\ud83d', `O'Brien "%_\\`, 'x'.repeat(4000)],
];

/** Copies of `value` in which the whole, or one field at any depth, is something odd. */
export function* spoilt(value: unknown): Generator<unknown> {
  yield* oddValues;
  if (typeof value !== 'object' || value === null) return;
  for (const [key, field] of Object.entries(value)) {
    for (const odd of spoilt(field)) {
      yield Object.assign(structuredClone(value), { [key]: odd });
    }
  }
}
