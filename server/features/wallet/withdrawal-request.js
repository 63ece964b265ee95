import {
  DECIMALS,
  formatUnits,
  readAddress,
  readMemo,
  Refusal,
} from "@tare/rules";
import { recallResult } from "../../sequencer/index.js";
import {
  requireWithdrawalsAllowed,
  spendTwoFactorCode,
} from "../../users/index.js";
import { findNetwork, tokensOn } from "./assets.js";

async function readDestination(
  db,
  { network, address: typedAddress, memo: typedMemo },
) {
  const { address, reason } = readAddress(typedAddress, {
    network,
    tokens: await tokensOn(db, network),
  });
  if (reason) throw new Refusal("invalid_address", reason, "address");

  const { memo, reason: memoReason } = readMemo(typedMemo, { network });
  if (memoReason) throw new Refusal("invalid_memo", memoReason, "memo");

  return { address, memo };
}

function checkTerms(
  { asset, network, amount },
  { withdrawalsPaused, minWithdrawal, decimals },
) {
  if (withdrawalsPaused) {
    throw new Refusal(
      "withdrawals_paused",
      `${asset} withdrawals are paused for now. Please try again later.`,
      "asset",
    );
  }
  if (amount < minWithdrawal) {
    throw new Refusal(
      "below_min_withdrawal",
      `The least you can withdraw on ${network} is ${formatUnits(minWithdrawal)} ${asset}.`,
      "amount",
    );
  }

  const smallestStep = 10n ** BigInt(Math.max(0, DECIMALS - decimals));
  if (amount % smallestStep !== 0n) {
    throw new Refusal(
      "too_precise",
      `${asset} has at most ${decimals} decimals on ${network}.`,
      "amount",
    );
  }
}

/** The 2FA code is spent last, so that a request refused for anything else leaves it good. */
async function submitWithdrawal(
  context,
  { userId, request, code, idempotencyKey },
) {
  const { db, engine } = context;
  await requireWithdrawalsAllowed(context, userId);

  const terms = await findNetwork(db, request);
  const destination = await readDestination(db, request);
  checkTerms(request, terms);

  const withdrawal = {
    ...request,
    ...destination,
    userId,
    networkFee: terms.withdrawalFee,
  };
  await engine.submit({ type: "checkWithdrawal", ...withdrawal });
  await spendTwoFactorCode(context, { userId, code, idempotencyKey, request });

  return engine.submit(
    { type: "requestWithdrawal", ...withdrawal },
    { idempotency: { key: idempotencyKey, request } },
  );
}

export async function requestWithdrawal(context, attempt) {
  const { userId, idempotencyKey, request } = attempt;
  const findEarlier = () =>
    recallResult(
      context,
      { type: "requestWithdrawal", userId },
      { key: idempotencyKey, request },
    );

  try {
    return (await findEarlier()) ?? (await submitWithdrawal(context, attempt));
  } catch (error) {
    // A retry that runs beside its first try may be refused for the very funds which that one has just taken.
    const earlier = error instanceof Refusal && (await findEarlier());
    if (!earlier) throw error;

    return earlier;
  }
}
