import { MINUTE_MS } from "@tare/rules";

import { usePagedList, useRead } from "../../hooks";
import { api, queryKeys } from "../../services";

/** `kind` is "deposits", "withdrawals" or "transfers". */
export const useMovements = (kind, filter = {}) =>
  usePagedList(queryKeys[kind](filter), `/${kind}`, filter);

export const useMovement = (kind, id) =>
  useRead(queryKeys[kind](id), () => api.get(`/${kind}/${id}`));

export const useLedger = (subaccountId) =>
  usePagedList(queryKeys.ledger(subaccountId ?? null), "/ledger", {
    subaccountId,
  });

/** `place` is `{ subaccountId, asset, network }`. Asking again gives the same address. */
export const useDepositAddress = (place) =>
  useRead(
    ["depositAddress", place],
    () => api.post("/deposit-addresses", place),
    {
      staleTime: 10 * MINUTE_MS,
    },
  );

export const useRecentAddresses = (network) =>
  useRead(queryKeys.withdrawals("addresses", network), () =>
    api.getAll("/withdrawal-addresses", { network }),
  );
