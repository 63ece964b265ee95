import { stockAddresses } from "./addresses.js";
import { readBlock, readHeader, requireChainId } from "./chain/blocks.js";
import { readContract } from "./chain/contracts.js";
import { createRpc } from "./chain/rpc.js";
import { listAccounts } from "./chain/signer.js";
import { emptyCall, rehearse } from "./sending/rehearsal.js";

const ROLES = ["wallet", "gasAccount"];

/** Asks the node one question of each kind that a plain one may not answer. */
async function checkNode(network) {
  const { node, tokens } = network;
  await requireChainId(network);

  for (const { asset, contract, decimals } of tokens) {
    const found = await readContract(node, "latest", contract, "decimals");
    if (found !== decimals)
      throw new Error(`${asset} has ${found} decimals, not ${decimals}.`);
  }

  await readHeader(network, network.finality);
  await rehearse(network, emptyCall(network.wallet));
  return readBlock(network, "latest");
}

function requireSameTerms(network, known) {
  for (const role of ROLES) {
    if (known[role] !== network[role])
      throw new Error(`The ${role} was ${known[role]}, and cannot change.`);
  }

  for (const { asset, contract } of network.tokens) {
    if (known.contracts[asset] !== contract)
      throw new Error(
        `${asset}'s contract was ${known.contracts[asset]}, and cannot change.`,
      );
  }
}

/** A new network is read from its present head on. */
async function register(tx, network, head) {
  const { name, wallet, gasAccount, tokens } = network;
  const contracts = tokens.map(({ asset, contract }) => [asset, contract]);

  await tx.lock("addresses");
  const given = await tx.row(
    `WITH reserved AS (DELETE FROM evm_bridge.spare_addresses WHERE address IN ($1, $2))
     SELECT address FROM evm_bridge.addresses WHERE address IN ($1, $2)`,
    [wallet, gasAccount],
  );
  if (given) throw new Error(`${given.address} is someone's deposit address.`);

  const known = await tx.row(
    `INSERT INTO evm_bridge.networks (network, wallet, gas_account, contracts) VALUES ($1, $2, $3, $4)
     ON CONFLICT (network) DO UPDATE SET contracts = excluded.contracts || networks.contracts RETURNING *`,
    [name, wallet, gasAccount, Object.fromEntries(contracts)],
  );
  requireSameTerms(network, known);

  await tx.rows(
    `INSERT INTO evm_bridge.blocks (network, number, time_seconds, is_final) SELECT $1, $2, 0, true
     WHERE NOT EXISTS (SELECT FROM evm_bridge.blocks WHERE network = $1)`,
    [name, head.number],
  );
}

async function open(db, network) {
  const head = await checkNode(network);
  const accounts = await listAccounts(network);
  for (const role of ROLES) {
    if (!accounts.includes(network[role]))
      throw new Error(`The signer has no key for the ${role}.`);
  }

  await db.transaction((tx) => register(tx, network, head));
  await stockAddresses(db, network, accounts);
  return network;
}

/** A network's settings with its `node` and `signer`, once these and the database agree with them. */
export const openNetwork = (db, { nodeUrl, signerUrl, ...settings }) =>
  open(db, {
    ...settings,
    node: createRpc("node", nodeUrl),
    signer: createRpc("signer", signerUrl),
  }).catch((cause) => {
    throw new Error(`${settings.name}: ${cause.message}`, { cause });
  });

/** Nothing new is signed on a halted network. It is still followed, and what was signed is still seen through. */
export async function halt({ db, network, log }, reason) {
  log.error({ reason }, "Halted");
  await db.rows(
    "UPDATE evm_bridge.networks SET halts = array_append(halts, $2) WHERE network = $1 AND $2 <> ALL(halts)",
    [network.name, reason],
  );
}

export async function resume(db, name) {
  const resumed = await db.row(
    "UPDATE evm_bridge.networks SET halts = '{}' WHERE network = $1 AND halts <> '{}' RETURNING network",
    [name],
  );
  if (!resumed) throw new Error(`No network ${name} is halted.`);
}
