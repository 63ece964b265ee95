import AsyncStorage from "@react-native-async-storage/async-storage";
import { DAY_MS, MINUTE_MS } from "@tare/rules";
import { act, cleanup, waitFor } from "@testing-library/react-native";

import { USERS } from "../../dev/fake-server/fixtures/account";
import { useWrite } from "../../src/hooks";
import { api, endSession } from "../../src/services";
import { restoreApp } from "../../src/services/lifecycle";
import { expireSession } from "../../src/services/session/session";
import { readStored, writeStored } from "../../src/services/storage";
import { sessionExpired, store } from "../../src/store";
import {
  dropWritesFromMemory,
  signIn,
  waitForCalls,
  withFakeServer,
} from "../support/fakeServer";
import { renderHookWithServices } from "../support/services";

const server = withFakeServer();

const BUY = { side: "buy", quantity: "2" };

const placeOrder = (body, options) => api.post("/orders", body, options);
const sentOrders = () => server.callsTo("POST /orders");

const openForm = (options) =>
  renderHookWithServices(() =>
    useWrite(placeOrder, {
      name: "order",
      describe: ({ quantity }) => `Buy ${quantity} SOL`,
      ...options,
    }),
  ).result;

async function loseReplyTo(body, options) {
  const form = openForm(options);

  server.loseReply("POST /orders");
  server.loseRequest("POST /outcomes");
  await act(() => form.current.submit(body));
  server.restore("POST /orders");
}

async function expectOutcome(outcome) {
  server.restore("POST /outcomes");
  const form = openForm();

  await waitFor(() => expect(form.current).toMatchObject(outcome));
}

/** Only the disk and the keychain are left of a killed app. */
async function relaunch() {
  await cleanup();
  dropWritesFromMemory();
  store.dispatch(sessionExpired());

  await restoreApp();
}

beforeEach(async () => {
  await writeStored("preferences", { onboardingSeen: true });
  await signIn();
});

test("a write that was being checked still blocks its form after a relaunch", async () => {
  await loseReplyTo(BUY);
  await relaunch();

  const form = openForm();
  await act(() => form.current.submit(BUY));
  expect(form.current.isChecking).toBe(true);
  expect(sentOrders()).toHaveLength(1);
});

test("a write that was still on its way is asked about after a relaunch, and never sent again", async () => {
  const form = openForm();
  server.delay("POST /orders", MINUTE_MS);
  act(() => {
    form.current.submit(BUY);
  });
  await waitForCalls(server, "POST /orders", 1);
  await relaunch();

  await expectOutcome({ status: "applied", description: "Buy 2 SOL" });
  expect(sentOrders()).toHaveLength(1);
  expect(await readStored("writes")).toBeNull();
});

test("a write that release 1.0 left unsettled is named and settled", async () => {
  const write = {
    name: "order",
    variables: BUY,
    idempotencyKey: "never-arrived",
    startedAtMs: Date.now(),
  };
  await writeStored("writes", { userId: USERS[0].id, items: [write] });
  await relaunch();

  await expectOutcome({
    status: "missed",
    description: "Buy 2 SOL",
    canRetry: false,
    canSubmit: true,
  });
});

test("a 2FA code never reaches the disk", async () => {
  await loseReplyTo({ ...BUY, twoFactorCode: "recovery-code" });

  const stored = await AsyncStorage.getItem("tare.writes");
  expect(stored).toMatch(sentOrders()[0].idempotencyKey);
  expect(stored).not.toMatch("recovery-code");
});

test("a key that the server may have forgotten is not called missed", async () => {
  await loseReplyTo(BUY);
  const [write] = (await readStored("writes")).items;
  await writeStored("writes", {
    items: [{ ...write, startedAtMs: Date.now() - DAY_MS }],
  });
  await relaunch();

  await expectOutcome({ status: "forgotten" });
});

test("a private write never reaches the disk", async () => {
  await loseReplyTo(BUY, { isPrivate: true });

  expect(await readStored("writes")).toBeNull();
});

test("signing out erases what was sent but not its key, so its user is told on their return", async () => {
  await loseReplyTo(BUY);
  await act(endSession);
  expect(await AsyncStorage.getItem("tare.writes")).not.toMatch("SOL");

  await relaunch();
  await signIn();
  await expectOutcome({ status: "applied" });
});

test("a write waits for its own user through an expired session and another's visit", async () => {
  await loseReplyTo(BUY);
  await act(expireSession);
  await relaunch();

  await signIn(USERS[1]);
  expect(openForm().current.status).toBeUndefined();
  await act(endSession);
  await cleanup();

  await signIn();
  await expectOutcome({ status: "applied" });
});
