import { listOf, TIME } from "./fixtures/common.js";

const ALERT = {
  id: "1",
  symbol: "SPOT_SOL_USDT",
  price: "110",
  direction: "rising",
  createdAt: TIME,
};

/** Price alerts, of which there are none at first. `fireAlerts` ends them all, without a word on the socket. */
export function createPriceAlerts() {
  const alerts = new Map();
  let lastId = 0;

  function set({ body }) {
    lastId += 1;
    const alert = { ...ALERT, ...body, id: String(lastId) };

    alerts.set(alert.id, alert);
    return alert;
  }

  function remove({ params: { id } }) {
    const alert = alerts.get(id) ?? ALERT;

    alerts.delete(id);
    return alert;
  }

  return {
    routes: {
      "GET /alerts": () => listOf(...[...alerts.values()].reverse()),
      "POST /alerts": set,
      "DELETE /alerts/:id": remove,
    },
    switches: { fireAlerts: () => alerts.clear() },
  };
}
