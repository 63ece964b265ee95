import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { parseUnits } from "../decimal.js";
import { sumTreeWith } from "./tree.js";

const hashText = (text) => bytesToHex(sha256(utf8ToBytes(text)));
const { leafOf, parentOf } = sumTreeWith(hashText);

const amountsIn = ({ amount, path }) =>
  [amount, ...path.map(({ sum }) => sum)].map(parseUnits);

const placeOf = ({ path }) => path.map(({ side }) => side).join();

function stepUp(node, { side, hash, sum }) {
  const sibling = { hash, sum: parseUnits(sum) };

  return side === "left" ? parentOf(sibling, node) : parentOf(node, sibling);
}

/**
 * Why an item of `GET /solvency/proof` does not show its amount to be part of the published `total`, or null if it
 * does. The owner is an email address because a server could give two users one id, and neither would know.
 */
export function inclusionFlaw(item, { total, takenAt, email }) {
  const { asset, amount, leaves } = item;
  if (leaves.flatMap(amountsIn).some((units) => units < 0n)) return "negative";

  const parts = leaves.map((leaf) => parseUnits(leaf.amount));
  const isEachCountedOnce =
    new Set(leaves.map(placeOf)).size === leaves.length &&
    parts.reduce((sum, part) => sum + part, 0n) === parseUnits(amount);
  if (!isEachCountedOnce) return "lowered";

  const owner = hashText(email);
  const leadsToRoot = ({ salt, path }, at) => {
    const leaf = leafOf({ asset, takenAt, owner, salt, amount: parts[at] });
    const { hash, sum } = path.reduce(stepUp, leaf);

    return hash === total.root && sum === parseUnits(total.liabilities);
  };

  return leaves.every(leadsToRoot) ? null : "otherRoot";
}
