import { SECOND_MS } from "@tare/rules";

import { formatRate } from "../../helpers/formatNumber";
import { useExchange, useMe, usePagedList, useRead } from "../../hooks";
import { queryClient, queryKeys } from "../../services";
import { listApiKeys, listSessions, readIncoming, readReferral } from "./api";

export const SESSIONS = ["sessions"];
export const API_KEYS = ["apiKeys"];

const POLL_MS = 5 * SECOND_MS;

// Someone who checks for an intruder must see the present, and no socket reports these.
const ALWAYS_FRESH = { staleTime: 0 };

export const useSessions = () => useRead(SESSIONS, listSessions, ALWAYS_FRESH);

export const useApiKeys = () => useRead(API_KEYS, listApiKeys, ALWAYS_FRESH);

export const useSecurityLog = (group) =>
  usePagedList(
    ["securityLog", group],
    "/security-log",
    { group },
    ALWAYS_FRESH,
  );

export const useIncoming = () =>
  useRead(["incoming"], readIncoming, {
    ...ALWAYS_FRESH,
    refetchInterval: POLL_MS,
  });

/** `useMe`, asked again while an identity review is under way so that its verdict shows by itself. */
export const useWatchedMe = () =>
  useMe({
    refetchInterval: ({ state }) =>
      state.data?.kycStatus === "pending" && POLL_MS,
  });

export const useReferral = () => useRead(queryKeys.referral(), readReferral);

/** The figures that texts about referrals quote. */
export function useReferralTerms() {
  const { referralShare, referralDays } = useExchange().limits;

  return { share: formatRate(referralShare), days: referralDays };
}

/** Shows at once what the server has confirmed. */
export async function updateMe(changes) {
  // An answer on its way may have been read before the change.
  await queryClient.cancelQueries({ queryKey: queryKeys.me() });
  queryClient.setQueryData(queryKeys.me(), (me) => me && { ...me, ...changes });
}

/** A new password, or 2FA turned off, also holds withdrawals and signs other devices out. */
export const CHANGED_BY_SAFEGUARDS = [queryKeys.me(), SESSIONS];
