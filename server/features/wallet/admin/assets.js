import { readAddress, readMemo, Refusal } from "@tare/rules";
import { z } from "zod";
import { input, output, ROLES, toList } from "../../../http/index.js";
import { findAsset, findNetwork, selectAssets } from "../assets.js";
import { Asset, knownNetwork, networkName } from "../schemas.js";

const AssetPath = z.object({ asset: input.asset });
const assetName = input.text(40).trim().min(1);

const Terms = z.strictObject({
  withdrawalFee: input.decimal,
  minWithdrawal: input.decimal,
  decimals: z.int().min(0).max(36),
  confirmations: z.int().min(1).max(100_000),
  contract: input.text(256).nullish(),
});

function requireNew({ rowCount }, field, { asset, network }) {
  if (rowCount === 0)
    throw new Refusal("already_listed", { case: field, asset, network }, field);
}

function checkContract(network, contract) {
  if (!contract) return;

  const { problem, refusal } = readAddress(contract, { network });
  if (problem && problem !== "token_contract")
    throw new Refusal(refusal.code, refusal.params, "contract");
}

function termValues(terms) {
  checkContract(terms.network, terms.contract);

  return [
    terms.asset,
    terms.network,
    terms.withdrawalFee,
    terms.minWithdrawal,
    terms.decimals,
    terms.confirmations,
    terms.contract?.trim() || null,
  ];
}

async function addAsset(db, { asset, name }) {
  const result = await db.query(
    "INSERT INTO assets (asset, name) VALUES ($1, $2) ON CONFLICT DO NOTHING",
    [asset, name],
  );
  requireNew(result, "asset", { asset });
}

const changeAsset = (db, { asset, name, withdrawalsPaused }) =>
  db.query(
    `UPDATE assets SET name = coalesce($2, name), withdrawals_paused = coalesce($3, withdrawals_paused)
     WHERE asset = $1`,
    [asset, name, withdrawalsPaused],
  );

async function addNetwork(db, terms) {
  const { asset, network } = terms;
  const needsMemo = readMemo(undefined, { network }).problem === "tag_required";
  await findAsset(db, asset);

  const result = await db.query(
    `INSERT INTO asset_networks
       (asset, network, withdrawal_fee, min_withdrawal, decimals, confirmations, contract, needs_memo)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) ON CONFLICT DO NOTHING`,
    [...termValues(terms), needsMemo],
  );
  requireNew(result, "network", terms);
}

async function changeNetwork(db, changes) {
  const terms = await findNetwork(db, changes);

  await db.query(
    `UPDATE asset_networks
     SET withdrawal_fee = $3, min_withdrawal = $4, decimals = $5, confirmations = $6, contract = $7
     WHERE asset = $1 AND network = $2`,
    termValues({ ...terms, ...changes }),
  );
}

export function assetAdminRoutes({ db }) {
  const onAsset = (act) => ({
    access: "operator",
    response: Asset,
    async handler({ params, body }) {
      const request = { ...params, ...body };
      await act?.(db, request);
      return findAsset(db, request.asset);
    },
  });

  return [
    {
      method: "GET",
      path: "/admin/assets",
      summary: "List the assets and their networks",
      access: "operator",
      roles: ROLES,
      response: output.list(Asset),
      handler: () => selectAssets(db).then(toList),
    },
    {
      method: "POST",
      path: "/admin/assets",
      summary: "List a new asset",
      roles: ["markets", "treasury"],
      body: z.strictObject({ asset: input.asset, name: assetName }),
      ...onAsset(addAsset),
    },
    {
      method: "GET",
      path: "/admin/assets/{asset}",
      summary: "Show an asset and its networks",
      roles: ROLES,
      params: AssetPath,
      ...onAsset(),
    },
    {
      method: "PATCH",
      path: "/admin/assets/{asset}",
      summary: "Rename an asset, or pause or resume its withdrawals",
      roles: ["treasury"],
      params: AssetPath,
      body: z
        .strictObject({ name: assetName, withdrawalsPaused: z.boolean() })
        .partial(),
      ...onAsset(changeAsset),
    },
    {
      method: "POST",
      path: "/admin/assets/{asset}/networks",
      summary: "Offer an asset on a network",
      roles: ["treasury"],
      params: AssetPath,
      body: Terms.extend({ network: knownNetwork }),
      ...onAsset(addNetwork),
    },
    {
      method: "PATCH",
      path: "/admin/assets/{asset}/networks/{network}",
      summary: "Change an asset's terms on a network",
      roles: ["treasury"],
      params: AssetPath.extend({ network: networkName }),
      body: Terms.partial(),
      ...onAsset(changeNetwork),
    },
  ];
}
