import express from "express";
import { addressFor } from "./addresses.js";

const EVENTS_PER_PAGE = 100;

/** The four routes of a custody bridge. */
export function bridgeRoutes(vault, token) {
  const routes = express.Router();

  routes.use((request, response, next) => {
    if (request.headers.authorization === `Bearer ${token}`) next();
    else response.sendStatus(401);
  });
  routes.use(express.json());

  routes.put("/v1/addresses/:id", ({ params, body }, response) => {
    response.json(addressFor(params.id, body.network));
  });

  routes.put("/v1/withdrawals/:id", ({ params, body }, response) => {
    const { status, txHash } = vault.withdraw(params.id, body);
    response.json({ status, txHash });
  });

  routes.get("/v1/events", ({ query }, response) => {
    const start = Number(query.after ?? 0);
    if (start > vault.events.length) return response.sendStatus(404);

    const events = vault.events.slice(start, start + EVENTS_PER_PAGE);
    const hasMore = start + events.length < vault.events.length;
    response.json({ events, next: hasMore ? events.at(-1).id : null });
  });

  routes.get("/v1/balances", (request, response) => {
    response.json({
      balances: vault.totals(),
      cursor: vault.events.at(-1)?.id ?? null,
    });
  });

  return routes;
}
