import { describeNetwork, formatOf, NETWORKS, Refusal } from "@tare/rules";
import { output, toList } from "../../http/index.js";
import { Asset } from "./schemas.js";

export async function selectAssets(db, onlyAsset = null) {
  const rows = await db.rows(
    `SELECT * FROM assets LEFT JOIN asset_networks USING (asset)
     WHERE $1::text IS NULL OR asset = $1
     ORDER BY asset, network`,
    [onlyAsset],
  );

  const assets = new Map();
  for (const { asset, name, withdrawalsPaused, ...terms } of rows) {
    if (!assets.has(asset))
      assets.set(asset, { asset, name, withdrawalsPaused, networks: [] });
    if (terms.network)
      assets.get(asset).networks.push({ ...terms, ...describeNetwork(terms) });
  }
  return [...assets.values()];
}

export async function findAsset(db, asset) {
  const [listed] = await selectAssets(db, asset);
  if (!listed) throw new Refusal("unknown_asset", { asset }, "asset");

  return listed;
}

/** The terms on which an asset travels on a network. */
export async function findNetwork(db, { asset, network }) {
  const { networks, withdrawalsPaused } = await findAsset(db, asset);
  const terms = networks.find((listed) => listed.network === network);
  if (!terms || !NETWORKS.includes(network))
    throw new Refusal(
      "unknown_network",
      { asset, networkName: formatOf({ network }).name },
      "network",
    );

  return { ...terms, asset, withdrawalsPaused };
}

export const tokensOn = (db, network) =>
  db.rows(
    "SELECT asset, network, contract FROM asset_networks WHERE network = $1",
    [network],
  );

export const assetRoutes = ({ db }) => [
  {
    method: "GET",
    path: "/assets",
    summary: "List the assets and their networks",
    access: "public",
    response: output.list(Asset),
    handler: async () => toList(await selectAssets(db)),
  },
];
