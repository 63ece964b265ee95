import { MINUTE_MS } from "@tare/rules";
import { startApp } from "./app.js";
import { createClock } from "./clock.js";
import { startControl } from "./control/server.js";
import { startChainCustody, startSimulatedCustody } from "./custody.js";
import { requireOwnDatabase, startDatabase } from "./database.js";
import { openExchange } from "./exchange.js";
import { lockFolder } from "./folder-lock.js";
import { openStateFolder } from "./folder.js";
import { startMail } from "./mail.js";
import { openMarket } from "./market/index.js";
import { seed } from "./seed/index.js";
import { STORY_MS } from "./seed/logins.js";

async function startServices(
  { directory: dataDirectory, startMs = Date.now(), isLively, isOnChain },
  shutdown,
) {
  shutdown.add(await lockFolder(dataDirectory));
  const { directory, memory } = openStateFolder(dataDirectory, isOnChain);

  const services = {
    directory,
    memory,
    // A lively sandbox is born some days early, so that its test logins can live through a real past.
    clock: createClock(memory, isLively ? startMs - STORY_MS : startMs),
    database: shutdown.add(await startDatabase(directory)),
    mail: shutdown.add(await startMail(directory)),
  };
  await requireOwnDatabase(services);

  const startCustody = isOnChain ? startChainCustody : startSimulatedCustody;
  return { ...services, ...(await startCustody(services, shutdown)) };
}

function setClock(clock, startMs) {
  clock.advanceTo(startMs);

  if (clock.now() > startMs + MINUTE_MS) {
    console.error(
      `This folder's clock is past --now, and goes on from ${new Date(clock.now()).toISOString()}.`,
    );
  }
}

/** Starts every part, hands each to `shutdown`, and gives their addresses. */
export async function startSandbox(options, shutdown) {
  const { ports, startMs, isLively, withApp } = options;

  const services = await startServices(options, shutdown);
  await seed(services, options);
  if (startMs !== undefined) setClock(services.clock, startMs);

  const sandbox = await openExchange(
    services,
    { PORT: ports.api, ADMIN_PORT: ports.admin },
    shutdown,
  );

  const market = shutdown.add(await openMarket(sandbox, isLively));
  await market.start();
  await sandbox.exchange.context.jobs.runNow("solvency");

  const app = withApp ? await startApp(sandbox, ports, shutdown) : null;
  const control = shutdown.add(
    await startControl({ ...sandbox, market, app }, ports.control),
  );

  const { url, adminUrl } = sandbox.exchange;
  return { api: url, control: control.url, admin: adminUrl };
}
