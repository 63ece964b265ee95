// Turns each batch of an asset's leaves into tiles, as JSON that the main thread passes on unread. A message without
// leaves ends the tree.

import { parentPort, workerData } from "node:worker_threads";
import { createTreeBuilder } from "./tiles.js";

let tree = null;

parentPort.on("message", ({ asset, leaves }) => {
  tree ??= createTreeBuilder({ ...workerData, asset });

  for (const leaf of leaves?.split(",") ?? []) {
    const [owner, units] = leaf.split(" ");
    tree.addLeaf(owner, BigInt(units));
  }

  const root = leaves ? null : tree.finish();
  parentPort.postMessage({ root, tiles: JSON.stringify(tree.takeTiles()) });
  if (root) tree = null;
});
