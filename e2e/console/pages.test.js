import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { HOUR_MS } from "@tare/rules";
import { authenticatorCode, IDENTITY } from "../../dev/support/customer.js";
import { waitFor } from "../../server/test/support/wait.js";
import { useConsole } from "./support.js";

const HOSTILE = `<img src=x onerror="alert(1)"><b>{{count}} $t(shell:name)`;

describe("the console", () => {
  const office = useConsole();
  const admin = (path) => office.sandbox.operator.get(`/admin/${path}`);

  test("an invitation is approved by a second operator, and its link sets up a sign-in", async (t) => {
    const { sandbox } = office;
    const owner = await office.open(t, "owner");
    await owner.go("Team");
    await owner.click("Invite");
    await owner.field("Name").fill("night-shift");
    await owner.field("Email").fill("night@example.com");
    await owner.field("Support").check();
    await owner.confirm("Invite");
    await owner.see("This is not done yet.");
    await owner.confirm("Close");
    await owner.go("Approvals");
    await owner.see("Another operator must approve this one.");
    assert.equal(await owner.find("button", "Approve").count(), 0);

    const second = await office.open(t, "second-owner");
    await second.go("Approvals");
    await second.find("button", "Approve").waitFor();
    await second.press("a");
    await second.dialog.getByText("night-shift").waitFor();
    await second.press("Enter");
    await second.see("The request is approved.");

    const mail = await waitFor(
      async () => (await sandbox.mailTo("night@example.com"))[0],
    );
    const newcomer = await office.open(t);
    await newcomer.visit(mail.text.match(/enrol#\S+/)[0]);
    const secret = await newcomer.page
      .getByText(/^[A-Z2-7]{32}$/)
      .textContent();
    const { now } = await sandbox.api.get("/time");
    await newcomer.field("Password").fill("a long password 1");
    await newcomer
      .field("Authenticator code")
      .fill(authenticatorCode(secret, Date.parse(now)));
    await newcomer.press("Enter");

    await newcomer.click("night-shift");
    assert.equal(new URL(newcomer.page.url()).hash, "");
    await newcomer.find("menuitem", "Sign out").click();
    await newcomer.find("heading", "Sign in").waitFor();
  });

  const VIEWS = {
    support: {
      has: ["Customers"],
      lacks: ["Identity", "House accounts", "Team", "Log"],
    },
    compliance: {
      has: ["Identity", "Blocked addresses", "Log"],
      lacks: ["House accounts", "Team"],
    },
    markets: {
      has: ["Markets", "Providers", "Settings"],
      lacks: ["Identity", "Team", "Log"],
    },
    treasury: {
      has: ["House accounts", "Deposits"],
      lacks: ["Identity", "Team", "Log"],
    },
  };

  for (const [role, { has, lacks }] of Object.entries(VIEWS)) {
    test(`${role} sees its own pages, and none of them asks for what it may not read`, async (t) => {
      const { page, settle } = await office.open(t, role);
      const refused = [];
      page.on(
        "response",
        (response) => response.status() >= 400 && refused.push(response.url()),
      );

      const links = page.getByRole("navigation").getByRole("link");
      const names = await links.allTextContents();
      assert.deepEqual(
        [...has, ...lacks].filter((name) => names.includes(name)),
        has,
      );

      for (const link of await links.all()) {
        await link.click();
        await settle();
      }
      assert.deepEqual(refused, []);
    });
  }

  test("support finds a customer, cancels their order and freezes them, and what people wrote stays text", async (t) => {
    const user = await office.sandbox.createUser({
      balances: { USDT: "1500.25" },
    });
    await user.order({
      symbol: "SPOT_TARE_USDT",
      side: "buy",
      price: "0.24",
      quantity: "1000",
    });
    const second = await user.post("/subaccounts", { name: "<b>bold</b>" });
    const [{ txHash }] = (await user.get("/deposits")).items;

    const desk = await office.open(t, "support");
    await desk.press("/");
    await desk.page.keyboard.insertText(` ${txHash} `);
    await desk.press("Enter");
    await desk.find("cell", "Transaction").waitFor();
    await desk.find("link", user.email).click();
    const [{ locked }] = (await user.get("/balances")).items;
    await desk.find("cell", locked).waitFor();
    await desk.see("<b>bold</b>");

    await desk.tab("Orders");
    await desk.click("Cancel order");
    await desk.confirm("Cancel order");
    await desk.see("No open orders.");
    await desk.field("Subaccount").selectOption(second.id);
    await desk.tab("Positions");
    await desk.see("No open positions.");
    assert.equal(await desk.field("Subaccount").inputValue(), second.id);

    await desk.click("Freeze");
    await desk.confirm("Freeze");
    await desk.see("This is needed");
    await desk.field("Reason").fill(HOSTILE);
    await desk.confirm("Freeze");
    await desk.see(`Frozen: ${HOSTILE}`);
    assert.equal((await user.get("/me")).frozen, true);
    assert.equal(await desk.page.locator("main img").count(), 0);

    for (const tab of await desk.page.getByRole("tab").all()) {
      await tab.click();
      await desk.settle();
      assert.equal(await desk.find("button", "Try again").count(), 0);
    }
  });

  test("a typed note outlives the session", async (t) => {
    const user = await office.sandbox.createUser();
    const desk = await office.open(t, "support");
    await desk.visit(`users/${user.id}`);
    await desk.click("Add note");
    await desk.field("Text").fill("Called about a deposit");

    await office.sandbox.advanceClock(HOUR_MS);
    await desk.press("Control+Enter");
    await desk.see("Your session has ended");
    assert.equal(
      await desk.page.getByText(user.email).filter({ visible: true }).count(),
      0,
    );

    await desk.signIn("support");
    await desk.confirm("Add note");
    await desk.see("The note is added.");
    const { items } = await admin(`users/${user.id}/notes`);
    assert.deepEqual(
      items.map(({ text }) => text),
      ["Called about a deposit"],
    );
  });

  test("house funds move once, despite a double click, a lost reply and a reload", async (t) => {
    const desk = await office.open(t, "treasury");
    const { page } = desk;
    await desk.go("House accounts");
    await desk.click("Move funds");
    await desk.field("Asset").selectOption("USDT");
    await desk.field("To").selectOption("Fees");
    await desk.field("Amount").fill("1,800");
    await desk.confirm("Review");
    await desk.see("Do you mean 1.8 or 1800?");
    await desk.field("Amount").fill("1 800,5");
    await desk.find("button", "Review").dblclick();
    await desk.see("1,800.5 USDT");

    const loseReply = (route) => route.fetch().then(() => route.abort());
    await page.route("**/admin/house/transfers", loseReply, { times: 1 });
    await desk.find("button", "Move funds", desk.dialog).dblclick();
    await desk.see("may or may not have been done");

    await page.reload();
    await desk.click("Move funds");
    await desk.confirm("Send again");
    await desk.see("The funds are moved.");
    const { items } = await admin("house");
    assert.equal(
      items.find(({ account }) => account === "fees").available,
      "1800.5",
    );
  });

  test("compliance blocks a country from the checklist, and imports addresses as a spreadsheet saved them", async (t) => {
    const addresses = [
      "0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed",
      "TUoHaVjx7n5xz8LwPRDckgFrDWhMhuSuJM",
    ];
    const saved = `\ufeffAddress;Source\r\n${[...addresses, addresses[1]].map((each) => `"${each}";List`).join("\r\n")}`;

    const desk = await office.open(t, "compliance");
    await desk.find("link", "Choose the countries to block").click();
    await desk.click("Block countries");
    await desk.field("Countries (optional)").fill("north k");
    await desk.find("option", "North Korea").click();
    await desk.press("Tab");
    await desk.confirm("Review");
    await desk.see("Customers there");
    // What a colleague blocks meanwhile stays blocked.
    await office.sandbox.operator.patch("/admin/compliance", {
      blockedCountries: ["CU"],
    });
    await desk.confirm("Block countries");
    await desk.find("cell", "North Korea").waitFor();
    assert.deepEqual((await admin("compliance")).blockedCountries, [
      "CU",
      "KP",
    ]);

    await desk.go("Blocked addresses");
    await desk.click("Import addresses");
    await desk.dialog.locator("[type=file]").setInputFiles({
      name: "list.csv",
      mimeType: "text/csv",
      buffer: Buffer.from(saved, "utf16le"),
    });
    await desk.confirm("Review");
    await desk.see("To be blocked");
    assert.deepEqual(
      await desk.dialog.getByRole("definition").allTextContents(),
      ["2", "0", "1"],
    );
    assert.deepEqual((await admin("blocked-addresses")).items, []);

    await desk.confirm("Import addresses");
    await desk.see(addresses[1]);
    assert.equal((await admin("blocked-addresses")).items.length, 2);
  });

  test("a photo that is really a page never runs, and is not cached", async (t) => {
    const page = Buffer.concat([
      Buffer.from(IDENTITY.photos.front, "base64"),
      Buffer.from("<script>console.error('ran')</script>"),
    ]).toString("base64");
    const user = await office.sandbox.createUser();
    await user.post("/kyc", {
      ...IDENTITY,
      photos: { front: page, selfie: page },
    });

    const desk = await office.open(t, "compliance");
    const answer = desk.page.waitForResponse(`**/admin/kyc/${user.id}`);
    await desk.go("Identity");
    assert.equal(await (await answer).headerValue("cache-control"), "no-store");
    assert.equal(
      await desk.find("img", "Selfie").getAttribute("src"),
      `data:image/png;base64,${page}`,
    );
  });

  test("a page says when the exchange cannot be reached, and recovers", async (t) => {
    const desk = await office.open(t, "markets");
    await desk.page.route("**/admin/settings", (route) => route.abort());
    await desk.go("Settings");
    await desk.see("The exchange did not answer.");

    await desk.page.unrouteAll();
    await desk.click("Try again");
    await desk.page
      .getByRole("row", { name: "Staking APR" })
      .getByRole("button")
      .click();
    await desk.field("Value").fill("6,5 %");
    await desk.press("Enter");
    await desk.confirm("Change");
    await desk.find("cell", "6.5%").waitFor();
    assert.equal(
      (await office.sandbox.api.get("/settings")).stakingApr,
      "0.065",
    );
  });

  test("a list that is still loading shows what was done meanwhile", async (t) => {
    const desk = await office.open(t, "owner");
    let firstRead;
    const hold = (route) => (firstRead = route);
    await desk.page.route("**/admin/announcements*", hold, { times: 1 });
    await desk.go("Announcements");
    await waitFor(() => firstRead);

    await desk.click("Write announcement");
    await desk.fill({ Title: "Maintenance", Text: "On Sunday." });
    await desk.confirm("Review");
    await desk.confirm("Send to everyone");
    await desk.see("The announcement is on its way.");
    await firstRead.fulfill({ json: { items: [], next: null } });

    await desk.page.locator("tbody").getByText("Maintenance").waitFor();
  });

  test("a long list shows a page at a time, and any of its rows can be found and acted on", async (t) => {
    for (let n = 10; n < 70; n += 1) {
      const coin = { asset: `ZZ${n}`, name: `Coin ${n}` };
      await office.sandbox.operator.post("/admin/assets", coin);
    }

    const desk = await office.open(t, "owner");
    const rows = desk.page.locator("tbody tr");
    const finder = desk.page.getByRole("searchbox", { name: "Find among" });
    await desk.go("Assets");
    await finder.waitFor();
    assert.equal(await rows.count(), 50);

    await finder.fill(" zz69");
    await desk.click("Actions for ZZ69");
    await desk.find("menuitem", "Rename").click();
    await desk.field("Name").fill("Last coin");
    await desk.confirm("Rename");
    await rows.getByText("Last coin").waitFor();
    assert.equal(await rows.count(), 1);

    await finder.fill("no such coin");
    await desk.see("Nothing in this list has that name.");

    await finder.fill("");
    await desk.click("Show more");
    await rows.getByText("Last coin").waitFor();
    assert.equal(await desk.find("button", "Show more").count(), 0);
  });

  test("another origin can neither act for a signed-in operator nor frame the console", async (t) => {
    const { urls } = office.sandbox;
    const user = await office.sandbox.createUser();
    const { page, problems } = await office.open(t, "owner");

    await assert.rejects(
      page.evaluate(() => (document.body.innerHTML = "<b>")),
      /TrustedHTML/,
    );

    // Another port of the same host is sent the cookie, whatever its SameSite.
    await page.goto(`${urls.api}/time`);
    const freeze = `${urls.admin}/admin/users/${user.id}/freeze`;
    await page.evaluate(
      async ([action, src]) => {
        await fetch(action, {
          method: "POST",
          mode: "no-cors",
          credentials: "include",
          body: "{}",
        }).catch(() => {});
        const frame = Object.assign(document.createElement("iframe"), { src });
        await new Promise((onload) =>
          document.body.append(Object.assign(frame, { onload })),
        );
      },
      [freeze, `${urls.admin}/console/`],
    );

    assert.equal((await user.get("/me")).frozen, false);
    await waitFor(() =>
      problems.some((problem) => problem.includes("frame-ancestors")),
    );
    problems.length = 0;
  });
});
