export const trader = (sandbox) => sandbox.signInAs("trader");

export const newcomer = (sandbox) => sandbox.createUser();

// Signing in takes a 2FA code, which works only once, so scenes share one session.
let stakerSession;
export const staker = (sandbox) =>
  (stakerSession ??= sandbox.signInAs("staker"));

export const verifiedUser = (balances) => (sandbox) =>
  sandbox.createUser({ balances, kyc: true, twoFactor: true });
