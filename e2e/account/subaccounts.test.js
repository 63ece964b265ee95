import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { openPage, startSandbox } from "../support/index.js";
import { openFromAccount } from "../support/steps/account.js";
import { fill, shown, tap } from "../support/steps/controls.js";

let sandbox;

before(async () => {
  sandbox = await startSandbox();
});

after(() => sandbox.stop());

async function openSubaccounts(t, user) {
  const page = await openPage(t, sandbox, { user });

  await openFromAccount(page, "Subaccounts");
  return page;
}

async function create(page, name) {
  await tap(page, "New subaccount");
  await fill(page, "Name", name);
  await tap(page, "Create");
}

async function remove(page, name) {
  await tap(page, `Manage ${name}`);
  await tap(page, /^Delete/);
  await tap(page.getByRole("alertdialog"), "Delete");
}

const namesOf = async (user) =>
  (await user.get("/subaccounts")).items.map(({ name }) => name);

test("acceptance 8: an eleventh subaccount is refused with a limit message", async (t) => {
  const user = await sandbox.createUser();
  for (let number = 2; number <= 9; number++) {
    await user.post("/subaccounts", { name: `Desk ${number}` });
  }
  const page = await openSubaccounts(t, user);

  await create(page, "Tenth");
  await shown(page, "10 of 10").waitFor();
  await tap(page, "New subaccount");

  await shown(
    page,
    "You have reached the limit of 10 subaccounts, main included.",
  ).waitFor();
  assert.equal((await namesOf(user)).length, 10);
});

test("a subaccount is renamed and made active, and deleted only once it is empty", async (t) => {
  const user = await sandbox.createUser({ balances: { USDT: "500" } });
  const savings = await user.post("/subaccounts", { name: "Savings" });
  const move = (fromSubaccountId, toSubaccountId) =>
    user.post("/transfers", {
      fromSubaccountId,
      toSubaccountId,
      asset: "USDT",
      amount: "120",
    });
  await move(user.subaccountId, savings.id);
  const page = await openSubaccounts(t, user);

  await tap(page, "Manage Savings");
  await tap(page, "Rename");
  await fill(page, "Name", "main");
  await tap(page, "Save");
  await shown(page, "You already have a subaccount with that name.").waitFor();
  await fill(page, "Name", " Long  term ");
  await tap(page, "Save");

  await page.getByRole("radio", { name: "Long term $120.00" }).click();
  await page
    .getByRole("radio", { name: "Long term Active", checked: true })
    .waitFor();

  await remove(page, "Long term");
  await shown(page, /^"Long term" still has funds\./).waitFor();
  await tap(page, "Close");
  assert.deepEqual(await namesOf(user), ["Main", "Long term"]);

  await move(savings.id, user.subaccountId);
  await remove(page, "Long term");

  await page
    .getByRole("radio", { name: "Main Active $500.00", checked: true })
    .waitFor();
  assert.deepEqual(await namesOf(user), ["Main"]);
});
