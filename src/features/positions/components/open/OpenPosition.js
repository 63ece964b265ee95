import { MODES } from "@tare/rules";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  formatPrice,
  formatQuantity,
  formatRounded,
} from "../../../../helpers/formatNumber";
import { useIsOnline, useLanguage, useMask } from "../../../../hooks";
import { openScreen, ROUTES } from "../../../../routes";
import {
  Button,
  Figure,
  FigureRow,
  Notice,
  Row,
  Touchable,
} from "../../../../shared/components";
import { describeStatus } from "../../../markets";
import { formatLiquidation } from "../../helpers/format";
import { CarryFigure } from "../CostFigures";
import { Entry } from "../Entry";
import { PositionTitle } from "../PositionTitle";
import { TitleRow } from "../TitleRow";
import { WithInstrument } from "../WithInstrument";
import { Exits } from "./Exits";
import { FundingLine } from "./Funding";
import { LiquidationMeter, LiveMark, LivePnl } from "./LiveCells";

const ACTIONS = ["margin", "stops", "close"];

const Figures = ({ position, instrument }) => {
  const { t } = useTranslation("positions");
  const mask = useMask();
  const { size, entryPrice, margin } = position;

  return (
    <>
      <FigureRow>
        <Figure
          label={t("figures.size", { unit: instrument.base })}
          value={mask(formatQuantity(size, instrument))}
        />
        <Figure
          label={t("figures.entry")}
          value={formatPrice(entryPrice, instrument)}
        />
        <LiveMark position={position} instrument={instrument} />
      </FigureRow>

      <FigureRow>
        <Figure
          label={t("figures.margin")}
          value={mask(formatRounded(margin))}
        />
        <CarryFigure position={position} />
        <Figure
          label={t("figures.liquidation")}
          value={formatLiquidation(position, instrument)}
          align="right"
        />
      </FigureRow>
    </>
  );
};

const Actions = ({ onPress }) => {
  const { t } = useTranslation("positions");
  const isOnline = useIsOnline();

  return (
    <Row style={styles.actions}>
      {ACTIONS.map((kind) => (
        <Button
          key={kind}
          size="small"
          variant="soft"
          label={t(`${kind}.button`)}
          disabled={!isOnline}
          onPress={() => onPress(kind)}
          style={styles.action}
        />
      ))}
    </Row>
  );
};

export const OpenPosition = memo(({ position, onOpenSheet }) => {
  useLanguage();

  return (
    <WithInstrument symbol={position.symbol}>
      {(instrument) => (
        <Entry role="listitem">
          <TitleRow>
            <Touchable
              role="link"
              onPress={() =>
                openScreen(ROUTES.MARKET_DETAIL, {
                  symbol: position.symbol,
                  mode: position.mode,
                })
              }
            >
              <PositionTitle position={position} instrument={instrument} />
            </Touchable>
            <LivePnl position={position} />
          </TitleRow>
          <Notice {...describeStatus(instrument)} />

          <Figures position={position} instrument={instrument} />
          {position.liquidationPrice !== null && (
            <LiquidationMeter position={position} instrument={instrument} />
          )}
          {MODES[position.mode]?.paysFunding && (
            <FundingLine
              position={position}
              onPress={() => onOpenSheet("funding", position)}
            />
          )}
          <Exits
            position={position}
            instrument={instrument}
            onEditStops={() => onOpenSheet("stops", position)}
          />
          <Actions onPress={(kind) => onOpenSheet(kind, position)} />
        </Entry>
      )}
    </WithInstrument>
  );
});

const styles = StyleSheet.create({
  // A small button's touch target is taller than its face.
  actions: { marginVertical: -2 },
  action: { flex: 1 },
});
