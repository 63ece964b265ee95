import { checkSolvency, MINUTE_MS } from "@tare/rules";
import isEqual from "lodash/isEqual";

import { useRead } from "../../hooks";
import { api, queryClient, queryKeys } from "../../services";
import { store } from "../../store";

export const HISTORY_LENGTH = 48;

const readSnapshot = () => api.getAnonymously("/solvency");

async function checkAgainst(snapshot) {
  const { email } = store.getState().session;
  const findings = await checkSolvency({
    snapshot,
    email,
    read: api.get,
    pause: () => new Promise((resolve) => setTimeout(resolve, 0)),
  });

  return { ...findings, snapshot, email };
}

async function runCheck() {
  const last = queryClient.getQueryData(queryKeys.solvency("check"));
  const snapshot = await readSnapshot();
  if (!snapshot.takenAt) return last ?? { snapshot, flaws: [] };

  if (last?.snapshot.takenAt === snapshot.takenAt) {
    const rootsOf = ({ items }) => items.map(({ root }) => root);

    if (!isEqual(rootsOf(last.snapshot), rootsOf(snapshot)))
      return { ...last, flaws: [{ flaw: "rewritten" }] };
    if (isEqual(last.snapshot, snapshot) && !last.flaws.length && !last.gap)
      return last;
  }

  // The next snapshot may have been published between the two requests.
  const check = await checkAgainst(snapshot);
  return check.proof.takenAt === snapshot.takenAt
    ? check
    : checkAgainst(await readSnapshot());
}

/** A snapshot that has passed is not checked again. */
export const useCheck = () =>
  useRead(queryKeys.solvency("check"), runCheck, {
    refetchInterval: 5 * MINUTE_MS,
  });

export const useTotalsOf = (asset) =>
  useRead(
    queryKeys.solvency("history", asset),
    () =>
      api.getAnonymously("/solvency/history", { asset, limit: HISTORY_LENGTH }),
    { select: ({ items }) => items },
  );
