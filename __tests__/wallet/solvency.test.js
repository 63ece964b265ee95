import { base64, utf8 } from "@scure/base";
import { onlineManager } from "@tanstack/react-query";
import { HOUR_MS, MINUTE_MS } from "@tare/rules";
import { act, cleanup, screen, waitFor } from "@testing-library/react-native";
import Share from "react-native-share";

import { USERS } from "../../dev/fake-server/fixtures/account";
import { LEAVES, publishLeaves } from "../../dev/fake-server/solvency";
import { ROUTES } from "../../src/routes";
import { queryClient, syncServerTime } from "../../src/services";
import { eraseCache } from "../../src/services/query/storedCache";
import { tap } from "../support/controls";
import { withFakeServer } from "../support/fakeServer";
import { changeAnswer, open } from "./steps";

const [{ email }, other] = USERS;
const [MY_USDT, ...REST] = LEAVES;
const NEXT_HOUR = "2027-01-06T15:00:00.000Z";
const CHECKED = /^Your balances were checked at \d\d:\d\d$/;

const served = {};
const server = withFakeServer({
  "GET /solvency": () => served.snapshot,
  "GET /solvency/proof": () => served.proof,
});

function serve(leaves, takenAt) {
  const { snapshot, proofOf } = publishLeaves(leaves, takenAt);
  Object.assign(served, { snapshot, proof: proofOf(email) });
}

async function openAfter(ageMs, route = ROUTES.SOLVENCY) {
  server.moveClock(Date.parse(served.snapshot.takenAt) + ageMs - Date.now());
  await syncServerTime();
  await open(route);
}

const checkAgain = () => act(() => queryClient.invalidateQueries());

async function exportProof(label = "Export your proof") {
  const shares = jest.spyOn(Share, "open").mockClear().mock;
  await tap(label);
  await waitFor(() => expect(shares.calls).toHaveLength(1));

  const [, encoded] = shares.calls[0][0].url.split(",");
  return JSON.parse(utf8.encode(base64.decode(encoded)));
}

beforeEach(() => serve(LEAVES));

test("Wallet's line leads to the proof, whose root came without a token, and which can be exported", async () => {
  await openAfter(MINUTE_MS, ROUTES.WALLET);
  await screen.findByText(CHECKED);
  await tap(/Your balances were checked/);

  expect(await exportProof()).toEqual({ email, ...served });
  for (const call of server.callsTo("GET /solvency"))
    expect(call.accessToken).toBeUndefined();
  expect(
    screen.getByLabelText("Paid out in all: 120.00 USDT"),
  ).toBeOnTheScreen();
});

const LOWERED = "Less USDT was counted than you held.";
const NOT_MINE = /^Your USDT proof isn’t yours/;
const UNREADABLE = "What Tare sent isn’t a valid proof.";

const CHEATS = {
  "leaves the user out": ["Your USDT was left out.", () => serve(REST)],

  "lowers a balance by one unit": [
    LOWERED,
    () => serve([{ ...MY_USDT, amount: "1004.99999999" }, ...REST]),
  ],

  "counts one leaf twice": [
    LOWERED,
    () => {
      serve([{ ...MY_USDT, amount: "502.5" }, ...REST]);
      const [item] = served.proof.items;
      item.leaves.push(item.leaves[0]);
      item.amount = "1005";
    },
  ],

  "says that an earlier deposit came later": [
    LOWERED,
    () => {
      serve([{ ...MY_USDT, amount: "5" }, ...REST]);
      served.proof.nextEntryId = "1";
      const createdAt = "2027-01-06T13:59:59.999Z";
      changeAnswer("GET /ledger", {
        items: [{ id: "9", asset: "USDT", amount: "1000", createdAt }],
      });
    },
  ],

  "adds a negative leaf": [
    /^A negative amount makes the USDT total/,
    () => serve([MY_USDT, { ...MY_USDT, email: "", amount: "-900" }, ...REST]),
  ],

  "gives two users one leaf": [
    NOT_MINE,
    () => {
      serve(REST);
      served.proof = publishLeaves(REST).proofOf(other.email);
    },
  ],

  "shows the user another root": [
    NOT_MINE,
    () => (served.snapshot = publishLeaves(REST).snapshot),
  ],

  "publishes less than the root's sum": [
    NOT_MINE,
    () => (served.snapshot.items[0].liabilities = "1005"),
  ],

  "covers two trees of an asset with the same coins": [
    UNREADABLE,
    () =>
      served.snapshot.items.push(publishLeaves([MY_USDT]).snapshot.items[0]),
  ],

  "lists a second amount that is in no tree": [
    UNREADABLE,
    () => served.proof.items.push({ ...served.proof.items[0], amount: "9" }),
  ],

  "sends reserves that are no number": [
    UNREADABLE,
    () => (served.snapshot.items[0].reserves = "1e9"),
  ],

  "sends a user's amount that is no number": [
    UNREADABLE,
    () => (served.proof.items[0].amount = "plenty"),
  ],
};

test.each(Object.keys(CHEATS))("a server that %s is caught", async (name) => {
  const [words, cheat] = CHEATS[name];
  cheat();
  await openAfter(MINUTE_MS);

  await screen.findByText("The check of your balances failed");
  expect(screen.getByText(words)).toBeOnTheScreen();
  expect(screen.getByText(/^(Tare’s proof of \d|Export it)/)).toBeOnTheScreen();
});

test("a second root for the same moment is caught, though the user is in both", async () => {
  await openAfter(MINUTE_MS);
  await screen.findByText(CHECKED);

  serve(LEAVES.slice(0, -1));
  const { snapshot } = served;
  await checkAgain();
  await screen.findByText(/two different proofs/);

  serve(LEAVES);
  await checkAgain();
  expect((await exportProof()).disputed).toEqual({ snapshot });
  expect(screen.getByText(/two different proofs/)).toBeOnTheScreen();
});

const EARLIER = "An earlier check of your balances failed";

/** With an empty cache, as after an update of the app. */
async function relaunch(user) {
  await cleanup();
  await eraseCache();
  await open(ROUTES.WALLET, user);
}

test.each([
  ["Your USDT was left out.", () => serve(REST)],
  [
    "Reserves of USDT fall short",
    () => (served.snapshot.items[0].reserves = "1"),
  ],
])(
  "“%s” outlasts a passing snapshot and a relaunch, with its evidence, until it is put away",
  async (words, cheat) => {
    cheat();
    const evidence = { email, ...served };
    await openAfter(HOUR_MS);
    await screen.findByText(words);

    serve(LEAVES, NEXT_HOUR);
    await checkAgain();
    await screen.findByText(CHECKED);
    expect(screen.getByText(words)).toBeOnTheScreen();

    await relaunch();
    await screen.findByText(EARLIER);
    await tap(new RegExp(EARLIER));
    await screen.findByText(CHECKED);
    expect(await exportProof("Export the evidence")).toEqual(evidence);

    await tap("Put away");
    await tap("Delete the evidence");
    await waitFor(() => expect(screen.queryAllByText(words)).toHaveLength(0));

    await relaunch();
    await screen.findByText(CHECKED);
  },
);

test("another user of the phone is not shown a kept failure", async () => {
  serve(REST);
  await openAfter(MINUTE_MS);
  await screen.findByText("Your USDT was left out.");

  served.proof = publishLeaves(REST).proofOf(other.email);
  await relaunch(other);

  expect(await screen.findByText(CHECKED)).toBeOnTheScreen();
});

test("a shortfall of one unit is shown, however much TARE is held", async () => {
  const [usdt, token] = served.snapshot.items;
  usdt.reserves = `${Number(usdt.liabilities) - 1}.99999999`;
  token.reserves = "1000000000";
  await openAfter(MINUTE_MS);

  await screen.findByText("Reserves of USDT fall short");
  await tap(/99\.99%/);
  expect(
    await screen.findByLabelText("Shortfall: −0.00000001"),
  ).toBeOnTheScreen();
});

test("a snapshot dated in the future, which would never grow old, is not called checked", async () => {
  await openAfter(-HOUR_MS);

  expect(await screen.findByText(/dated in the future/)).toBeOnTheScreen();
});

test("an old snapshot is held against the server only while the phone is online", async () => {
  await openAfter(3 * HOUR_MS);
  await screen.findByText(/^No new proof since/);

  await act(async () => {
    onlineManager.setOnline(false);
    queryClient.invalidateQueries();
  });
  await screen.findByText("Balances are checked once you’re online");

  await act(async () => onlineManager.setOnline(true));
  expect(await screen.findByText(/^No new proof since/)).toBeOnTheScreen();
});
