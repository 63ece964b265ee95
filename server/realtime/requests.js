import { notFound, Refusal } from "@tare/rules";
import { requireAccess, toRefusal } from "../http/index.js";

export function callerWith({ data: { caller } }, access) {
  if (!caller) throw new Refusal("unauthorized", { case: "socket" });

  requireAccess(caller, access);
  return caller;
}

/** Runs `handlers[event](message)` and acknowledges with `{ ok, ...answer }` or `{ ok, ...refusal }`. */
export function serveRequests(
  { log, rateLimits },
  socket,
  rateLimit,
  handlers,
) {
  async function answer(event, message) {
    await rateLimits.spend(
      rateLimit,
      socket.data.caller?.userId ?? socket.data.address,
    );
    if (!Object.hasOwn(handlers, event)) throw notFound("event");

    // Nothing would clean up after a socket that left during that wait.
    return socket.connected && handlers[event](message);
  }

  socket.onAny(async (event, ...given) => {
    const acknowledge =
      typeof given.at(-1) === "function" ? given.pop() : () => {};

    try {
      acknowledge({ ok: true, ...(await answer(event, given[0])) });
    } catch (error) {
      acknowledge({ ok: false, ...toRefusal(error, log).toJSON() });
    }
  });
}
