import {
  directionColor,
  formatAmount,
  formatBrief,
  formatCompact,
  formatPrice,
  formatQuantity,
  formatRate,
  formatRounded,
  formatSignedPercent,
  formatUsd,
} from "../../src/helpers/formatNumber";
import {
  formatDate,
  formatDateTime,
  formatTime,
} from "../../src/helpers/formatTime";

test.each([
  ["64210.5", "0.01", "64,210.50"],
  ["0.25", "0.0001", "0.2500"],
  ["999.995", "0.01", "1,000.00"],
  ["1234.4", "1", "1,234"],
  ["999999999999.00000001", "0.00000001", "999,999,999,999.00000001"],
  [9_550_000_000n, 1_000_000n, "95.50"],
])("the price %s at a tick of %s reads %s", (price, tickSize, text) => {
  expect(formatPrice(price, { tickSize })).toBe(text);
});

test("a quantity has as many decimals as its lot", () => {
  expect(formatQuantity("0.12", { lotSize: "0.001" })).toBe("0.120");
});

test("an amount keeps every digit and never takes an exponent", () => {
  expect(formatAmount("1800")).toBe("1,800");
  expect(formatAmount("-1234.56789")).toBe("−1,234.56789");
  expect(formatAmount(12n, { asset: "BTC", signed: true })).toBe(
    "+0.00000012 BTC",
  );
});

test("dollars round half away from zero, with the sign first", () => {
  expect(formatUsd("1.005")).toBe("$1.01");
  expect(formatUsd("-12480.555")).toBe("−$12,480.56");
  expect(formatUsd("3", { signed: true })).toBe("+$3.00");
});

test("a change shows its sign unless it rounds to zero", () => {
  expect(formatSignedPercent("1.25")).toBe("+1.25%");
  expect(formatSignedPercent("-0.5")).toBe("−0.50%");
  expect(formatSignedPercent("-0.004")).toBe("0.00%");
  expect(formatRounded("0.00005", { decimals: 4, signed: true })).toBe(
    "+0.0001",
  );
});

test.each([
  ["0.0005", "0.05%"],
  ["0.00002", "0.002%"],
  ["0", "0%"],
])("the rate %s reads %s", (rate, text) => {
  expect(formatRate(rate)).toBe(text);
});

test.each([
  ["999.99", "999.99"],
  ["1250000", "1.25M"],
  ["999995", "1.00M"],
  ["5000000000000000", "5,000.00T"],
])("the volume %s reads %s", (volume, text) => {
  expect(formatCompact(volume)).toBe(text);
});

test.each([
  ["0", "0"],
  ["500", "500"],
  ["900000", "900K"],
  ["1500", "1.5K"],
  ["1350000", "1.35M"],
])("a chart's line at %s reads %s", (height, text) => {
  expect(formatCompact(height, { trimmed: true })).toBe(text);
});

test("a value that is not known shows a dash, not zero", () => {
  expect(formatUsd(null)).toBe("–");
  expect(formatPrice(undefined, { tickSize: "0.01" })).toBe("–");
});

test("gains, losses and no change each have their colour", () => {
  expect(["0.01", "-0.01", "0", null].map(directionColor)).toEqual([
    "upText",
    "downText",
    "muted",
    "muted",
  ]);
});

test("times show on the phone's clock, and a plain day stays that day", () => {
  const evening = new Date(2027, 0, 7, 18, 9, 4).toISOString();

  expect(formatTime(evening)).toBe("18:09:04");
  expect(formatDateTime(evening)).toBe("7 Jan 2027, 18:09");
  expect(formatDate("2027-01-01")).toBe("1 Jan 2027");
});

test.each([
  ["22281.10702069", "USDT", "22,281.10 USDT"],
  ["108.52860473", "USDT", "108.52 USDT"],
  ["0.00400001", "USDT", "0.00400001 USDT"],
  ["1000", "USDT", "1,000 USDT"],
  ["0.12345678", "BTC", "0.123456 BTC"],
  ["0.00000001", "BTC", "0.00000001 BTC"],
  ["-9.99999999", "SOL", "−9.99999 SOL"],
  ["1799.99999999", "TARE", "1,799.99 TARE"],
  ["123456789.129", "XRP", "123,456,789.12 XRP"],
])("%s %s is %s in brief", (value, asset, brief) => {
  expect(formatBrief(value, { asset })).toBe(brief);
});
