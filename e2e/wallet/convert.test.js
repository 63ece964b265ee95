import { after, test } from "node:test";
import { openPage, startSandbox } from "../support/index.js";
import {
  button,
  line,
  openTab,
  shown,
  tap,
  text,
} from "../support/steps/controls.js";
import { openWallet } from "../support/steps/wallet.js";

const sandbox = await startSandbox();
after(() => sandbox.stop());

await sandbox.setPrices({ BTC: "64000", LINK: "20" });
const maker = await sandbox.createUser({
  balances: { BTC: "2", USDT: "1000" },
});
const offer = (price) =>
  maker.order({ symbol: "SPOT_BTC_USDT", side: "sell", quantity: "1", price });

await offer("64600");

test("Try trading leads to a purchase in four taps, which a moved price refuses whole", async (t) => {
  const cheap = await offer("64000");
  const user = await sandbox.createUser({ balances: { USDT: "100" } });
  const page = await openPage(t, sandbox, { user });

  await tap(page, "Try trading, To do");
  await tap(page, "100");
  await tap(page, "Review conversion");
  await maker.delete(`/orders/${cheap.id}`);
  await line(page, "You get at least: 0.00156 BTC").last().waitFor();
  await tap(page, "Confirm conversion");
  await button(page, "Confirm conversion").waitFor({ state: "detached" });
  await shown(page, /you would get less than 0.00156 BTC/).waitFor();

  await line(page, "You get about: 0.00154 BTC").waitFor();
  await tap(page, "Review conversion");
  await tap(page, "Confirm conversion");
  await text(page, "0.466258 USDT available").waitFor();

  await tap(page, "Back");
  await button(page, "Try trading, Done").waitFor();
});

test("one button sells 4 USDT of LINK", async (t) => {
  const bid = { side: "buy", quantity: "10", price: "20" };
  await maker.order({ symbol: "SPOT_LINK_USDT", ...bid });
  const user = await sandbox.createUser({ balances: { LINK: "0.2" } });
  const page = await openPage(t, sandbox, { user });

  await openWallet(page, "Convert");
  await tap(page, "Convert all");
  await tap(page, "Convert to USDT");
  await text(page, "3.99 USDT available").waitFor();

  await tap(page, "Conversions");
  await text(page, "LINK → USDT").waitFor();
});

test("a recurring buy is made at once, and can be paused, resumed and deleted", async (t) => {
  const user = await sandbox.createUser({ balances: { USDT: "100" } });
  const page = await openPage(t, sandbox, { user });

  await openWallet(page, "Convert");
  await openTab(page, "Monthly");
  await tap(page, "25");
  await tap(page, "Review recurring buy");
  await tap(page, "Buy now and repeat");
  await text(page, /^Made on/).waitFor();

  await tap(page, "Pause");
  await tap(page, "Resume");
  await tap(page, "Resume buying");
  await text(page, "Active").waitFor();

  await tap(page, "Delete");
  await tap(page.getByRole("alertdialog"), "Delete");
  await text(page, "No recurring buys").waitFor();
});
