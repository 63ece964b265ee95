import { startMailCatcher } from "../../mail-catcher.js";
import { openExchange } from "../exchange.js";
import { catchUpWithMail } from "../mail.js";
import { openMarket } from "../market/index.js";
import { createShutdown } from "../shutdown.js";
import { drawHistory } from "./history.js";
import { addTraders, openForBusiness } from "./house.js";
import { playStory } from "./logins.js";
import { addOperators } from "./operators.js";

async function addLoginsAndHistory(sandbox, endMs, shutdown) {
  const { clock, memory } = sandbox;
  const { db } = sandbox.exchange.context;
  const { prices } = memory.saved;
  const hasOwnCandles = await db.row("SELECT symbol FROM candles LIMIT 1");

  await addTraders(sandbox);
  const market = shutdown.add(await openMarket(sandbox, true));
  const history = drawHistory(market.prices, endMs);

  async function goTo(msBeforeEnd) {
    await market.moveClock(endMs - msBeforeEnd);
    await market.setPrices(history.pricesAt(clock.now()));
  }

  await playStory({ ...sandbox, market }, goTo);
  if (!hasOwnCandles) await history.replaceCandles(db);

  // Only prices that a person has set are remembered.
  memory.save({ prices });
}

/**
 * Fills in what the folder still lacks. It runs a server of its own, so that the one which users reach answers only
 * when all is in place, and starts from the seeded candles.
 */
export async function seed(services, { isLively, startMs }) {
  const { clock, memory } = services;
  const isNew = memory.saved.isHalfMade;
  const needsHistory = isLively && !memory.saved.traders;
  const needsOperators = isNew || !memory.saved.operators;
  if (!needsOperators && !needsHistory) return;

  const shutdown = createShutdown();
  try {
    // Nobody needs the mail that seeding causes.
    const mail = shutdown.add(await startMailCatcher());
    const sandbox = await openExchange(
      { ...services, mail },
      { PORT: 0, RATE_LIMITS: "off" },
      shutdown,
    );

    if (isNew) await openForBusiness(sandbox);
    if (needsOperators) await addOperators(sandbox);
    if (needsHistory)
      await addLoginsAndHistory(
        sandbox,
        isNew ? (startMs ?? Date.now()) : clock.now(),
        shutdown,
      );
    await catchUpWithMail(sandbox);
  } finally {
    await shutdown.run();
  }

  if (isNew) clock.advanceTo(startMs ?? Date.now());
  memory.save({ isHalfMade: false });
}
