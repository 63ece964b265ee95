// A user's check of the hourly proof. It takes the API's answers as they come, and trusts none of them.

import { parseUnits } from "../decimal.js";
import { inclusionFlaw } from "./inclusion.js";
import { leastOwed, readAccount } from "./own-amounts.js";
import { isProof, isSolvencySnapshot } from "./shapes.js";

export { SNAPSHOT_WITHIN_MS } from "./own-amounts.js";
export { isSolvencySnapshot, isSolvencyTotal } from "./shapes.js";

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
    // A mark is missing or zero, or an amount in the wallet is no decimal.
    if (error instanceof RangeError) return "malformed";
    throw error;
  }
}

/**
 * Checks the caller's proof against `snapshot`, the answer of `GET /solvency` without a token. `read(path, query)`
 * asks in the user's name, and `pause()` is awaited between assets.
 *
 * Gives the `proof`, its `flaws` as `{ asset, flaw }`, and a `gap` if the check could not be whole. After the flaw
 * `unreadable`, neither answer is fit to show.
 */
export async function checkSolvency({ snapshot, email, read, pause }) {
  const proof = await read("/solvency/proof");
  if (!isSolvencySnapshot(snapshot) || !isProof(proof))
    return { proof, flaws: [{ flaw: "unreadable" }], gap: null };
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

  // The address may have changed on another phone. The server's word for that excuses the proof, but never passes it.
  const unexcused = flaws.filter(({ flaw }) => flaw !== "otherRoot");
  if (unexcused.length < flaws.length && (await read("/me")).email !== email)
    return { proof, flaws: unexcused, gap: "otherEmail" };

  return { proof, flaws, gap: account.entries ? null : "tooBusy" };
}

/** What an item of `GET /solvency` has against its liabilities. A custodian may deduct a withdrawal before it reports it. */
export const backingOf = ({ reserves, inFlight }) =>
  parseUnits(reserves) + parseUnits(inFlight);
