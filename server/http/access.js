import { Refusal } from "@tare/rules";

const SESSION_ACCESS = ["session", "read", "trade"];
const BEARER = /^Bearer +/i;

export function bearerToken(request) {
  const header = request.headers.authorization ?? "";
  if (!BEARER.test(header))
    throw new Refusal("unauthorized", "Sign in to continue.");
  return header.replace(BEARER, "");
}

/** `access` is "session" or a key's scope. A session may read and trade; a key may do what its scopes say. */
export function requireAccess(caller, access) {
  if ((caller.scopes ?? SESSION_ACCESS).includes(access)) return;

  const reason =
    access === "session"
      ? "An API key cannot do this. Use the app."
      : `This needs an API key with the ${access} scope.`;
  throw new Refusal("forbidden", reason);
}

export function requireKeyCovers(caller, subaccountId) {
  if (caller.keyId && caller.subaccountId !== subaccountId) {
    throw new Refusal(
      "forbidden",
      "This API key belongs to another subaccount.",
    );
  }
}

/** Refuses a key whose parsed request names another `subaccountId`, at any depth. */
export function holdKeyToSubaccount(caller, parsed) {
  for (const name in parsed) {
    const value = parsed[name];
    if (name === "subaccountId" && value) requireKeyCovers(caller, value);
    else if (typeof value === "object") holdKeyToSubaccount(caller, value);
  }
}
