import { MINUTE_MS, Refusal } from "@tare/rules";
import { requireAccess } from "../http/index.js";
import { Audiences } from "./audiences.js";

/** A little more than a token lives, so that a stolen one does not buy a socket for ever. */
const TOKEN_RENEWAL_MS = 16 * MINUTE_MS;

const credentialOf = (caller) => caller.sessionId ?? caller.keyId;

/** Ties each socket's life and rights to its session or key. */
export function createCredentials({ tokens }, admission) {
  const byCredential = new Audiences();
  const deadlineOf = new WeakMap();

  const verify = (client, token) => tokens.verify(token, () => client.address);

  tokens.onEnded((ids) => {
    for (const { client } of ids.flatMap((id) => byCredential.of(id)))
      client.close("signedOut");
  });

  function watch(client, caller) {
    const leave = byCredential.join(credentialOf(caller), client);
    const deadline = setTimeout(
      () => client.close("tokenTooOld"),
      TOKEN_RENEWAL_MS,
    );

    deadlineOf.set(client, deadline);
    client.once("end", () => {
      clearTimeout(deadline);
      leave();
    });
  }

  return {
    async authenticate(client, token) {
      if (!client.caller) await admission.seat(client, verify(client, token));
      if (!client.isOpen) return;

      // Its session may have ended during that wait.
      const caller = verify(client, token);

      if (!client.caller) watch(client, caller);
      else if (credentialOf(caller) === credentialOf(client.caller))
        deadlineOf.get(client).refresh();
      else throw new Refusal("forbidden", { case: "socket_owner" });

      client.caller = caller;
      client.token = token;
    },

    /** As for a request. But socket.io's token belongs to its handshake, and there only orders need it unexpired. */
    callerWith(client, access) {
      const { caller, token, link } = client;
      if (!caller) throw new Refusal("unauthorized", { case: "socket" });
      if (access === "trade" || !link.hasHandshake) verify(client, token);

      requireAccess(caller, access);
      return caller;
    },
  };
}
