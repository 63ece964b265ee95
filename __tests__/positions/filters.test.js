import { screen } from "@testing-library/react-native";

import { MARKET_ANSWERS } from "../../dev/fake-server/fixtures/markets";
import {
  HistoryFilters,
  NO_FILTERS,
} from "../../src/features/positions/components/history/HistoryFilters";
import { tap } from "../support/controls";
import { signIn, withFakeServer } from "../support/fakeServer";
import { renderWithServices } from "../support/services";

const LISTED = MARKET_ANSWERS["GET /instruments"];

const server = withFakeServer();

test("markets are offered by name, not in the order of their listing", async () => {
  server.rewriteAnswers((answer) =>
    answer === LISTED
      ? { ...answer, items: [...answer.items].reverse() }
      : answer,
  );
  await signIn();
  renderWithServices(<HistoryFilters sides={[]} filters={NO_FILTERS} />);

  await tap(/^Market/);
  await screen.findByText("BTC/USDT");

  expect(
    screen.getAllByText(/USDT/).map(({ props }) => props.children),
  ).toEqual(["BTC/USDT", "SOL/USDT", "SOL/USDT Perp"]);
});
