// Reads the operations off the OpenAPI documents, and builds requests for them.

/** `{ name, method, path, access, schemas }`, with the JSON schemas of its `path`, `query` and `body`. */
export async function listOperations(exchange) {
  const paths = {};
  for (const url of [exchange.adminUrl, exchange.url])
    Object.assign(paths, (await exchange.api.get(`${url}/openapi.json`)).paths);

  return Object.entries(paths).flatMap(([path, byMethod]) =>
    Object.entries(byMethod).map(([verb, described]) => ({
      name: `${verb.toUpperCase()} ${path}`,
      method: verb.toUpperCase(),
      path,
      access: described["x-access"],
      schemas: {
        path: parametersIn("path", described),
        query: parametersIn("query", described),
        body: described.requestBody?.content["application/json"].schema,
      },
    })),
  );
}

function parametersIn(place, { parameters = [] }) {
  const there = parameters.filter((parameter) => parameter.in === place);

  return {
    properties: Object.fromEntries(
      there.map(({ name, schema }) => [name, schema]),
    ),
    required: there.filter(({ required }) => required).map(({ name }) => name),
  };
}

export const isId = (name) => /^id$|(?<!^clientOrder)Id$/.test(name);

function sampleOf(schema, name, values) {
  if (name in values) return structuredClone(values[name]);
  if (schema.enum) return schema.enum[0];
  if (schema.items) return [sampleOf(schema.items, name, values)];
  if (!schema.properties)
    throw new Error(
      `No valid ${name} is known. Add one to guards/support/samples.js.`,
    );

  const isWanted = ([field, inner]) =>
    field in values ||
    isId(field) ||
    inner.items ||
    schema.required?.includes(field);
  return Object.fromEntries(
    Object.entries(schema.properties)
      .filter(isWanted)
      .map(([field, inner]) => [field, sampleOf(inner, field, values)]),
  );
}

/** `{ path, query, body }` with every required field, id and list, and every field that `values` names. */
export const buildInput = ({ schemas }, values) =>
  Object.fromEntries(
    Object.entries(schemas)
      .filter(([, schema]) => schema)
      .map(([place, schema]) => [place, sampleOf(schema, place, values)]),
  );

/** The way to everything inside a value, such as `["body", "place", "0", "price"]`. */
export const trailsIn = (value) =>
  typeof value === "object" && value !== null
    ? Object.entries(value).flatMap(([name, inner]) => [
        [name],
        ...trailsIn(inner).map((trail) => [name, ...trail]),
      ])
    : [];

export const valueAt = (value, trail) =>
  trail.reduce((outer, name) => outer[name], value);

export function replaceAt(value, trail, replacement) {
  const copy = structuredClone(value);
  valueAt(copy, trail.slice(0, -1))[trail.at(-1)] = replacement;

  return copy;
}

const encode = (value) =>
  encodeURIComponent(
    typeof value === "string" ? value.toWellFormed() : JSON.stringify(value),
  );

export function urlOf(operation, { path, query }) {
  const pairs = Object.entries(query).map((pair) => pair.map(encode).join("="));
  const pathname = operation.path.replace(/\{(\w+)\}/g, (_, name) =>
    encode(path[name]),
  );

  return `${pathname}?${pairs.join("&")}`;
}

export const send = (client, operation, input) =>
  client.request(operation.method, urlOf(operation, input), input.body);
