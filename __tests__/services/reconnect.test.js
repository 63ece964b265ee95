import { DAY_MS, MINUTE_MS } from "@tare/rules";
import { io } from "socket.io-client";

import {
  queryClient,
  queryKeys,
  serverNow,
  syncServerTime,
} from "../../src/services";
import { startServices } from "../../src/services/lifecycle";
import { NO_PUSH_SERVICE } from "../../src/services/notices/PushService";
import { renewEachDay } from "../../src/services/query/dayChange";
import { getTokens } from "../../src/services/session/tokens";
import { store } from "../../src/store";
import {
  setAppState,
  setNetwork,
  signIn,
  withFakeServer,
} from "../support/fakeServer";
import { until, withFakeTime } from "../support/fakeTime";

jest.mock("socket.io-client", () => ({
  io: jest.fn(jest.requireActual("socket.io-client").io),
}));

const server = withFakeServer();

const connection = () => store.getState().connection;
const newestSocket = () => io.mock.results.at(-1).value;
const nextEvent = (name) =>
  new Promise((resolve) => newestSocket().once(name, resolve));

const whileConnected = (test) =>
  withFakeTime(async () => {
    await signIn();
    const stopServices = startServices(NO_PUSH_SERVICE);

    try {
      await nextEvent("watchlist");
      await test();
    } finally {
      stopServices();
    }
  });

function secondsToNextAttempt() {
  const startMs = Date.now();
  const attempts = io.mock.calls.length;

  while (io.mock.calls.length === attempts && jest.getTimerCount() > 0) {
    jest.advanceTimersToNextTimer();
  }
  return (Date.now() - startMs) / 1000;
}

async function dropSocket() {
  server.closeSockets();
  await until(() => !connection().isLive);
}

test(
  "a dropped socket is tried again after 1, 2, 4 … 30 s, and after a success from 1 s less its jitter",
  whileConnected(async () => {
    const random = jest.spyOn(Math, "random").mockReturnValue(0);
    await dropSocket();

    const waits = [];
    while (waits.length < 8) {
      waits.push(secondsToNextAttempt());
      await nextEvent("connect_error");
    }
    expect(waits).toEqual([1, 2, 4, 8, 16, 30, 30, 30]);

    server.openSockets();
    secondsToNextAttempt();
    await nextEvent("watchlist");

    random.mockReturnValue(0.8);
    await dropSocket();
    random.mockRestore();
    expect(secondsToNextAttempt()).toBe(0.8);
  }),
);

test(
  "a handshake that a busy server refuses is tried again, with the same token",
  whileConnected(async () => {
    server.refuse("handshake", { status: 429, code: "rate_limited" });
    await dropSocket();
    server.openSockets();

    secondsToNextAttempt();
    await nextEvent("connect_error");
    server.restore("handshake");
    expect(secondsToNextAttempt()).toBeGreaterThan(1.4);

    await nextEvent("watchlist");
    expect(server.callsTo("POST /auth/refresh")).toEqual([]);
  }),
);

test(
  "a silent link stops trading after 7 s, and is replaced after 15 s",
  whileConnected(async () => {
    jest.advanceTimersByTime(6_999);
    expect(connection().arePricesLive).toBe(true);
    jest.advanceTimersByTime(1);
    expect(connection()).toMatchObject({ arePricesLive: false, isLive: true });

    jest.advanceTimersByTime(8_000);
    expect(connection().isLive).toBe(false);
  }),
);

test(
  "messages that come 10 s late count as silence, also those without a tick",
  whileConnected(async () => {
    await syncServerTime();
    jest.advanceTimersByTime(7_000);
    server.moveClock(-10_000);
    server.tick();

    const isLate = ({ ts }) => serverNow() - Date.parse(ts) > 7_000;
    while (!isLate(await nextEvent("watchlist")));
    expect(connection().arePricesLive).toBe(false);
  }),
);

test(
  "the socket closes in the background and opens at once in the foreground",
  whileConnected(async () => {
    const socket = newestSocket();
    setAppState("background");
    jest.advanceTimersByTime(120_000);

    expect(socket.connected).toBe(false);
    expect(newestSocket()).toBe(socket);

    setAppState("active");
    await nextEvent("watchlist");
    expect(server.callsTo("subscribe watchlist")).toHaveLength(2);
  }),
);

test(
  "prices are stale 30 s after the last tick, and fresh with the next",
  whileConnected(async () => {
    server.closeSockets();
    setNetwork(false);

    jest.advanceTimersByTime(29_999);
    expect(connection().arePricesStale).toBe(false);
    jest.advanceTimersByTime(1);
    expect(connection().arePricesStale).toBe(true);

    server.openSockets();
    setNetwork(true);
    await nextEvent("watchlist");
    expect(connection().arePricesStale).toBe(false);
  }),
);

test(
  "an idle app renews its token in time, and gives it to the open socket",
  whileConnected(async () => {
    const oldToken = getTokens().accessToken;
    server.moveClock(14.5 * MINUTE_MS);
    await syncServerTime();

    jest.advanceTimersByTime(10_000);
    server.tick();
    await nextEvent("watchlist");
    jest.advanceTimersByTime(5_000);
    await until(() => server.callsTo("authenticate").length === 1);

    const [{ accessToken }] = server.callsTo("authenticate");
    expect(accessToken).toBe(getTokens().accessToken);
    expect(accessToken).not.toBe(oldToken);
  }),
);

test(
  "a session ended elsewhere is noticed through the socket alone",
  whileConnected(async () => {
    server.endSessions();
    await dropSocket();
    server.openSockets();

    secondsToNextAttempt();
    await until(() => !getTokens());

    expect(store.getState().session.status).toBe("expired");
  }),
);

test(
  "what was read is out of date once the server's day has turned",
  withFakeTime(async () => {
    server.moveClock(DAY_MS - (Date.now() % DAY_MS) - MINUTE_MS);
    await syncServerTime();
    queryClient.setQueryData(queryKeys.stake(), { rebatesToday: "1" });
    const isOutdated = () =>
      queryClient.getQueryState(queryKeys.stake()).isInvalidated;
    const stop = renewEachDay();

    jest.advanceTimersByTime(55_000);
    expect(isOutdated()).toBe(false);
    jest.advanceTimersByTime(5_000);
    expect(isOutdated()).toBe(true);
    stop();
  }),
);
