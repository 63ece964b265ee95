import { MODES } from "@tare/rules";

import { useMe, usePreference, useSheet } from "../../../hooks";
import { useHasHadPosition } from "../queries";

/** The sheet that comes before the review of a user's first leveraged order, until they have accepted it. */
export function useLeveragePrimer(mode, position) {
  const { data: me } = useMe();
  const sheet = useSheet("leveragePrimer");
  const [primedIds, setPrimedIds] = usePreference("leveragePrimedUserIds");

  const mayBeNew =
    MODES[mode].hasPositions && !position && !primedIds.includes(me?.id);
  const { data: hasHadPosition } = useHasHadPosition({ enabled: mayBeNew });

  return {
    ...sheet,
    isDueFor: ({ refusal, stake }) =>
      mayBeNew && !hasHadPosition && !refusal && Boolean(stake),

    accept() {
      if (me) setPrimedIds([...primedIds, me.id]);
      sheet.close();
    },
  };
}
