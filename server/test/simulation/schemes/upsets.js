import { quoteHonestly } from "../actions/provider.js";
import { publishEverywhere } from "../actions/surroundings.js";
import { HEDGERS } from "../world.js";
import {
  endAllQuotes,
  pickStage,
  place,
  positionOf,
  prepare,
  quantityWorth,
  setPrice,
  wait,
} from "./moves.js";

/** The ways in which the exchange itself empties a book. Each is given the move that the price makes meanwhile. */
const UPSETS = [
  function halt(run, { symbol }, move) {
    run.send({ type: "haltMarket", symbol });
    run.nowMs += 6000;
    move();
    run.send({ type: "resumeMarket", symbol });
  },
  function reload(run, stage, move) {
    run.restart();
    move();
  },
  function staleIndex(run, stage, move) {
    run.nowMs += 31_000;
    run.demand({ type: "tick" });
    move();
  },
  function jump(run, stage, move) {
    run.nowMs += 4900;
    move();
  },
];

function openPosition(run, userId, stage, side) {
  prepare(run, userId, stage, 1000);
  place(run, userId, stage, { side, quantity: quantityWorth(run, stage, 900) });
}

function attachStop(run, userId, stage, triggerPrice) {
  const positionId = positionOf(run, userId, stage)?.id;

  if (positionId)
    run.send({
      type: "attachStop",
      userId,
      positionId,
      stop: { type: "stop", triggerPrice },
    });
}

/** A doomed position, a healthy one against it and a stop-loss meet an upset. The provider is back within seconds. */
export function* upset(run) {
  const { random } = run;
  const stage = pickStage(run);
  const [doomed, healthy, careful] = HEDGERS;
  const price = run.outsidePrices[stage.base];
  const quote = () => quoteHonestly(run, stage.symbol);

  publishEverywhere(run);
  quote();
  openPosition(run, doomed, stage, stage.loserSide);
  openPosition(run, healthy, stage, stage.winnerSide);
  openPosition(run, careful, { ...stage, leverage: 2 }, stage.loserSide);
  place(run, careful, stage, {
    side: stage.winnerSide,
    type: "stop",
    quantity: quantityWorth(run, stage, 800),
    triggerPrice: stage.beyond(price, 200),
    price: random.chance(0.3) ? stage.beyond(price, 3000) : undefined,
    reduceOnly: true,
  });
  yield;

  const bps = 10_000 / stage.leverage + random.integer(-30, 300);
  random.pick(UPSETS)(run, stage, () =>
    setPrice(run, stage, stage.beyond(price, bps)),
  );
  yield* wait(run, 4, quote);
}

/** A take-profit fires just as the quotes have lapsed, and they come back at a loss. */
export function* lapseAtTheTop(run) {
  const stage = { ...pickStage(run), leverage: 2 };
  const [owner] = HEDGERS;
  const price = run.outsidePrices[stage.base];

  publishEverywhere(run);
  quoteHonestly(run, stage.symbol);
  openPosition(run, owner, stage, stage.winnerSide);
  attachStop(run, owner, stage, stage.beyond(price, 700));
  endAllQuotes(run);
  setPrice(run, stage, stage.beyond(price, 800));
  yield* wait(run, 6);

  setPrice(run, stage, stage.beyond(price, -500));
  yield* wait(run, 2, () => quoteHonestly(run, stage.symbol));
}
