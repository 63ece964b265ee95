import { Refusal } from "@tare/rules";

const SESSION_ACCESS = ["session", "read", "trade"];
const BEARER = /^Bearer +/i;

export const ROLES = ["support", "compliance", "markets", "treasury", "owner"];

/** Whether an operator holds one of `roles`. An owner may do everything. */
export const holdsRole = (operator, roles) =>
  operator.roles.some((role) => role === "owner" || roles.includes(role));

export function requireRole(operator, roles) {
  if (!holdsRole(operator, roles))
    throw new Refusal("forbidden", {
      case: "needs_role",
      roles: roles.join(", "),
    });
}

export function bearerToken(request) {
  const header = request.headers.authorization ?? "";
  if (!BEARER.test(header))
    throw new Refusal("unauthorized", { case: "no_token" });
  return header.replace(BEARER, "");
}

/** `access` is "session" or a key's scope. A session may read and trade; a key may do what its scopes say. */
export function requireAccess(caller, access) {
  if ((caller.scopes ?? SESSION_ACCESS).includes(access)) return;

  throw new Refusal(
    "forbidden",
    access === "session"
      ? { case: "needs_session" }
      : { case: "needs_scope", scope: access },
  );
}

export function requireKeyCovers(caller, subaccountId) {
  if (caller.keyId && caller.subaccountId !== subaccountId) {
    throw new Refusal("forbidden", { case: "other_subaccount" });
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
