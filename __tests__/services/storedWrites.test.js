import AsyncStorage from "@react-native-async-storage/async-storage";
import { DAY_MS, MINUTE_MS } from "@tare/rules";
import { act, cleanup } from "@testing-library/react-native";

import { USERS } from "../../dev/fake-server/fixtures/account";
import { useWrite } from "../../src/hooks";
import { api, endSession } from "../../src/services";
import { restoreApp } from "../../src/services/lifecycle";
import { expireSession } from "../../src/services/session/session";
import { readStored, writeStored } from "../../src/services/storage";
import { writes } from "../../src/services/writes/writes";
import { signedOut, store } from "../../src/store";
import { signIn, waitForCalls, withFakeServer } from "../support/fakeServer";
import { renderHookWithServices } from "../support/services";

const server = withFakeServer();

const BUY = { side: "buy", quantity: "2" };

const placeOrder = (body, options) => api.post("/orders", body, options);
const sentOrders = () => server.callsTo("POST /orders");

const openForm = (options) =>
  renderHookWithServices(() =>
    useWrite(placeOrder, { name: "order", ...options }),
  ).result;

async function loseReplyTo(body, options) {
  const form = openForm(options);

  server.loseReply("POST /orders");
  await act(() => form.current.submit(body));
  server.restore("POST /orders");
}

/** Only the disk and the keychain are left of a killed app. */
async function relaunch() {
  cleanup();
  writes.set("order", undefined);
  store.dispatch(signedOut());

  await restoreApp();
}

beforeEach(async () => {
  await writeStored("preferences", { onboardingSeen: true });
  await signIn();
});

test("a write that was being checked waits for Retry after a relaunch, and acts once", async () => {
  await loseReplyTo(BUY);
  await relaunch();

  const onSuccess = jest.fn();
  const form = openForm({ onSuccess });
  await act(() => form.current.submit(BUY));
  expect(form.current.isChecking).toBe(true);
  expect(sentOrders()).toHaveLength(1);

  await act(() => form.current.retry());
  const orders = await api.getAll("/orders");
  expect(orders).toHaveLength(1);
  expect(onSuccess.mock.calls).toEqual([[orders[0], BUY]]);
  expect(await readStored("writes")).toBeNull();
});

test("a write that was still on its way is being checked after a relaunch", async () => {
  const form = openForm();
  server.delay("POST /orders", MINUTE_MS);
  act(() => {
    form.current.submit(BUY);
  });
  await waitForCalls(server, "POST /orders", 1);
  await relaunch();

  expect(openForm().current).toMatchObject({
    isChecking: true,
    variables: BUY,
  });
});

test("a 2FA code is not kept, and a retry that is asked for one says that nothing happened", async () => {
  await loseReplyTo({ ...BUY, twoFactorCode: "recovery-code" });
  expect(await AsyncStorage.getItem("tare.writes")).not.toMatch(
    "recovery-code",
  );
  await relaunch();

  server.refuse("POST /orders", {
    code: "two_factor_required",
    reason: "Enter the code from your authenticator app.",
    field: "twoFactorCode",
  });
  const form = openForm();
  await act(() => form.current.retry());

  expect(sentOrders()[1].body).toEqual(BUY);
  expect(form.current).toMatchObject({
    canSubmit: true,
    error: { code: "neverArrived", field: undefined },
  });
});

test("a key that the server may have forgotten is never sent again", async () => {
  await loseReplyTo(BUY);
  await relaunch();
  const form = openForm();

  const tomorrowMs = Date.now() + DAY_MS;
  const clock = jest.spyOn(Date, "now").mockReturnValue(tomorrowMs);
  await act(() => form.current.retry());
  clock.mockRestore();

  expect(sentOrders()).toHaveLength(1);
  expect(form.current.error.code).toBe("tooOld");
});

test("a private write never reaches the disk", async () => {
  await loseReplyTo(BUY, { isPrivate: true });

  expect(await readStored("writes")).toBeNull();
});

test("signing out erases a kept write", async () => {
  await loseReplyTo(BUY);
  await act(endSession);

  expect(await readStored("writes")).toBeNull();
});

describe("after an expired session and a relaunch", () => {
  beforeEach(async () => {
    await loseReplyTo(BUY);
    await act(expireSession);
    await relaunch();
  });

  test("the same user finds the write", async () => {
    await signIn();

    expect(openForm().current.isChecking).toBe(true);
  });

  test("another user finds nothing, and it is erased", async () => {
    await signIn(USERS[1]);

    expect(openForm().current.isChecking).toBe(false);
    expect(await readStored("writes")).toBeNull();
  });
});
