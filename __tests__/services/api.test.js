import { DAY_MS, MINUTE_MS } from "@tare/rules";
import { waitFor } from "@testing-library/react-native";

import { phone } from "../../dev/app/phone";
import { USERS } from "../../dev/fake-server/fixtures/account";
import { EXCHANGE } from "../../dev/fake-server/fixtures/exchange";
import { startBadLink } from "../../dev/support/bad-link";
import * as config from "../../src/services/config";
import { api, endSession, syncServerTime } from "../../src/services";
import { renewedAccessToken } from "../../src/services/session/accessToken";
import {
  keepSigningOut,
  restoreSignOuts,
} from "../../src/services/session/signOuts";
import { getTokens } from "../../src/services/session/tokens";
import { store } from "../../src/store";
import { signIn, waitForCalls, withFakeServer } from "../support/fakeServer";
import { until, withFakeTime } from "../support/fakeTime";

const server = withFakeServer();
const sessionStatus = () => store.getState().session.status;

beforeEach(async () => {
  await syncServerTime();
  await signIn();
});

test("a refusal carries its status, code, reason and field", async () => {
  const refusal = {
    status: 422,
    code: "insufficient_funds",
    reason: "You have 5 USDT.",
    field: "quantity",
  };
  server.refuse("POST /orders", refusal);

  await expect(api.post("/orders", {})).rejects.toMatchObject({
    ...refusal,
    outcomeUnknown: false,
  });
});

test("an error that is not the exchange's own leaves the outcome unknown", async () => {
  server.refuse("POST /orders", { status: 408, message: "Proxy timed out" });

  await expect(api.post("/orders", {})).rejects.toMatchObject({
    code: "unreachable",
    outcomeUnknown: true,
  });
});

test("a proxy's 413 is a refusal that names the size", async () => {
  server.refuse("POST /kyc", { status: 413, message: "Entity too large" });

  await expect(api.post("/kyc", {})).rejects.toMatchObject({
    reason: expect.stringMatching("too large to send"),
    outcomeUnknown: false,
  });
});

test(
  "a call gives up after 15 s, with its outcome unknown",
  withFakeTime(async () => {
    server.delay("POST /orders", MINUTE_MS);
    const sentAtMs = Date.now();
    const failure = api.post("/orders", {}).catch((error) => error);

    await until(() => server.callsTo("POST /orders").length === 1);
    jest.advanceTimersToNextTimer();

    expect(await failure).toMatchObject({
      code: "timeout",
      outcomeUnknown: true,
    });
    expect(Date.now() - sentAtMs).toBe(15_000);
  }),
);

test(
  "a download goes on for as long as it moves",
  withFakeTime(async () => {
    const link = await startBadLink(server.url);
    jest.replaceProperty(config, "API_URL", link.url);
    link.delay(20);
    link.throttle(1_500);
    const sentAtMs = Date.now();

    const onReceive = () => jest.advanceTimersByTime(14_000);
    const exchange = await api.get("/exchange", {}, { onReceive });
    await link.stop();

    expect(exchange).toEqual(EXCHANGE);
    expect(Date.now() - sentAtMs).toBeGreaterThan(15_000);
  }),
);

test("five parallel 401s share one refresh, and all succeed", async () => {
  server.revokeAccessTokens();

  const answers = await Promise.all([1, 2, 3, 4, 5].map(() => api.get("/me")));

  expect(answers).toEqual(Array(5).fill(USERS[0]));
  expect(server.callsTo("POST /auth/refresh")).toHaveLength(1);
});

test("expiry is judged by the server's clock, days away from the phone's", async () => {
  server.moveClock(-3 * DAY_MS);
  await syncServerTime();
  await signIn();

  await api.get("/me");
  expect(server.callsTo("POST /auth/refresh")).toHaveLength(0);

  server.moveClock(15 * MINUTE_MS);
  await syncServerTime();

  await api.get("/me");
  expect(server.callsTo("POST /auth/refresh")).toHaveLength(1);
  expect(server.callsTo("GET /me")).toHaveLength(2);
});

test.each([429, 503])("a %i on refresh keeps the session", async (status) => {
  server.revokeAccessTokens();
  server.refuse("POST /auth/refresh", {
    status,
    code: "busy",
    reason: "Wait.",
  });

  await expect(api.get("/me")).rejects.toMatchObject({ status });
  expect(sessionStatus()).toBe("signedIn");

  server.restore("POST /auth/refresh");
  expect(await api.get("/me")).toEqual(USERS[0]);
});

test("a refused refresh ends the session and erases its tokens", async () => {
  server.endSessions();

  await expect(api.get("/me")).rejects.toMatchObject({
    code: "session_expired",
  });

  expect(sessionStatus()).toBe("expired");
  expect(Object.keys(phone.keychain)).toEqual([
    "keychain:tare.device.trader@example.com",
  ]);
});

test("a refresh that lands after sign-out does not sign back in", async () => {
  const renewal = renewedAccessToken(getTokens().accessToken);
  await endSession();

  await expect(renewal).rejects.toMatchObject({ code: "session_expired" });
  expect(getTokens()).toBeUndefined();
  await waitForCalls(server, "POST /auth/logout", 1);
});

test("a sign-out that found no connection ends the session in a later run", async () => {
  server.loseRequest("POST /auth/logout");
  await endSession();
  await waitForCalls(server, "POST /auth/logout", 1);

  server.restore("POST /auth/logout");
  server.revokeAccessTokens();
  await restoreSignOuts();
  keepSigningOut()();

  await waitFor(() =>
    expect(phone.keychain).not.toHaveProperty(["keychain:tare.signOuts"]),
  );
  expect(server.callsTo("POST /auth/refresh")).toHaveLength(1);
  expect(server.callsTo("POST /auth/logout")).toHaveLength(3);
});

test("one user's request is never repeated with the next user's token", async () => {
  const { accessToken } = getTokens();
  await signIn(USERS[1]);

  await expect(renewedAccessToken(accessToken)).rejects.toMatchObject({
    code: "session_expired",
  });
  expect(sessionStatus()).toBe("signedIn");
});
