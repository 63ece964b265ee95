import { Refusal } from "@tare/rules";

/**
 * SQL for whether the address in a column or parameter is blocked. Letter case and network do not count: lists get
 * saved in one case, and one key holds an address on every EVM network.
 */
export const isBlockedAddress = (address) =>
  `EXISTS (SELECT FROM blocked_addresses WHERE folded = lower(${address} COLLATE "C") OFFSET 0)`;

/** Tells the operator of the attempt, and gives the user's refusal. */
export async function refuseBlockedAddress(context, { userId, address }) {
  await context.alertOperator({
    kind: "address_blocked",
    subject: `User ${userId} tried to withdraw to a blocked address`,
    text: `Nothing was sent to ${address}. See the user with: tare admin users show ${userId}`,
  });

  return new Refusal("address_blocked", {}, "address");
}
