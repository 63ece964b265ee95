import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { useConsole } from "./support.js";

describe("the lively sandbox's queues, by keyboard", () => {
  const office = useConsole({ lively: true });
  const admin = (path) => office.sandbox.operator.get(`/admin/${path}`);
  const identityOf = async (email) => (await admin(`users/${email}`)).kycStatus;

  async function openQueue(t, operator, name) {
    const desk = await office.open(t, operator);
    await desk.go(name);

    /** Presses a decision's key once its button is ready. */
    async function decide(key, button) {
      await desk.page
        .getByRole("button", { name: button, exact: true, disabled: false })
        .waitFor();
      await desk.press(key);
      await desk.dialog.waitFor();
    }
    return { ...desk, decide };
  }

  test("identity: a key never reaches the neighbour of a submission that someone else decided", async (t) => {
    const { page, press, type, see, find, decide, dialog } = await openQueue(
      t,
      "compliance",
      "Identity",
    );
    await find("heading", "robin@example.com").waitFor();
    await see("The same person or photo is on another account.");

    await office.sandbox.operator.post("/admin/kyc/robin@example.com/approve");
    await page.evaluate(() => dispatchEvent(new Event("visibilitychange")));
    await see("This has left the queue");
    await press("a");
    assert.equal(await dialog.count(), 0);

    await press("j");
    await decide("r", "Reject");
    await type("Just ask about a first account");
    await press("Enter");
    await find("heading", "alex@example.com").waitFor();
    await decide("a", "Approve");
    await dialog.getByText("Alex Specimen").waitFor();
    await press("Enter");
    await see("No submissions here.");

    const rejected = await admin("users/robin.s@example.com");
    assert.equal(rejected.kycRejectionReason, "Just ask about a first account");
    assert.equal(await identityOf("alex@example.com"), "approved");
  });

  test("withdrawals: one is released beside its customer's history", async (t) => {
    const { press, see, find, decide } = await openQueue(
      t,
      "owner",
      "Withdrawals",
    );
    await find("cell", "120,000 USDT").waitFor();
    await decide("a", "Release");
    await press("Enter");
    await see("No withdrawals are waiting.");

    const [withdrawal] = (await admin("users/whale@example.com/withdrawals"))
      .items;
    assert.equal(withdrawal.underReview, false);
    assert.notEqual(withdrawal.status, "failed");
  });

  test("deposits: a credit to a customer waits for a second operator", async (t) => {
    const { press, type, see, decide, dialog } = await openQueue(
      t,
      "treasury",
      "Deposits",
    );
    await decide("a", "Credit");
    await press("ArrowDown");
    await press("Tab");
    await type("Alex@example.com");
    await press("Tab");
    await type("7");
    await press("Enter");
    await see("Which do you mean? They have Main");
    await press("Backspace");
    await press("Enter");
    await dialog.getByText(/alex@example.com\s+Main/).waitFor();
    await press("Enter");
    await see("Waiting for a second operator");

    const [approval] = (await admin("approvals?status=waiting")).items;
    assert.deepEqual(
      [approval.kind, approval.requestedBy],
      ["deposit_credit", "treasury"],
    );
  });

  test("rebates: a key that is held down decides only one", async (t) => {
    const { page, press, see, decide } = await openQueue(t, "owner", "Rebates");
    await see("Same person");
    await page.keyboard.down("r");
    await page.keyboard.down("Enter");
    await see("The rebate is refused.");
    for (const held of ["r", "Enter"]) await page.keyboard.down(held);
    for (const held of ["r", "Enter"]) await page.keyboard.up(held);
    assert.equal((await admin("rebates")).items.length, 1);

    await decide("a", "Pay");
    await press("Enter");
    await see("No rebates are waiting.");
    assert.deepEqual((await admin("rebates")).items, []);
  });
});
