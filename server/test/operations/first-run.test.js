import assert from "node:assert/strict";
import { test } from "node:test";
import { parseEnv } from "node:util";
import { startCustodian } from "../../../dev/custodian/index.js";
import { startMailCatcher } from "../../../dev/mail-catcher.js";
import {
  authenticatorCode,
  codeInMail,
} from "../../../dev/support/customer.js";
import { randomToken } from "../../secrets.js";
import { createApiClient } from "../support/api-client.js";
import {
  IDENTITY,
  OPERATOR_EMAIL,
  PASSWORD,
  TWO_FACTOR_STEP_MS,
  createTestDatabase,
  newEmail,
  waitFor,
} from "../support/index.js";
import { startServer } from "../support/processes.js";
import { assertHas, place } from "../support/trading.js";
import { codeUnder, readProjectFile, runShell } from "./manual.js";

const USDT_ON_TRON = { asset: "USDT", network: "tron" };
const OUTSIDE_ADDRESS = "TUoHaVjx7n5xz8LwPRDckgFrDWhMhuSuJM";

async function install(t) {
  const [database, mail, custodian] = await Promise.all([
    createTestDatabase(),
    startMailCatcher(),
    startCustodian(),
  ]);
  t.after(() => Promise.all([database.drop(), mail.stop(), custodian.stop()]));

  const env = {
    ...parseEnv(readProjectFile(".env.example")),
    DATABASE_URL: database.url,
    TOKEN_SECRET: randomToken(),
    ENCRYPTION_KEY: randomToken(),
    SMTP_URL: mail.url,
    MAIL_FROM: "exchange@example.com",
    OPERATOR_EMAIL,
    ...custodian.environment,
  };
  const server = await startServer(t, env);
  env.ADMIN_PORT = new URL(server.adminUrl).port;
  custodian.sendWebhooksTo(server.url);

  const setUp = codeUnder("operating.md", "First set-up");
  const printed = await runShell(`${setUp} env`, { env });
  const exported = parseEnv(printed.match(/^TARE_.*$/gm).join("\n"));
  const shell = (line) => runShell(line, { env: { ...env, ...exported } });

  return { server, mail, custodian, shell };
}

async function signUp({ server, mail }) {
  const clientOf = (token) =>
    createApiClient({ url: server.url, routes: [] }, token);
  const login = { email: newEmail(), password: PASSWORD };

  await clientOf().post("/auth/signup", { ...login, country: "PT" });
  const welcome = await waitFor(() => mail.messages(login.email)[0]);
  const { accessToken } = await clientOf().post("/auth/verify-email", {
    ...login,
    code: codeInMail(welcome),
  });

  const client = clientOf(accessToken);
  const [main] = (await client.get("/subaccounts")).items;
  return { ...client, ...login, subaccountId: main.id };
}

async function balancesOf(customer) {
  const { items } = await customer.get("/balances");

  return Object.fromEntries(items.map((each) => [each.asset, each.available]));
}

async function deposit({ custodian }, customer, amount, route) {
  const { address, memo } = await customer.post("/deposit-addresses", {
    subaccountId: customer.subaccountId,
    ...route,
  });

  custodian.deposit({ ...route, address, memo, amount, blocksToConfirm: 0 });
  await waitFor(
    async () => (await balancesOf(customer))[route.asset] === amount,
  );
}

test("the manual leads from an empty database to a first trade and withdrawal", async (t) => {
  const site = await install(t);
  const [seller, buyer] = await Promise.all([signUp(site), signUp(site)]);
  await deposit(site, seller, "2", { asset: "SOL", network: "solana" });
  await deposit(site, buyer, "500", USDT_ON_TRON);

  await place(seller, "sell", "2", "100");
  assertHas(await place(buyer, "buy", "2"), { status: "filled" });

  await seller.post("/kyc", IDENTITY);
  await site.shell(`tare admin kyc approve ${seller.email}`);

  const { secret } = await seller.post("/auth/2fa/setup", {
    password: PASSWORD,
  });
  const confirmation = await waitFor(() =>
    site.mail
      .messages(seller.email)
      .find(({ subject }) => subject.includes("authenticator")),
  );
  await seller.post("/auth/2fa/verify", {
    code: authenticatorCode(secret, Date.now()),
    emailCode: codeInMail(confirmation),
  });

  const { id } = await seller.post("/withdrawals", {
    subaccountId: seller.subaccountId,
    ...USDT_ON_TRON,
    address: OUTSIDE_ADDRESS,
    amount: "150",
    twoFactorCode: authenticatorCode(secret, Date.now() + TWO_FACTOR_STEP_MS),
  });
  await waitFor(
    async () => (await seller.get(`/withdrawals/${id}`)).status === "completed",
  );

  assert.deepEqual(await balancesOf(seller), { SOL: "0", USDT: "48.94" });
  assert.deepEqual(await balancesOf(buyer), { SOL: "2", USDT: "299.9" });
  assert.equal(await site.shell("tare audit"), "No problems found.\n");
  assert.equal(await site.server.stop("SIGTERM"), 0);
});
