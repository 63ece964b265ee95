export const describeIssues = ({ issues }) =>
  issues
    .map(({ path, code, message }) => {
      const isFormat = code === "invalid_format" || code === "custom";
      return `${path.join(".") || "the body"} (${isFormat ? "not in the contract's form" : message})`;
    })
    .join(", ");

/** Why a call of the bridge threw, as a sentence. */
export function describeFailure(error) {
  if (error.issues) return `An answer is malformed: ${describeIssues(error)}.`;
  if (error.name === "SyntaxError") return "An answer is not JSON.";
  if (error.name === "TimeoutError") return "An answer took over 10 seconds.";
  if (error.cause)
    return `There is no answer: ${error.cause.message || error.cause.code}.`;

  return `${error.message}.`;
}
