import { hash } from "node:crypto";
import { formatUnits, parseUnits } from "@tare/rules";
import { sumTreeWith } from "@tare/rules/solvency/tree.js";
import { USERS } from "./fixtures/account.js";
import { listOf } from "./fixtures/common.js";

const TAKEN_AT = "2027-01-06T14:00:00.000Z";
const sha256 = (text) => hash("sha256", text);
const { leafOf, climb } = sumTreeWith(sha256);

/** What the fixtures' portfolio shows, for every user. */
export const LEAVES = USERS.flatMap(({ email }) => [
  { email, asset: "USDT", amount: "1005", inPositions: "5" },
  { email, asset: "TARE", amount: "2000", inPositions: "0" },
]);

/** Makes real trees of any leaves, honest or not. Gives the public `snapshot`, and `proofOf(email)`. */
export function publishLeaves(leaves, takenAt = TAKEN_AT) {
  const salted = leaves.map((leaf, at) => ({
    ...leaf,
    salt: sha256(String(at)).slice(0, 48),
  }));
  const nodeOf = ({ email, amount, ...leaf }) =>
    leafOf({
      ...leaf,
      takenAt,
      owner: sha256(email),
      amount: parseUnits(amount),
    });

  function climbFrom(leaf) {
    const row = salted.filter(({ asset }) => asset === leaf.asset);
    return climb(row.map(nodeOf), row.indexOf(leaf));
  }

  function totalOf(asset) {
    const { top } = climbFrom(salted.find((leaf) => leaf.asset === asset));

    return {
      asset,
      liabilities: formatUnits(top.sum),
      reserves: formatUnits((top.sum * 104n) / 100n),
      inFlight: "0",
      root: top.hash,
      takenAt,
    };
  }

  function itemOf(leaf) {
    const { asset, amount, inPositions, salt } = leaf;
    const path = climbFrom(leaf).path.map((step) => ({
      ...step,
      sum: formatUnits(step.sum),
    }));

    return { asset, amount, inPositions, leaves: [{ salt, amount, path }] };
  }

  const assets = [...new Set(leaves.map(({ asset }) => asset))];
  return {
    snapshot: {
      ...listOf(...assets.map(totalOf)),
      takenAt,
      marks: { PERP_SOL_USDT: "100", SPOT_SOL_USDT: "100" },
      insurance: { balance: "50000", paid: "120", paid30Days: "20" },
    },
    proofOf: (email) => ({
      ...listOf(...salted.filter((leaf) => leaf.email === email).map(itemOf)),
      takenAt,
      nextEntryId: "1000000",
      emailChanged: false,
    }),
  };
}

const { snapshot, proofOf } = publishLeaves(LEAVES);

export const solvencyRoutes = {
  "GET /solvency": () => snapshot,
  "GET /solvency/proof": ({ user }) => proofOf(user.email),
  "GET /solvency/history": ({ query }) =>
    listOf(...snapshot.items.filter(({ asset }) => asset === query.asset)),
};
