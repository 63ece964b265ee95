import assert from "node:assert/strict";
import { CAUSES } from "../../../journal/causes.js";

/** Each has a column in `holding_days`, and a label in the tax file. */
const CHARGES = ["funding", "interest"];

/** Gives a check of each batch. One record that the journal cannot read stops its user's Performance and tax file. */
export function journalCheck() {
  const userAccountIds = new Set();

  return ({ records }) => {
    for (const { id } of records.subaccounts) userAccountIds.add(id);
    for (const { stakeAccountId } of records.traders)
      userAccountIds.add(stakeAccountId);

    for (const { fromAccountId, toAccountId, cause } of records.ledger) {
      const isOfUser =
        userAccountIds.has(fromAccountId) || userAccountIds.has(toAccountId);

      if (isOfUser && !CAUSES[cause])
        assert.fail(`server/journal/causes.js lacks ${cause}`);
    }
    for (const { cause } of records.positionCharges) {
      if (!CHARGES.includes(cause))
        assert.fail(`Performance has no place for the charge ${cause}`);
    }
  };
}
