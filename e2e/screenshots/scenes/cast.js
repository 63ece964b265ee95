export const trader = (sandbox) => sandbox.signInAs("trader");

export const newcomer = (sandbox) => sandbox.createUser();

// Signing in takes a 2FA code, which works only once, so scenes share one session.
let stakerSession;
export const staker = (sandbox) =>
  (stakerSession ??= sandbox.signInAs("staker"));

export const verifiedUser = (balances) => (sandbox) =>
  sandbox.createUser({ balances, kyc: true, twoFactor: true });

/** Lists a new coin, and has the user deposit some. */
export async function listCoinHeldBy(sandbox, user, asset) {
  const network = "solana";
  await sandbox.operator.post("/admin/assets", { asset, name: asset });
  await sandbox.operator.post(`/admin/assets/${asset}/networks`, {
    network,
    withdrawalFee: "1",
    minWithdrawal: "10",
    decimals: 6,
    confirmations: 1,
  });

  const { address } = await user.post("/deposit-addresses", {
    subaccountId: user.subaccountId,
    asset,
    network,
  });
  const amount = "100000000";
  await sandbox.control.post("/deposits", { asset, network, address, amount });
}
