import { parseUnits } from "@tare/rules";
import { useTranslation } from "react-i18next";

import {
  directionColor,
  formatPrice,
  formatQuantity,
} from "../../../helpers/formatNumber";
import { formatDateTime } from "../../../helpers/formatTime";
import { Figure, FigureRow, Notice, Text } from "../../../shared/components";
import { CarryFigure, CostFigure } from "../components/CostFigures";
import { Entry } from "../components/Entry";
import { PositionTitle } from "../components/PositionTitle";
import { Headline, TitleRow } from "../components/TitleRow";
import { netPnl } from "../figures";
import { formatPnl } from "../format";
import { openReceipt } from "../links";

export const ClosedPositionRow = ({ item: position, instrument }) => {
  const { t } = useTranslation("positions");
  const net = netPnl(position);

  return (
    <Entry role="listitem">
      <TitleRow>
        <PositionTitle position={position} instrument={instrument} />
        <Headline
          label={t("closed.net", { unit: instrument.quote })}
          value={formatPnl(net)}
          color={directionColor(net)}
        />
      </TitleRow>

      <FigureRow>
        <Figure
          label={t("figures.size", { unit: instrument.base })}
          value={formatQuantity(position.closedSize, instrument)}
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
          value={formatPnl(parseUnits(position.realizedPnl))}
        />
        <CostFigure label={t("closed.fees")} paid={position.feesPaid} />
        <CarryFigure position={position} align="right" />
      </FigureRow>

      <Text variant="caption" color="muted">
        {t("closed.period", {
          opened: formatDateTime(position.createdAt),
          closed: formatDateTime(position.updatedAt),
        })}
      </Text>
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
