import {
  abs,
  entryPrice,
  isLiquidatableAt,
  parseUnits,
  unrealizedPnl,
} from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { percentOf, wholePercentOf } from "../../../helpers/amounts";
import {
  directionColor,
  formatPercent,
  formatPrice,
  formatQuote,
} from "../../../helpers/formatNumber";
import {
  Button,
  Notice,
  ProgressBar,
  Sheet,
  Text,
  ValueRow,
} from "../../../shared/components";

/** In percent, where more than zero is in the position's favour. */
const SMALL_MOVES = [2n, -2n];

/** Each move's price and result. The last is the one that liquidates. */
function outcomesOf({ position, liquidationPrice }, { tickSize }) {
  const sign = position.side === "long" ? 1n : -1n;
  const survived = SMALL_MOVES.map(
    (move) => (entryPrice(position) * (100n + sign * move)) / 100n,
  )
    .filter((price) => !isLiquidatableAt(position, price, parseUnits(tickSize)))
    .map((price) => ({ price, result: unrealizedPnl(position, price) }));

  return [
    ...survived,
    { price: liquidationPrice ?? 0n, result: -position.margin },
  ];
}

const Outcome = ({ price, result, position, instrument }) => {
  const { t } = useTranslation("trade");
  const entry = entryPrice(position);
  const share = percentOf(abs(result), position.margin);

  const move = t(price > entry ? "primer.rises" : "primer.falls", {
    base: instrument.base,
    percent: formatPercent(percentOf(abs(price - entry), entry), {
      decimals: 1,
    }),
  });
  const effect = t(result > 0n ? "primer.gain" : "primer.loss", {
    price: formatPrice(price, instrument),
    share: formatPercent(share, { decimals: 0 }),
  });

  return (
    <View>
      <ValueRow
        label={move}
        value={formatQuote(result, instrument, { signed: true })}
        color={directionColor(result)}
      />
      <ProgressBar
        label={effect}
        percent={wholePercentOf(abs(result), position.margin)}
        color={result > 0n ? "up" : "down"}
      />
      <Text aria-hidden variant="caption" color="muted" style={styles.effect}>
        {effect}
      </Text>
    </View>
  );
};

const Lesson = ({ preview, instrument }) => {
  const { t } = useTranslation("trade");
  const { position, liquidationPrice } = preview;
  const margin = formatQuote(position.margin, instrument);

  return (
    <>
      <Text>
        {t("primer.lead", {
          margin,
          leverage: position.leverage,
          value: formatQuote(position.cost, instrument),
        })}
      </Text>

      {outcomesOf(preview, instrument).map((outcome, index) => (
        <Outcome
          key={index}
          {...outcome}
          position={position}
          instrument={instrument}
        />
      ))}

      <Notice
        tone="warning"
        message={t("primer.liquidation", {
          margin,
          price: formatPrice(liquidationPrice, instrument),
        })}
      />
    </>
  );
};

/** Shows someone who has never used leverage what a small move does to the order that they are about to review. */
export const LeveragePrimer = ({ primer, onAccept }) => {
  const { t } = useTranslation("trade");

  return (
    <Sheet
      visible={primer.visible}
      title={t("primer.title")}
      gap={8}
      footer={<Button label={t("primer.accept")} onPress={onAccept} />}
      onClose={primer.close}
    >
      <Lesson {...primer.values} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  effect: { paddingTop: 4 },
});
