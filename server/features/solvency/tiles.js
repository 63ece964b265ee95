// How a tree is built and kept. Only every fourth level is stored, in tiles of 16 nodes, which halves the storage and
// costs a proof 15 hashes a tile. The hashing thread loads this file, so it imports next to nothing.

import { hash } from "node:crypto";
import { sumTreeWith } from "@tare/rules/solvency/tree.js";

export const LEVELS_PER_TILE = 4;
const TILE_NODES = 2 ** LEVELS_PER_TILE;
const HASH_DIGITS = 64;
const SUM_DIGITS = 32;
const SALT_DIGITS = 48;

export const sha256 = (text) => hash("sha256", text);
const { leafOf, climb } = sumTreeWith(sha256);

const packNode = (node) =>
  node.hash + node.sum.toString(16).padStart(SUM_DIGITS, "0");

const PACKED_NODE = new RegExp(`(.{${HASH_DIGITS}})(.{${SUM_DIGITS}})`, "g");
const unpackTile = (hex) =>
  Array.from(hex.matchAll(PACKED_NODE), (parts) => ({
    hash: parts[1],
    sum: BigInt(`0x${parts[2]}`),
  }));

/** The salt and amount of a holding's leaf at `place`. Above one unit, neither of its two leaves is the whole. */
export function partOf({ secret, asset, owner, amount }, place) {
  const random = hash("sha512", `${asset}:${owner}:${secret}`);
  const side = place % 2;
  const cut =
    amount > 1n
      ? 1n + (BigInt(`0x${random.slice(2 * SALT_DIGITS)}`) % (amount - 1n))
      : amount;

  return {
    salt: random.slice(side * SALT_DIGITS, (side + 1) * SALT_DIGITS),
    amount: side === 0 ? cut : amount - cut,
  };
}

/** Takes the tiles above a leaf, lowest first. */
export const pathOf = (place, tiles) =>
  tiles.flatMap((hex, tier) => {
    const at = Math.floor(place / TILE_NODES ** tier) % TILE_NODES;

    return climb(unpackTile(hex), at).path;
  });

/** Takes one asset's leaves in order, and holds only the unfinished tile of each tier. */
export function createTreeBuilder({ secret, asset, takenAt }) {
  const tiers = [];
  const tiles = [];
  let leafCount = 0;

  function addNode(node, tier) {
    tiers[tier] ??= { place: 0, nodes: [] };
    if (tiers[tier].nodes.push(node) === TILE_NODES) closeTile(tier);
  }

  function closeTile(tier) {
    const { place, nodes } = tiers[tier];

    tiers[tier] = { place: place + 1, nodes: [] };
    tiles.push({ tier, place, hex: nodes.map(packNode).join("") });
    addNode(climb(nodes).top, tier + 1);
  }

  return {
    addLeaf(owner, amount) {
      const part = partOf({ secret, asset, owner, amount }, leafCount);

      leafCount += 1;
      addNode(leafOf({ asset, takenAt, owner, ...part }), 0);
    },

    /** Gives the root. */
    finish() {
      for (let tier = 0; ; tier += 1) {
        const { nodes } = tiers[tier];

        if (tier === tiers.length - 1 && nodes.length === 1) return nodes[0];
        if (nodes.length > 0) closeTile(tier);
      }
    },

    takeTiles: () => tiles.splice(0),
  };
}
