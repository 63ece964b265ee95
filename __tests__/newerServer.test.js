// An installed app outlives the server that it was built for.

import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { EXCHANGE } from "../dev/fake-server/fixtures/exchange";
import { ROUTES } from "../src/routes";
import { tap } from "./support/controls";
import { waitForCalls, withFakeServer } from "./support/fakeServer";
import { openApp, visit, walkScreens } from "./support/walk";

const server = withFakeServer();

const NEWER_VALUES = {
  network: "novel",
  status: "novel",
  kycStatus: "novel",
  kind: "novel",
  topic: "novel",
  screen: "Novel",
  cause: "novel",
  origin: "novel",
  liquidity: "novel",
  reasonCode: "novel",
  tier: 7,
};

const toNewer = (answer) =>
  JSON.parse(
    JSON.stringify(answer),
    (name, value) => NEWER_VALUES[name] ?? value,
  );

const stateExchange = (changes) =>
  server.rewriteAnswers((answer) =>
    answer === EXCHANGE ? { ...EXCHANGE, ...changes } : answer,
  );

test("an unknown network, status, tier or kind crashes no screen, and shows no text key", async () => {
  server.rewriteAnswers(toNewer);
  await openApp(server);
  server.emit("account", {
    notices: server.addNotices({ kind: "novel", topic: "novel" }),
  });

  const flaws = new Set();
  function look(route) {
    for (const { props } of screen.queryAllByText(/\w[.:]novel|novel\.\w/))
      flaws.add(`${route}: ${props.children}`);
    if (screen.queryByText("Something went wrong"))
      throw new Error(`${route} crashed`);
  }

  await walkScreens(look);

  expect([...flaws]).toEqual([]);
}, 180_000);

test("tiers and limits are the server's", async () => {
  const [base, first] = EXCHANGE.tiers;
  stateExchange({
    tiers: [
      { ...base, takerFeeRate: "0.0007" },
      { ...first, minStake: "2500" },
    ],
    limits: { maxSubaccounts: 12, aLimitToCome: "soon" },
  });
  await openApp(server);

  await visit(ROUTES.TRADE);
  await screen.findByText(/0.07% taker/);
  await screen.findByText(/2,500 TARE/);

  await visit(ROUTES.SUBACCOUNTS);
  expect(await screen.findByText(/ of 12/)).toBeOnTheScreen();
});

test("an app below the minimum asks for an update, and still closes a position", async () => {
  const iosUrl = "https://apps.example.com/tare";
  stateExchange({ app: { minVersion: "1.10.0", iosUrl, androidUrl: null } });
  Linking.openURL.mockResolvedValue();
  await openApp(server);

  await screen.findByText("Update Tare to carry on");
  await tap("Update");
  expect(Linking.openURL).toHaveBeenCalledWith(iosUrl);

  await tap("Manage positions");
  await tap("Close");
  await tap("Close position");
  await waitForCalls(server, "POST /positions/:id/close", 1);
  expect(server.callsTo("GET /me")[0].appVersion).toBe("1.1.0");
});
