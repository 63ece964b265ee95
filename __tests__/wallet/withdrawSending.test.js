// A withdrawal from its review to its answer.

import { screen } from "@testing-library/react-native";

import { CODE } from "../../dev/fake-server/fixtures/account";
import { button, choose, tap, type } from "../support/controls";
import { withFakeServer } from "../support/fakeServer";
import { changeAnswer } from "./steps";
import {
  confirm,
  field,
  fillIn,
  openForm,
  RECIPIENT,
  SOLANA_ADDRESS,
} from "./withdrawSteps";

const server = withFakeServer();

const sent = () => server.callsTo("POST /withdrawals");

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
