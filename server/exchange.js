import { createLocalBus } from "./bus.js";
import { migrate } from "./database/migrate.js";
import { openDatabase } from "./database/pool.js";
import { accountFeature } from "./features/account/index.js";
import { adminFeature, createOperators } from "./features/admin/index.js";
import { authFeature, createAccessTokens } from "./features/auth/index.js";
import { marketsFeature } from "./features/markets/index.js";
import { positionsFeature } from "./features/positions/index.js";
import { tradeFeature } from "./features/trade/index.js";
import { stakingFeature } from "./features/staking/index.js";
import { walletFeature } from "./features/wallet/index.js";
import { createCustody } from "./gateways/custody.js";
import { createMail } from "./gateways/mail.js";
import { createRateLimits } from "./http/rate-limits.js";
import { createHttpServer, drain, listen } from "./http/server.js";
import { createJobRunner } from "./jobs.js";
import { createLog } from "./log.js";
import { createMarketView } from "./market-data/view.js";
import { createNotices } from "./notices.js";
import { serveRealtime } from "./realtime/index.js";
import { createVault } from "./secrets.js";
import { createSequencer, sequencerJobs } from "./sequencer/index.js";

// Each takes the context and gives `{ routes, jobs?, channels? }`. Routes are matched in this order.
const FEATURES = [
  tradeFeature,
  marketsFeature,
  positionsFeature,
  authFeature,
  accountFeature,
  walletFeature,
  stakingFeature,
  adminFeature,
];

function createContext({ settings, clock, logDestination }) {
  const log = createLog(settings, logDestination);
  const context = {
    settings,
    clock,
    log,
    db: openDatabase(settings, log),
    bus: createLocalBus(),
    jobs: createJobRunner(log),
    vault: createVault(settings.ENCRYPTION_KEY),
    custody: createCustody(settings),
  };

  context.mail = createMail(context);
  context.rateLimits = createRateLimits(context);
  context.tokens = createAccessTokens(context);
  context.operators = createOperators(context);
  Object.assign(context, createNotices(context));
  context.engine = createSequencer(context);
  context.markets = createMarketView(context);
  return context;
}

/** `clock.now()` gives milliseconds and is the exchange's only source of time. */
export function createExchange({ settings, clock, logDestination }) {
  const context = createContext({ settings, clock, logDestination });
  const { db, engine, jobs, log, mail, markets, tokens } = context;

  const features = FEATURES.map((createFeature) => createFeature(context));
  const routes = features.flatMap((feature) => feature.routes);
  const server = createHttpServer(routes, context);
  const realtime = serveRealtime(server, context, features);

  // Mail goes last, so that a round of due work also sends what that work queued.
  [
    ...sequencerJobs(context),
    ...features.flatMap((feature) => feature.jobs ?? []),
    mail.job,
  ].forEach(jobs.add);

  const exchange = {
    context,
    routes,
    url: undefined,
    runDueWork: jobs.runAll,

    async start() {
      await migrate(db, log);
      await tokens.loadEnded();
      await engine.start();
      await markets.load();
      exchange.url = await listen(server, settings.HOST, settings.PORT);
      jobs.start();
      log.info({ url: exchange.url }, "Exchange started");
    },

    async stop() {
      await Promise.all([drain(server), realtime.stop()]);
      await jobs.stop();
      await engine.stop();
      mail.close();
      await db.close();
      log.info("Exchange stopped");
    },
  };
  return exchange;
}
