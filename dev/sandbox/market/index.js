import { parseUnits } from "@tare/rules";
import { COINS } from "../listings.js";
import { BEAT_MS, coinsOnBeat } from "./pace.js";
import { createPrices } from "./prices.js";
import { createProviders } from "./providers.js";
import { travel } from "./time-travel.js";
import { createTraders } from "./traders.js";

/** The world outside the exchange. Providers always publish the index; in a lively one they quote too, and traders trade. */
export async function openMarket(sandbox, isLively) {
  const prices = createPrices(sandbox.memory, isLively);
  const providers = createProviders(sandbox);
  const trade = isLively && createTraders(sandbox);
  const quotedCoins = isLively ? COINS : [];

  let lastTurn = Promise.resolve();
  let timer;
  let isOpen = true;

  /** One thing at a time, so that a beat cannot undo a new price or use a token that the clock has passed. */
  function inTurn(work) {
    const turn = lastTurn.then(work);
    lastTurn = turn.catch(() => {});
    return turn;
  }

  async function publish(coins) {
    if (Object.keys(prices.current).length > 0)
      await providers.publishIndex(prices.current);
    await Promise.all(
      coins.map((coin) => providers.quote(coin, prices.of(coin))),
    );
  }

  async function stayConnected() {
    const hasNewSocket = await providers.stayConnected();
    if (hasNewSocket) await publish(quotedCoins);
  }

  async function moveAndTrade(coin) {
    const before = prices.of(coin);
    prices.wander(coin);
    const after = prices.of(coin);
    const isRising = after === before ? Math.random() < 0.5 : after > before;

    await providers.quote(coin, before, after);
    await trade(coin, after, isRising);
  }

  async function beat(count) {
    await inTurn(async () => {
      await stayConnected();
      if (isLively) await Promise.all(coinsOnBeat(count).map(moveAndTrade));
      await publish([]);
    }).catch((err) =>
      sandbox.log.warn({ err }, "The simulated market missed a beat"),
    );

    if (isOpen) timer = setTimeout(beat, BEAT_MS, count + 1);
  }

  async function setPrices(newPrices) {
    const coins = quotedCoins.filter(({ asset }) => asset in newPrices);
    await stayConnected();

    // Quotes get out of the way first, so that the liquidations and stops that the index sets off trade at the new price.
    await Promise.all(
      coins.map((coin) =>
        providers.quote(
          coin,
          prices.of(coin),
          parseUnits(newPrices[coin.asset]),
        ),
      ),
    );
    prices.set(newPrices);
    await publish(coins);
    await sandbox.exchange.context.engine.submit({ type: "finishWork" });
  }

  async function moveClock(targetMs) {
    await travel(sandbox, prices.current, targetMs);
    await stayConnected();
    await publish(quotedCoins);
  }

  await stayConnected();

  return {
    prices: prices.current,
    setPrices: (newPrices) => inTurn(() => setPrices(newPrices)),

    /** The due work may take long, so the beats go on beside it. */
    moveClock: (targetMs) =>
      inTurn(() => moveClock(targetMs)).then(sandbox.exchange.runDueWork),

    async start() {
      await Promise.all(quotedCoins.map(moveAndTrade));
      await beat(0);
    },

    stop() {
      isOpen = false;
      clearTimeout(timer);
      return inTurn(providers.close);
    },
  };
}
