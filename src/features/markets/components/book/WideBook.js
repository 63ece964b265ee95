import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatPercent, formatPrice } from "../../../../helpers/formatNumber";
import { useBook, useOpenOrdersIn } from "../../../../hooks";
import { Row, Text } from "../../../../shared/components";
import { depthOf, spreadOf } from "../../helpers/bookDepth";
import { ColumnHeads } from "../ColumnHeads";
import { BookView } from "./BookView";
import { Levels, LevelsSkeleton } from "./Levels";
import { RatioBar } from "./RatioBar";
import { StepPicker } from "./StepPicker";

const LEVELS_PER_SIDE = 15;

const Spread = ({ book, instrument }) => {
  const { t } = useTranslation("markets");
  const spread = book && spreadOf(book);

  return (
    <Text variant="caption" color="muted">
      {t("book.spread")}{" "}
      <Text variant="caption" weight="semibold">
        {formatPrice(spread?.amount, instrument)}
        {spread && ` (${formatPercent(spread.percent, { decimals: 4 })})`}
      </Text>
    </Text>
  );
};

const Sides = ({ depth, instrument }) => {
  const { t } = useTranslation("markets");
  const { base, quote } = instrument;

  return (
    <>
      <RatioBar bidPercent={depth.bidPercent} />
      <ColumnHeads
        names={[
          t("book.bidsIn", { base }),
          t("book.priceIn", { quote }),
          t("book.asksIn", { base }),
        ]}
      />

      <View style={styles.sides}>
        <View style={styles.side}>
          <Levels
            mirrored
            side="buy"
            levels={depth.bids}
            instrument={instrument}
          />
        </View>
        <View style={styles.side}>
          <Levels
            barEdge="left"
            side="sell"
            levels={depth.asks}
            instrument={instrument}
          />
        </View>
      </View>
    </>
  );
};

/** Bids beside asks, with their bars growing outward from the middle. */
export const WideBook = ({ instrument }) => {
  const [step, setStep] = useState(instrument.tickSize);
  const book = useBook(instrument.symbol);
  const ownOrders = useOpenOrdersIn(instrument.symbol);

  return (
    <>
      <Row spread>
        <Spread book={book} instrument={instrument} />
        <StepPicker instrument={instrument} step={step} onChange={setStep} />
      </Row>

      <BookView
        book={book}
        skeleton={<LevelsSkeleton count={LEVELS_PER_SIDE} />}
      >
        {() => (
          <Sides
            depth={depthOf(book, step, LEVELS_PER_SIDE, ownOrders)}
            instrument={instrument}
          />
        )}
      </BookView>
    </>
  );
};

const styles = StyleSheet.create({
  sides: { flexDirection: "row" },
  side: { flex: 1 },
});
