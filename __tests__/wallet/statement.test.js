import { base64, utf8 } from "@scure/base";
import { screen, waitFor } from "@testing-library/react-native";
import Share from "react-native-share";

import { FIXED_ANSWERS } from "../../dev/fake-server/fixtures/index";
import { ROUTES } from "../../src/routes";
import { syncServerTime } from "../../src/services/api/serverTime";
import { button, choose, tap } from "../support/controls";
import { withFakeServer } from "../support/fakeServer";
import { changeAnswer, open } from "./steps";

const TAX_FILE = "Date,Sent Amount\n2026-04-06 00:00:00,1.00\n";

const server = withFakeServer({
  "GET /ledger/export": () => "time,subaccount\n",
  "GET /tax/export": () => TAX_FILE,
});

let shares;
beforeEach(() => {
  shares = jest.spyOn(Share, "open").mockClear().mock;
});

test("an entry shows the balance after it, or that it changed a position's margin", async () => {
  const [deposit] = FIXED_ANSWERS["GET /ledger"].items;
  const funding = {
    id: "2",
    cause: "funding",
    amount: "0",
    pnl: "-0.1",
    symbol: "PERP_SOL_USDT",
  };
  changeAnswer("GET /ledger", { items: [{ ...deposit, ...funding }, deposit] });
  await open(ROUTES.STATEMENT);

  await screen.findByText("Funding paid");
  for (const text of [
    "−0.1 USDT",
    "In margin",
    /SOL\/USDT Perp/,
    "Balance 100",
  ])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test("an empty period says so, and shares no file", async () => {
  await open(ROUTES.STATEMENT);
  await tap("Export as CSV");
  await tap("Share file");

  await screen.findByText(/nothing in this period/);
  expect(shares.calls).toEqual([]);

  await choose("tab", "Last year");
  await waitFor(() =>
    expect(screen.queryByText(/nothing in this period/)).toBeNull(),
  );
});

test("the tax file is for the days tapped and every subaccount, and has no byte-order mark", async () => {
  server.moveClock(Date.parse("2027-04-20T12:00:00Z") - Date.now());
  await syncServerTime();
  await open(ROUTES.STATEMENT);
  await choose("tab", "Savings");
  await tap("Export as CSV");
  await choose("tab", "Tax file");
  await choose("tab", "Dates");

  await tap("5 Apr 2027");
  expect(button("Share file")).toBeDisabled();
  await tap("Previous year");
  await tap("6 Apr 2026");
  await tap("Share file");

  await waitFor(() => expect(shares.calls).toHaveLength(1));
  const [, content] = shares.calls[0][0].url.split(",");
  expect(content).toBe(base64.encode(utf8.decode(TAX_FILE)));
  expect(server.callsTo("GET /tax/export")[0].query).toEqual({
    from: "2026-04-06",
    to: "2027-04-05",
  });
});
