import {
  addressNameProblem,
  ALLOWLIST_DELAY_MS,
  MAX_SAVED_ADDRESSES,
  normalizeName,
  notFound,
  Refusal,
} from "@tare/rules";
import { z } from "zod";
import { idParams, input, output, toList } from "../../../http/index.js";
import { changeAccount, spendTwoFactorCode } from "../../../users/index.js";
import { findSavedAddress, readDestination } from "../destinations.js";
import { knownNetwork, place, typedPlace } from "../schemas.js";
import { readAllowlist, reportChange } from "./allowlist.js";

const SavedAddress = z
  .object({
    id: output.id,
    name: z.string(),
    ...place,
    allowedAt: output.time.describe("From when the allowlist lets it be used"),
    createdAt: output.time,
  })
  .meta({ id: "SavedAddress" });

const Naming = z.object({
  name: input.ruled(addressNameProblem, normalizeName),
});

const factsOf = ({ name, network, address, memo }) => ({
  name,
  network,
  address,
  memo,
});

async function requireRoomFor(db, userId, destination) {
  const saved = await findSavedAddress(db, userId, destination);
  if (saved)
    throw new Refusal("address_already_saved", { name: saved.name }, "address");

  const { count } = await db.row(
    "SELECT count(*) FROM saved_addresses WHERE user_id = $1",
    [userId],
  );
  if (count >= MAX_SAVED_ADDRESSES)
    throw new Refusal("address_book_full", { limit: MAX_SAVED_ADDRESSES });
}

/** It needs a 2FA code also with the allowlist off: a thief's address under a trusted name would be paid unchecked. */
async function saveAddress(context, call) {
  const { userId } = call.caller;
  const { name, twoFactorCode: code, ...typed } = call.body;
  const destination = await readDestination(context.db, typed);
  await requireRoomFor(context.db, userId, destination);
  await spendTwoFactorCode(context, { ...call.caller, code });

  return changeAccount(call, async (tx, actor) => {
    await requireRoomFor(tx, userId, destination);

    const nowMs = context.clock.now();
    const { enabled } = await readAllowlist(context, userId, tx);
    const saved = await tx.row(
      `INSERT INTO saved_addresses (user_id, name, network, address, memo, created_at, allowed_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING *`,
      [
        userId,
        name,
        destination.network,
        destination.address,
        destination.memo,
        new Date(nowMs),
        new Date(enabled ? nowMs + ALLOWLIST_DELAY_MS : nowMs),
      ],
    );

    await reportChange(context, tx, actor, "address_added", factsOf(saved));
    return saved;
  });
}

/** A new name is reported too: with only a session, a thief could pass one saved address off as another. */
const changeOwn = (context, call, kind, statement, ...values) =>
  changeAccount(call, async (tx, actor) => {
    const saved = await tx.row(
      `${statement} WHERE id = $1 AND user_id = $2 RETURNING *`,
      [call.params.id, call.caller.userId, ...values],
    );
    if (!saved) throw notFound("saved address");

    await reportChange(context, tx, actor, kind, factsOf(saved));
    return saved;
  });

const CHANGE = { access: "session", keepsAnswer: true, response: SavedAddress };

export const addressBookRoutes = (context) => [
  {
    method: "GET",
    path: "/address-book",
    summary: "List your saved addresses by name",
    access: "session",
    response: output.list(SavedAddress),
    handler: ({ caller }) =>
      context.db
        .rows(
          "SELECT * FROM saved_addresses WHERE user_id = $1 ORDER BY lower(name), id",
          [caller.userId],
        )
        .then(toList),
  },
  {
    ...CHANGE,
    method: "POST",
    path: "/address-book",
    summary: "Save a withdrawal address under a name",
    body: Naming.extend({
      ...typedPlace,
      network: knownNetwork,
      twoFactorCode: input.optionalCode,
    }),
    handler: (call) => saveAddress(context, call),
  },
  {
    ...CHANGE,
    method: "PATCH",
    path: "/address-book/{id}",
    summary: "Rename a saved address",
    params: idParams,
    body: Naming,
    handler: (call) =>
      changeOwn(
        context,
        call,
        "address_renamed",
        "UPDATE saved_addresses SET name = $3",
        call.body.name,
      ),
  },
  {
    ...CHANGE,
    method: "DELETE",
    path: "/address-book/{id}",
    summary: "Remove a saved address",
    params: idParams,
    handler: (call) =>
      changeOwn(
        context,
        call,
        "address_removed",
        "DELETE FROM saved_addresses",
      ),
  },
];
