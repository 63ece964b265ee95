import assert from "node:assert/strict";
import { after, test } from "node:test";
import { DAY_MS, MINUTE_MS } from "@tare/rules";
import { authenticatorCode } from "../../../dev/support/customer.js";
import { audit } from "../../audit/index.js";
import { randomToken } from "../../secrets.js";
import {
  runTare,
  OPERATOR_EMAIL,
  PASSWORD,
  TWO_FACTOR_STEP_MS,
} from "../support/index.js";
import { startTrading } from "../support/trading.js";

const { exchange, ana } = await startTrading({ after });
const { api, clock, operator } = exchange;

const addToken = async (name, options) =>
  exchange.client(await exchange.context.operators.add(name, options));
const pay = (maker, amount) =>
  maker.post("/admin/house/transfers", {
    from: "lending",
    to: ana.subaccountId,
    asset: "SOL",
    amount,
  });
const solOfAna = async () =>
  Number(
    (await ana.get("/balances")).items.find(({ asset }) => asset === "SOL")
      .available,
  );
const statusOf = async ({ approval }) =>
  (await operator.get("/admin/approvals")).items.find(
    ({ id }) => id === approval.id,
  ).status;
const approvePath = ({ approval }) => `/admin/approvals/${approval.id}/approve`;

async function waitOut(durationMs = DAY_MS) {
  clock.advance(durationMs);
  await exchange.context.jobs.runNow("approvals");
}

const sessionOf = ({ headers, body }) => ({
  Cookie: headers.get("Set-Cookie").split(";")[0],
  "X-CSRF-Token": body.csrfToken,
});
const statusWith = async (headers, method = "GET", path = "/admin/settings") =>
  (await api.request(method, path, undefined, { headers })).status;

async function enrol(invitation) {
  const { secret } = await api.post("/admin/enrolment/start", { invitation });
  function nextCode() {
    clock.advance(TWO_FACTOR_STEP_MS);
    return authenticatorCode(secret, clock.now());
  }
  const answer = await api.request("POST", "/admin/enrolment/finish", {
    invitation,
    password: PASSWORD,
    code: nextCode(),
  });

  assert.match(answer.headers.get("Set-Cookie"), /HttpOnly; SameSite=Strict/);
  await api.refused.post("/admin/enrolment/start", { invitation });
  return { nextCode, session: sessionOf(answer) };
}

const addPerson = async (name) =>
  enrol(
    await exchange.context.operators.invite(name, {
      email: `${name}@example.com`,
    }),
  );

test("a route without roles is refused", () => {
  assert.throws(
    () =>
      exchange.context.operators.supervise([
        {
          method: "GET",
          path: "/admin/it",
          access: "operator",
        },
      ]),
    /must declare its roles/,
  );
});

test("a payment waits for another operator, and is made once, also if its end was not stored", async () => {
  const before = await solOfAna();
  const request = await pay(operator, "5");

  assert.equal((await operator.refused.post(approvePath(request))).status, 403);
  const helper = await addToken("helper", { roles: ["support"] });
  assert.equal((await helper.refused.post(approvePath(request))).status, 404);
  assert.equal(await solOfAna(), before);
  assert.ok(
    (await exchange.mailTo(OPERATOR_EMAIL)).some(({ text }) =>
      text.includes("Move 5 SOL from lending"),
    ),
  );

  assert.equal((await exchange.approve(request)).status, "done");
  await exchange.db.query("UPDATE approvals SET status = 'approved'");
  const countKeys = async () =>
    (await exchange.db.rows("SELECT id FROM idempotency_keys")).length;
  await ana.post("/subaccounts", { name: "Spare" }, { idempotencyKey: "old" });

  // The job may not end the request before the keys are pruned.
  await exchange.db.transaction(async (tx) => {
    await tx.query("SELECT FROM approvals FOR UPDATE");
    clock.advance(2 * DAY_MS);
    await exchange.context.jobs.runNow("prune-idempotency-keys");
  });
  assert.ok((await countKeys()) <= 1);

  await waitOut(0);
  assert.deepEqual(
    [await statusOf(request), await solOfAna()],
    ["done", before + 5],
  );
});

test("after 24 hours a request takes effect, unless it was called off or its maker's right has ended", async () => {
  const before = await solOfAna();
  const expiresAt = new Date(clock.now() + MINUTE_MS).toISOString();
  const requests = [
    await pay(operator, "1"),
    await pay(operator, "2"),
    await pay(await addToken("demoted", { roles: ["treasury"] }), "4"),
    await pay(await addToken("brief", { expiresAt }), "8"),
    await pay(operator, "999999999"),
  ];
  await operator.post(`/admin/approvals/${requests[1].approval.id}/reject`);
  await operator.post("/admin/operators/demoted/revoke", {
    roles: ["treasury"],
  });

  await waitOut(DAY_MS - 1);
  assert.equal(await solOfAna(), before);
  await waitOut(1);
  assert.equal(await solOfAna(), before + 1);
  assert.deepEqual(await Promise.all(requests.map(statusOf)), [
    "done",
    "withdrawn",
    "void",
    "void",
    "failed",
  ]);
});

test("nobody is their own second through a token or an invitation of theirs", async () => {
  const { token } = await operator.post("/admin/tokens", {
    name: "own",
    roles: ["owner"],
  });
  assert.equal(
    (await exchange.client(token).refused.get("/admin/me")).status,
    403,
  );
  await operator.post("/admin/operators", {
    name: "double",
    email: "double@example.com",
    roles: ["owner"],
  });
  await waitOut();

  const [mail] = await exchange.mailTo("double@example.com");
  assert.ok(mail.text.includes(`${exchange.adminUrl}/console/enrol#`));
  const { session } = await enrol(mail.text.match(/#(\S+)/)[1]);
  const path = approvePath(await pay(operator, "3"));

  for (const headers of [session, { Authorization: `Bearer ${token}` }])
    assert.deepEqual(
      [await statusWith(headers), await statusWith(headers, "POST", path)],
      [200, 403],
    );
});

test("a sign-in needs the password and an unused code, and its session serves only the console's origin", async () => {
  const { nextCode } = await addPerson("signer");
  const right = { name: "Signer", password: PASSWORD, code: nextCode() };

  assert.equal(
    (await api.refused.post("/admin/session", { ...right, password: "wrong" }))
      .code,
    "invalid_credentials",
  );
  await api.refused.post("/admin/session", { ...right, name: PASSWORD });
  const session = sessionOf(await api.request("POST", "/admin/session", right));
  assert.equal(
    (await api.refused.post("/admin/session", right)).code,
    "two_factor_invalid",
  );

  assert.equal(
    await statusWith({ ...session, Origin: exchange.adminUrl }),
    200,
  );
  assert.equal(await statusWith({ ...session, Origin: exchange.url }), 403);
  assert.equal(
    await statusWith({ ...session, "Sec-Fetch-Site": "same-site" }),
    403,
  );
  assert.equal(await statusWith({ Cookie: session.Cookie }), 401);

  await operator.delete("/admin/operators/signer");
  assert.equal(await statusWith(session), 401);

  const logged = JSON.stringify(
    await exchange.db.rows(
      "SELECT operator, action, input, outcome FROM operator_actions",
    ),
  );
  assert.deepEqual(
    [logged.includes("invalid_credentials"), logged.includes(PASSWORD)],
    [true, false],
  );
});

test("a session ends after 30 minutes of mere polling, and after 12 hours of use", async () => {
  const idle = (await addPerson("idle")).session;
  clock.advance(29 * MINUTE_MS);
  assert.equal(await statusWith(idle, "GET", "/admin/me"), 200);
  clock.advance(MINUTE_MS);
  assert.equal(await statusWith(idle), 401);

  const busy = (await addPerson("busy")).session;
  for (let minutes = 24; minutes <= 720; minutes += 24) {
    clock.advance(24 * MINUTE_MS);
    assert.equal(await statusWith(busy), minutes < 720 ? 200 : 401);
  }
});

test("a new password ends the other sessions, and wrong codes lock a sign-in until it is reset", async () => {
  const { nextCode, session } = await addPerson("changer");
  const password = "another horse 43";
  const signIn = (given) =>
    api.request("POST", "/admin/session", {
      name: "changer",
      password,
      code: nextCode(),
      ...given,
    });
  const other = sessionOf(await signIn({ password: PASSWORD }));

  await api.post(
    "/admin/me/password",
    { password: PASSWORD, newPassword: password, code: nextCode() },
    { headers: session, idempotencyKey: "change" },
  );
  assert.deepEqual(
    [await statusWith(session), await statusWith(other)],
    [200, 401],
  );
  assert.equal(
    (await signIn({ password: PASSWORD })).body.code,
    "invalid_credentials",
  );
  assert.equal((await signIn()).status, 200);

  for (let tries = 0; tries < 5; tries++) await signIn({ code: "000000" });
  assert.match((await signIn()).body.code, /locked|too_many/);
  assert.match(
    (await exchange.mailTo(OPERATOR_EMAIL))[0].subject,
    /password of changer/,
  );

  const { stdout } = await runTare(["operators", "reset", "changer"], {
    DATABASE_URL: exchange.environment.DATABASE_URL,
    ADMIN_URL: "https://admin.example.com/",
  });
  const [page, invitation] = stdout.trim().split("#");
  assert.equal(page, "https://admin.example.com/console/enrol");
  assert.equal(await statusWith(session), 401);
  assert.equal(await statusWith((await enrol(invitation)).session), 200);
});

test("an operator's 2FA outlives a change of ENCRYPTION_KEY", async () => {
  const { environment } = exchange;
  const { nextCode } = await addPerson("keeper");

  environment.PREVIOUS_ENCRYPTION_KEY = environment.ENCRYPTION_KEY;
  environment.ENCRYPTION_KEY = randomToken();
  await exchange.restart();
  await exchange.context.jobs.runNow("reseal");

  const { name } = await api.post("/admin/session", {
    name: "keeper",
    password: PASSWORD,
    code: nextCode(),
  });
  assert.equal(name, "keeper");
});

test("the day's mail has a command that proves the log unchanged", async () => {
  for (const waitMs of [0, DAY_MS]) {
    clock.advance(waitMs);
    await exchange.context.jobs.runNow("seal-log");
  }
  const { text } = (await exchange.mailTo(OPERATOR_EMAIL)).find(({ subject }) =>
    subject.includes("seal"),
  );
  const { stdout } = await runTare(
    text.match(/^tare (.+)/m)[1].split(" "),
    exchange.environment,
  );

  assert.equal(stdout, "No problems found.\n");
});

test("the log is filtered by customer and time, refuses changes, and shows its owner's tampering", async () => {
  const { db } = exchange;

  // A request that has fallen due would be logged whenever the job's timer fires.
  await exchange.context.jobs.runNow("approvals");
  clock.advance(1);
  await operator.get(`/admin/users/${ana.id}`);
  const { items } = await operator.get(
    `/admin/actions?user=${ana.email}&from=${new Date(clock.now()).toISOString()}`,
  );
  assert.deepEqual(
    items.map(({ action }) => action),
    [`GET /admin/users/${ana.id}`],
  );

  const change = "UPDATE operator_actions SET operator = 'other' WHERE id = 2";
  for (const sql of [
    change,
    "DELETE FROM operator_actions",
    "TRUNCATE operator_actions",
  ])
    await assert.rejects(db.query(sql), /cannot be changed/);

  const { seal } = await db.row(
    "SELECT id || ':' || encode(digest, 'hex') AS seal FROM operator_log_end",
  );
  assert.deepEqual((await audit(db, { seal })).problems, []);
  assert.equal((await audit(db, { seal: "1:00" })).ok, false);

  await db.query(
    `ALTER TABLE operator_actions DISABLE TRIGGER unchangeable; ${change}`,
  );
  assert.match(String((await audit(db)).problems), /^Entry 2 /);
});
