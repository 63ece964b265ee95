import { ArgumentsRequired, Precise } from "ccxt";
import { dated } from "./fields.js";
import { readHistory, spanOf, withoutAccountType } from "./history.js";

const TRANSACTION_STATUSES = { processing: "pending", completed: "ok" };
const CANCELLATIONS = ["withdrawal_cancelled", "withdrawal_locked_out"];

/** A cause that ccxt has no word for keeps its own. */
const LEDGER_TYPES = {
  deposit: "transaction",
  withdrawal: "transaction",
  house_transfer: "transfer",
  settlement: "trade",
  trading_fee: "fee",
  withdrawal_fee: "fee",
  trade_rebate: "rebate",
  referral_rebate: "referral",
  margin_posted: "margin",
  margin_added: "margin",
  margin_removed: "margin",
  position_closed: "margin",
};

async function assetOf(exchange, code) {
  await exchange.loadMarkets();

  return exchange.valueIsDefined(code) ? exchange.currency(code).id : undefined;
}

/** Makes the method that reads one of the wallet's histories, given `parse(exchange, record)`. */
const fetchMovements = (path, parse) =>
  async function (code, since, limit, params = {}) {
    const asset = await assetOf(this, code);
    const read = (query) => this.privateGet(path, { asset, ...query });

    const records = await readHistory(
      { read, time: "createdAt" },
      spanOf(since, limit, params),
    );
    return records.map((info) => ({
      id: info.id,
      ...dated(info.createdAt),
      currency: this.safeCurrencyCode(info.asset),
      amount: this.parseNumber(info.amount),
      ...parse(this, info),
      info,
    }));
  };

const transactionFields = (type) => (exchange, info) => ({
  type,
  txid: info.txHash ?? undefined,
  network: exchange.networkIdToCode(info.network),
  address: info.address,
  addressFrom: undefined,
  addressTo: info.address,
  tag: info.memo ?? undefined,
  tagFrom: undefined,
  tagTo: info.memo ?? undefined,
  status: CANCELLATIONS.includes(info.reasonCode)
    ? "canceled"
    : (TRANSACTION_STATUSES[info.status] ?? info.status),
  updated: Date.parse(info.updatedAt),
  internal: info.internal,
  comment: info.reason ?? undefined,
  fee: {
    cost: exchange.safeNumber(info, "fee", exchange.parseNumber("0")),
    currency: exchange.safeCurrencyCode(info.asset),
  },
});

export const walletMethods = {
  /** What a position holds as margin is in the position, not here. */
  async fetchBalance(params = {}) {
    await this.loadMarkets();

    return this.parseBalance(
      await this.privateGet("balances", withoutAccountType(params)),
    );
  },

  parseBalance(info) {
    const balance = { info, timestamp: undefined, datetime: undefined };

    for (const { asset, available, locked } of info.items)
      balance[this.safeCurrencyCode(asset)] = { free: available, used: locked };
    return this.safeBalance(balance);
  },

  /** What a position gains or pays changes no balance until it is closed, and so is no entry. */
  async fetchLedger(code, since, limit, params = {}) {
    const asset = await assetOf(this, code);
    const history = {
      read: (query) => this.privateGet("ledger", { asset, ...query }),
      time: "createdAt",
      keep: ({ amount }) => amount !== "0",
    };

    const entries = await readHistory(history, spanOf(since, limit, params));
    return entries.map((entry) => this.parseLedgerEntry(entry));
  },

  parseLedgerEntry(info) {
    const entry = {
      id: info.id,
      ...dated(info.createdAt),
      account: info.subaccountId,
      referenceId: info.referenceId,
      type: LEDGER_TYPES[info.cause] ?? info.cause,
      direction: info.amount.startsWith("-") ? "out" : "in",
      amount: Precise.stringAbs(info.amount),
      before: Precise.stringSub(info.balance, info.amount),
      after: info.balance,
      status: "ok",
      info,
    };

    return this.safeLedgerEntry(entry, this.safeCurrency(info.asset));
  },

  /** Coins that are sent on the wrong network are lost, so none is guessed. */
  async fetchDepositAddress(code, params = {}) {
    await this.loadMarkets();
    const currency = this.currency(code);
    const networks = Object.keys(currency.networks);
    const [named, rest] = this.handleNetworkCodeAndParams(params);

    if (!named && networks.length !== 1) {
      throw new ArgumentsRequired(
        `tare needs params.network for ${code}: one of ${networks.join(", ")}`,
      );
    }

    const info = await this.requestOnce("deposit-addresses", "POST", {
      ...rest,
      asset: currency.id,
      network: this.networkCodeToId((named ?? networks[0]).toUpperCase(), code),
    });
    return {
      currency: currency.code,
      network: this.networkIdToCode(info.network),
      address: info.address,
      tag: info.memo ?? undefined,
      info,
    };
  },

  fetchDeposits: fetchMovements("deposits", transactionFields("deposit")),

  fetchWithdrawals: fetchMovements(
    "withdrawals",
    transactionFields("withdrawal"),
  ),

  fetchTransfers: fetchMovements("transfers", (exchange, info) => ({
    fromAccount: info.fromSubaccountId,
    toAccount: info.toSubaccountId,
    status: "ok",
  })),
};
