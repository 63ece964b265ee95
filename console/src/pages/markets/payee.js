// Whom an operator pays: a house account, or a customer's subaccount.

import { Refusal } from "@tare/rules";

import { choice, line, toChoices } from "../../actions/fields.js";
import { call } from "../../api/client.js";
import { nameOf, t } from "../../texts.js";

export const OWN_ACCOUNTS = ["insurance", "lending", "rewards", "fees"];

export const accountName = (account) =>
  nameOf("markets:house.accounts", account);

const isToCustomer = ({ to }) => to === "customer";

/** They start with the subaccount that the money was meant for, if that is known. */
export const payeeFields = ({ email, subaccountId } = {}) => ({
  to: choice(toChoices(["customer", ...OWN_ACCOUNTS], accountName), {
    initial: email && "customer",
  }),
  customer: line({
    initial: email,
    description: t("markets:house.customerHint"),
    askedIf: isToCustomer,
  }),
  subaccount: line({
    initial: subaccountId,
    description: t("markets:house.subaccountHint"),
    askedIf: isToCustomer,
    isOptional: true,
  }),
});

const findCustomer = (user) =>
  call("GET /admin/users/{user}", { params: { user } }).catch((error) => {
    throw error.code === "not_found"
      ? new Refusal("not_found", { case: "user" }, "customer")
      : error;
  });

const describeSubaccount = (subaccount) => t("users:subaccount", subaccount);

const fold = (text) => text.normalize().toLowerCase();

function findSubaccount(subaccounts, typed) {
  if (subaccounts.length === 0)
    throw new Refusal("not_found", { case: "subaccount" }, "customer");
  if (!typed) return subaccounts[0];

  const matches = subaccounts.filter(({ id, name }) =>
    [id, fold(name)].includes(fold(typed)),
  );
  if (matches.length === 1) return matches[0];

  const names = subaccounts.map(describeSubaccount);
  throw Object.assign(
    new Error(t("markets:house.whichSubaccount", { names })),
    {
      field: "subaccount",
    },
  );
}

/** Gives the API's `to`, and the `name` by which to review it. */
export async function findPayee({ to, customer, subaccount }) {
  if (to !== "customer") return { to, name: accountName(to) };

  const { email, subaccounts } = await findCustomer(customer);
  const found = findSubaccount(subaccounts, subaccount);

  return { to: found.id, name: `${email}\n${describeSubaccount(found)}` };
}
