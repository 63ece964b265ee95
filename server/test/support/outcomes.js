/** "200", or the status and code of a refusal, such as "422 code_invalid". */
export async function outcomeOf(pendingRequest) {
  const { status, body } = await pendingRequest;
  return status === 200 ? "200" : `${status} ${body.code}`;
}

/** Sends `count` requests at once and tallies their outcomes: `{ 200: 1, "422 code_invalid": 19 }`. */
export async function inParallel(count, sendRequest) {
  const outcomes = await Promise.all(
    Array.from({ length: count }, (_, index) => outcomeOf(sendRequest(index))),
  );

  const tally = {};
  for (const outcome of outcomes) tally[outcome] = (tally[outcome] ?? 0) + 1;
  return tally;
}
