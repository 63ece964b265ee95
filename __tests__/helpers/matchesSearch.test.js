import { matchesSearch } from "../../src/helpers/matchesSearch";

test.each([
  [" btc usdt ", "BTC/USDT", true],
  ["cote d'iv", "Côte d’Ivoire", true],
  ["", "Bitcoin", true],
  ["eth", "BTC/USDT", false],
  ["b*", "Bitcoin", false],
  ["undefined", undefined, false],
])("searching %j in %j gives %s", (search, text, found) => {
  expect(matchesSearch(search, text)).toBe(found);
});
