import { DECIMALS, min } from "@tare/rules";
import { formatUnits } from "viem/utils";
import { readBalance } from "../chain/contracts.js";
import { hasReturnedFalse } from "../chain/traces.js";

const RECHECK_SECONDS = 60;
const RECHECKED_AT_ONCE = 50;

async function findDepositAddresses(db, blocks) {
  const seen = blocks
    .flatMap(({ transactions }) => transactions)
    .flatMap(({ sender, transfers }) => [
      sender,
      ...transfers.flatMap(({ from, to }) => [from, to]),
    ]);

  const rows = await db.rows(
    "SELECT address FROM evm_bridge.addresses WHERE address = ANY($1)",
    [[...new Set(seen)]],
  );
  return new Set(rows.map(({ address }) => address));
}

/** A token's issuer can change a balance with no transfer. So the wallet's, and the longest unread, are read again. */
const selectRechecked = ({ db, network }) =>
  db.rows(
    `SELECT $3::text AS address, unnest($2::text[]) AS asset
     UNION
     (SELECT address, asset FROM evm_bridge.holdings WHERE network = $1 AND asset = ANY($2) AND coins > 0
      ORDER BY read_at LIMIT $4)`,
    [
      network.name,
      [...network.assets.keys()],
      network.wallet,
      RECHECKED_AT_ONCE,
    ],
  );

/** The holdings that a block touched: how its transfers say that customers' coins changed, and the deposits they claim. */
function listChanges(network, depositAddresses, block, rechecked) {
  const isOurs = (address) =>
    address === network.wallet || depositAddresses.has(address);
  const changes = new Map();

  function changeOf(address, asset) {
    const key = address + asset;
    if (!changes.has(key))
      changes.set(key, { address, asset, change: 0n, claims: [] });
    return changes.get(key);
  }

  for (const { hash, sender, transfers } of block.transactions) {
    if (isOurs(sender)) changeOf(sender, network.coin).paysFees = true;

    for (const { asset, from, to, amount } of transfers) {
      if (isOurs(from)) changeOf(from, asset).change -= amount;
      if (!isOurs(to)) continue;

      const holding = changeOf(to, asset);
      if (asset === network.coin && from === network.gasAccount) continue;

      holding.change += amount;
      if (depositAddresses.has(to) && !depositAddresses.has(from))
        holding.claims.push({ txHash: hash, amount });
    }
  }

  for (const { address, asset } of rechecked) changeOf(address, asset);
  return [...changes.values()];
}

/**
 * A log is only a token's word, and a trace the node's. What the balance does not bear out is taken off the deposits, in
 * proportion; unless fees came off it in the same block.
 */
async function verify({ node, assets }, block, touched) {
  const { claims, paysFees, ...holding } = touched;
  const { address, asset, change } = holding;
  const listing = assets.get(asset);
  const balanceAfter = (blockHash) =>
    readBalance(node, { blockHash }, listing, address);

  const balance = await balanceAfter(block.hash);
  const claimed = claims.reduce((sum, { amount }) => sum + amount, 0n);
  const unexplained =
    claimed > 0n && !paysFees
      ? balance - (await balanceAfter(block.parentHash)) - change
      : 0n;
  const delivered = claimed + min(unexplained, 0n);

  const leastCredited = 10n ** BigInt(Math.max(listing.decimals - DECIMALS, 0));
  const deposits = [];
  for (const { txHash, amount } of claims) {
    const share = (amount * delivered) / claimed;
    if (share < leastCredited) continue;

    const last = deposits.at(-1);
    deposits.push({
      txHash,
      address,
      asset,
      ordinal: last?.txHash === txHash ? last.ordinal + 1 : 0,
      amount: formatUnits(share, listing.decimals),
    });
  }

  return { reading: { ...holding, balance }, deposits };
}

/** What a token returned matters only if it neither reverted nor logged a transfer. */
async function addVerdict(network, sent) {
  const { hash, data, isReverted, transfers } = sent;
  const isSilent = data !== "0x" && transfers.length === 0;
  const isRefused =
    isReverted || (isSilent && (await hasReturnedFalse(network, hash)));

  return { ...sent, isRefused };
}

/** What each block means for us: `readings` of balances, `deposits`, and the transactions that our accounts `sent`. */
export async function examine(pass, tip, blocks) {
  const { db, network } = pass;
  const newest = blocks.at(-1);
  const periodOf = (block) => Math.floor(block.timeSeconds / RECHECK_SECONDS);

  const depositAddresses = await findDepositAddresses(db, blocks);
  const senders = new Set(depositAddresses)
    .add(network.wallet)
    .add(network.gasAccount);
  const rechecked =
    periodOf(newest) === periodOf(tip) ? [] : await selectRechecked(pass);

  async function examineBlock(block) {
    const extra = block === newest ? rechecked : [];
    const verified = await Promise.all(
      listChanges(network, depositAddresses, block, extra).map((holding) =>
        verify(network, block, holding),
      ),
    );
    const sent = block.transactions.filter(({ sender }) => senders.has(sender));

    return {
      number: block.number,
      hash: block.hash,
      timeSeconds: block.timeSeconds,
      readings: verified.map(({ reading }) => reading),
      deposits: verified.flatMap(({ deposits }) => deposits),
      sent: await Promise.all(sent.map((each) => addVerdict(network, each))),
    };
  }

  return (await Promise.all(blocks.map(examineBlock))).filter(
    ({ number, readings, sent }) =>
      number === newest.number || readings.length + sent.length > 0,
  );
}
