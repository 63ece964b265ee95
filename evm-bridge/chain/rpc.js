import { SECOND_MS } from "@tare/rules";
import PQueue from "p-queue";
import { getHttpRpcClient } from "viem/utils";

const CALLS_AT_ONCE = 8;
const TIMEOUT_MS = 30 * SECOND_MS;
const MAX_ANSWER_BYTES = 256 * 2 ** 20;
const MAX_QUOTED_CHARACTERS = 200;
const POSSIBLE_SECRET = /[\w%-]{8,}/g;

/** What stands in the way of one payment, and need not hold up the others. */
export class Obstacle extends Error {}

/** A JSON-RPC peer as `call(method, ...params)`. Its URL holds a key, so no error has any part of it. */
export function createRpc(role, url) {
  const queue = new PQueue({ concurrency: CALLS_AT_ONCE });
  const client = getHttpRpcClient(url, {
    timeout: TIMEOUT_MS,
    maxResponseBodySize: MAX_ANSWER_BYTES,
    fetchOptions: { redirect: "error" },
  });

  const quote = (message) =>
    (url.match(POSSIBLE_SECRET) ?? [])
      .reduce((text, part) => text.replaceAll(part, "…"), String(message))
      .slice(0, MAX_QUOTED_CHARACTERS);

  return async function call(method, ...params) {
    const { result, error } = await queue
      .add(() => client.request({ body: { method, params } }))
      .catch((failure) => {
        const cause = failure.status ?? failure.walk?.().code ?? failure.name;
        throw new Error(`The ${role} did not answer ${method} (${cause}).`);
      });

    if (error || result === undefined)
      throw new Obstacle(
        `The ${role} refused ${method}: ${quote(error?.message)}`,
      );
    return result;
  };
}
