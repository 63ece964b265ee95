import { Subaccount } from "./account.js";
import { Trader } from "./trader.js";

export const HOUSE_ACCOUNT_IDS = {
  custody: 1,
  fees: 2,
  insurance: 3,
  lending: 4,
  rewards: 5,
  clearing: 6,
  suspense: 7,
};

/** The operator's own money. The other house accounts hold, or mirror, what belongs to customers. */
export const OPERATOR_ACCOUNTS = ["fees", "insurance", "lending", "rewards"];

/** They belong to a trader with no user, so that insurance can hold positions and place orders. */
export function createHouseAccounts() {
  const house = new Trader({ userId: null, stakeAccountId: null });
  const toEntry = ([name, id]) => [
    name,
    new Subaccount(house, { id, name, isMain: false, createdAt: 0 }),
  ];

  return Object.fromEntries(Object.entries(HOUSE_ACCOUNT_IDS).map(toEntry));
}
