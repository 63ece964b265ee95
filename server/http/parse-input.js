import { Refusal } from "@tare/rules";

const TYPE_NAMES = {
  array: "a list",
  boolean: "true or false",
  int: "a whole number",
  number: "a number",
  string: "a string",
};
const COUNTED = { array: "items", string: "characters" };

function describeBound(side, bound, origin) {
  return origin in COUNTED
    ? `must have ${side} ${bound} ${COUNTED[origin]}`
    : `must be ${side} ${bound}`;
}

function describeIssue(issue) {
  if (issue.input === undefined) return "is required";

  switch (issue.code) {
    case "invalid_type":
      return `must be ${TYPE_NAMES[issue.expected] ?? "an object"}`;
    case "invalid_value":
      return `must be one of ${issue.values.join(", ")}`;
    case "too_big":
      return describeBound(
        issue.inclusive ? "at most" : "below",
        issue.maximum,
        issue.origin,
      );
    case "too_small":
      if (issue.origin in COUNTED && issue.input.length === 0)
        return "must not be empty";
      return describeBound(
        issue.inclusive ? "at least" : "above",
        issue.minimum,
        issue.origin,
      );
    case "unrecognized_keys":
      return `has no field named ${issue.keys[0]}`;
    default:
      return "is not valid";
  }
}

/**
 * The parsed value, or an `invalid_request` that names the first wrong field.
 * A schema's message is either a whole sentence or, in lower case, what follows the field's name.
 */
export function parseInput(schema, value) {
  const { success, data } = schema.safeParse(value);
  if (success) return data;

  // zod copies its options at every call, so only wrong input is parsed with them.
  const { error } = schema.safeParse(value, { error: describeIssue });
  const [{ path, message }] = error.issues;
  const field = path.join(".") || undefined;
  const reason = /^[A-Z]/.test(message)
    ? message
    : `${field ?? "The request"} ${message}.`;
  throw new Refusal("invalid_request", reason, field);
}
