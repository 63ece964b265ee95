import {
  choice,
  flag,
  line,
  paragraph,
  sentence,
} from "../../actions/fields.js";
import { formatAmount } from "../../format.js";
import { marketName, nameOf } from "../../texts.js";
import { countryChoices } from "../compliance/countries.js";

const onUser = (user, method, path, name, more) => ({
  route: `${method} /admin/users/{user}/${path}`,
  params: { user: user.id },
  text: `users:${name}`,
  facts: { customer: user.email },
  ...more,
});

export const addNote = (user) =>
  onUser(user, "POST", "notes", "note", { fields: { text: paragraph() } });

export function freezeOrUnfreeze(user) {
  const name = user.frozen ? "unfreeze" : "freeze";

  return onUser(user, "POST", name, name, {
    fields: { reason: sentence() },
    isDangerous: !user.frozen,
  });
}

export function lockOrUnlock(user) {
  const name = user.lockedAt ? "unlock" : "lock";

  return onUser(user, "POST", name, name, { isDangerous: !user.lockedAt });
}

export const resetTwoFactor = (user) =>
  onUser(user, "POST", "reset-2fa", "resetTwoFactor", { isDangerous: true });

export const changeEmail = (user) =>
  onUser(user, "POST", "change-email", "changeEmail", {
    fields: { newEmail: line() },
    isDangerous: true,
  });

export const changeCountry = (user) =>
  onUser(user, "PUT", "country", "changeCountry", {
    fields: {
      country: choice(countryChoices(), { initial: user.country }),
      reason: sentence(),
    },
  });

export const cancelOrders = (user) =>
  onUser(user, "POST", "cancel-orders", "cancelOrders", {
    fields: { keepStops: flag({ initial: true }) },
    isDangerous: true,
  });

export const cancelOrder = (user, order) =>
  onUser(user, "POST", "cancel-orders", "cancelOrder", {
    item: order.id,
    facts: {
      customer: user.email,
      market: marketName(order.symbol),
      type: nameOf("users:orderTypes", order.type),
      side: nameOf("users:sides", order.side),
      quantity: formatAmount(order.quantity),
    },
    toBody: () => ({ orderId: order.id }),
    isDangerous: true,
  });

export const endKey = (email, { id, name }) => ({
  route: "DELETE /admin/api-keys/{id}",
  params: { id },
  text: "users:endKey",
  facts: { customer: email, key: name },
  isDangerous: true,
});
