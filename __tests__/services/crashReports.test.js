import Bugsnag from "@bugsnag/react-native";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Text } from "react-native";

import { phone } from "../../dev/app/phone";
import * as config from "../../src/services/config";
import { redact } from "../../src/services/crashReports/redact";
import {
  reportError,
  startCrashReports,
} from "../../src/services/crashReports/reporter";
import { CrashBoundary } from "../../src/shared/status";
import { renderWithTheme } from "../support/render";

const ETHEREUM_ADDRESS = "0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed";

function startWithKey() {
  jest.replaceProperty(config, "CRASH_REPORTS_ON", true);
  startCrashReports();
}

beforeEach(() => {
  jest.replaceProperty(config, "CRASH_REPORTS_ON", false);
  jest.spyOn(console, "error").mockImplementation(() => {});
});

test.each([
  "eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2ln",
  "bc1qw508d6qejxtdg4y5r3zarvary0c5xw7kv8f3t4",
  ETHEREUM_ADDRESS,
  "TUoHaVjx7n5xz8LwPRDckgFrDWhMhuSuJM",
  "5oNDL3swdJJF1g9DzJiZ4ynHXgszjAEpUkxVYejchzrY",
  "rDTXLQ7ZKZVKz33zJbHjgVShjsBnqMBhmN",
  "ana@example.com",
  "123456",
  "123 456",
  "ABCDE-23456",
])("%s is known by its shape", (secret) => {
  expect(redact(`Could not use ${secret} here`)).toBe(
    "Could not use [REDACTED] here",
  );
});

test.each([
  ["/verify?code=12&limit=50", "/verify?code=[REDACTED]&limit=50"],
  [
    '{"newPassword":"two \\" words","side":"buy"}',
    '{"newPassword":[REDACTED],"side":"buy"}',
  ],
  ['{"recoveryCodes":["a","b"]}', '{"recoveryCodes":[REDACTED]}'],
  ["Authorization: Bearer abc", "Authorization: [REDACTED]"],
  [
    "GET /book/SPOT_BTC_USDT failed with 503",
    "GET /book/SPOT_BTC_USDT failed with 503",
  ],
])("%s is reported as %s", (text, expected) => {
  expect(redact(text)).toBe(expected);
});

test("nothing is reported without a key", () => {
  startCrashReports();
  reportError(new Error("Broken"));

  expect(phone.crashReports).toEqual([]);
});

test("a report's message and breadcrumbs are redacted", async () => {
  startWithKey();
  Bugsnag.leaveBreadcrumb("Typed 123456", {
    url: `https://api.example.com/withdrawals?to=${ETHEREUM_ADDRESS}`,
    body: { items: [{ password: "short", asset: "USDT" }] },
  });

  reportError(new Error(`No route to ${ETHEREUM_ADDRESS}`));

  await waitFor(() => expect(phone.crashReports).toHaveLength(1));
  expect(phone.crashReports).toMatchObject([
    {
      errors: [{ errorMessage: "No route to [REDACTED]" }],
      breadcrumbs: [
        {
          message: "Typed [REDACTED]",
          metadata: {
            url: "https://api.example.com/withdrawals?to=[REDACTED]",
            body: { items: [{ password: "[REDACTED]", asset: "USDT" }] },
          },
        },
      ],
    },
  ]);
});

test("a crashed screen is reported, and the user can carry on", async () => {
  let isBroken = true;
  const Markets = () => {
    if (isBroken) throw new Error("Broken");
    return <Text>Markets</Text>;
  };

  startWithKey();
  renderWithTheme(
    <CrashBoundary>
      <Markets />
    </CrashBoundary>,
  );
  await waitFor(() => expect(phone.crashReports).toHaveLength(1));
  expect(phone.crashReports).toMatchObject([
    { errors: [{ errorMessage: "Broken" }] },
  ]);

  isBroken = false;
  fireEvent.press(screen.getByText("Carry on"));
  expect(screen.getByText("Markets")).toBeVisible();
});
