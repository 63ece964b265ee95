/** A stop waits for a trigger. A field that a type does not list is refused. */
export const ORDER_TYPES = {
  limit: { isStop: false, fields: { price: "needed" } },
  market: { isStop: false, fields: { worstPrice: "optional" } },
  stop: {
    isStop: true,
    fields: {
      triggerPrice: "needed",
      triggerDirection: "optional",
      price: "optional",
    },
  },
  trailing_stop: {
    isStop: true,
    fields: { trailDelta: "needed", triggerDirection: "optional" },
  },
};

/** Whether an order with a price `rests` in the book, and whether it `takes` from it on arrival. */
export const TIMES_IN_FORCE = {
  gtc: { rests: true, takes: true },
  ioc: { rests: false, takes: true },
  fok: { rests: false, takes: true },
  post_only: { rests: true, takes: false },
};

const OPEN_ORDER_STATUSES = ["new", "triggered", "partially_filled"];

export const ORDER_STATUSES = [
  ...OPEN_ORDER_STATUSES,
  "filled",
  "cancelled",
  "rejected",
];

/** Of orders that the exchange places, not their owner. */
export const FORCED_ORIGINS = ["liquidation", "deleverage", "settlement"];

export const TRIGGER_DIRECTIONS = ["rising", "falling"];

export const isStopType = (type) => ORDER_TYPES[type]?.isStop === true;

export const isOpenOrder = ({ status }) => OPEN_ORDER_STATUSES.includes(status);

/** Whether the record of an order says that it is in the book. */
export const isRestingOrder = (order) =>
  isOpenOrder(order) &&
  order.price !== null &&
  !order.stage &&
  (!isStopType(order.type) || order.triggeredAt !== null);
