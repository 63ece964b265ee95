// Passwords as generators make them, pasted into each URL and tried against a real server that asks for them.

import assert from "node:assert/strict";
import { once } from "node:events";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import nodemailer from "nodemailer";
import { SMTPServer } from "smtp-server";
import { freePort } from "../../../dev/support/free-port.js";
import { temporaryFolder } from "../../../dev/support/temporary-folder.js";
import { readConfig } from "../../config.js";
import { openDatabase } from "../../database/pool.js";
import { createLog } from "../../log.js";
import { createNats } from "../../messaging/index.js";
import { REQUIRED_CONFIG } from "../support/config.js";
import { testClusterUrl } from "../support/database.js";
import { supervise } from "../support/processes.js";
import { startPgBouncer } from "./pgbouncer.js";

const SIGNS = [..." !\"#$%&'()*+,-./:;<=>?@[\\]^_`{|}~é"];

// Leading digits are what a parser can take for a port.
const PASSWORDS = Object.fromEntries(
  [
    "7f3a9c",
    "q+Zx/0A==",
    "50%ab",
    "a b@c:d",
    ...SIGNS.flatMap((sign) => [`k7${sign}Qz`, `73${sign}Qz`]),
  ].map((password, at) => [`user${at}`, password]),
);

const log = createLog({ LOG_LEVEL: "silent" });

/** Pastes the password as it is and, if that is refused, does what the refusal says. */
function configWith(name, url, user, password) {
  const environment = {
    ...REQUIRED_CONFIG,
    NATS_URL: "nats://127.0.0.1",
    [name]: url.replace("//", () => `//${user}:${password}@`),
  };

  try {
    return readConfig(environment, "gateway");
  } catch ({ message }) {
    const [, sign, escape] =
      RegExp(`${name} has a "(.)" .* write it as (%..)$`).exec(message) ??
      assert.fail(message);

    assert.equal(message.includes(password), false);
    return configWith(name, url, user, password.replaceAll(sign, escape));
  }
}

async function assertEachConnects(name, url, connect) {
  await Promise.all(
    Object.entries(PASSWORDS).map(([user, password]) =>
      assert.doesNotReject(
        connect(configWith(name, url, user, password)),
        password,
      ),
    ),
  );

  await assert.rejects(connect(configWith(name, url, "user0", "wrong")));
}

test("DATABASE_URL", async (t) => {
  const url = await startPgBouncer(t, await testClusterUrl(), {
    mode: "session",
    passwords: PASSWORDS,
  });

  await assertEachConnects("DATABASE_URL", url, (config) => {
    const db = openDatabase(config, log);
    return db.query("SELECT 1").finally(db.close);
  });
});

test("NATS_URL", async (t) => {
  const listen = `127.0.0.1:${await freePort()}`;
  const settings = path.join(temporaryFolder("nats"), "settings.json");
  const users = Object.entries(PASSWORDS).map(([user, password]) => ({
    user,
    password,
  }));

  writeFileSync(
    settings,
    JSON.stringify({ listen, authorization: { users } }, null, 2),
  );
  await supervise(t, {
    program: "nats-server",
    options: ["--config", settings],
    startedLine: "Server is ready",
  });

  await assertEachConnects("NATS_URL", `nats://${listen}`, (config) => {
    const nats = createNats({ config, log });
    return nats.start("live").finally(nats.stop);
  });
});

test("SMTP_URL", async (t) => {
  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onAuth: ({ username, password }, session, done) =>
      done(null, { user: PASSWORDS[username] === password && username }),
  });
  const listener = smtp.listen(0, "127.0.0.1");
  await once(listener, "listening");
  t.after(() => smtp.close());

  await assertEachConnects(
    "SMTP_URL",
    `smtp://127.0.0.1:${listener.address().port}`,
    ({ SMTP_URL }) => nodemailer.createTransport({ url: SMTP_URL }).verify(),
  );
});
