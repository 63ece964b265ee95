import express from "express";
import { addressFor } from "./addresses.js";

const EVENTS_PER_PAGE = 100;

/** The four routes of a custody bridge. */
export function bridgeRoutes(books, token) {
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
    const { status, txHash } = books.withdraw(params.id, body);
    response.json({ status, txHash });
  });

  routes.get("/v1/events", ({ query }, response) => {
    const start = Number(query.after ?? 0);
    if (start > books.events.length) return response.sendStatus(404);

    const events = books.events.slice(start, start + EVENTS_PER_PAGE);
    const hasMore = start + events.length < books.events.length;
    response.json({ events, next: hasMore ? events.at(-1).id : null });
  });

  routes.get("/v1/balances", (request, response) => {
    response.json({
      balances: books.totals(),
      cursor: books.events.at(-1)?.id ?? null,
    });
  });

  return routes;
}
