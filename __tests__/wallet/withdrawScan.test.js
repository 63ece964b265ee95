// Filling the withdrawal form from a QR code or a payment request.

import { act, screen, waitFor } from "@testing-library/react-native";

import { phone } from "../../dev/app/phone";
import { tap, type } from "../support/controls";
import { withFakeServer } from "../support/fakeServer";
import { field, openForm, RECIPIENT, TETHER } from "./withdrawSteps";

withFakeServer();

const TOKEN_REQUEST = `ethereum:${TETHER}@1/transfer?address=${RECIPIENT}&uint256=2.5e7`;

async function scan(text) {
  await tap("Scan a QR code");
  await waitFor(() => expect(phone.scan).not.toBeNull());
  act(() => phone.scan(text));
}

test("a request in capitals gives the address in lower case and its amount", async () => {
  await openForm("BTC");
  await scan(
    "BITCOIN:BC1QW508D6QEJXTDG4Y5R3ZARVARY0C5XW7KV8F3T4?amount=0.01&label=Rent",
  );

  expect(field("Address")).toHaveDisplayValue(
    "bc1qw508d6qejxtdg4y5r3zarvary0c5xw7kv8f3t4",
  );
  expect(field("Amount")).toHaveDisplayValue("0.01");
});

test.each([
  ["scanned", scan],
  ["pasted into the field", (text) => type("Address", text)],
])(
  "a token request that is %s gives the recipient, never the contract",
  async (_, enter) => {
    await openForm();
    await enter(TOKEN_REQUEST);

    expect(field("Address")).toHaveDisplayValue(RECIPIENT);
    expect(field("Amount")).toHaveDisplayValue("25");
  },
);

test.each([
  ["@1", "@56", /but the chosen network is Ethereum/],
  ["/transfer", "/approve", /more than a plain transfer/],
])(
  "a request with %s changed to %s is an error and fills in nothing",
  async (part, other, error) => {
    await openForm();
    await scan(TOKEN_REQUEST.replace(part, other));

    expect(screen.getByText(error)).toBeOnTheScreen();
    expect(field("Address")).toHaveDisplayValue("");
    expect(field("Amount")).toHaveDisplayValue("");
  },
);

test.each([
  ["deny", "Open Settings"],
  ["absent", "No camera found"],
])(
  "with the camera set to %s, paste is the way",
  async (camera, explanation) => {
    phone.camera = camera;
    phone.clipboard = ` ${RECIPIENT.toLowerCase()}\n`;
    await openForm();

    await tap("Scan a QR code");
    await screen.findByText(explanation);
    expect(phone.scan).toBeNull();

    await tap("Paste instead");
    await waitFor(() =>
      expect(field("Address")).toHaveDisplayValue(RECIPIENT.toLowerCase()),
    );
  },
);
