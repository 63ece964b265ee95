import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  useBook,
  useIsOnline,
  useLanguage,
  useOpenOrdersIn,
} from "../../../../hooks";
import { Row, Text } from "../../../../shared/components";
import { TOUCH_TARGET, useIsCramped } from "../../../../theme";
import { depthOf } from "../../helpers/bookDepth";
import { LastPrice } from "../ticker/LastPrice";
import { LEVEL_HEIGHT, Levels, LevelsSkeleton } from "./Levels";
import { RatioBar } from "./RatioBar";
import { StepPicker } from "./StepPicker";
import { ViewSwitch } from "./ViewSwitch";

const Head = ({ name, asset, align }) => (
  <Text variant="micro" weight="regular" color="muted" align={align}>
    {`${name}\n(${asset})`}
  </Text>
);

const Heads = memo(({ instrument }) => {
  const { t } = useTranslation("markets");

  return (
    <Row spread style={styles.heads}>
      <Head name={t("book.price")} asset={instrument.quote} />
      <Head name={t("book.size")} asset={instrument.base} align="right" />
    </Row>
  );
});

const SideRows = ({ levels, count, ...levelProps }) => {
  const { t } = useTranslation("markets");
  const isOnline = useIsOnline();

  if (levels?.length > 0) return <Levels levels={levels} {...levelProps} />;
  if (!levels && isOnline) return <LevelsSkeleton count={count} />;

  return (
    <Text variant="caption" color="muted">
      {t(
        levels
          ? `book.none.${levelProps.side}`
          : `book.offline.${levelProps.side}`,
      )}
    </Text>
  );
};

/** Asks above bids, for the column beside the order form. A tap gives `onPick` a level's `{ price, size }`. */
export const NarrowBook = memo(({ instrument, levelsPerSide, onPick }) => {
  useLanguage();
  const [step, setStep] = useState(instrument.tickSize);
  const [view, setView] = useState("both");
  const isCramped = useIsCramped();

  const count = view === "both" ? levelsPerSide : 2 * levelsPerSide;
  const bids = useBook(instrument.symbol, (book) => book.bids);
  const asks = useBook(instrument.symbol, (book) => book.asks);
  const ownOrders = useOpenOrdersIn(instrument.symbol);
  const depth = bids && depthOf({ bids, asks }, step, count, ownOrders);

  const sideOf = (side, levels) => (
    <View
      style={[
        { minHeight: count * LEVEL_HEIGHT },
        side === "sell" && styles.bestLast,
      ]}
    >
      <SideRows
        side={side}
        levels={levels}
        count={count}
        instrument={instrument}
        variant={isCramped ? "micro" : "caption"}
        onPress={onPick}
      />
    </View>
  );

  return (
    <>
      <Heads instrument={instrument} />

      {view !== "bids" && sideOf("sell", depth?.asks)}
      <View style={styles.lastPrice}>
        <LastPrice instrument={instrument} variant="title" />
      </View>
      {view !== "asks" && sideOf("buy", depth?.bids)}

      <View style={styles.ratio}>
        {depth && <RatioBar bidPercent={depth.bidPercent} />}
      </View>
      <Row gap={0} style={styles.tools}>
        <View style={styles.step}>
          <StepPicker instrument={instrument} step={step} onChange={setStep} />
        </View>
        <ViewSwitch view={view} onChange={setView} />
      </Row>
    </>
  );
});

const styles = StyleSheet.create({
  heads: { minHeight: TOUCH_TARGET },
  bestLast: { flexDirection: "column-reverse" },
  lastPrice: { minHeight: 40, justifyContent: "center" },
  ratio: { minHeight: 22, justifyContent: "flex-end" },
  tools: { flexWrap: "wrap", justifyContent: "flex-end" },
  step: { flexGrow: 1 },
});
