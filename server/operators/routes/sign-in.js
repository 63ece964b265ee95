import { Refusal } from "@tare/rules";
import { Secret, TOTP } from "otpauth";
import { z } from "zod";
import { holdsRole, input, output, ROLES } from "../../http/index.js";
import { nameOf } from "../approvals.js";
import { openSession } from "../sessions.js";
import { endSessions, findPerson, Operator } from "../team.js";
import { hashToken } from "../../secrets.js";
import { fields } from "../../users/index.js";
import { hashPassword } from "../../users/passwords.js";
import { forgetGuesses, spendCode, tryPassword } from "./credentials.js";

const Named = Operator.pick({ name: true, roles: true });
const Me = Named.extend({
  may: z
    .array(z.string())
    .describe('The routes that you may call, as "METHOD /path"'),
});
const SignedIn = Me.extend({
  csrfToken: z.string().describe("Send it as X-CSRF-Token, beside the cookie"),
});

const wrongCredentials = () =>
  new Refusal("invalid_credentials", { case: "operator" });
const invalidInvitation = () => new Refusal("invitation_invalid");

const describe = ({ operators }, { name, roles }) => ({
  name,
  roles,
  may: [...operators.routes.values()]
    .filter((route) => holdsRole({ roles }, route.roles))
    .map(nameOf),
});

async function admit(context, tx, person, { setCookie }) {
  const { cookie, csrfToken } = await openSession(context, tx, person.id);
  tx.afterCommit(() => setCookie(cookie));

  return { ...describe(context, person), csrfToken };
}

/** A reset or a removal may have come while the password was being checked. */
async function lockUnchanged(tx, { id, passwordHash }) {
  const { rowCount } = await tx.query(
    "SELECT FROM operators WHERE id = $1 AND password_hash = $2 FOR NO KEY UPDATE",
    [id, passwordHash],
  );
  if (rowCount === 0) throw wrongCredentials();
}

async function signIn(context, call) {
  const { name, password, code } = call.body;
  const person = await context.db.row(
    "SELECT * FROM operators WHERE lower(name) = lower($1) AND email IS NOT NULL",
    [name],
  );
  call.logAs(person?.name);

  if (!(await tryPassword(context, person ?? { name }, password)))
    throw wrongCredentials();
  await spendCode(context, person, code);

  return context.db.transaction(async (tx) => {
    await lockUnchanged(tx, person);
    return admit(context, tx, person, call);
  });
}

async function findInvited({ db, clock }, { body, logAs }) {
  const person = await db.row(
    "SELECT * FROM operators WHERE invitation_hash = $1 AND expires_at > $2",
    [hashToken(body.invitation), new Date(clock.now())],
  );
  if (!person) throw invalidInvitation();

  logAs(person.name);
  return person;
}

/** An invitation gives the same secret each time, since an authenticator may have it already. */
async function startEnrolment(context, call) {
  const { db, vault } = context;
  const person = await findInvited(context, call);
  if (!person.twoFactorSecret) await forgetGuesses(db, person);

  const stored = await db.row(
    "UPDATE operators SET two_factor_secret = coalesce(two_factor_secret, $2) WHERE invitation_hash = $1 RETURNING two_factor_secret",
    [person.invitationHash, vault.encrypt(new Secret().base32, person.id)],
  );
  if (!stored) throw invalidInvitation();

  const secret = vault.decrypt(stored.twoFactorSecret, person.id).toString();
  return {
    ...person,
    secret,
    uri: new TOTP({
      issuer: "Tare console",
      label: person.name,
      secret,
    }).toString(),
  };
}

async function finishEnrolment(context, call) {
  const person = await findInvited(context, call);
  if (!person.twoFactorSecret) throw new Refusal("two_factor_not_started");

  await spendCode(context, person, call.body.code);
  const passwordHash = await hashPassword(call.body.password);

  return context.db.transaction(async (tx) => {
    const { rowCount } = await tx.query(
      "UPDATE operators SET password_hash = $2, invitation_hash = NULL, expires_at = NULL WHERE invitation_hash = $1",
      [person.invitationHash, passwordHash],
    );
    if (rowCount === 0) throw invalidInvitation();

    return admit(context, tx, person, call);
  });
}

async function changePassword(context, { caller, body, commit }) {
  const person = await findPerson(context, context.db, caller.operator);
  if (!(await tryPassword(context, person, body.password)))
    throw new Refusal("password_wrong", {}, "password");

  await spendCode(context, person, body.code);
  const passwordHash = await hashPassword(body.newPassword);

  await commit(async (tx) => {
    await lockUnchanged(tx, person);
    await tx.query("UPDATE operators SET password_hash = $2 WHERE id = $1", [
      person.id,
      passwordHash,
    ]);
    await endSessions(tx, person.id, caller.sessionHash);
  });
}

const ENTRANCE = { method: "POST", access: "entrance" };
const FOR_ANY_OPERATOR = { access: "operator", roles: ROLES };

export const signInRoutes = (context) => [
  {
    ...ENTRANCE,
    path: "/admin/session",
    summary: "Sign in to the console",
    body: z.object({
      name: input.text(64).trim().normalize(),
      password: fields.password,
      code: fields.code,
    }),
    response: SignedIn,
    handler: (call) => signIn(context, call),
  },
  {
    ...ENTRANCE,
    path: "/admin/enrolment/start",
    summary: "Open an invitation, and get its 2FA secret",
    body: z.object({ invitation: fields.token }),
    response: Named.extend({ secret: z.string(), uri: z.string() }),
    handler: (call) => startEnrolment(context, call),
  },
  {
    ...ENTRANCE,
    path: "/admin/enrolment/finish",
    summary: "Choose a password, prove the 2FA secret, and sign in",
    body: z.object({
      invitation: fields.token,
      password: fields.newPassword,
      code: fields.code,
    }),
    response: SignedIn,
    handler: (call) => finishEnrolment(context, call),
  },
  {
    ...FOR_ANY_OPERATOR,
    method: "DELETE",
    path: "/admin/session",
    summary: "Sign out of the console",
    response: output.nothing,
    async handler({ caller, setCookie }) {
      await context.db.query(
        "DELETE FROM operator_sessions WHERE secret_hash = $1",
        [caller.sessionHash],
      );
      setCookie(null);
    },
  },
  {
    ...FOR_ANY_OPERATOR,
    method: "GET",
    path: "/admin/me",
    summary: "Show your roles, and what you may call",
    polled: true,
    response: Me,
    handler: ({ caller: { operator, roles } }) =>
      describe(context, { name: operator, roles }),
  },
  {
    ...FOR_ANY_OPERATOR,
    method: "POST",
    path: "/admin/me/password",
    summary: "Change your password, and end your other sessions",
    body: z.object({
      password: fields.password,
      code: fields.code,
      newPassword: fields.newPassword,
    }),
    response: output.nothing,
    handler: (call) => changePassword(context, call),
  },
];
