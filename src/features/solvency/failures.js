// Failed checks are evidence. They are stored apart from the cache, which a sign-out or an update of the app erases.

import { useSelector } from "react-redux";

import { useRead } from "../../hooks";
import {
  queryClient,
  readStored,
  serverNow,
  writeStored,
} from "../../services";
import { isShort } from "./helpers/cover";

/** The oldest stay, so a server cannot push one out with later ones. */
const MAX_KEPT = 5;

const storedName = (userId) => `failedChecks.${userId}`;

const read = async (userId) => (await readStored(storedName(userId))) ?? [];

async function write(userId, failures) {
  await writeStored(storedName(userId), failures);
  queryClient.setQueryData([storedName(userId)], failures);
}

/** Names what a check found wrong. Empty if it passed. */
const findingOf = ({ flaws, snapshot }) =>
  [
    ...flaws.map(({ flaw, asset = "" }) => `${flaw}:${asset}`),
    ...snapshot.items.filter(isShort).map(({ asset }) => `short:${asset}`),
  ]
    .sort()
    .join();

/** Of a failure that repeats hour after hour, the first is kept. */
export async function keepIfFailed(userId, check) {
  const finding = findingOf(check);
  if (!finding) return;

  const kept = await read(userId);
  if (kept.length < MAX_KEPT && !kept.some((each) => each.finding === finding))
    await write(userId, [
      ...kept,
      { finding, check, failedAt: new Date(serverNow()).toISOString() },
    ]);
}

const without = (failures, finding) =>
  failures.filter((each) => each.finding !== finding);

/** The kept failures that the `latest` check does not show itself, oldest first. */
export function useEarlierFailures(latest) {
  const userId = useSelector((state) => state.session.userId);
  const { data = [] } = useRead([storedName(userId)], () => read(userId), {
    networkMode: "always",
  });
  const current = latest && findingOf(latest);

  return {
    failures: without(data, current),
    isFailing: Boolean(current),
    putAway: async (finding) =>
      write(userId, without(await read(userId), finding)),
  };
}
