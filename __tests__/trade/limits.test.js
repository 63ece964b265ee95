import { SUBACCOUNT_ID } from "../../dev/fake-server/fixtures/common";
import { MARKET_ANSWERS } from "../../dev/fake-server/fixtures/markets";
import { TRADING_ANSWERS } from "../../dev/fake-server/fixtures/trading";
import { withFakeServer } from "../support/fakeServer";
import { enter, openTrade, PERP, see, waitForReads } from "./steps";

const READ = "GET /subaccounts/:id/limits";

let limits;

const server = withFakeServer({
  [READ]: () => ({ ...TRADING_ANSWERS[READ], ...limits }),
  "GET /settings": () => ({
    ...MARKET_ANSWERS["GET /settings"],
    positionCapUsd: "500",
  }),
});

test("the form goes by a position cap that was raised for the user", async () => {
  limits = { raisedPositionCap: "800" };
  await openTrade(server, PERP);
  enter("Quantity (SOL)", "9");

  await see("A position in this market can be 8 SOL at most.");
});

test("a limit that was set on another phone reaches the form with its notice", async () => {
  limits = {};
  await openTrade(server, PERP);
  await waitForReads();

  const params = { dailyLoss: "50", lockedUntil: "2099-01-01T00:00:00.000Z" };
  limits = { ...params, lossToday: "50", lossLeft: "0" };
  server.emit("account", {
    notices: [
      {
        id: "90",
        kind: "loss_limit_reached",
        topic: "risk",
        screen: "Limits",
        params: { subaccountId: SUBACCOUNT_ID, ...params },
      },
    ],
  });

  await see(/^Daily loss limit reached. Until 00:00 UTC/);
});
