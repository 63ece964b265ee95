import assert from "node:assert/strict";
import { test } from "node:test";
import { authenticatorCode } from "../../../dev/support/customer.js";
import { openKeyring } from "../../keys/keyring.js";
import { SEALED_COLUMNS } from "../../keys/sealed-columns.js";
import { unseal } from "../../keys/sealing.js";
import { randomToken } from "../../secrets.js";
import { createTestDatabase, PHOTO, runTare } from "../support/index.js";
import { readFacts, restoreDump, serveKept } from "../upgrades/dumps.js";

const { secrets, users } = readFacts("format-1", "exchange");
const { email, password, twoFactorSecret, recoveryCodes } = users.staker;

async function countOpenedBy(key, db) {
  const values = [];
  for (const { table, column, owner } of SEALED_COLUMNS) {
    values.push(
      ...(await db.rows(
        `SELECT ${column} AS sealed, ${owner} AS owner FROM ${table} WHERE ${column} IS NOT NULL`,
      )),
    );
  }

  return values.filter(({ sealed, owner }) => unseal(key, sealed, owner))
    .length;
}

test("the secrets of an exchange from release 1.0", async (t) => {
  const database = await createTestDatabase();
  await restoreDump("format-1", "exchange", database.url);

  const exchange = await serveKept("format-1", database, { METRICS_PORT: "0" });
  const { api, environment } = exchange;
  t.after(() => exchange.stop());

  function restartWith(changes) {
    Object.assign(environment, changes);
    return exchange.restart();
  }

  async function assertRefused(ENCRYPTION_KEY) {
    const { exitCode, stderr } = await runTare(["serve"], {
      ...environment,
      ENCRYPTION_KEY,
    });

    assert.equal(exitCode, 1);
    assert.match(stderr, /^ENCRYPTION_KEY is not the key of this database/);
  }

  await t.test(
    "another ENCRYPTION_KEY is refused, also at the first start after the upgrade",
    async () => {
      await exchange.db.query("DELETE FROM keyring");

      await assertRefused(randomToken());
      await exchange.restart();
    },
  );

  await t.test(
    "a change of key walks each table by a key that is unique",
    async () => {
      for (const { table, key } of SEALED_COLUMNS) {
        const constraint = await exchange.db.row(
          "SELECT conname FROM pg_constraint WHERE conrelid = $1::regclass AND pg_get_constraintdef(oid) = ANY($2)",
          [table, [`PRIMARY KEY (${key})`, `UNIQUE (${key})`]],
        );
        assert.ok(constraint, table);
      }
    },
  );

  await t.test(
    "ENCRYPTION_KEY is changed in one start, after which the old one opens nothing",
    async () => {
      const [oldKey] = (await openKeyring(exchange.db, secrets)).cipherKeys;
      const change = {
        ENCRYPTION_KEY: randomToken(),
        PREVIOUS_ENCRYPTION_KEY: secrets.ENCRYPTION_KEY,
      };
      const [newKey] = (await openKeyring(exchange.db, change)).cipherKeys;
      const counts = () =>
        Promise.all(
          [oldKey, newKey].map((key) => countOpenedBy(key, exchange.db)),
        );

      const readDigests = async () =>
        (
          await exchange.db.rows("SELECT code_digest::text FROM recovery_codes")
        ).map(({ codeDigest }) => codeDigest);
      const oldDigests = await readDigests();

      const leftBehind = await fetch(`${exchange.metricsUrl}/ready`);
      assert.deepEqual((await leftBehind.json()).failing, ["encryptionKey"]);
      assert.deepEqual(await counts(), [10, 0]);

      await restartWith({ ENCRYPTION_KEY: change.ENCRYPTION_KEY });
      await exchange.context.jobs.runNow("reseal");
      assert.deepEqual(await counts(), [0, 10]);
      assert.deepEqual(
        (await readDigests()).map((digest) => oldDigests.includes(digest)),
        oldDigests.map(() => false),
      );
      await assertRefused(secrets.ENCRYPTION_KEY);
    },
  );

  await t.test(
    "after a second change, 2FA, recovery codes, identity photos and their search still work",
    async () => {
      await restartWith({
        ENCRYPTION_KEY: randomToken(),
        PREVIOUS_ENCRYPTION_KEY: environment.ENCRYPTION_KEY,
      });

      const signIn = (twoFactorCode) =>
        api.post("/auth/login", { email, password, twoFactorCode });
      const { accessToken } = await signIn(
        authenticatorCode(twoFactorSecret, exchange.clock.now()),
      );

      await exchange.context.jobs.runNow("reseal");
      const renewed = await exchange
        .client(accessToken)
        .post("/auth/2fa/recovery-codes", { twoFactorCode: recoveryCodes[0] });
      await signIn(renewed.recoveryCodes[0]);

      const { photos } = await exchange.operator.get(`/admin/kyc/${email}`);
      assert.equal(photos[0].base64, PHOTO);

      await exchange.context.jobs.runNow("mark-identities");
      const { samePerson, samePhoto } = await exchange.operator.get(
        `/admin/kyc/${email}`,
      );
      const { items } = await exchange.operator.get(
        "/admin/users?q=customer+test",
      );
      assert.deepEqual(
        [samePerson, samePhoto, items.some((found) => found.email === email)],
        [true, true, true],
      );
    },
  );

  await t.test(
    "sessions outlive a change of TOKEN_SECRET, if they renew while the old one is given",
    async () => {
      const { staker, trader } = users;
      await restartWith({
        TOKEN_SECRET: randomToken(),
        PREVIOUS_TOKEN_SECRET: secrets.TOKEN_SECRET,
      });

      await exchange.client(trader.accessToken).get("/me");
      const renewed = await api.post("/auth/refresh", {
        refreshToken: staker.refreshToken,
      });

      await restartWith({ PREVIOUS_TOKEN_SECRET: "" });
      await exchange.client(renewed.accessToken).get("/me");
      await api.post("/auth/refresh", { refreshToken: renewed.refreshToken });
      await exchange.client(trader.accessToken).refused.get("/me");
      await api.refused.post("/auth/refresh", {
        refreshToken: trader.refreshToken,
      });
    },
  );

  await t.test(
    "an exchange whose key is lost can go on, and 2FA stays shut until it is reset",
    async () => {
      const abandon = () =>
        runTare(["abandon-key", "--lose-secrets"], environment);
      assert.match((await abandon()).stderr, /none is lost/);

      Object.assign(environment, {
        ENCRYPTION_KEY: randomToken(),
        PREVIOUS_ENCRYPTION_KEY: "",
      });
      await abandon();
      await exchange.restart();

      await api.refused.post("/auth/login", { email, password });
      await exchange.approve(
        await exchange.operator.post(`/admin/users/${email}/reset-2fa`),
      );
      await api.post("/auth/login", { email, password });
    },
  );
});
