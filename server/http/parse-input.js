import { Refusal } from "@tare/rules";

const NAMED_TYPES = ["array", "boolean", "int", "number", "string"];
const TOO_BIG = { array: "too_many", string: "too_long" };
const TOO_SMALL = { array: "too_few", string: "too_short" };

function caseOf({ code, input, expected, origin, inclusive }) {
  if (input === undefined) return "required";

  switch (code) {
    case "invalid_type":
      return NAMED_TYPES.includes(expected) ? expected : "object";
    case "invalid_value":
      return "one_of";
    case "too_big":
      return TOO_BIG[origin] ?? (inclusive ? "at_most" : "below");
    case "too_small":
      if (input.length === 0) return "empty";
      return TOO_SMALL[origin] ?? (inclusive ? "at_least" : "above");
    case "unrecognized_keys":
      return "unknown_field";
    default:
      return "invalid";
  }
}

/**
 * The parsed value, or an `invalid_request` that names the first wrong field.
 * A schema's message is the refusal's case, and a refinement's `params` join the refusal's.
 */
export function parseInput(schema, value) {
  const { success, data } = schema.safeParse(value);
  if (success) return data;

  // zod copies its options at every call, so only wrong input is parsed with them.
  const { error } = schema.safeParse(value, { error: caseOf });
  const [{ code, path, message, params, ...issue }] = error.issues;
  const field = path.join(".") || undefined;

  throw new Refusal(
    "invalid_request",
    {
      case: code === "invalid_type" && !field ? "whole" : message,
      field,
      bound: issue.maximum ?? issue.minimum,
      values: issue.values,
      name: issue.keys?.[0],
      ...params,
    },
    field,
  );
}
