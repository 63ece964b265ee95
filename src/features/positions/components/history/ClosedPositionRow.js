import { parseUnits } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { sumOf } from "../../../../helpers/amounts";
import {
  directionColor,
  formatPrice,
  formatQuantity,
} from "../../../../helpers/formatNumber";
import { useMask } from "../../../../hooks";
import { formatDateTime } from "../../../../helpers/formatTime";
import { Figure, FigureRow, Notice, Text } from "../../../../shared/components";
import { isAfterEnd } from "../../../markets";
import { chargesOf } from "../../helpers/figures";
import { decimalsToAddUp, formatPnl } from "../../helpers/format";
import { openReceipt } from "../../helpers/links";
import { CarryFigure, CostFigure } from "../CostFigures";
import { Entry } from "../Entry";
import { PositionTitle } from "../PositionTitle";
import { Headline, TitleRow } from "../TitleRow";

export const ClosedPositionRow = ({ item: position, instrument }) => {
  const { t } = useTranslation("positions");
  const mask = useMask();
  const pnl = parseUnits(position.realizedPnl);
  const charges = chargesOf(position);
  const net = pnl - sumOf(charges);
  const decimals = decimalsToAddUp(pnl, charges);

  return (
    <Entry role="listitem">
      <TitleRow>
        <PositionTitle position={position} instrument={instrument} />
        <Headline
          label={t("closed.net", { unit: instrument.quote })}
          value={mask(formatPnl(net))}
          color={directionColor(net)}
        />
      </TitleRow>

      <FigureRow>
        <Figure
          label={t("figures.size", { unit: instrument.base })}
          value={mask(formatQuantity(position.closedSize, instrument))}
        />
        <Figure
          label={t("figures.entry")}
          value={formatPrice(position.entryPrice, instrument)}
        />
        <Figure
          label={t("closed.exit")}
          value={formatPrice(position.exitPrice, instrument)}
          align="right"
        />
      </FigureRow>
      <FigureRow>
        <Figure
          label={t("closed.pnl")}
          value={mask(formatPnl(pnl, { decimals }))}
        />
        <CostFigure
          label={t("closed.fees")}
          paid={position.feesPaid}
          decimals={decimals}
        />
        <CarryFigure position={position} decimals={decimals} align="right" />
      </FigureRow>

      <Text variant="caption" color="muted">
        {t("closed.period", {
          opened: formatDateTime(position.createdAt),
          closed: formatDateTime(position.updatedAt),
        })}
      </Text>
      {position.status === "closed" &&
        isAfterEnd(position.updatedAt, instrument) && (
          <Notice
            message={t("closed.settled", {
              price: formatPrice(instrument.settlementPrice, instrument),
            })}
          />
        )}
      {position.status === "liquidated" && (
        <Notice
          tone="error"
          message={t("closed.liquidated")}
          action={{
            label: t("receipt.link"),
            onPress: () => openReceipt(position.id),
          }}
        />
      )}
    </Entry>
  );
};
