import { tierFor } from "@tare/rules";
import { Account } from "./account.js";

/** What the engine knows of a user. */
export class Trader {
  /** Main comes first. */
  subaccounts = [];

  /** Those in cooldown, oldest first. */
  unstakes = [];

  /** In USDT, if the operator has raised it. */
  positionCap = null;

  closedAt = null;
  changed = false;

  constructor({
    userId,
    stakeAccountId,
    staked = 0n,
    frozen = false,
    freeWithdrawalDay = null,
    freeWithdrawalsUsed = 0,
    requestedUsd = 0n,
  }) {
    this.userId = userId;
    this.stakeAccount = new Account(stakeAccountId);
    this.staked = staked;
    this.tier = tierFor(staked);
    this.frozen = frozen;
    this.freeWithdrawalDay = freeWithdrawalDay;
    this.freeWithdrawalsUsed = freeWithdrawalsUsed;
    this.requestedUsd = requestedUsd;
  }

  get main() {
    return this.subaccounts[0];
  }

  get table() {
    return "traders";
  }

  toRecord() {
    return {
      userId: this.userId,
      stakeAccountId: this.stakeAccount.id,
      staked: this.staked,
      unstaking: this.unstakes.reduce((sum, { amount }) => sum + amount, 0n),
      unstakeAvailableAt: this.unstakes[0]?.availableAt ?? null,
      frozen: this.frozen,
      freeWithdrawalDay: this.freeWithdrawalDay,
      freeWithdrawalsUsed: this.freeWithdrawalsUsed,
      requestedUsd: this.requestedUsd,
      closedAt: this.closedAt,
    };
  }
}
