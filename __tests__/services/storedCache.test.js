import AsyncStorage from "@react-native-async-storage/async-storage";

import { USERS } from "../../dev/fake-server/fixtures/account";
import { endSession, queryClient, queryKeys } from "../../src/services";
import { ApiError } from "../../src/services/api/ApiError";
import { restoreCache, saveCache } from "../../src/services/query/storedCache";
import { getTokens } from "../../src/services/session/tokens";
import { writeStored } from "../../src/services/storage";
import { signIn, withFakeServer } from "../support/fakeServer";

withFakeServer();

const BALANCES_KEY = queryKeys.balances("1");
const BALANCES = [{ asset: "USDT", available: "1000" }];

async function relaunchAs(user) {
  await saveCache();
  queryClient.clear();
  await restoreCache(user.id);
}

beforeEach(async () => {
  await signIn();
  queryClient.setQueryData(BALANCES_KEY, BALANCES);
});

test("data comes back after a relaunch, even if its last renewal failed", async () => {
  await queryClient.prefetchQuery({
    queryKey: BALANCES_KEY,
    queryFn: () => Promise.reject(new ApiError(429, { reason: "Slow down." })),
    staleTime: 0,
  });

  await relaunchAs(USERS[0]);
  expect(queryClient.getQueryState(BALANCES_KEY)).toMatchObject({
    status: "success",
    data: BALANCES,
  });
});

test("one user's stored data never shows to another", async () => {
  await relaunchAs(USERS[1]);
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});

test("of what release 1.0 stored, favourites open and the rest is read afresh", async () => {
  const queryOf = (queryKey, data) => ({
    queryKey,
    queryHash: JSON.stringify(queryKey),
    state: { data, dataUpdatedAt: 1, status: "success", fetchStatus: "idle" },
  });
  queryClient.clear();
  await writeStored("cache", {
    userId: USERS[0].id,
    queries: [
      queryOf(["favourites"], ["SPOT_SOL_USDT"]),
      queryOf(BALANCES_KEY, BALANCES),
    ],
  });

  await restoreCache(USERS[0].id);
  expect(queryClient.getQueriesData({})).toEqual([
    [queryKeys.favourites(), ["SPOT_SOL_USDT"]],
  ]);
});

test("signing out erases the data from memory and from storage", async () => {
  await saveCache();
  await endSession();

  expect(queryClient.getQueryCache().getAll()).toEqual([]);
  expect(await AsyncStorage.getItem("tare.cache")).toBe("null");
});

test("neither tokens nor unlisted queries are stored", async () => {
  queryClient.setQueryData(["twoFactorSetup"], { secret: "JBSWY3DP" });
  await saveCache();

  const stored = JSON.stringify(
    await AsyncStorage.getMany(await AsyncStorage.getAllKeys()),
  );
  expect(stored).toContain("USDT");
  expect(stored).not.toContain("JBSWY3DP");
  expect(stored).not.toContain(getTokens().refreshToken);
});

test("only a history's first page is stored, and charts give way to balances", async () => {
  const pages = [
    { items: ["new"], next: "c" },
    { items: ["old"], next: null },
  ];
  queryClient.setQueryData(queryKeys.fills("1"), {
    pages,
    pageParams: [null, "c"],
  });
  for (const range of ["1H", "1D", "1W", "1M"]) {
    queryClient.setQueryData(
      queryKeys.candles("BTC", range),
      "x".repeat(200_000),
    );
  }

  await relaunchAs(USERS[0]);

  expect(queryClient.getQueryData(BALANCES_KEY)).toEqual(BALANCES);
  expect(queryClient.getQueryData(queryKeys.fills("1")).pages).toEqual([
    pages[0],
  ]);
  expect(
    queryClient.getQueriesData({ queryKey: queryKeys.candles() }),
  ).toHaveLength(2);
});
