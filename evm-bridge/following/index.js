import { readBlock, readHeader } from "../chain/blocks.js";
import { finalize } from "./finality.js";
import { examine } from "./findings.js";
import { record } from "./recording.js";
import { rewind } from "./reorganisations.js";

const BLOCKS_AT_ONCE = 32;

const readTip = ({ db, network }) =>
  db.row(
    "SELECT number, hash, time_seconds FROM evm_bridge.blocks WHERE network = $1 ORDER BY number DESC LIMIT 1",
    [network.name],
  );

const matches = (known, hash) => known.hash === null || known.hash === hash;

/** The blocks that follow the tip, as far as each is the child of the one before. */
async function readChildren(network, tip, head) {
  const length = Math.min(head.number - tip.number, BLOCKS_AT_ONCE);
  const blocks = await Promise.all(
    Array.from({ length }, (_, index) =>
      readBlock(network, tip.number + 1 + index),
    ),
  );

  const stray = blocks.findIndex(
    ({ parentHash }, index) => !matches(blocks[index - 1] ?? tip, parentHash),
  );
  return stray === -1 ? blocks : blocks.slice(0, stray);
}

/** Takes one step along the chain. Gives the node's newest block if that is reached. */
export async function follow(pass) {
  const { db, network } = pass;
  const tip = await readTip(pass);
  const settled = await readHeader(network, network.finality);
  const head = await readHeader(network, "latest");
  if (head.number < tip.number)
    throw new Error(`The node is behind block ${tip.number}.`);

  const blocks = await readChildren(network, tip, head);
  const isAtHead = head.number === tip.number && matches(tip, head.hash);
  if (blocks.length === 0 && !isAtHead) {
    await rewind(pass, tip);
    return null;
  }

  const findings = isAtHead ? [] : await examine(pass, tip, blocks);
  const newest = blocks.at(-1) ?? head;
  await db.transaction(async () => {
    await record(pass, findings);
    await finalize(pass, newest.number, settled.number);
  });
  return newest.number === head.number ? newest : null;
}
