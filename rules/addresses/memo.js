import { formatOf } from "./networks/index.js";
import { cleanPasted } from "./pasted.js";
import { explain } from "./problems.js";

const allowNoMemo = (text) =>
  text ? { problem: "memo_not_supported" } : { memo: null };

/**
 * Checks a withdrawal's memo, which on XRP is the destination tag. `null` says that there is none.
 * The answer is `{ memo }`, a canonical string or null, or `{ problem, refusal }`.
 */
export function readMemo(input, terms) {
  const format = formatOf(terms);
  const read = format.readMemo ?? allowNoMemo;
  const result = read(input && cleanPasted(input));

  return result.problem ? explain(result, format) : result;
}
