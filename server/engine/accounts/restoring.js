// Rebuilds users, subaccounts and balances from stored records.
//
// Orders point at these objects, so a later row goes into the same one. It is taken from a new object, which gives it
// every field that a first row would.

import { Subaccount } from "./account.js";
import { addSubaccount, unlistSubaccount } from "./subaccounts.js";
import { Trader } from "./trader.js";

const NO_FUNDS = { available: 0n, locked: 0n };

function setBalance(account, { asset, available, locked }) {
  Object.assign(account.balanceOf(asset), { available, locked });
}

const balanceKey = ({ accountId, asset }) => `${accountId} ${asset}`;

export class RestoredAccounts {
  #state;
  #onNewTier;

  /** The house's accounts and those of stakes, by id. */
  #others;

  /** The rows of positions' balances, which wait for their positions. */
  #margins = new Map();

  constructor(state, onNewTier) {
    this.#state = state;
    this.#onNewTier = onNewTier;
    this.#others = new Map(
      Object.values(state.house).map((account) => [account.id, account]),
    );
  }

  traders = {
    put: (record) => {
      const { traders, compliance } = this.#state;
      const latest = new Trader(record, compliance);
      const known = traders.get(latest.userId);

      if (known) {
        const { tier, subaccounts, stakeAccount } = known;
        Object.assign(known, latest, { subaccounts, stakeAccount });
        if (known.tier !== tier) this.#onNewTier(known);
      } else {
        traders.set(latest.userId, latest);
        this.#others.set(latest.stakeAccount.id, latest.stakeAccount);
      }
    },

    drop: ({ userId }) => {
      const { traders } = this.#state;

      this.#others.delete(traders.get(userId)?.stakeAccount.id);
      traders.delete(userId);
    },
  };

  subaccounts = {
    put: (record) => {
      const trader = this.#state.traders.get(record.userId);
      const known = this.#state.subaccounts.get(record.id);

      if (known) {
        const { orders } = known;
        Object.assign(known, new Subaccount(trader, record), { orders });
      } else {
        addSubaccount(this.#state, trader, record);
      }
    },

    drop: ({ id }) => {
      const known = this.#state.subaccounts.get(id);
      if (known) unlistSubaccount(this.#state, known);
    },
  };

  balances = {
    put: (record) => {
      const account = this.#find(record.accountId);

      if (account) setBalance(account, record);
      else this.#margins.set(balanceKey(record), record);
    },

    drop: (key) => {
      const account = this.#find(key.accountId);

      if (account) setBalance(account, { ...key, ...NO_FUNDS });
      else this.#margins.delete(balanceKey(key));
    },
  };

  /** Comes after the positions. */
  finish() {
    for (const record of this.#margins.values())
      setBalance(this.#state.positions.get(record.accountId), record);
  }

  #find(accountId) {
    return (
      this.#state.subaccounts.get(accountId) ?? this.#others.get(accountId)
    );
  }
}
