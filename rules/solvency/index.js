// A user's check of the hourly proof. It takes the API's answers as they come, and trusts none of them.

import { parseUnits } from "../decimal.js";
import { inclusionFlaw } from "./inclusion.js";
import { leastOwed, readAccount } from "./own-amounts.js";

export { SNAPSHOT_WITHIN_MS } from "./own-amounts.js";

function flawOf(asset, { snapshot, proof, account, email }) {
  const [total, item] = [snapshot, proof].map(({ items }) =>
    items.find((each) => each.asset === asset),
  );

  try {
    const owed = account.entries
      ? leastOwed(account, asset, snapshot.marks)
      : 0n;
    if (!item) return owed > 0n ? "leftOut" : null;
    if (!total) return "leftOut";

    return (
      inclusionFlaw(item, { total, takenAt: snapshot.takenAt, email }) ??
      (parseUnits(item.amount) < owed ? "lowered" : null)
    );
  } catch (error) {
    // An amount that is no decimal, or a mark of zero.
    if (error instanceof RangeError) return "malformed";
    throw error;
  }
}

/**
 * Checks the caller's proof against `snapshot`, the answer of `GET /solvency` without a token. `read(path, query)`
 * asks in the user's name, and `pause()` is awaited between assets.
 *
 * Gives the `proof`, its `flaws` as `{ asset, flaw }`, and a `gap` if the check could not be whole.
 */
export async function checkSolvency({ snapshot, email, read, pause }) {
  const proof = await read("/solvency/proof");
  if (proof.emailChanged) return { proof, flaws: [], gap: "emailChanged" };

  const account = await readAccount(read, {
    takenAt: snapshot.takenAt,
    nextEntryId: proof.nextEntryId,
  });
  const mentions = [proof.items, account.assets, account.entries ?? []].flat();
  const assets = new Set([
    ...mentions.map(({ asset }) => asset),
    ...account.positions.flatMap(({ symbol }) => symbol.split("_").slice(1)),
  ]);

  const flaws = [];
  for (const asset of assets) {
    await pause?.();
    const flaw = flawOf(asset, { snapshot, proof, account, email });
    if (flaw) flaws.push({ asset, flaw });
  }

  return { proof, flaws, gap: account.entries ? null : "tooBusy" };
}

/** What an item of `GET /solvency` has against its liabilities. A custodian may deduct a withdrawal before it reports it. */
export const backingOf = ({ reserves, inFlight }) =>
  parseUnits(reserves) + parseUnits(inFlight);
