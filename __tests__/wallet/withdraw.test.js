// What the withdrawal form takes and refuses.

import { screen } from "@testing-library/react-native";

import { ROUTES } from "../../src/routes";
import { button, choose, tap, type } from "../support/controls";
import { setNetwork, withFakeServer } from "../support/fakeServer";
import { changeAnswer, open } from "./steps";
import {
  confirm,
  field,
  fillIn,
  openForm,
  RECIPIENT,
  SOLANA_ADDRESS,
} from "./withdrawSteps";

const server = withFakeServer();

const XRP_ADDRESS = "rDTXLQ7ZKZVKz33zJbHjgVShjsBnqMBhmN";

test("says at the start that 2FA is missing", async () => {
  await open(ROUTES.WITHDRAW);

  expect(
    await screen.findByRole("button", { name: "Set up 2FA" }),
  ).toBeEnabled();
  expect(screen.queryByLabelText("Address")).toBeNull();
});

test.each([
  [
    "a mistyped address",
    "0x5aAeb6503F3E94C9b9A09f33669435E7Ef1BeAed",
    "25",
    /fails its checksum/,
  ],
  [
    "less than the minimum",
    RECIPIENT,
    "19,99",
    "The minimum on this network is 20 USDT.",
  ],
  [
    "too many decimals",
    RECIPIENT,
    "25.0000001",
    "USDT has at most 6 decimals on this network.",
  ],
  [
    "an amount that leaves no fee",
    RECIPIENT,
    "98",
    "Not enough USDT: with the 3 USDT network fee this needs 101, and 100 is available.",
  ],
])("refuses %s", async (_, address, amount, error) => {
  await openForm();
  await fillIn(address, amount);

  expect(screen.getByText(error)).toBeOnTheScreen();
  expect(button("Review withdrawal")).toBeDisabled();
});

test("Max leaves the fee and rounds down to the network's decimals", async () => {
  await openForm("USDT", "100.12345678");
  await tap("MAX");

  expect(field("Amount")).toHaveDisplayValue("97.123456");
});

test("Max with less than the fee says what is missing", async () => {
  await openForm("USDT", "2");
  await tap("MAX");

  expect(
    screen.getByText(/3 USDT network fee this needs 23/),
  ).toBeOnTheScreen();
});

test("an address stays as typed, and a typed memo outlives its correction", async () => {
  await openForm("SOL");
  await fillIn(SOLANA_ADDRESS.slice(0, -1));
  await type("Memo", "rent");
  await type("Address", SOLANA_ADDRESS);
  await confirm();

  await screen.findByText("Withdrawal details");
  expect(server.callsTo("POST /withdrawals")[0].body).toMatchObject({
    address: SOLANA_ADDRESS,
    memo: "rent",
  });
});

test("on a network that the app does not know, the server judges the address", async () => {
  server.refuse("POST /withdrawals/destination", {
    code: "invalid_address",
    params: { case: "malformed_newchain" },
    reason: "One starts with new1.",
    field: "address",
  });
  await openForm("NEW");
  await fillIn("old1abc");
  await screen.findByText("One starts with new1.");
  expect(button("Review withdrawal")).toBeDisabled();

  server.restore("POST /withdrawals/destination");
  await type("Address", "new1abc");
  await tap("Review withdrawal");
  expect(await screen.findByLabelText("Network: New Chain")).toBeOnTheScreen();
});

test("XRP needs a tag, or a word that there is none", async () => {
  await openForm("XRP");
  await fillIn(XRP_ADDRESS);
  expect(button("Review withdrawal")).toBeDisabled();

  await choose("checkbox", "This address needs no tag");
  await confirm();

  await screen.findByText("Withdrawal details");
  expect(server.callsTo("POST /withdrawals")[0].body).toMatchObject({
    address: XRP_ADDRESS,
    memo: null,
  });
});

test("a tag does not stay behind for another address", async () => {
  await openForm("XRP");
  await type("Address", `${XRP_ADDRESS}?dt=77`);
  expect(field("Destination tag")).toHaveDisplayValue("77");

  await type("Address", "rEb8TK3gBgk5auZkwc6sHnwrGVJH8DuaLh");
  expect(field("Destination tag")).toHaveDisplayValue("");
});

test("a recent address brings its tag", async () => {
  const recent = {
    network: "xrp",
    address: XRP_ADDRESS,
    memo: "0",
    lastUsedAt: "2027-01-05T12:00:00Z",
  };
  changeAnswer("GET /withdrawal-addresses", { items: [recent] });
  await openForm("XRP");

  await tap("Address book");
  await tap(new RegExp(XRP_ADDRESS));

  expect(field("Address")).toHaveDisplayValue(XRP_ADDRESS);
  expect(field("Destination tag")).toHaveDisplayValue("0");
});

test("a long list of addresses is not drawn whole", async () => {
  changeAnswer("GET /withdrawal-addresses", {
    items: Array.from({ length: 100 }, (_, at) => ({
      network: "xrp",
      address: XRP_ADDRESS,
      memo: String(at),
      lastUsedAt: "2027-01-05T12:00:00Z",
    })),
  });
  await openForm("XRP");
  await tap("Address book");

  expect((await screen.findAllByText(XRP_ADDRESS)).length).toBeLessThan(50);
});

test("is disabled offline", async () => {
  await openForm();
  await fillIn();

  setNetwork(false);
  expect(button("Review withdrawal")).toBeDisabled();

  setNetwork(true);
  expect(button("Review withdrawal")).toBeEnabled();
});
