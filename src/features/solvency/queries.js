import {
  checkSolvency,
  isSolvencySnapshot,
  isSolvencyTotal,
  MINUTE_MS,
} from "@tare/rules";
import isEqual from "lodash/isEqual";

import { useRead } from "../../hooks";
import { api, queryClient, queryKeys } from "../../services";
import { store } from "../../store";
import { keepIfFailed } from "./failures";

export const HISTORY_LENGTH = 48;

const NO_SNAPSHOT = { takenAt: null, items: [] };

const readSnapshot = () => api.getAnonymously("/solvency");

async function checkAgainst(snapshot) {
  const { email } = store.getState().session;
  const findings = await checkSolvency({
    snapshot,
    email,
    read: api.get,
    pause: () => new Promise((resolve) => setTimeout(resolve, 0)),
  });
  const { proof, flaws } = findings;

  return flaws.some(({ flaw }) => flaw === "unreadable")
    ? { email, flaws, snapshot: NO_SNAPSHOT, disputed: { snapshot, proof } }
    : { ...findings, snapshot, email };
}

const rootsOf = ({ items }) => items.map(({ root }) => root);

/** A check's `disputed` holds the answers that are exported as evidence, and never shown. */
async function runCheck() {
  const last = queryClient.getQueryData(queryKeys.solvency("check"));
  const snapshot = await readSnapshot();
  if (!snapshot.takenAt) return last ?? { snapshot: NO_SNAPSHOT, flaws: [] };

  if (last?.snapshot.takenAt === snapshot.takenAt) {
    // Going back to the first root does not undo having shown two.
    if (last.disputed) return last;

    const isRewritten =
      isSolvencySnapshot(snapshot) &&
      !isEqual(rootsOf(last.snapshot), rootsOf(snapshot));
    if (isRewritten)
      return {
        ...last,
        flaws: [{ flaw: "rewritten" }],
        disputed: { snapshot },
      };
    if (isEqual(last.snapshot, snapshot) && !last.flaws.length && !last.gap)
      return last;
  }

  // The next snapshot may have been published between the two requests.
  const check = await checkAgainst(snapshot);
  return check.proof?.takenAt === snapshot.takenAt
    ? check
    : checkAgainst(await readSnapshot());
}

async function checkAndKeep() {
  const { userId } = store.getState().session;
  const check = await runCheck();
  await keepIfFailed(userId, check);

  return check;
}

/** A snapshot that has passed is not checked again. */
export const useCheck = () =>
  useRead(queryKeys.solvency("check"), checkAndKeep, {
    refetchInterval: 5 * MINUTE_MS,
  });

async function readTotals(asset) {
  const { items } = await api.getAnonymously("/solvency/history", {
    asset,
    limit: HISTORY_LENGTH,
  });
  if (!items.every(isSolvencyTotal))
    throw new Error("The history of reserves is unreadable");

  return items;
}

export const useTotalsOf = (asset) =>
  useRead(queryKeys.solvency("totals", asset), () => readTotals(asset));
