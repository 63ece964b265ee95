import { act, screen, waitFor } from "@testing-library/react-native";

import { phone } from "../../dev/app/phone";
import { CODE, USERS } from "../../dev/fake-server/fixtures/account";
import { ROUTES } from "../../src/routes";
import { button, choose, tap, type } from "../support/controls";
import { setNetwork, withFakeServer } from "../support/fakeServer";
import { changeAnswer, chooseAsset, holdInMain, open } from "./steps";

const server = withFakeServer();

const RECIPIENT = "0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed";
const TETHER = "0xdAC17F958D2ee523a2206206994597C13D831ec7";
const TOKEN_REQUEST = `ethereum:${TETHER}@1/transfer?address=${RECIPIENT}&uint256=2.5e7`;
const SOLANA_ADDRESS = "5oNDL3swdJJF1g9DzJiZ4ynHXgszjAEpUkxVYejchzrY";
const XRP_ADDRESS = "rDTXLQ7ZKZVKz33zJbHjgVShjsBnqMBhmN";

const listed = (asset, terms) => ({
  asset,
  name: asset,
  withdrawalsPaused: false,
  networks: [
    {
      withdrawalFee: "3",
      minWithdrawal: "20",
      needsMemo: false,
      contract: null,
      decimals: 6,
      ...terms,
    },
  ],
});

const ASSETS = [
  listed("USDT", { network: "ethereum", contract: TETHER }),
  listed("BTC", {
    network: "bitcoin",
    withdrawalFee: "0.0001",
    minWithdrawal: "0.0005",
    decimals: 8,
  }),
  listed("XRP", { network: "xrp", needsMemo: true }),
  listed("SOL", { network: "solana" }),
  listed("NEW", { network: "newchain", name: "New Chain", coin: "NEW" }),
];

async function openForm(asset = "USDT", available = "100") {
  changeAnswer("GET /assets", { items: ASSETS });
  holdInMain(asset, available);

  await open(
    ROUTES.WITHDRAW,
    USERS.find((user) => user.twoFactorEnabled),
  );
  if (asset !== "USDT") await chooseAsset(asset);
  await screen.findByText(new RegExp(`\\d ${asset} available`));
}

async function fillIn(address = RECIPIENT, amount = "25") {
  await type("Address", address);
  await type("Amount", amount);
}

async function confirm() {
  await tap("Review withdrawal");
  await tap("Confirm");
  await type("2FA code", CODE);
}

async function scan(text) {
  await tap("Scan a QR code");
  await waitFor(() => expect(phone.scan).not.toBeNull());
  act(() => phone.scan(text));
}

const field = (label) => screen.getByLabelText(label);
const sent = () => server.callsTo("POST /withdrawals");

describe("QR codes", () => {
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
});

describe("the form", () => {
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
    expect(sent()[0].body).toMatchObject({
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
    expect(
      await screen.findByLabelText("Network: New Chain"),
    ).toBeOnTheScreen();
  });

  test("XRP needs a tag, or a word that there is none", async () => {
    await openForm("XRP");
    await fillIn(XRP_ADDRESS);
    expect(button("Review withdrawal")).toBeDisabled();

    await choose("checkbox", "This address needs no tag");
    await confirm();

    await screen.findByText("Withdrawal details");
    expect(sent()[0].body).toMatchObject({ address: XRP_ADDRESS, memo: null });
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

  test("is disabled offline", async () => {
    await openForm();
    await fillIn();

    setNetwork(false);
    expect(button("Review withdrawal")).toBeDisabled();

    setNetwork(true);
    expect(button("Review withdrawal")).toBeEnabled();
  });
});

describe("sending", () => {
  test("the review says all that the preview found, and asks again about an off-curve address", async () => {
    changeAnswer("POST /withdrawals/preview", {
      isFirst: true,
      underReview: true,
      doubt: "off_curve",
    });
    await openForm("SOL");
    await fillIn(SOLANA_ADDRESS);
    await tap("Review withdrawal");

    await screen.findByText("First withdrawal to this address");
    expect(
      screen.getByText(/Solana addresses have no checksum/),
    ).toBeOnTheScreen();
    expect(screen.getByText(/will review this withdrawal/)).toBeOnTheScreen();
    expect(field("Memo: None")).toBeOnTheScreen();

    await tap("Confirm");
    expect(screen.queryByLabelText("2FA code")).toBeNull();
    expect(button("It’s right")).toBeDisabled();
    await choose("checkbox", "The recipient uses a smart wallet");
    await tap("It’s right");
    expect(field("2FA code")).toBeOnTheScreen();
  });

  test("the fee that was shown goes as maxFee, and a higher one comes back for another look", async () => {
    changeAnswer("GET /stake", { freeWithdrawalsLeft: 1 });
    changeAnswer("POST /withdrawals/preview", { fee: "0", free: true });
    await openForm();
    await fillIn();
    expect(field("Network fee: Free (1 left today)")).toBeOnTheScreen();

    server.refuse("POST /withdrawals", {
      code: "fee_changed",
      reason: "The fee is now 3 USDT.",
      field: "maxFee",
    });
    await tap("Review withdrawal");
    changeAnswer("GET /stake", { freeWithdrawalsLeft: 0 });
    await tap("Confirm");
    await type("2FA code", CODE);

    await screen.findByText("The fee is now 3 USDT.");
    await screen.findByLabelText("Network fee: 3 USDT");
    expect(sent().map(({ body }) => body)).toEqual([
      {
        subaccountId: "1",
        asset: "USDT",
        network: "ethereum",
        address: RECIPIENT,
        memo: null,
        amount: "25",
        maxFee: "0",
        twoFactorCode: CODE,
      },
    ]);
  });

  test("after a lost reply no second withdrawal can be sent, and the first opens by itself", async () => {
    await openForm();
    await fillIn();
    server.loseReply("POST /withdrawals");
    server.loseRequest("POST /outcomes");
    await confirm();
    await screen.findByText(/^Checking whether/);
    expect(button("Send withdrawal")).toBeDisabled();

    server.restore("POST /withdrawals");
    server.restore("POST /outcomes");

    await screen.findByText("Withdrawal details");
    expect(sent()).toHaveLength(2);
    expect(sent()[1].idempotencyKey).toBe(sent()[0].idempotencyKey);
  });
});
