import { createLocalBus } from "./bus.js";
import { migrate } from "./database/migrate.js";
import { openDatabase } from "./database/pool.js";
import { accountFeature } from "./features/account/index.js";
import { adminFeature, createOperators } from "./features/admin/index.js";
import { authFeature, createAccessTokens } from "./features/auth/index.js";
import { createMail } from "./gateways/mail.js";
import { createRateLimits } from "./http/rate-limits.js";
import { createHttpServer, drain, listen } from "./http/server.js";
import { createJobRunner } from "./jobs.js";
import { createLog } from "./log.js";
import { createNotices } from "./notices.js";
import { createVault } from "./secrets.js";

// Each takes the context and gives `{ routes, jobs? }`. Routes are matched in this order.
const FEATURES = [authFeature, accountFeature, adminFeature];

function createContext(settings, clock) {
  const log = createLog(settings);
  const context = {
    settings,
    clock,
    log,
    db: openDatabase(settings, log),
    bus: createLocalBus(),
    jobs: createJobRunner(log),
    vault: createVault(settings.ENCRYPTION_KEY),
  };

  context.mail = createMail(context);
  context.rateLimits = createRateLimits(context);
  context.tokens = createAccessTokens(context);
  context.operators = createOperators(context);
  return Object.assign(context, createNotices(context));
}

/** `clock.now()` gives milliseconds and is the exchange's only source of time. */
export function createExchange({ settings, clock }) {
  const context = createContext(settings, clock);
  const { db, jobs, log, mail, tokens } = context;

  const features = FEATURES.map((createFeature) => createFeature(context));
  const routes = features.flatMap((feature) => feature.routes);
  const server = createHttpServer(routes, context);

  // Mail goes last, so that a round of due work also sends what that work queued.
  [...features.flatMap((feature) => feature.jobs ?? []), mail.job].forEach(
    jobs.add,
  );

  const exchange = {
    context,
    routes,
    url: undefined,
    runDueWork: jobs.runAll,

    async start() {
      await migrate(db, log);
      await tokens.loadEnded();
      exchange.url = await listen(server, settings.HOST, settings.PORT);
      jobs.start();
      log.info({ url: exchange.url }, "Exchange started");
    },

    async stop() {
      await drain(server);
      await jobs.stop();
      await db.close();
      log.info("Exchange stopped");
    },
  };
  return exchange;
}
