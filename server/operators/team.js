// People and tokens. Each change takes the transaction that it is part of.

import { DAY_MS, notFound, Refusal } from "@tare/rules";
import { z } from "zod";
import { output, ROLES } from "../http/index.js";
import { hashToken, randomToken } from "../secrets.js";
import { voidOrphans } from "./approvals.js";

export const INVITATION_DAYS = 3;

export const operatorName = z
  .string()
  .trim()
  .normalize()
  .regex(/^[\p{L}\d][\p{L}\d.@_-]{0,63}$/u, "operator_name");

export const roleList = z.array(z.enum(ROLES)).min(1).max(ROLES.length);

export const Operator = z
  .object({
    name: z.string(),
    kind: z.enum(["person", "token"]),
    email: z.string().nullable(),
    roles: z.array(z.enum(ROLES)),
    status: z.enum(["active", "invited", "expired"]),
    expiresAt: output.time.nullable(),
    tiedTo: z.array(z.string()).describe("Whose requests it cannot approve"),
    createdAt: output.time,
  })
  .meta({ id: "Operator" });

const SELECT_OPERATORS = `
  SELECT *, CASE WHEN email IS NULL THEN 'token' ELSE 'person' END AS kind,
    CASE WHEN expires_at <= $1 THEN 'expired' WHEN invitation_hash IS NULL THEN 'active' ELSE 'invited' END AS status
  FROM operators`;

const inOrder = (roles) => ROLES.filter((role) => roles.includes(role));

export const listOperators = ({ db, clock }) =>
  db.rows(`${SELECT_OPERATORS} ORDER BY name`, [new Date(clock.now())]);

export async function findOperator({ clock }, tx, name) {
  const operator = await tx.row(
    `${SELECT_OPERATORS} WHERE name = $2 FOR NO KEY UPDATE`,
    [new Date(clock.now()), name],
  );
  if (!operator) throw notFound("operator");
  return operator;
}

export async function findPerson(context, tx, name) {
  const operator = await findOperator(context, tx, name);
  if (operator.kind === "token")
    throw new Refusal("operator_is_token", { name });
  return operator;
}

const nameTaken = (name) => new Refusal("operator_exists", { name }, "name");

export async function requireFreeName(db, name) {
  if (
    await db.row("SELECT id FROM operators WHERE lower(name) = lower($1)", [
      name,
    ])
  )
    throw nameTaken(name);
}

async function insertOperator(
  { clock },
  tx,
  { name, roles, email, tokenHash, makerId, tiedTo = [], expiresAt },
) {
  await requireFreeName(tx, name);

  const { rowCount } = await tx.query(
    `INSERT INTO operators (name, roles, email, token_hash, maker_id, tied_to, expires_at, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, least($7, (SELECT expires_at FROM operators WHERE id = $5)), $8)
     ON CONFLICT DO NOTHING`,
    [
      name,
      inOrder(roles),
      email,
      tokenHash,
      makerId,
      tiedTo,
      expiresAt && new Date(expiresAt),
      new Date(clock.now()),
    ],
  );
  if (rowCount === 0) throw nameTaken(name);
}

/** Gives the token, of which only a hash is kept. It does not outlive the operator who made it. */
export async function addToken(context, tx, operator) {
  if (operator.expiresAt <= context.clock.now()) {
    const field = "expiresAt";
    throw new Refusal("invalid_request", { case: "expiry_past", field }, field);
  }

  const token = `tare_operator_${randomToken()}`;
  await insertOperator(context, tx, {
    ...operator,
    tokenHash: hashToken(token),
  });
  return token;
}

export const endSessions = (tx, operatorId, exceptHash) =>
  tx.query(
    "DELETE FROM operator_sessions WHERE operator_id = $1 AND secret_hash IS DISTINCT FROM $2",
    [operatorId, exceptHash],
  );

const endTokensMadeBy = (tx, operatorId) =>
  tx.query("DELETE FROM operators WHERE maker_id = $1", [operatorId]);

/** Ends a person's password, 2FA and all that was begun with them, and gives a new invitation. */
export async function resetSignIn(context, tx, { name, tiedTo = [] }) {
  const { id } = await findPerson(context, tx, name);
  const invitation = randomToken();

  await tx.query(
    `UPDATE operators SET invitation_hash = $2, expires_at = $3, tied_to = $4,
       password_hash = NULL, two_factor_secret = NULL, last_code_step = 0
     WHERE id = $1`,
    [
      id,
      hashToken(invitation),
      new Date(context.clock.now() + INVITATION_DAYS * DAY_MS),
      [...new Set(tiedTo)],
    ],
  );
  await endSessions(tx, id);
  await endTokensMadeBy(tx, id);
  await voidOrphans(context, tx);
  return invitation;
}

/** Gives the invitation with which the person chooses a password and enrols 2FA. */
export async function addPerson(context, tx, person) {
  await insertOperator(context, tx, person);
  return resetSignIn(context, tx, person);
}

export async function changeRoles(
  context,
  tx,
  { name, grant = [], revoke = [] },
) {
  const operator = await findOperator(context, tx, name);
  const roles = inOrder([...operator.roles, ...grant]).filter(
    (role) => !revoke.includes(role),
  );
  await tx.query("UPDATE operators SET roles = $2 WHERE id = $1", [
    operator.id,
    roles,
  ]);

  if (revoke.length > 0) await endSessions(tx, operator.id);
  if (revoke.includes("owner")) await endTokensMadeBy(tx, operator.id);
  await voidOrphans(context, tx);
  return { ...operator, roles };
}

export async function removeOperator(context, tx, { name }) {
  const { rowCount } = await tx.query("DELETE FROM operators WHERE name = $1", [
    name,
  ]);
  if (rowCount === 0) throw notFound("operator");

  await voidOrphans(context, tx);
}

export const enrolmentLink = ({ ADMIN_URL, ADMIN_PORT }, invitation) =>
  new URL(
    `/console/enrol#${invitation}`,
    ADMIN_URL ?? `http://127.0.0.1:${ADMIN_PORT}`,
  ).href;
