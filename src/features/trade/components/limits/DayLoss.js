import { COLLATERAL, parseUnits, roundDownTo, roundUpTo } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { CENT, wholePercentOf } from "../../../../helpers/amounts";
import { formatRounded } from "../../../../helpers/formatNumber";
import { useMask } from "../../../../hooks";
import {
  Card,
  Figure,
  FigureRow,
  ProgressBar,
  Text,
} from "../../../../shared/components";
import { wordLimit } from "../../helpers/limitWords";

/** Today's loss against the limit in force. */
export const DayLoss = ({ limits }) => {
  const { t } = useTranslation("trade");
  const mask = useMask();
  const { dailyLoss, lossToday, lossLeft, lockedUntil } = limits;

  // One is rounded up and the other down, so that they come to the limit.
  const show = (amount, round) =>
    mask(`${formatRounded(round(parseUnits(amount), CENT))} ${COLLATERAL}`);

  return (
    <Card variant="filled" gap={10}>
      <FigureRow>
        <Figure label={t("limits.lost")} value={show(lossToday, roundUpTo)} />
        <Figure
          label={t("limits.left")}
          value={
            dailyLoss
              ? show(lossLeft, roundDownTo)
              : wordLimit("dailyLoss", null)
          }
          align="right"
        />
      </FigureRow>

      {dailyLoss && (
        <ProgressBar
          label={t("limits.used")}
          color={lockedUntil ? "down" : "gold"}
          percent={
            lockedUntil
              ? 100
              : wholePercentOf(parseUnits(lossToday), parseUnits(dailyLoss))
          }
        />
      )}
      <Text variant="caption" color={lockedUntil ? "downText" : "muted"}>
        {t(lockedUntil ? "limits.locked" : "limits.counted")}
      </Text>
    </Card>
  );
};
