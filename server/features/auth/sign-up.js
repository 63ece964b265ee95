import { DAY_MS, Refusal, texts } from "@tare/rules";
import { z } from "zod";
import { requireServedCountry } from "../../compliance/index.js";
import { input, output } from "../../http/index.js";
import { clearGuesses, countMailRequest } from "../../users/attempts.js";
import {
  checkCode,
  codeInvalid,
  consumeCode,
  hasLiveCode,
  mailCodeToNewAddress,
} from "../../users/mailed-codes.js";
import {
  hashPassword,
  isRightPassword,
  passwordCounter,
} from "../../users/passwords.js";
import { fields, SignedIn } from "../../users/schemas.js";
import { logSecurityEvent } from "../../users/security-log.js";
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
  language: z
    .string()
    .optional()
    .describe(
      "Of the user's mail. One that the exchange has no texts for is taken as English",
    )
    .transform((tag) => (Object.hasOwn(texts.store.data, tag) ? tag : "en")),
  acceptTerms: z
    .boolean()
    .optional()
    .describe(
      "Records that the user has accepted the terms and privacy policy that GET /exchange links to",
    ),
});

const listSignups = ({ db, clock }, email) =>
  db.rows(
    `SELECT email, password_hash, country, referred_by, accepted_terms, language FROM signups
     WHERE email = $1 AND expires_at > $2 ORDER BY id DESC LIMIT $3`,
    [email, new Date(clock.now()), MAX_SIGNUPS_TRIED],
  );

export async function findSignup(context, { email, password }) {
  for (const signup of await listSignups(context, email)) {
    if (await isRightPassword(signup.passwordHash, password)) return signup;
  }
  return undefined;
}

function describeAcceptance({ config, clock }, { acceptTerms }, address) {
  if (acceptTerms === false)
    throw new Refusal("terms_not_accepted", {}, "acceptTerms");
  if (!acceptTerms) return null;

  return {
    termsUrl: config.TERMS_URL ?? null,
    privacyUrl: config.PRIVACY_URL ?? null,
    address,
    acceptedAt: new Date(clock.now()),
  };
}

async function signUp(context, { body, address, commit }) {
  const { email, password, country, referralCode, language } = body;
  await requireServedCountry(context.db, country);

  const acceptedTerms = describeAcceptance(context, body, address);
  const referredBy = await findReferrerId(context.db, referralCode);
  const passwordHash = await hashPassword(password);

  await commit(async (tx) => {
    await countMailRequest(context, tx, email);
    await tx.query(
      `INSERT INTO signups (email, password_hash, country, referred_by, accepted_terms, language, expires_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7)`,
      [
        email,
        passwordHash,
        country,
        referredBy,
        acceptedTerms,
        language,
        new Date(context.clock.now() + SIGNUP_LIFETIME_MS),
      ],
    );
    await mailCodeToNewAddress(context, tx, {
      email,
      language,
      purpose: PURPOSE,
    });
  });
}

/** Someone whose sign-up has gone through is told so, in place of a code. */
async function resendCode(context, email, commit = context.db.transaction) {
  const [signup] = await listSignups(context, email);
  const isKnown = signup ?? (await findLogin(context.db, email));

  await commit(async (tx) => {
    await countMailRequest(context, tx, email);
    if (isKnown)
      await mailCodeToNewAddress(context, tx, {
        email,
        language: signup?.language,
        purpose: PURPOSE,
      });
  });
}

export async function resendCodeIfExpired(context, email) {
  if (!(await hasLiveCode(context, { email, purpose: PURPOSE })))
    await resendCode(context, email);
}

async function verifyEmail(context, { body, address, commit }) {
  const { email, code, password, device } = body;
  const mailed = { email, code, purpose: PURPOSE };
  await checkCode(context, mailed);

  const signup = await findSignup(context, { email, password });
  if (!signup) throw invalidCredentials();
  await requireServedCountry(context.db, signup.country);

  const login = await insertUser(context, signup);
  if (!login) throw codeInvalid();
  await ensureMainSubaccount(context, login.id);

  // The code goes last, so that the same request can be sent again if the engine was unavailable.
  return commit(async (tx) => {
    const actor = { userId: login.id, device, address };

    await consumeCode(context, tx, mailed);
    await tx.query("DELETE FROM signups WHERE email = $1", [email]);
    await clearGuesses(tx, passwordCounter(email));
    await logSecurityEvent(context, tx, actor, "signed_in");
    return startSession(context, tx, login, actor);
  });
}

export const signUpRoutes = (context) => [
  {
    method: "POST",
    path: "/auth/signup",
    summary: "Start signing up, and get a code by mail",
    access: "public",
    rateLimit: "signIn",
    keepsAnswer: true,
    body: SignupForm,
    response: output.nothing,
    handler: (call) => signUp(context, call),
  },
  {
    method: "POST",
    path: "/auth/resend-code",
    summary: "Get a new sign-up code by mail",
    access: "public",
    rateLimit: "signIn",
    keepsAnswer: true,
    body: z.object({ email: fields.email }),
    response: output.nothing,
    handler: ({ body, commit }) => resendCode(context, body.email, commit),
  },
  {
    method: "POST",
    path: "/auth/verify-email",
    summary: "Finish signing up with the mailed code",
    access: "public",
    rateLimit: "signIn",
    keepsAnswer: true,
    body: z.object({
      email: fields.email,
      code: fields.code,
      password: fields.password,
      device: fields.device,
    }),
    response: SignedIn,
    handler: (call) => verifyEmail(context, call),
  },
];
