import { randomUUID } from "node:crypto";
import { notFound, Refusal } from "@tare/rules";
import { isBlockedCountry } from "../compliance/countries.js";
import { randomCode } from "../secrets.js";

const REFERRAL_CODE_LENGTH = 8;

/** The User of the API. An account exists only once its email is verified. */
export const loadUser = ({ db, clock }, userId, tx = db) =>
  tx.row(
    `SELECT id, email, true AS email_verified, country, kyc_status, two_factor_enabled,
            referral_code, referred_by, onboarding_done, notifications, language, created_at, locked_at, closed_at,
            anti_phishing_phrase IS NOT NULL AS has_anti_phishing_phrase, accepted_terms,
            EXISTS (SELECT FROM traders WHERE user_id = users.id AND frozen) AS frozen,
            ${isBlockedCountry("country")} AS country_blocked,
            ARRAY(
              SELECT need FROM compliance, LATERAL (
                VALUES ('deposits', identity_before_deposits), ('leverage', identity_before_leverage)
              ) AS needs (need, is_on)
              WHERE is_on AND kyc_status <> 'approved'
            ) AS identity_needed_for,
            CASE WHEN withdrawals_held_until > $2 THEN withdrawals_held_until END AS withdrawals_held_until,
            (SELECT rejection_reason FROM kyc_submissions
             WHERE user_id = users.id ORDER BY id DESC LIMIT 1) AS kyc_rejection_reason
     FROM users WHERE id = $1`,
    [userId, new Date(clock.now())],
  );

export const findLogin = (db, email) =>
  db.row(
    "SELECT id, password_hash, two_factor_enabled, locked_at FROM users WHERE email = $1 AND closed_at IS NULL",
    [email],
  );

/** An address may also have had accounts that are now closed; it names the newest. */
export async function findUserId(db, idOrEmail) {
  const column = idOrEmail.includes("@") ? "email" : "id";
  const user = await db.row(
    `SELECT id FROM users WHERE ${column} = $1 ORDER BY closed_at DESC NULLS FIRST LIMIT 1`,
    [idOrEmail],
  );

  if (!user) throw notFound("user");
  return user.id;
}

export async function findReferrerId(db, referralCode) {
  if (!referralCode) return null;

  const referrer = await db.row(
    "SELECT id FROM users WHERE referral_code = $1 AND closed_at IS NULL",
    [referralCode],
  );
  if (!referrer) {
    throw new Refusal("referral_code_unknown", {}, "referralCode");
  }
  return referrer.id;
}

/** Safe to repeat. Gives the new user's login, or nothing if the address belongs to another account. */
export async function insertUser(
  { db, clock },
  { email, passwordHash, country, referredBy, acceptedTerms, language = "en" },
) {
  await db.query(
    `INSERT INTO users (id, email, password_hash, country, referred_by, referral_code, created_at, accepted_terms, language)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT DO NOTHING`,
    [
      randomUUID(),
      email,
      passwordHash,
      country,
      referredBy,
      randomCode(REFERRAL_CODE_LENGTH),
      new Date(clock.now()),
      acceptedTerms,
      language,
    ],
  );

  const login = await findLogin(db, email);
  return login?.passwordHash === passwordHash ? login : undefined;
}

/** The user and their main subaccount are stored apart, so a sign-in finishes what a failed sign-up left. */
export async function ensureMainSubaccount(context, userId) {
  const without = await context.db.row(
    "SELECT country FROM users WHERE id = $1 AND NOT EXISTS (SELECT FROM subaccounts WHERE user_id = $1)",
    [userId],
  );
  if (without)
    await context.engine.submit({ type: "openAccount", userId, ...without });
}
