import {
  ArgumentsRequired,
  BaseError,
  Exchange,
  NetworkError,
  NotSupported,
} from "ccxt";
import { DESCRIPTION } from "./description.js";
import { currencyMethods } from "./methods/currencies.js";
import { fundingMethods } from "./methods/funding.js";
import { leverageMethods } from "./methods/leverage.js";
import { marketDataMethods } from "./methods/market-data.js";
import { marketMethods } from "./methods/markets.js";
import { orderMethods } from "./methods/orders.js";
import { positionMethods } from "./methods/positions.js";
import { tradingMethods } from "./methods/trading.js";
import { walletMethods } from "./methods/wallet.js";
import { accountStreamMethods } from "./streams/account.js";
import { bookStreamMethods } from "./streams/books.js";
import { marketStreamMethods } from "./streams/market-data.js";
import { orderStreamMethods } from "./streams/orders.js";
import { inTime } from "./transport/in-time.js";
import { restMethods } from "./transport/rest.js";
import { socketMethods } from "./transport/socket.js";
import { Tokens } from "./transport/tokens.js";

function urlsOf(url) {
  const { origin = "", pathname } = URL.parse(url ?? "") ?? {};
  if (!origin.startsWith("http")) {
    throw new ArgumentsRequired(
      'tare needs the exchange\'s address as "url", starting with https:// or http://',
    );
  }

  const rest = origin + pathname.replace(/\/$/, "");
  const ws = `${rest.replace("http", "ws")}/ws`;

  return { api: { rest, ws }, doc: `${rest}/docs` };
}

export class Tare extends Exchange {
  tokens = new Tokens(this);

  /** By channel, what has been heard on it. It outlives a connection. */
  streams = new Map();

  /** The `watch…` calls that are waiting. */
  watches = new Map();

  /** Rises at each `close()`, which ends the retries that began before it. */
  closings = 0;

  constructor({ url, ...config } = {}) {
    super(config);
    Object.assign(this.urls, urlsOf(url));
  }

  /** An instance writes into its options, and `deepExtend` would share their parts with every other. */
  describe() {
    const options = structuredClone(DESCRIPTION.options);

    return this.deepExtend(super.describe(), { ...DESCRIPTION, options });
  }

  setSandboxMode(enabled) {
    if (enabled)
      throw new NotSupported('tare takes a sandbox\'s address as "url"');
  }

  /** The base class would keep a failed load, and fail every later call with it. */
  loadMarkets(reload, params) {
    return super.loadMarkets(reload, params).catch((error) => {
      this.marketsLoading = undefined;
      throw error;
    });
  }

  /** The base class guards a reply only up to its headers. */
  handleRestResponse(...reply) {
    return inTime(this, super.handleRestResponse(...reply)).catch((error) => {
      throw error instanceof BaseError
        ? error
        : new NetworkError(`tare's reply broke off: ${error.message}`);
    });
  }

  cleanWsData() {
    super.cleanWsData();
    this.streams.clear();
  }

  close(cleanInstanceCache) {
    this.closings += 1;
    return super.close(cleanInstanceCache);
  }
}

Object.assign(
  Tare.prototype,
  restMethods,
  socketMethods,
  marketMethods,
  currencyMethods,
  marketDataMethods,
  fundingMethods,
  tradingMethods,
  orderMethods,
  positionMethods,
  leverageMethods,
  walletMethods,
  bookStreamMethods,
  marketStreamMethods,
  orderStreamMethods,
  accountStreamMethods,
);
