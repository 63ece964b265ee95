import { act, waitFor } from "@testing-library/react-native";

import { SUBACCOUNT_ID } from "../../dev/fake-server/fixtures/common";
import { ORDER } from "../../dev/fake-server/fixtures/trading";
import {
  useBalances,
  useOpenOrders,
  useOpenPositions,
  usePagedList,
} from "../../src/hooks";
import { queryClient, queryKeys } from "../../src/services";
import { signIn, withFakeServer } from "../support/fakeServer";
import { renderHookWithServices } from "../support/services";

const server = withFakeServer();

const ACCOUNT_READS = [
  "GET /balances",
  "GET /orders",
  "GET /positions",
  "GET /fills",
];
const SPENT_USDT = {
  subaccountId: SUBACCOUNT_ID,
  asset: "USDT",
  available: "901",
  locked: "99",
};

const useAccount = () => ({
  balances: useBalances(SUBACCOUNT_ID).data,
  orders: useOpenOrders(SUBACCOUNT_ID).data,
  positions: useOpenPositions(SUBACCOUNT_ID).data,
  fills: usePagedList(queryKeys.fills(SUBACCOUNT_ID), "/fills").data,
});

let account;
const waitForSpending = () =>
  waitFor(() => expect(account.current.balances).toContainEqual(SPENT_USDT));

beforeEach(async () => {
  await signIn();
  account = renderHookWithServices(useAccount).result;

  // Joining the channel marks everything as outdated, and nothing here reads `me` again.
  await waitFor(() => {
    expect(queryClient.getQueryState(queryKeys.me()).isInvalidated).toBe(true);
    expect(queryClient.isFetching()).toBe(0);
    expect(Object.values(account.current)).not.toContain(undefined);
  });
});

test("open orders and balances follow the socket without a request", async () => {
  const readCount = server.callsTo("GET /balances").length;

  server.emit("orders", {
    orders: [ORDER, { ...ORDER, id: "9", subaccountId: "2" }],
    fills: [],
  });
  server.emit("account", { balances: [SPENT_USDT] });
  await waitForSpending();
  expect(account.current.orders).toEqual([ORDER]);

  server.emit("orders", {
    orders: [{ ...ORDER, status: "cancelled" }],
    fills: [],
  });
  await waitFor(() => expect(account.current.orders).toEqual([]));
  expect(server.callsTo("GET /balances")).toHaveLength(readCount);
});

test("a slow answer does not undo a newer message", async () => {
  const queryKey = queryKeys.balances(SUBACCOUNT_ID);
  const oldBalances = account.current.balances;

  let answer;
  const slowRead = queryClient.fetchQuery({
    queryKey,
    queryFn: () => new Promise((resolve) => (answer = resolve)),
    staleTime: 0,
  });
  server.emit("account", { balances: [SPENT_USDT] });
  await waitForSpending();

  answer(oldBalances);
  await act(() => slowRead);
  expect(queryClient.getQueryData(queryKey)).toContainEqual(SPENT_USDT);
});

test("a reconnect reads orders, fills, positions and balances again", async () => {
  const readCounts = () =>
    ACCOUNT_READS.map((route) => server.callsTo(route).length);
  const onceMore = readCounts().map((count) => count + 1);

  server.closeSockets();
  server.openSockets();

  await waitFor(() => expect(readCounts()).toEqual(onceMore));
});
