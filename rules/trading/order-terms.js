import { Refusal } from "../refusal.js";
import { maxLeverage } from "./positions.js";

const TYPE_NAMES = {
  limit: "A limit order",
  market: "A market order",
  stop: "A stop",
  trailing_stop: "A trailing stop",
};

const FIELD_NAMES = {
  price: "price",
  triggerPrice: "trigger price",
  trailDelta: "trail",
};

export const isGiven = (value) => value !== undefined && value !== null;

function checkField(type, field, value, isNeeded) {
  if (isGiven(value) === isNeeded) return;

  const verb = isNeeded ? "needs a" : "takes no";
  throw new Refusal(
    "invalid_request",
    `${TYPE_NAMES[type]} ${verb} ${FIELD_NAMES[field]}.`,
    field,
  );
}

/** A stray field is refused, since whoever sent it believes that it protects them. */
export function checkOrderFields({
  type,
  price,
  triggerPrice,
  trailDelta,
  timeInForce,
}) {
  if (type !== "stop") checkField(type, "price", price, type === "limit");
  checkField(type, "triggerPrice", triggerPrice, type === "stop");
  checkField(type, "trailDelta", trailDelta, type === "trailing_stop");

  if (timeInForce === "post_only" && !isGiven(price)) {
    throw new Refusal(
      "invalid_request",
      "A post-only order needs a price.",
      "timeInForce",
    );
  }
}

/** The modes in which an instrument trades. */
export function modesOf(instrument) {
  if (instrument.type === "perp") return ["perp"];

  return instrument.maxLeverage > 1 ? ["spot", "margin"] : ["spot"];
}

function checkLeverage(leverage, most) {
  if (!Number.isInteger(leverage) || leverage < 1) {
    throw new Refusal(
      "invalid_request",
      "Leverage must be a whole number, 1 or more.",
      "leverage",
    );
  }
  if (leverage > most) {
    throw new Refusal(
      "leverage_too_high",
      `Leverage can be ${most}x at most here.`,
      "leverage",
    );
  }
}

/** `reduced` is the position that the order can only reduce, or null. That stays possible when its mode is withdrawn. */
export function checkOrderFitsInstrument(
  { mode, leverage },
  instrument,
  reduced,
) {
  if (instrument.status === "halted") {
    throw new Refusal("market_halted", "Trading in this market is paused.");
  }

  checkLeverage(leverage ?? 1, maxLeverage(mode, instrument));

  if (mode !== reduced?.mode && !modesOf(instrument).includes(mode)) {
    throw new Refusal(
      "invalid_mode",
      `This market does not trade in ${mode} mode.`,
      "mode",
    );
  }
}
