import { randomUUID } from "node:crypto";
import { MINUTE_MS, SECOND_MS } from "@tare/rules";
import { HttpRefusal } from "./faults.js";
import { CODE, PASSWORD, RECOVERY_CODE, USERS } from "./fixtures/account.js";

const TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const LOCK_MS = 15 * MINUTE_MS;
const MAX_WRONG_PASSWORDS = 5;

const encode = (value) =>
  Buffer.from(JSON.stringify(value)).toString("base64url");

const sessionOver = () =>
  new HttpRefusal(401, {
    code: "unauthorized",
    reason: "Your session has ended. Sign in again.",
  });

function checkMailedCode({ code }) {
  if (code === CODE) return;
  throw new HttpRefusal(422, {
    code: "code_invalid",
    reason: "That code is wrong or has expired.",
    field: "code",
  });
}

function checkTwoFactor(user, { deviceToken, twoFactorCode }) {
  if (!user.twoFactorEnabled || deviceToken === `device-of-${user.id}`) return;
  if ([CODE, RECOVERY_CODE].includes(twoFactorCode)) return;

  throw new HttpRefusal(422, {
    code: twoFactorCode ? "two_factor_invalid" : "two_factor_required",
    reason: "Enter the current code from your authenticator app.",
    field: "twoFactorCode",
  });
}

/** Sign-in with real expiry, rotation and locking, and unsigned tokens. */
export function createAccounts(now) {
  const users = new Map(USERS.map((user) => [user.email, { ...user }]));
  const accessTokens = new Map();
  const refreshTokens = new Map();
  const locks = new Map();

  function issueTokens(user) {
    const expiresAtMs = now() + TOKEN_LIFETIME_MS;
    const claims = {
      sub: user.id,
      exp: Math.floor(expiresAtMs / SECOND_MS),
      jti: randomUUID(),
    };
    const accessToken = `${encode({ alg: "none" })}.${encode(claims)}.`;
    const refreshToken = randomUUID();

    accessTokens.set(accessToken, { user, expiresAtMs });
    refreshTokens.set(refreshToken, user);
    return { accessToken, refreshToken };
  }

  const grantTo = (user) => ({
    ...issueTokens(user),
    deviceToken: `device-of-${user.id}`,
    user,
  });

  function checkPassword({ email, password }) {
    const lock = locks.get(email) ?? { wrongTries: 0, untilMs: 0 };
    const isRight = users.has(email) && password === PASSWORD;
    locks.set(email, lock);

    if (now() >= lock.untilMs)
      lock.wrongTries = isRight ? 0 : lock.wrongTries + 1;
    if (lock.wrongTries === MAX_WRONG_PASSWORDS) {
      Object.assign(lock, { wrongTries: 0, untilMs: now() + LOCK_MS });
    }

    if (now() < lock.untilMs) {
      throw new HttpRefusal(423, {
        code: "sign_in_locked",
        reason: "Too many wrong passwords.",
        retryAt: new Date(lock.untilMs).toISOString(),
      });
    }
    if (!isRight) {
      throw new HttpRefusal(401, {
        code: "invalid_credentials",
        reason: "The email or password is wrong.",
      });
    }
  }

  const routes = {
    "POST /auth/signup": ({ body: { email, country } }) => {
      users.set(email, {
        ...USERS[0],
        id: randomUUID(),
        email,
        country,
        onboardingDone: false,
      });
    },

    "POST /auth/verify-email": ({ body }) => {
      checkMailedCode(body);
      return grantTo(users.get(body.email));
    },

    "POST /auth/login": ({ body }) => {
      checkPassword(body);
      checkTwoFactor(users.get(body.email), body);
      return grantTo(users.get(body.email));
    },

    "POST /auth/refresh": ({ body }) => {
      const user = refreshTokens.get(body.refreshToken);
      if (!user) throw sessionOver();

      refreshTokens.delete(body.refreshToken);
      return issueTokens(user);
    },

    "POST /auth/password/reset": ({ body }) => {
      checkMailedCode(body);
      checkTwoFactor(users.get(body.email), body);
    },

    "GET /me": ({ user }) => user,
    "PATCH /me": ({ user, body }) =>
      Object.assign(user, {
        onboardingDone: body.onboardingDone ?? user.onboardingDone,
        language: body.language ?? user.language,
      }),
  };

  function userOf(accessToken) {
    const grant = accessTokens.get(accessToken);
    if (!grant || now() >= grant.expiresAtMs) throw sessionOver();
    return grant.user;
  }

  const switches = {
    /** Every request gets 401 until the app refreshes its token. */
    revokeAccessTokens: () => accessTokens.clear(),

    /** Refreshing is refused too. */
    endSessions() {
      accessTokens.clear();
      refreshTokens.clear();
    },
  };

  return { routes, switches, userOf };
}
