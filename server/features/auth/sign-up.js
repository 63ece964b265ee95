import { DAY_MS } from "@tare/rules";
import { z } from "zod";
import { input, output } from "../../http/index.js";
import { clearGuesses, countMailRequest } from "../../users/attempts.js";
import {
  checkCode,
  codeInvalid,
  consumeCode,
  hasLiveCode,
  issueCode,
} from "../../users/mailed-codes.js";
import { ALREADY_SIGNED_UP_MAIL, verifyEmailMail } from "../../users/mails.js";
import {
  hashPassword,
  matchesHash,
  passwordCounter,
} from "../../users/passwords.js";
import { fields, SignedIn } from "../../users/schemas.js";
import { invalidCredentials, startSession } from "./sessions.js";
import {
  ensureMainSubaccount,
  findLogin,
  findReferrerId,
  insertUser,
} from "../../users/users.js";

const PURPOSE = "verify_email";
const SIGNUP_LIFETIME_MS = 7 * DAY_MS;
// Each costs one password hash to try.
const MAX_SIGNUPS_TRIED = 5;

const SignupForm = z.object({
  email: fields.email,
  password: fields.newPassword,
  country: fields.country,
  referralCode: input.optionalCode,
});

const listSignups = ({ db, clock }, email) =>
  db.rows(
    `SELECT email, password_hash, country, referred_by FROM signups
     WHERE email = $1 AND expires_at > $2 ORDER BY id DESC LIMIT $3`,
    [email, new Date(clock.now()), MAX_SIGNUPS_TRIED],
  );

export async function findSignup(context, { email, password }) {
  for (const signup of await listSignups(context, email)) {
    if (await matchesHash(signup.passwordHash, password)) return signup;
  }
  return undefined;
}

// An address that has an account goes through the same steps. Only the mail differs, and only its owner sees that.
async function mailCode(context, tx, email) {
  const code = await issueCode(context, tx, { email, purpose: PURPOSE });
  const mail = (await findLogin(tx, email))
    ? ALREADY_SIGNED_UP_MAIL
    : verifyEmailMail(code);
  await context.mail.queue({ to: email, ...mail }, tx);
}

async function signUp(context, { email, password, country, referralCode }) {
  const referredBy = await findReferrerId(context.db, referralCode);
  const passwordHash = await hashPassword(password);

  await context.db.transaction(async (tx) => {
    await countMailRequest(context, tx, email);
    await tx.query(
      "INSERT INTO signups (email, password_hash, country, referred_by, expires_at) VALUES ($1, $2, $3, $4, $5)",
      [
        email,
        passwordHash,
        country,
        referredBy,
        new Date(context.clock.now() + SIGNUP_LIFETIME_MS),
      ],
    );
    await mailCode(context, tx, email);
  });
}

async function resendCode(context, email) {
  const signups = await listSignups(context, email);

  await context.db.transaction(async (tx) => {
    await countMailRequest(context, tx, email);
    if (signups.length > 0) await mailCode(context, tx, email);
  });
}

export async function resendCodeIfExpired(context, email) {
  if (!(await hasLiveCode(context, { email, purpose: PURPOSE })))
    await resendCode(context, email);
}

async function verifyEmail(
  context,
  { email, code, password, device },
  address,
) {
  const mailed = { email, code, purpose: PURPOSE };
  await checkCode(context, mailed);

  const signup = await findSignup(context, { email, password });
  if (!signup) throw invalidCredentials();

  const login = await insertUser(context, signup);
  if (!login) throw codeInvalid();
  await ensureMainSubaccount(context, login.id);

  // The code goes last, so that the same request can be sent again if the engine was unavailable.
  await context.db.transaction(async (tx) => {
    await consumeCode(context, tx, mailed);
    await tx.query("DELETE FROM signups WHERE email = $1", [email]);
    await clearGuesses(tx, passwordCounter(email));
  });
  return startSession(context, login, { device, address });
}

export const signUpRoutes = (context) => [
  {
    method: "POST",
    path: "/auth/signup",
    summary: "Start signing up, and get a code by mail",
    access: "public",
    rateLimit: "signIn",
    body: SignupForm,
    response: output.nothing,
    handler: ({ body }) => signUp(context, body),
  },
  {
    method: "POST",
    path: "/auth/resend-code",
    summary: "Get a new sign-up code by mail",
    access: "public",
    rateLimit: "signIn",
    body: z.object({ email: fields.email }),
    response: output.nothing,
    handler: ({ body }) => resendCode(context, body.email),
  },
  {
    method: "POST",
    path: "/auth/verify-email",
    summary: "Finish signing up with the mailed code",
    access: "public",
    rateLimit: "signIn",
    body: z.object({
      email: fields.email,
      code: fields.code,
      password: fields.password,
      device: fields.device,
    }),
    response: SignedIn,
    handler: ({ body, address }) => verifyEmail(context, body, address),
  },
];
