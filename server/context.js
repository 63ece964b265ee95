// What every process of an exchange has, whatever its part.

import { createCheckedClock } from "./clock.js";
import { requireFitDatabase } from "./database/fitness.js";
import { identifyDatabase } from "./database/identity.js";
import { migrate } from "./database/migrate.js";
import { openDatabase } from "./database/pool.js";
import { requireCurrentTables } from "./database/version.js";
import { createPlaceTaker } from "./http/places.js";
import { createRateLimits } from "./http/rate-limits.js";
import { createVault } from "./keys/index.js";
import { createBus, createNats } from "./messaging/index.js";
import { createMetrics } from "./monitoring/index.js";
import { createAlerts, createMail } from "./outbox/index.js";

/**
 * Takes `{ config, log, jobs, clock?, role? }`, and in a server of several processes also `processName`, their
 * `channel` and, in a child, its `parent`, which counts for all of them.
 */
export function createBaseContext(given) {
  const { config, log, role, channel, parent } = given;
  const context = {
    ...given,
    metrics: createMetrics(),
    db: openDatabase(config, log),
    link: role ? createNats(given) : channel,
  };

  context.clock ??= createCheckedClock(context);
  context.vault = createVault(context);
  context.bus = createBus(context);
  context.mail = createMail(context);
  context.rateLimits = createRateLimits(context);
  context.takePlace = parent?.takePlace ?? createPlaceTaker();
  context.alertOperator = parent?.alertOperator ?? createAlerts(context);
  return context;
}

export async function openContext({
  db,
  log,
  clock,
  vault,
  link,
  bus,
  parent,
}) {
  if (!parent) await requireFitDatabase(db);
  await clock.start?.();
  await (parent ? requireCurrentTables(db) : migrate(db, log));
  await vault.open();
  await link?.start(await identifyDatabase(db));
  bus.start();
}

export async function closeContext({ db, link, mail }) {
  await link?.stop();
  mail.close();
  await db.close();
}
