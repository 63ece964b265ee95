// A wallet form is left open while something changes elsewhere.

import { act, screen } from "@testing-library/react-native";
import { DAY_MS, SECOND_MS } from "@tare/rules";

import { USERS } from "../../dev/fake-server/fixtures/account";
import { FIXED_ANSWERS } from "../../dev/fake-server/fixtures/index";
import { ROUTES } from "../../src/routes";
import { syncServerTime } from "../../src/services/api/serverTime";
import { waitForCalls, withFakeServer } from "../support/fakeServer";
import { changeAnswer, open } from "./steps";

const USER = USERS.find((user) => user.twoFactorEnabled);
const [USDT] = FIXED_ANSWERS["GET /assets"].items;
const STAKE = FIXED_ANSWERS["GET /stake"];

let me;
const server = withFakeServer({ "GET /me": () => me });

async function openWithdraw(changes) {
  me = { ...USER, ...changes };
  await open(ROUTES.WITHDRAW, USER);
  await waitForCalls(server, "subscribe account", 1);
}

const findForm = () => screen.findByRole("button", { name: "Asset, USDT" });

/** Gives a function that runs what the app repeats every `everyMs`, without the wait. */
function watchIntervals() {
  const { mock } = jest.spyOn(globalThis, "setInterval");

  return (everyMs) =>
    act(async () => {
      for (const [run, ms] of [...mock.calls]) if (ms === everyMs) run();
    });
}

afterEach(() => setInterval.mockRestore?.());

test("the form appears once the identity is approved", async () => {
  await openWithdraw({ kycStatus: "pending" });
  await screen.findByText("We’re reviewing your documents");

  me = USER;
  server.emit("account", {
    notices: server.addNotices({
      kind: "identity_approved",
      topic: "security",
    }),
  });

  expect(await findForm()).toBeOnTheScreen();
});

test("a frozen account is told so before any form, until the freeze is lifted", async () => {
  await openWithdraw({ frozen: true });
  await screen.findByText("Your account is frozen");
  expect(screen.queryByRole("button", { name: "Asset, USDT" })).toBeNull();

  // The end of a freeze brings no notice, only the trader's record.
  me = USER;
  server.emit("account", { stake: STAKE });

  expect(await findForm()).toBeOnTheScreen();
});

test("a pause ends by itself", async () => {
  const runIntervals = watchIntervals();
  changeAnswer("GET /assets", {
    items: [{ ...USDT, withdrawalsPaused: true }],
  });
  await openWithdraw();
  await screen.findByText("USDT withdrawals are paused");

  changeAnswer("GET /assets", { items: [USDT] });
  await runIntervals(10 * SECOND_MS);

  await screen.findAllByText(/Tron/);
  expect(screen.queryByText("USDT withdrawals are paused")).toBeNull();
});

test("a free withdrawal is back at 00:00 UTC", async () => {
  const runIntervals = watchIntervals();
  changeAnswer("GET /stake", { tier: 1, freeWithdrawalsLeft: 0 });
  await openWithdraw();
  await findForm();
  expect(screen.queryByText(/^Free (today|\()/)).toBeNull();

  changeAnswer("GET /stake", { freeWithdrawalsLeft: 1 });
  server.moveClock(DAY_MS);
  await syncServerTime();
  await runIntervals(5 * SECOND_MS);

  expect(await screen.findAllByText(/^Free (today|\()/)).not.toEqual([]);
});

test("a blocked country is told before any form, with the way to support", async () => {
  await openWithdraw({ countryBlocked: true });

  await screen.findByText("Not available in your country");
  expect(screen.getByRole("button", { name: "Get help" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Asset, USDT" })).toBeNull();
});

test.each([
  [ROUTES.CONVERT, "Review conversion"],
  [ROUTES.TRANSFER, "Confirm transfer"],
  [ROUTES.STAKING, "Unstake"],
])("%s offers nothing while the country is blocked", async (route, name) => {
  me = { ...USER, countryBlocked: true };
  await open(route, USER);
  await waitForCalls(server, "subscribe account", 1);
  await screen.findByText("Not available in your country");
  expect(screen.queryByRole("button", { name })).toBeNull();

  me = USER;
  server.emit("account", { stake: STAKE });

  expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
});

test("Deposit shows no form until a needed identity is verified", async () => {
  me = { ...USER, kycStatus: "none", identityNeededFor: ["deposits"] };
  await open(ROUTES.DEPOSIT, USER);
  await waitForCalls(server, "subscribe account", 1);
  await screen.findByText("Verify your identity first");
  expect(screen.queryByRole("button", { name: "Asset, USDT" })).toBeNull();

  me = USER;
  server.emit("account", { stake: STAKE });

  expect(await findForm()).toBeOnTheScreen();
});
