import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { ADDRESS, CUSTOMER, MAKER, pagesFor } from "./steps.js";
import { useConsole } from "./support.js";

const NEW_PASSWORD = "another long password 2";

describe("the console's actions", () => {
  const office = useConsole();

  async function prepare({ createUser, operator }) {
    const customer = await createUser({
      email: CUSTOMER,
      kyc: true,
      twoFactor: true,
    });
    const savings = await customer.post("/subaccounts", { name: "Savings" });
    const maker = await createUser({ email: MAKER, twoFactor: true });
    const key = await maker.post("/api-keys", {
      subaccountId: maker.subaccountId,
      name: "Quoter",
      scopes: ["read", "trade"],
      twoFactorCode: await maker.currentCode(),
    });

    await operator.patch("/admin/compliance", {
      blockedCountries: ["CU", "KP"],
    });
    await operator.post("/admin/blocked-addresses", { text: ADDRESS });
    return { customer, savings, keyId: key.id };
  }

  async function approveTheRequest() {
    const { operator } = office.sandbox;
    const { items } = await operator.get("/admin/approvals?status=waiting");

    assert.equal(items.length, 1);
    await operator.post(`/admin/approvals/${items[0].id}/approve`);
  }

  async function act(desk, button, how = {}) {
    const { page, dialog, find } = desk;
    const {
      tab,
      menu,
      row,
      fill = {},
      review,
      confirm = button,
      shows,
      waits,
    } = how;

    if (tab) await desk.tab(tab);
    if (menu) {
      await page.getByRole("button", { name: `Actions for ${menu}` }).click();
      await find("menuitem", button).click();
    } else {
      const within = row && page.getByRole("row", { name: row });
      await find("button", button, within).first().click();
    }

    await desk.fill(fill);
    if (review) {
      await desk.confirm("Review");
      await dialog.getByRole("definition").getByText(review).waitFor();
    }
    await desk.confirm(confirm);

    if (shows) await dialog.getByText(shows).waitFor();
    if (waits) await desk.see("This is not done yet.").then(approveTheRequest);
    if (shows || waits) await desk.confirm("Close");
    await dialog.waitFor({ state: "hidden" });
  }

  test("each stores what was typed", async (t) => {
    const { sandbox } = office;
    const pages = pagesFor(await prepare(sandbox));
    const desk = await office.open(t, "owner");

    for (const { page, link, reads, pick, steps } of pages) {
      await desk.go(page);
      if (link) await desk.find("link", link).click();

      for (const [button, expected, how] of steps) {
        await act(desk, button, how);

        const record = await sandbox.operator.get(`/admin/${reads}`).then(pick);
        for (const [name, value] of Object.entries(expected))
          assert.deepEqual(
            [button, name, record?.[name]],
            [button, name, value],
          );
      }
    }
  });

  test("a changed password is the one that signs in", async (t) => {
    const desk = await office.open(t, "markets");
    const { password, code } = await desk.credentialsOf("markets");

    await desk.click("markets");
    await desk.find("menuitem", "Change password").click();
    await desk.fill({
      "Current password": password,
      "New password": NEW_PASSWORD,
      "Authenticator code": code,
    });
    await desk.confirm("Change password");
    await desk.see("Your password is changed.");

    await desk.click("markets");
    await desk.find("menuitem", "Sign out").click();
    await desk.signIn("markets", NEW_PASSWORD);
  });
});
