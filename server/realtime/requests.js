import { setImmediate as endOfTurn } from "node:timers/promises";
import { attempt, notFound } from "@tare/rules";
import { z } from "zod";
import { parseInput, requireShallow, toRefusal } from "../http/index.js";
import { isProvider } from "./providers.js";

/** A socket is not read while so many of its requests wait for their answers. */
export const MAX_UNANSWERED = 1000;

/** Text has no fields, so its refusal names the `data` itself. */
const WithText = z.object({ data: z.string() });

function rateLimitOf({ caller }, operation) {
  if (caller && operation?.rateLimit) return operation.rateLimit;

  return isProvider(caller) ? "providerMessages" : "socketMessages";
}

/**
 * Gives the function that takes a socket's requests, each `{ read(), answer(answer), refuse(refusal) }`. They start in
 * their order, but do not wait for each other's answers: a write takes its place before the engine as it starts.
 */
export function serveRequests(hub, client) {
  const { log, rateLimits } = hub.context;
  const { reader } = client.link;
  let unanswered = 0;

  async function admit(request) {
    const { result: sent, refusal } = attempt(request.read);
    const operation = hub.operations.get(sent?.op);

    await rateLimits.spend(
      rateLimitOf(client, operation),
      client.caller?.userId ?? client.address,
    );
    if (!operation) throw refusal ?? notFound("event");
    requireShallow(sent.data);
    if (operation.input?.type === "string") parseInput(WithText, sent);

    if (!client.isSeated && sent.op !== "authenticate")
      await hub.admission.seat(client);
    if (operation.runsAlone) await hub.awaitTurn();

    return { operation, sent };
  }

  function run(operation, { data, key }) {
    const { access } = operation;
    const caller =
      access === "public"
        ? undefined
        : hub.credentials.callerWith(client, access);

    return operation.handler(hub, { client, caller, data, key });
  }

  function settle(tell, outcome) {
    if (unanswered === MAX_UNANSWERED) reader.resume();
    unanswered -= 1;
    tell(outcome);
  }

  async function start(request) {
    const answer = (result) => settle(request.answer, result);
    const refuse = (error) =>
      settle(request.refuse, toRefusal(error, log).toJSON());

    try {
      const { operation, sent } = await admit(request);

      // Nothing would clean up after a socket that left during that wait.
      if (!client.isOpen) return;

      const answered = Promise.resolve(run(operation, sent)).then(
        answer,
        refuse,
      );

      // A rooted device's write has its code checked before it takes its place.
      if (!operation.runsAlone && !client.caller?.rooted) return;
      await answered;
    } catch (error) {
      refuse(error);
    }

    // So that a flood of refusals holds up no socket but its own.
    await endOfTurn();
  }

  return (request) => {
    unanswered += 1;
    if (unanswered >= MAX_UNANSWERED) reader.pause();

    client.inTurn(() => start(request));
  };
}
