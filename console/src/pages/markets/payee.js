// Whom an operator pays: a house account, or a customer's subaccount.

import { Refusal } from "@tare/rules";

import { choice, line, toChoices } from "../../actions/fields.js";
import { call } from "../../api/client.js";
import { nameOf, t } from "../../texts.js";

export const OWN_ACCOUNTS = ["insurance", "lending", "rewards", "fees"];

export const accountName = (account) =>
  nameOf("markets:house.accounts", account);

export const payeeFields = (email) => ({
  to: choice(toChoices(["customer", ...OWN_ACCOUNTS], accountName), {
    initial: email && "customer",
  }),
  customer: line({
    initial: email,
    description: t("markets:house.customerHint"),
    askedIf: ({ to }) => to === "customer",
  }),
});

const findCustomer = (user) =>
  call("GET /admin/users/{user}", { params: { user } }).catch((error) => {
    throw error.code === "not_found"
      ? new Refusal("not_found", { case: "user" }, "customer")
      : error;
  });

/** Gives the API's `to`, and the `name` by which to review it. A customer is paid into their main subaccount. */
export async function findPayee({ to, customer }) {
  if (to !== "customer") return { to, name: accountName(to) };

  const {
    email,
    subaccounts: [main],
  } = await findCustomer(customer);
  if (!main) throw new Refusal("not_found", { case: "subaccount" }, "customer");

  return { to: main.id, name: `${email}\n${t("users:subaccount", main)}` };
}
