import { Refusal } from "@tare/rules";
import { presenterOf } from "../records/index.js";
import { findUserId } from "../users/users.js";
import { bearerToken, requireRole } from "./access.js";
import { addressOf } from "./address.js";
import { sendJson } from "./answers.js";
import { createCallParser } from "./calls.js";
import { answerOnce } from "./kept-answers.js";
import { spendRequest } from "./rate-limits.js";
import { createInputReader } from "./route.js";

const COOKIE = "tare_operator";
const COOKIE_VALUE = new RegExp(`(?:^|; )${COOKIE}=([\\w-]+)`);

/** To SameSite, another port of this host is the same site. Programs send neither header. */
function requireOwnOrigin({ host, origin, "sec-fetch-site": site }) {
  const isOwn = site
    ? ["same-origin", "none"].includes(site)
    : !origin || URL.parse(origin)?.host === host;
  if (!isOwn) throw new Refusal("forbidden", { case: "cross_site" });
}

function credentialsOf(request, route) {
  const { headers } = request;
  const cookie = headers.cookie?.match(COOKIE_VALUE)?.[1];
  if (headers.authorization || !cookie) return { token: bearerToken(request) };

  requireOwnOrigin(headers);
  return {
    cookie,
    csrfToken: headers["x-csrf-token"],
    isActivity: !route.polled,
  };
}

function setCookie({ headers }, response, value) {
  const options = {
    path: "/admin",
    httpOnly: true,
    sameSite: "strict",
    secure: headers.origin?.startsWith("https:"),
  };

  if (value) response.cookie(COOKIE, value, options);
  else response.clearCookie(COOKIE, options);
}

/** A field that the route does not take could hold anything, and is not stored. */
const knownFields = (schema, body) =>
  schema &&
  Object.fromEntries(
    Object.entries(body).filter(([name]) =>
      Object.hasOwn((schema.in ?? schema).shape, name),
    ),
  );

function ignoreRefusal(error) {
  if (!(error instanceof Refusal)) throw error;
}

/**
 * Serves and logs a route whose `access` is "operator" (see operators/supervision.js), or "entrance" for those that
 * lead to a session. Beyond a usual call, its handler gets the unparsed input as `sent`, `setCookie(value)`, and
 * `logAs(name)` to say who is at the entrance.
 */
export function serveOperatorRoute(route, context) {
  const { db, operators, rateLimits } = context;
  const readInput = createInputReader(route);
  const parseCall = createCallParser(route);
  const present = presenterOf(route.response);

  async function admit(request, response, entry) {
    const spend = () =>
      spendRequest(rateLimits, response, "signIn", entry.address);

    if (route.access === "entrance") {
      await spend();
      return requireOwnOrigin(request.headers);
    }

    let caller;
    try {
      caller = await operators.identify(credentialsOf(request, route));
    } catch (error) {
      await spend();
      throw error;
    }

    entry.operator = caller.operator;
    requireRole(caller, route.roles);
    return caller;
  }

  /** Fills `entry` in as it learns more. */
  async function answer(request, response, entry) {
    const caller = await admit(request, response, entry);
    const given = await readInput(request, response);
    const call = {
      ...parseCall(caller, given),
      sent: { params: given.params, body: knownFields(route.body, given.body) },
      setCookie: (value) => setCookie(request, response, value),
      logAs: (name) => (entry.operator = name),
    };

    entry.action = `${request.method} ${request.originalUrl}`;
    // People type their password where the name belongs, so nothing that is sent to the entrance is kept.
    entry.input = caller && call.sent.body;
    if (call.params?.user)
      entry.userId = await findUserId(db, call.params.user).catch(
        ignoreRefusal,
      );

    async function handler(whole) {
      const result = await route.handler(whole);
      entry.userId ??= (result?.approval ?? result)?.userId;
      return result;
    }
    if (!route.keepsAnswer) return present(await handler(call), context);

    // Written first, so that no action can take effect without an entry.
    entry.concludes = await operators.record(entry);
    return answerOnce(context, { ...route, handler }, request, call);
  }

  return async (request, response) => {
    const { authorization, cookie } = request.headers;
    const entry = {
      action: `${request.method} ${request.path}`,
      address: addressOf(context, request),
    };

    const shown = await answer(request, response, entry).catch(
      async (error) => {
        const isAttempt =
          authorization || cookie || route.access === "entrance";
        if (
          isAttempt &&
          error instanceof Refusal &&
          error.code !== "rate_limited"
        )
          await operators.record({ ...entry, outcome: error.code });
        throw error;
      },
    );

    // Nothing is shown before its entry is stored.
    if (!route.polled)
      await operators.record({
        ...entry,
        outcome: shown?.approval ? "waiting" : "done",
      });
    sendJson(response, shown);
  };
}
