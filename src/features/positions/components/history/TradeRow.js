import { parseUnits } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  directionColor,
  formatPrice,
  formatQuantity,
} from "../../../../helpers/formatNumber";
import { useMask } from "../../../../hooks";
import {
  Figure,
  FigureRow,
  Row,
  Tag,
  Text,
} from "../../../../shared/components";
import { SideTag } from "../../../trade";
import { formatCharge, formatPnl } from "../../helpers/format";
import { openOrder } from "../../helpers/links";
import { Entry } from "../Entry";
import { RowHead } from "./RowHead";

/** What the trade earned or lost: PnL if it reduced a position, or a staker's rebate. */
const Result = ({ fill: { realizedPnl, rebate } }) => {
  const { t } = useTranslation("positions");
  const mask = useMask();

  if (realizedPnl !== "0") {
    return (
      <Text
        variant="label"
        weight="semibold"
        color={directionColor(realizedPnl)}
      >
        {t("fill.pnl", {
          amount: mask(formatPnl(parseUnits(realizedPnl))),
        })}
      </Text>
    );
  }

  return (
    rebate !== "0" && (
      <Text variant="label" weight="semibold" color="goldText">
        {t("fill.rebate", {
          amount: mask(formatCharge(parseUnits(rebate), { signed: true })),
        })}
      </Text>
    )
  );
};

export const TradeRow = ({ item: fill, instrument }) => {
  const { t } = useTranslation("positions");
  const mask = useMask();

  return (
    <Entry onPress={() => openOrder(fill.orderId)}>
      <RowHead
        symbol={fill.symbol}
        time={fill.ts}
        right={<Result fill={fill} />}
      >
        <Row gap={4} style={styles.tags}>
          <SideTag
            side={fill.side}
            label={t(`trade:sides.plain.${fill.side}`)}
          />
          <Tag label={t(`trade:modes.${fill.mode}`)} />
          <Tag label={t(`fill.liquidity.${fill.liquidity}`)} />
        </Row>
      </RowHead>

      <FigureRow>
        <Figure
          label={t("figures.quantity", { unit: instrument.base })}
          value={mask(formatQuantity(fill.qty, instrument))}
        />
        <Figure
          label={t("trade:terms.price")}
          value={formatPrice(fill.price, instrument)}
        />
        <Figure
          label={t("fill.feeIn", { unit: fill.feeAsset })}
          value={mask(formatCharge(parseUnits(fill.fee)))}
          align="right"
        />
      </FigureRow>
    </Entry>
  );
};

const styles = StyleSheet.create({
  tags: { flexWrap: "wrap" },
});
