import { useMe } from "./account";

function restrictionOf(me, activity) {
  if (me.countryBlocked) return "country";
  if (me.frozen && activity !== "deposits") return "frozen";
  if (!me.identityNeededFor?.includes(activity)) return null;

  return me.kycStatus === "pending" ? "review" : "identity";
}

/**
 * What the operator has put in the user's way: "country", "frozen", "identity" or, while their documents wait,
 * "review". `activity` is "deposits" or "leverage"; any other needs no identity.
 */
export const useRestriction = (activity) =>
  useMe({ select: (me) => restrictionOf(me, activity) }).data ?? null;
