import { Refusal } from "../refusal.js";

const MEMO_PROBLEMS = [
  "tag_required",
  "bad_tag",
  "bad_memo",
  "memo_not_supported",
];

/** Turns `{ problem, ...facts }` into the answer that callers get: `{ problem, refusal }`. */
export function explain({ problem, ...facts }, { name, family }) {
  const field = MEMO_PROBLEMS.includes(problem) ? "memo" : "address";
  const params = {
    case: problem === "malformed" ? `malformed_${family}` : problem,
    name,
    ...facts,
  };

  return { problem, refusal: new Refusal(`invalid_${field}`, params, field) };
}
