import { MINUTE_MS, Refusal } from "@tare/rules";
import { Audiences } from "./audiences.js";

/** A little more than a token lives, so that a stolen one does not buy a socket for ever. */
const TOKEN_RENEWAL_MS = 16 * MINUTE_MS;

const credentialOf = (caller) => caller?.sessionId ?? caller?.keyId;

/** Gives a function that ties a socket's life to its session or key, and gives its `authenticate` handler. */
export function createCredentialWatch({ tokens }) {
  const byCredential = new Audiences();

  tokens.onEnded((ids) => {
    for (const { socket } of ids.flatMap((id) => byCredential.of(id)))
      socket.disconnect(true);
  });

  return (socket) => {
    const credential = credentialOf(socket.data.caller);
    const deadline =
      credential && setTimeout(() => socket.conn.close(), TOKEN_RENEWAL_MS);

    if (credential) {
      const leave = byCredential.join(credential, socket);

      socket.on("disconnect", () => {
        clearTimeout(deadline);
        leave();
      });
    }

    return (token) => {
      const caller = tokens.verify(token, () => socket.data.address);
      if (credentialOf(caller) !== credential) {
        throw new Refusal("forbidden", { case: "socket_owner" });
      }

      socket.data.caller = caller;
      deadline.refresh();
    };
  };
}
