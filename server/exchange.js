import { migrate } from "./database/migrate.js";
import { openDatabase } from "./database/pool.js";
import { accountFeature } from "./features/account/index.js";
import { adminFeature, createOperators } from "./features/admin/index.js";
import { authFeature } from "./features/auth/index.js";
import { inboxFeature } from "./features/inbox/index.js";
import { marketsFeature } from "./features/markets/index.js";
import { positionsFeature } from "./features/positions/index.js";
import { serviceFeature } from "./features/service/index.js";
import { tradeFeature } from "./features/trade/index.js";
import { stakingFeature } from "./features/staking/index.js";
import { walletFeature } from "./features/wallet/index.js";
import { createCustody } from "./outside/custody.js";
import { createRateLimits } from "./http/rate-limits.js";
import { createHttpServer, drain, listen } from "./http/server.js";
import { createJobRunner } from "./jobs.js";
import { createLog } from "./log.js";
import { createMarketView } from "./market-data/view.js";
import {
  createBus,
  createNats,
  createRemoteEngine,
  createSharedEngine,
} from "./messaging/index.js";
import { createMetrics, createMonitor } from "./monitoring/index.js";
import {
  createAlerts,
  createMail,
  createNotices,
  createNotifyUser,
  noticeJobs,
} from "./outbox/index.js";
import { serveRealtime } from "./realtime/index.js";
import { createVault } from "./secrets.js";
import { createSequencer, sequencerJobs } from "./sequencer/index.js";
import { createAccessTokens } from "./users/index.js";

// Each takes the context and gives `{ routes, jobs?, channels? }`. Routes are matched in this order.
const FEATURES = [
  tradeFeature,
  marketsFeature,
  positionsFeature,
  authFeature,
  accountFeature,
  walletFeature,
  stakingFeature,
  serviceFeature,
  inboxFeature,
  adminFeature,
];

const ENGINE_BY_ROLE = {
  gateway: createRemoteEngine,
  engine: createSharedEngine,
};

function createContext({ config, clock, role, logDestination }) {
  const log = createLog(config, logDestination);
  const context = {
    config,
    clock,
    role,
    log,
    metrics: createMetrics(),
    db: openDatabase(config, log),
    nats: role && createNats({ config, log }),
    jobs: createJobRunner(log, () => context.engine.isActive()),
    vault: createVault(config.ENCRYPTION_KEY),
    custody: createCustody(config),
  };

  context.bus = createBus(context);
  context.mail = createMail(context);
  context.rateLimits = createRateLimits(context);
  context.tokens = createAccessTokens(context);
  context.operators = createOperators(context);
  context.notices = createNotices(context);
  context.notifyUser = createNotifyUser(context);
  context.alertOperator = createAlerts(context);
  context.engine = (ENGINE_BY_ROLE[role] ?? createSequencer)(context);
  context.markets = createMarketView(context);
  return context;
}

/**
 * Takes `{ config, clock, role?, logDestination? }`. `clock.now()` gives milliseconds and is the exchange's only
 * source of time. Without a role, this process is the whole exchange.
 */
export function createExchange(options) {
  const context = createContext(options);
  const { config, role, log, db, nats, bus } = context;
  const { engine, jobs, mail, markets, tokens } = context;
  let isRunning = false;

  const features = FEATURES.map((createFeature) => createFeature(context));
  const routes = features.flatMap((feature) => feature.routes);
  const server = createHttpServer(routes, context);
  const realtime = serveRealtime(server, context, features);
  const monitor = createMonitor(context, {
    isRunning: () => isRunning,
    countSockets: realtime.countSockets,
  });

  // Mail goes last, so that a round of due work also sends what that work queued.
  [
    ...sequencerJobs(context),
    ...features.flatMap((feature) => feature.jobs ?? []),
    ...noticeJobs(context),
    mail.job,
  ].forEach(jobs.add);

  const exchange = {
    context,
    routes,
    url: undefined,
    metricsUrl: undefined,
    runDueWork: jobs.runAll,

    async start() {
      // First, so that a long migration or load is not taken for a dead process.
      if (config.METRICS_PORT !== undefined)
        exchange.metricsUrl = await monitor.start();

      await migrate(db, log);
      await nats?.start();
      bus.start();
      await tokens.loadEnded();
      await engine.start();
      if (engine.isActive()) await markets.load();
      if (role !== "engine")
        exchange.url = await listen(server, config.HOST, config.PORT);
      jobs.start();
      isRunning = true;

      const { url, metricsUrl } = exchange;
      log.info({ role, url, metricsUrl }, "Exchange started");
    },

    async stop() {
      isRunning = false;
      await Promise.all([drain(server), realtime.stop()]);
      await jobs.stop();
      await engine.stop();
      await Promise.all([nats?.stop(), monitor.stop()]);
      mail.close();
      await db.close();
      log.info("Exchange stopped");
    },
  };
  return exchange;
}
