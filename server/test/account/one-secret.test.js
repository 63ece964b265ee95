// Someone who holds one of a verified user's secrets tries every way to the money that the API has.

import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, MINUTE_MS } from "@tare/rules";
import { authenticatorCode } from "../../../dev/support/customer.js";
import { mailedCode, newEmail, outcomeOf, PASSWORD } from "../support/index.js";
import {
  balanceOf,
  createWithdrawer,
  deposit,
  openExchange,
  withdrawalOf,
} from "../wallet/support.js";

const GUESS = "000000";
const NEW_PASSWORD = "intruder's own 1";

const exchange = await openExchange();

const createOwner = (twoFactor) =>
  createWithdrawer(exchange, { USDT: "1000" }, { twoFactor });
const codeOf = (secret) => authenticatorCode(secret, exchange.clock.now());

const withdrawal = (owner, twoFactorCode = GUESS) => [
  "POST",
  "/withdrawals",
  withdrawalOf(owner, "500", { twoFactorCode }),
];
const newKey = ({ subaccountId }) => [
  "POST",
  "/api-keys",
  { subaccountId, name: "Mine", scopes: ["trade"] },
];

async function assertOutcomes(client, attempts) {
  for (const [expected, method, path, body] of attempts) {
    const outcome = await outcomeOf(client.request(method, path, body));
    assert.deepEqual({ path, outcome }, { path, outcome: expected });
  }
}

async function assertNothingLeft(owner) {
  const { count } = await exchange.db.row(
    "SELECT count(*) FROM withdrawals WHERE user_id = $1",
    [owner.id],
  );
  assert.equal(count, 0);
}

async function signIn({ email }, form) {
  const { accessToken } = await exchange.api.post("/auth/login", {
    email,
    password: PASSWORD,
    ...form,
  });
  return exchange.client(accessToken);
}

for (const twoFactor of [false, true]) {
  test(`a session alone cannot withdraw from an account ${twoFactor ? "with" : "without"} 2FA`, async () => {
    const owner = await createOwner(twoFactor);
    const guessed = { password: "a guess", twoFactorCode: GUESS };
    const [noCode, noSetUp, noVerify] = twoFactor
      ? [
          "422 two_factor_invalid",
          "422 two_factor_already_on",
          "422 two_factor_already_on",
        ]
      : [
          "422 two_factor_required",
          "422 password_wrong",
          "422 two_factor_not_started",
        ];

    await assertOutcomes(owner, [
      [noCode, ...withdrawal(owner)],
      ["400 invalid_request", "POST", "/auth/2fa/setup"],
      [noSetUp, "POST", "/auth/2fa/setup", guessed],
      [noVerify, "POST", "/auth/2fa/verify", { code: GUESS, emailCode: GUESS }],
      [noCode, "POST", "/auth/2fa/recovery-codes", guessed],
      ["422 two_factor_required", ...newKey(owner)],
      [
        "422 code_invalid",
        "POST",
        "/auth/email/change",
        { newEmail: newEmail(), code: GUESS },
      ],
    ]);

    exchange.clock.advance(DAY_MS);
    await assertOutcomes(owner, [
      ["422 password_wrong", "POST", "/auth/2fa/disable", guessed],
      [
        "422 password_wrong",
        "POST",
        "/auth/email/request",
        { ...guessed, newEmail: newEmail() },
      ],
      [
        "422 password_wrong",
        "PUT",
        "/me/anti-phishing-phrase",
        { ...guessed, phrase: "Trust me" },
      ],
      [
        "422 password_wrong",
        "POST",
        "/auth/password/change",
        { currentPassword: "a guess", newPassword: NEW_PASSWORD },
      ],
    ]);
    await assertNothingLeft(owner);
  });
}

test("a session that goes on guessing 2FA codes is left five a day, and the owner hears of each lock", async () => {
  const owner = await createOwner(true);

  async function guessUntilLocked() {
    let refusal;
    for (let guess = 0; guess < 5; guess += 1)
      ({ body: refusal } = await owner.request(...withdrawal(owner)));

    const lockMs = Date.parse(refusal.retryAt) - exchange.clock.now();
    exchange.clock.advance(lockMs - 1);
    await assertOutcomes(owner, [
      ["423 two_factor_locked", ...withdrawal(owner, owner.currentCode())],
    ]);
    exchange.clock.advance(1);
    return lockMs / MINUTE_MS;
  }

  for (const minutes of [15, 15, 15, 1440, 1440])
    assert.equal(await guessUntilLocked(), minutes);

  const mails = await exchange.mailTo(owner.email);
  assert.deepEqual(
    mails.slice(0, 5).map(({ subject }) => subject),
    Array(5).fill("Too many wrong 2FA codes were entered"),
  );
  const [event] = (await owner.get("/security-log")).items;
  assert.deepEqual(
    [event.kind, event.address],
    ["two_factor_locked", "127.0.0.1"],
  );

  await assertOutcomes(owner, [
    ["200", ...withdrawal(owner, owner.currentCode())],
  ]);
  await deposit(exchange, owner, { USDT: "1000" });
  assert.equal(await guessUntilLocked(), 15);
});

test("a session cannot read a mailed code, or finish a 2FA set-up that its owner began", async () => {
  const owner = await createOwner(false);
  await exchange.api.post("/auth/password/forgot", { email: owner.email });
  const resetCode = await mailedCode(exchange, owner.email);
  const { secret } = await owner.post("/auth/2fa/setup", {
    password: PASSWORD,
  });
  const setUpCode = await mailedCode(exchange, owner.email);

  for (const path of ["/me", "/notices", "/security-log"])
    assert.doesNotMatch(
      JSON.stringify(await owner.get(path)),
      new RegExp(`\\b(${resetCode}|${setUpCode}|${secret})\\b`),
    );

  await assertOutcomes(owner, [
    [
      "422 code_invalid",
      "POST",
      "/auth/2fa/verify",
      { code: codeOf(secret), emailCode: resetCode },
    ],
    ["422 two_factor_required", ...withdrawal(owner, codeOf(secret))],
  ]);
});

test("the password alone can neither add an authenticator nor replace the mailbox that would allow one", async () => {
  const owner = await createOwner(false);
  const intruder = await signIn(owner);
  const { secret } = await intruder.post("/auth/2fa/setup", {
    password: PASSWORD,
  });

  const wanted = { newEmail: newEmail() };
  await intruder.post("/auth/email/request", { ...wanted, password: PASSWORD });
  const code = await mailedCode(exchange, wanted.newEmail);

  await assertOutcomes(intruder, [
    [
      "400 invalid_request",
      "POST",
      "/auth/2fa/verify",
      { code: codeOf(secret) },
    ],
    [
      "422 code_invalid",
      "POST",
      "/auth/2fa/verify",
      { code: codeOf(secret), emailCode: code },
    ],
    ["422 code_invalid", "POST", "/auth/email/change", { ...wanted, code }],
    [
      "422 code_invalid",
      "POST",
      "/auth/email/change",
      {
        ...wanted,
        code,
        currentEmailCode: code,
        twoFactorCode: codeOf(secret),
      },
    ],
    ["422 two_factor_required", ...newKey(owner)],
    [
      "200",
      "POST",
      "/auth/password/change",
      { currentPassword: PASSWORD, newPassword: NEW_PASSWORD },
    ],
  ]);

  exchange.clock.advance(2 * DAY_MS);
  await assertOutcomes(await signIn(owner, { password: NEW_PASSWORD }), [
    ["422 two_factor_required", ...withdrawal(owner, codeOf(secret))],
  ]);
  await assertNothingLeft(owner);
});

test("the secret that the password bought is not the one that the owner then confirms", async () => {
  const owner = await createOwner(false);
  const intruder = await signIn(owner);
  const begin = (client) =>
    client.post("/auth/2fa/setup", { password: PASSWORD });

  const stolen = await begin(intruder);
  const own = await begin(owner);
  await owner.post("/auth/2fa/verify", {
    code: codeOf(own.secret),
    emailCode: await mailedCode(exchange, owner.email),
  });

  await assertOutcomes(intruder, [
    ["422 two_factor_invalid", ...withdrawal(owner, codeOf(stolen.secret))],
  ]);
});

test("the password alone cannot get past 2FA, even saved on the owner's own phone", async () => {
  const owner = await createOwner(true);
  const { email, deviceToken } = owner;
  await assertOutcomes(exchange.api, [
    [
      "422 two_factor_required",
      "POST",
      "/auth/login",
      { email, password: PASSWORD },
    ],
  ]);

  const intruder = await signIn(owner, { deviceToken });
  const wanted = { newEmail: newEmail() };
  await intruder.post("/auth/email/request", { ...wanted, password: PASSWORD });
  const code = await mailedCode(exchange, wanted.newEmail);

  const attempts = [
    withdrawal(owner, ""),
    newKey(owner),
    ["POST", "/auth/2fa/disable", { password: PASSWORD }],
    ["POST", "/auth/2fa/recovery-codes"],
    ["POST", "/auth/email/change", { ...wanted, code, currentEmailCode: code }],
    [
      "POST",
      "/auth/password/change",
      { currentPassword: PASSWORD, newPassword: NEW_PASSWORD },
    ],
    ["PUT", "/me/anti-phishing-phrase", { password: PASSWORD, phrase: null }],
  ];
  await assertOutcomes(
    intruder,
    attempts.map((attempt) => ["422 two_factor_required", ...attempt]),
  );
  await assertNothingLeft(owner);
});

test("an API key reaches no route of the account, and cannot withdraw even with a right 2FA code", async () => {
  const owner = await createOwner(true);
  const key = await exchange.createApiKey(owner, { grant: ["quote", "index"] });
  const ofTheAccount = exchange.routes.filter(
    ({ access }) => access === "session",
  );

  await assertOutcomes(key, [
    ["403 forbidden", ...withdrawal(owner, owner.currentCode())],
    ...ofTheAccount.map(({ method, path }) => [
      "403 forbidden",
      method,
      path.replace(/\{\w+\}/g, "1"),
    ]),
  ]);
  await assertOutcomes(exchange.api, [
    ["401 unauthorized", "POST", "/auth/refresh", { refreshToken: key.secret }],
  ]);
  assert.deepEqual(await balanceOf(owner, "USDT"), ["1000", "0"]);

  await assertOutcomes(owner, [
    ["200", ...withdrawal(owner, owner.currentCode())],
  ]);
});
