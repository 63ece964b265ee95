import { Tare } from "@tare/ccxt";
import { MINUTE_MS, SECOND_MS, parseUnits } from "@tare/rules";
import { repeat } from "../loops.js";

/** An engine that takes over may have a clock that is behind. */
const OVERLAP_MS = MINUTE_MS;

export const connectToTare = ({ tare: { url, keyId, secret } }) =>
  new Tare({ url, apiKey: keyId, secret });

/** The subaccount's `name` in the database, and its `lastFill`. Its id alone may be in use on another exchange too. */
export async function identify(tare) {
  const { subaccountId } = await describeKey(tare);
  const subaccounts = await tare.privateGet("subaccounts");
  const fills = await tare.privateGet("fills", { limit: 1 });
  const { createdAt } = subaccounts.items.find(({ id }) => id === subaccountId);

  return { name: `${subaccountId} of ${createdAt}`, lastFill: fills.items[0] };
}

const describeKey = (tare) =>
  tare.request("auth/token", "public", "POST", {
    keyId: tare.apiKey,
    secret: tare.secret,
  });

function requireScopes(scopes, isQuoting, isDryRun) {
  const toRead = isQuoting ? ["read"] : [];
  const toSend = isDryRun ? [] : [isQuoting ? "quote" : "index"];
  const missing = [...toRead, ...toSend].find((each) => !scopes.includes(each));

  if (missing)
    throw new Error(`tare.keyId: the key needs the scope ${missing}.`);
}

/** What the provider has on Tare: the markets' terms, its balances and its fills. `follow()` keeps them current. */
export async function openAccount(context) {
  const { config, tare, signal, explain, warnings, isDryRun } = context;
  const quoted = config.markets.filter(({ isQuoted }) => isQuoted);
  const terms = new Map();
  const balances = new Map();

  async function readTerms() {
    const { items } = await tare.publicGet("instruments");
    const fees = quoted.length > 0 && (await tare.privateGet("fees"));

    for (const { symbol, isQuoted, leverage } of config.markets) {
      const listed = items.find((item) => item.symbol === symbol);
      if (!listed) throw new Error(`markets.${symbol}: Tare does not list it.`);
      if (!isQuoted) continue;

      if (leverage > listed.maxLeverage) {
        throw new Error(
          `markets.${symbol}.leverage: Tare allows ${listed.maxLeverage} at most.`,
        );
      }
      terms.set(symbol, {
        tickSize: parseUnits(listed.tickSize),
        lotSize: parseUnits(listed.lotSize),
        minNotional: parseUnits(listed.minNotional),
        makerFeeRate: parseUnits(fees.makerRate),
        takerFeeRate: parseUnits(fees.takerRate),
      });
    }
  }

  function noteBalances({ info }) {
    for (const { asset, available } of info.items)
      balances.set(asset, parseUnits(available));
  }

  async function followBalances() {
    while (!signal.aborted) noteBalances(await tare.watchBalance());
  }

  /** The stream starts before the history is read, so a fill is in both or in one. */
  async function followFills() {
    const { ledger } = context;
    const count = (trades) => ledger.addFills(trades.map(({ info }) => info));
    const since = Math.max(0, ledger.lastFillAtMs() - OVERLAP_MS);

    await tare.subscribeOrders();
    count(await tare.fetchMyTrades(null, since, null, { paginate: true }));
    account.problem = undefined;

    while (!signal.aborted) count(await tare.watchMyTrades());
  }

  function follow() {
    const keep = (work, pauseMs, onError) =>
      repeat({ signal, pauseMs, onError }, work);
    const noteTerms = (reason) =>
      warnings.note("Tare's terms and fees are out of date", reason);

    account.problem = "Its fills are not counted yet.";
    keep(followFills, SECOND_MS / 4, (error) => {
      account.problem = `Its fills cannot be counted. ${explain(error)}`;
    });

    // They share the fills' socket, whose failure is told above.
    keep(followBalances, SECOND_MS, () => {});
    keep(
      () => readTerms().then(noteTerms),
      MINUTE_MS,
      (error) => noteTerms(explain(error)),
    );
  }

  const { scopes } = await describeKey(tare);
  requireScopes(scopes, quoted.length > 0, isDryRun);
  await readTerms();
  if (quoted.length > 0) noteBalances(await tare.fetchBalance());

  const account = {
    identity: quoted.length > 0 && (await identify(tare)),
    mayPublishIndex: isDryRun || scopes.includes("index"),

    /** Why the inventory may be out of date. */
    problem: undefined,

    /** The USDT that the quotes of all markets hold, which Tare's balances do not show. */
    committed: 0n,

    termsOf: (symbol) => terms.get(symbol),
    balanceOf: (asset) => balances.get(asset) ?? 0n,
    follow,
  };
  return account;
}
