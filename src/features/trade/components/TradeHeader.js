import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { openScreen, ROUTES } from "../../../routes";
import { Divider, IconButton, Row, TextTabs } from "../../../shared/components";
import { gutter, useIsCramped } from "../../../theme";
import { LiveChange, MarketPicker } from "../../markets";
import { ChartToggle } from "./FoldingChart";
import { SubaccountPicker } from "./SubaccountPicker";

export const TradeHeader = ({
  instrument,
  mode,
  modes,
  changeMode,
  changeSymbol,
}) => {
  const { t } = useTranslation("trade");
  const { symbol } = instrument;
  const isCramped = useIsCramped();

  return (
    <>
      <Row spread gap={16} style={styles.modes}>
        <TextTabs
          options={modes.map((value) => ({
            value,
            label: t(`modes.${value}`),
          }))}
          value={mode}
          onChange={changeMode}
        />
        <SubaccountPicker />
      </Row>
      <Divider />

      <Row gap={6} style={styles.market}>
        <MarketPicker instrument={instrument} onSelect={changeSymbol} />
        {!isCramped && <LiveChange symbol={symbol} />}
        <View style={styles.space} />
        <ChartToggle />
        <IconButton
          icon="bar-chart-2"
          label={t("openChart")}
          onPress={() => openScreen(ROUTES.MARKET_DETAIL, { symbol })}
        />
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  modes: { paddingHorizontal: gutter.trade },
  market: { paddingLeft: gutter.trade },
  space: { flex: 1 },
});
