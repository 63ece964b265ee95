import path from "node:path";
import { startCustodian } from "../custodian/index.js";
import { startMailCatcher } from "../mail-catcher.js";
import { startApp } from "./app.js";
import { createClock } from "./clock.js";
import { startControl } from "./control/server.js";
import { startDatabase } from "./database.js";
import { openExchange } from "./exchange.js";
import { lockFolder, openMemory, openStateFolder } from "./folder.js";
import { openMarket } from "./market/index.js";
import { seed } from "./seed/index.js";
import { STORY_MS } from "./seed/logins.js";

function startMail(directory) {
  const { saved, save } = openMemory(directory, "mail");
  const { messages = [] } = saved;

  return startMailCatcher({ messages, onMessage: () => save({ messages }) });
}

async function startServices(
  { directory: dataDirectory, startMs = Date.now(), isLively },
  shutdown,
) {
  shutdown.add(await lockFolder(dataDirectory));
  const { directory, memory } = openStateFolder(dataDirectory);

  return {
    directory,
    memory,
    // A lively sandbox is born some days early, so that its test logins can live through a real past.
    clock: createClock(memory, isLively ? startMs - STORY_MS : startMs),
    database: shutdown.add(await startDatabase(directory)),
    mail: shutdown.add(await startMail(directory)),
    custodian: shutdown.add(
      await startCustodian({ directory: path.join(directory, "custodian") }),
    ),
  };
}

/** Starts every part, hands each to `shutdown`, and gives the two addresses. */
export async function startSandbox(options, shutdown) {
  const { ports, startMs, isLively, withApp } = options;

  const services = await startServices(options, shutdown);
  await seed(services, options);
  if (startMs !== undefined) services.clock.advanceTo(startMs);

  const sandbox = await openExchange(services, { PORT: ports.api }, shutdown);
  const market = shutdown.add(await openMarket(sandbox, isLively));
  await market.start();

  const app = withApp ? await startApp(sandbox, ports, shutdown) : null;
  const control = shutdown.add(
    await startControl({ ...sandbox, market, app }, ports.control),
  );

  return { api: sandbox.exchange.url, control: control.url };
}
