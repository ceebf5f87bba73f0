import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { sharedPath } from '@cargo-ride/geo/testing';
import { Ajv } from 'ajv';
import { once } from 'es-toolkit';
import type { Json } from './books';

const folder = sharedPath('paypal');
export const hasOpenApi = existsSync(folder);

const loadFiles = once(() => {
  const ajv = new Ajv({
    strict: false,
    validateSchema: false,
    validateFormats: false,
    unicodeRegExp: false,
    inlineRefs: false,
  });
  const files = readdirSync(folder)
    .filter(name => name.endsWith('.json'))
    .map(name => ({
      name,
      // Ajv would take the `id` of an example for a schema's.
      ...JSON.parse(readFileSync(`${folder}/${name}`, 'utf8'), (key, value) =>
        /^examples?$/.test(key) ? undefined : value,
      ),
    }));
  for (const { name, components } of files) ajv.addSchema({ components }, name);
  return { ajv, files };
});

const resolve = (file: Json, node: Json): Json =>
  node?.$ref
    ? resolve(
        file,
        node.$ref
          .split('/')
          .slice(1)
          .reduce((at: Json, key: string) => at[key], file),
      )
    : node;

const partsOf = (file: Json, node: Json): Json[] => {
  const schema = resolve(file, node);
  const parts = [schema.allOf, schema.oneOf, schema.anyOf].flatMap(
    it => it ?? [],
  );
  return [schema, ...parts.flatMap(part => partsOf(file, part))];
};

/** The files allow any further field, so a misspelt one would pass them. */
function unknownFields(
  file: Json,
  node: Json,
  value: Json,
  path = '',
): string[] {
  if (typeof value !== 'object' || value === null) return [];
  const parts = partsOf(file, node);
  const items = parts.find(part => part.items)?.items;
  if (items)
    return value.flatMap((it: Json) => unknownFields(file, items, it, path));
  const fields = Object.assign({}, ...parts.map(part => part.properties));
  if (Object.keys(fields).length === 0) return [];
  return Object.entries(value).flatMap(([key, inner]) =>
    fields[key]
      ? unknownFields(file, fields[key], inner, `${path}/${key}`)
      : [`${path}/${key} is unknown`],
  );
}

function faultsIn(file: Json, schema: Json, value: Json): string[] {
  if (!schema) return value && Object.keys(value).length ? ['has a body'] : [];
  const validate = loadFiles().ajv.getSchema(file.name + schema.$ref)!;
  validate(value);
  return [
    ...(validate.errors ?? []).map(it => `${it.instancePath} ${it.message}`),
    ...unknownFields(file, schema, value),
  ];
}

const jsonSchemaOf = (file: Json, part: Json) =>
  resolve(file, part)?.content?.['application/json']?.schema;

interface Exchange {
  method: string;
  path: string;
  request?: object;
  status: number;
  reply?: object;
}

/** Where a request or its reply departs from PayPal's OpenAPI files. Nothing where those are absent. */
export function departuresOf({
  method,
  path,
  request,
  status,
  reply,
}: Exchange) {
  if (!hasOpenApi) return [];
  for (const file of loadFiles().files) {
    const template = Object.keys(file.paths).find(it =>
      new RegExp(`^${it.replace(/{\w+}/g, '[^/]+')}$`).test(path),
    );
    const operation = file.paths[template ?? '']?.[method.toLowerCase()];
    if (!operation) continue;
    const answer = operation.responses[status] ?? operation.responses.default;
    return [
      ...faultsIn(file, jsonSchemaOf(file, operation.requestBody), request),
      ...(answer ? [] : [`cannot be answered ${status}`]),
      ...(jsonSchemaOf(file, answer) || status < 300
        ? faultsIn(file, jsonSchemaOf(file, answer), reply)
        : []),
    ].map(fault => `${method} ${template} ${status}: ${fault}`);
  }
  return [`${method} ${path} is not in the API`];
}

/** The same, for the resource in a webhook. */
export function departuresOfResource(name: string, resource: object) {
  if (!hasOpenApi) return [];
  const file = loadFiles().files.find(it => it.name.startsWith('payments'));
  const schema = { $ref: `#/components/schemas/${name}` };
  return faultsIn(file, schema, resource).map(fault => `${name}: ${fault}`);
}
