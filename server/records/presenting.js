// The one presenter. A zod schema says what the API shows of a value, and the record types in it say how.

import { traitsOf, unwrap } from "./types.js";

const same = (value) => value;

function objectPresenter({ shape, def }) {
  const fields = Object.entries(shape).map(([name, schema]) => ({
    name,
    derive: traitsOf(schema).derive,
    present: presenterOf(schema),
  }));
  const isLoose = def.catchall?.type === "unknown";

  // Copies of one object share its compact layout, which JSON.stringify is fast on.
  const blank = Object.fromEntries(fields.map(({ name }) => [name, null]));

  return (record, context) => {
    const shown = isLoose ? { ...record } : { ...blank };
    for (const { name, derive, present } of fields) {
      const value = derive ? derive(record, context) : record[name];
      shown[name] = present(value, context);
    }

    return shown;
  };
}

const CONTAINER_PRESENTERS = {
  object: objectPresenter,

  array({ element }) {
    const present = presenterOf(element);

    return (items, context) => items.map((item) => present(item, context));
  },

  tuple({ def }) {
    const presenters = def.items.map(presenterOf);

    return (items, context) =>
      presenters.map((present, at) => present(items[at], context));
  },

  record({ valueType }) {
    const present = presenterOf(valueType);

    return (entries, context) =>
      Object.fromEntries(
        Object.entries(entries).map(([key, value]) => [
          key,
          present(value, context),
        ]),
      );
  },

  /** Of objects: a value is the first of them whose fields it has. */
  union({ options }) {
    return (value, context) => {
      const fits = ({ shape }) =>
        Object.keys(shape).every((key) => key in value);

      return presenterOf(options.find(fits))(value, context);
    };
  },
};

function createPresenter(schema) {
  const required = unwrap(schema);
  const present =
    traitsOf(schema).present ?? CONTAINER_PRESENTERS[required.type]?.(required);
  if (!present) return same;

  return (value, context) =>
    value === null || value === undefined ? value : present(value, context);
}

const presenters = new WeakMap();

/**
 * Gives `present(value, context)`, which turns a record, a row or any answer made of them into what `schema`
 * describes, and leaves out all else. `context` goes to the derived fields.
 */
export function presenterOf(schema) {
  if (!presenters.has(schema)) presenters.set(schema, createPresenter(schema));

  return presenters.get(schema);
}
