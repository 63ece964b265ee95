import { HOUSE_ACCOUNT_IDS } from "../../../engine/index.js";
import { ASSETS, worth } from "../world.js";

/** The checkpoint that a command carries when it is made from rows just read. */
function nextCheckpoint({ tables }, name) {
  const from = tables.checkpoints.get(name)?.value ?? null;

  return { name, from, to: String(Number(from) + 1) };
}

const reportDeposit = (run, deposit, isConfirmed) =>
  run.demand({
    type: "recordDeposit",
    deposit,
    isConfirmed,
    checkpoint: nextCheckpoint(run, "custody"),
  });

const newDeposit = (run, accountId, asset, amount) => ({
  accountId,
  asset,
  amount,
  txHash: `tx-${run.steps}`,
});

export function fund(run, accountId, asset, amount) {
  reportDeposit(run, newDeposit(run, accountId, asset, amount), true);
}

export function deposit(run) {
  const { random } = run;
  const asset = random.pick(["USDT", ...ASSETS]);
  const accountId = random.chance(0.9) ? run.anyRow("subaccounts").id : null;
  const seen = newDeposit(
    run,
    accountId,
    asset,
    random.percentOf(worth(3000, asset), 1, 100),
  );

  const pending = random.chance(0.3) ? reportDeposit(run, seen, false) : seen;
  if (pending.id && random.chance(0.2))
    run.demand({
      type: "dropDeposit",
      deposit: pending,
      checkpoint: nextCheckpoint(run, "custody"),
    });

  const confirmed = reportDeposit(run, pending, true);
  if (confirmed.status !== "held") return;

  run.demand({
    type: "resolveDeposit",
    deposit: confirmed,
    accountId: run.anyRow("subaccounts").id,
    checkpoint: nextCheckpoint(run, "suspense"),
  });
}

/** Now and then more than there is. */
const partOfBalance = ({ random, tables }, accountId, asset) =>
  random.percentOf(tables.balance(accountId, asset).available, 0, 110);

export function transfer(run) {
  const from = run.anyRow("subaccounts");
  const own = [...run.tables.subaccounts.values()].filter(
    ({ userId }) => userId === from.userId,
  );
  const asset = run.random.pick(ASSETS);

  run.send({
    type: "transfer",
    userId: from.userId,
    fromSubaccountId: from.id,
    toSubaccountId: run.random.pick(own).id,
    asset,
    amount: partOfBalance(run, from.id, asset),
  });
}

export const withdrawalRequest = (
  { id, userId },
  asset,
  amount,
  networkFee,
) => ({
  type: "requestWithdrawal",
  userId,
  subaccountId: id,
  asset,
  network: "solana",
  address: "outside",
  amount,
  networkFee,
  custodyId: "unique",
});

export function requestWithdrawal(run) {
  const subaccount = run.anyRow("subaccounts");
  const asset = run.random.pick(ASSETS);

  run.send({
    ...withdrawalRequest(
      subaccount,
      asset,
      partOfBalance(run, subaccount.id, asset),
      worth(1, asset),
    ),
    internal: run.random.chance(0.2),
  });
}

/** Any step at any time, whether or not it is that withdrawal's next. */
export function advanceWithdrawal(run) {
  const withdrawal = run.anyRow("withdrawals");
  if (!withdrawal) return;

  const { id: accountId, userId } = run.anyRow("subaccounts");
  const recipient = { accountId, userId, reason: null };
  const step = run.random.pick([
    { type: "releaseWithdrawal" },
    { type: "rejectWithdrawal", reason: "Refused in review." },
    { type: "cancelWithdrawal", reasonCode: "withdrawal_cancelled" },
    { type: "sendWithdrawal", recipient },
    { type: "sendWithdrawal", recipient },
    { type: "settleWithdrawal", status: "completed" },
    { type: "settleWithdrawal", status: "failed" },
  ]);
  run.send({ ...step, withdrawalId: withdrawal.id });
}

export function stake(run) {
  const { id, userId } = run.anyRow("subaccounts");

  run.send({
    type: "stake",
    userId,
    subaccountId: id,
    amount: partOfBalance(run, id, "TARE"),
  });
}

export function unstake(run) {
  const { userId, staked } = run.anyRow("traders");
  const amount = run.random.chance(0.5)
    ? staked
    : run.random.percentOf(staked, 0, 110);

  run.send({ type: "unstake", userId, amount });
}

export function payRewards(run) {
  const rewards = ["staking", "trade_rebate", "referral_rebate"].map(
    (kind, place) => {
      const asset = kind === "referral_rebate" ? "USDT" : "TARE";
      const amount = run.random.percentOf(worth(20, asset), 1, 100);

      return {
        id: 3 * run.steps + place,
        userId: run.anyRow("traders").userId,
        kind,
        asset,
        amount,
      };
    },
  );

  run.demand({
    type: "payRewards",
    rewards,
    checkpoint: nextCheckpoint(run, "rewards"),
  });
}

export function createSubaccount(run) {
  const { userId } = run.anyRow("traders");

  run.send({
    type: "createSubaccount",
    userId,
    name: run.random.pick(["Bots", "Savings"]),
  });
}

export function deleteSubaccount(run) {
  const { id, userId } = run.anyRow("subaccounts");

  run.send({ type: "deleteSubaccount", userId, subaccountId: id });
}

export function moveHouseFunds(run) {
  const { random } = run;
  const accountIds = Object.values(HOUSE_ACCOUNT_IDS);
  const fromAccountId = random.pick(accountIds);
  const asset = random.pick(ASSETS);

  run.send({
    type: "moveHouseFunds",
    fromAccountId,
    toAccountId: random.pick(accountIds),
    asset,
    amount: partOfBalance(run, fromAccountId, asset),
  });
}
