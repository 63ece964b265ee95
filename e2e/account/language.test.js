import assert from "node:assert/strict";
import { after, test } from "node:test";
import { openAsNewUser, startSandbox, waitFor } from "../support/index.js";
import {
  button,
  control,
  field,
  fill,
  line,
  openTab,
  shown,
  tap,
} from "../support/steps/controls.js";
import { openTrade } from "../support/steps/trading.js";

const sandbox = await startSandbox();
after(() => sandbox.stop());

const mailAbout = (email, subject) =>
  waitFor(async () =>
    (await sandbox.mailTo(email)).find((mail) => mail.subject === subject),
  );

test("a user changes to Spanish with an order half typed, places it with a comma, and is mailed in Spanish", async (t) => {
  const { page, user } = await openAsNewUser(t, sandbox, { USDT: "1000" });
  await openTrade(page, "SOL");
  await fill(page, "Price (USDT)", "99.5");
  await fill(page, "Quantity (SOL)", "1.250");

  await openTab(page, "Account");
  await tap(page, /^Language/);
  await control(page, "radio", /^Español\s*1\.234,56/).click();
  await openTab(page, "Operar");
  assert.equal(await field(page, "Precio (USDT)").inputValue(), "99,5");
  assert.equal(await field(page, "Cantidad (SOL)").inputValue(), "1,250");

  await fill(page, "Cantidad (SOL)", "1.800");
  await shown(page, "¿Quieres decir 1,8 o 1800? Escríbelo así.").waitFor();
  assert.equal(await button(page, "Comprar SOL").isDisabled(), true);

  await fill(page, "Cantidad (SOL)", "1,800");
  await tap(page, "Comprar SOL");
  await line(page, "Cantidad: 1,8 SOL").waitFor();
  await tap(page, "Confirmar orden");
  await shown(page, "Órdenes abiertas (1)").waitFor();

  const { items } = await user.get(`/orders?subaccountId=${user.subaccountId}`);
  assert.deepEqual(
    items.map(({ quantity, price }) => [quantity, price]),
    [["1.8", "99.5"]],
  );

  const seller = await sandbox.createUser({ balances: { SOL: "20000" } });
  await seller.order({
    symbol: "SPOT_SOL_USDT",
    side: "sell",
    quantity: "20000",
    price: "101",
  });
  await button(page, "Oferta de venta de 20,00K a 101,00").waitFor();

  const coin = { asset: "USDT", network: "tron" };
  const { address } = await user.post("/deposit-addresses", {
    ...coin,
    subaccountId: user.subaccountId,
  });
  await sandbox.control.post("/deposits", {
    ...coin,
    address,
    amount: "1234.5",
  });
  const deposit = await mailAbout(
    user.email,
    "Llegó tu depósito de 1.234,5 USDT",
  );
  assert.match(deposit.text, /Subcuenta: Principal/);

  // The choice outlives a relaunch and a sign-out, and reaches the next account's first mail.
  await page.reload();
  await openTab(page, "Cuenta");
  await tap(page, "Cerrar sesión");
  await button(page.locator("[aria-modal]").last(), "Cerrar sesión").click();
  await shown(page, "Regístrate").click();
  await shown(page, "Crea tu cuenta").waitFor();
  await fill(page, "Correo", "nueva@example.com");
  await fill(page, "Contraseña", "tetera azul 2027");
  await tap(page, /^País/);
  await control(page, "searchbox", "Buscar").fill("alemania");
  await control(page, "radio", /^Alemania/).click();
  await control(page, "checkbox", /^Acepto/).click();
  await tap(page, "Crear cuenta");

  const code = await mailAbout(
    "nueva@example.com",
    "Verifica tu correo en Tare",
  );
  assert.match(code.text, /Tu código es \d{6}/);
});
