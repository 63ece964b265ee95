import { MINUTE_MS } from "@tare/rules";

import { usePagedList, useRead } from "../../hooks";
import { api, queryKeys } from "../../services";
import { checkDestination, readDepositAddress } from "./api";

export const CHANGED_BY_WITHDRAWING = [
  queryKeys.stake(),
  queryKeys.balances(),
  queryKeys.withdrawals(),
];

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
  useRead(["depositAddress", place], () => readDepositAddress(place), {
    staleTime: 10 * MINUTE_MS,
  });

export const useRecentAddresses = (network) =>
  useRead(queryKeys.withdrawals("addresses", network), () =>
    api.getAll("/withdrawal-addresses", { network }),
  );

/** All of it, or its addresses on one `network`. */
export const useAddressBook = (network) =>
  useRead(
    queryKeys.addressBook("addresses"),
    () => api.getAll("/address-book"),
    {
      select: (book) =>
        book.filter((saved) => !network || saved.network === network),
    },
  );

export const useAllowlist = () =>
  useRead(queryKeys.addressBook("allowlist"), () => api.get("/allowlist"));

/** What only the server knows of a well-formed `destination`, or its refusal. It is asked afresh each time. */
export const useDestinationCheck = (asset, destination) =>
  useRead(
    ["destination", asset, destination],
    () => checkDestination({ asset, ...destination }),
    {
      enabled: Boolean(destination),
      staleTime: 0,
      gcTime: 0,
    },
  );

/** The address book's entry for a canonical destination: null if it has none, undefined until that is known. */
export function useSavedAddress({ network, address, memo }) {
  const { data: book } = useAddressBook(network);

  return (
    book &&
    (book.find((saved) => saved.address === address && saved.memo === memo) ??
      null)
  );
}
