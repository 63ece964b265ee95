// What an account can still spend: what it has in final blocks, less all that its open transactions may take.

export async function spareCoins({ db, network }, address, asset) {
  const { spare } = await db.row(
    `SELECT (SELECT coalesce(sum(coins), 0) FROM evm_bridge.holdings WHERE (network, address, asset) = ($1, $2, $3))
       - (SELECT coalesce(sum(amount), 0) FROM evm_bridge.transactions
          WHERE (network, sender, asset) = ($1, $2, $3) AND NOT is_final) AS spare`,
    [network.name, address, asset],
  );
  return spare;
}

/** The gas account has nothing of customers', so it need not wait for finality. */
async function spareOfGasAccount({ db, network, head }) {
  const { name, node, gasAccount } = network;
  const balance = await node("eth_getBalance", gasAccount, {
    blockHash: head.hash,
  });
  const { promised } = await db.row(
    `SELECT coalesce(sum(value + max_cost), 0) AS promised FROM evm_bridge.transactions
     WHERE (network, sender) = ($1, $2) AND NOT is_final AND block_number IS NULL`,
    [name, gasAccount],
  );

  return BigInt(balance) - promised;
}

export async function spareGas(pass, address) {
  const { db, network } = pass;
  if (address === network.gasAccount) return spareOfGasAccount(pass);

  const { spare } = await db.row(
    `SELECT (SELECT coalesce(sum(balance - booked), 0) FROM evm_bridge.holdings
             WHERE (network, address, asset) = ($1, $2, $3))
       - (SELECT coalesce(sum(max_cost), 0) FROM evm_bridge.transactions
          WHERE (network, sender) = ($1, $2) AND NOT is_final) AS spare`,
    [network.name, address, network.coin],
  );
  return spare;
}
