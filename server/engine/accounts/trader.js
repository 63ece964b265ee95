import { tierFor } from "@tare/rules";
import { Account } from "./account.js";
import { Compliance } from "./compliance.js";

const NO_RULES = new Compliance();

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

  constructor(
    {
      userId,
      stakeAccountId,
      staked = 0n,
      frozen = false,
      freeWithdrawalDay = null,
      freeWithdrawalsUsed = 0,
      requestedUsd = 0n,
      country = null,
      isVerified = false,
      knowsOfBlock = false,
    },
    compliance = NO_RULES,
  ) {
    this.userId = userId;
    this.stakeAccount = new Account(stakeAccountId);
    this.staked = staked;
    this.tier = tierFor(staked);
    this.frozen = frozen;
    this.freeWithdrawalDay = freeWithdrawalDay;
    this.freeWithdrawalsUsed = freeWithdrawalsUsed;
    this.requestedUsd = requestedUsd;
    this.country = country;
    this.isVerified = isVerified;
    this.knowsOfBlock = knowsOfBlock;
    this.compliance = compliance;
  }

  get isBlocked() {
    return this.compliance.blocked.has(this.country);
  }

  get needsIdentityForLeverage() {
    return this.compliance.identityBeforeLeverage && !this.isVerified;
  }

  /** Why their deposits wait in suspense, or null. */
  get depositBar() {
    if (this.isBlocked) return "country_blocked";

    return this.compliance.identityBeforeDeposits && !this.isVerified
      ? "identity_needed"
      : null;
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
      country: this.country,
      isVerified: this.isVerified,
      knowsOfBlock: this.knowsOfBlock,
      closedAt: this.closedAt,
    };
  }
}
