import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { marketName } from "../../../helpers/marketName";
import { useInstrument, useSelectedMarket } from "../../../hooks";
import { openScreen, ROUTES } from "../../../routes";
import {
  Button,
  EmptyState,
  Notice,
  Page,
  QueryView,
  TextTabs,
} from "../../../shared/components";
import { HeaderWithBanner } from "../../../shared/status";
import { gutter, useIsCramped } from "../../../theme";
import { AlertButton, AlertSheet } from "../../alerts";
import { ChartSkeleton } from "../../chart";
import {
  DayStats,
  describeStatus,
  FavouriteStar,
  isOnOffer,
  MarketPicker,
  PerpStats,
  RecentTrades,
  WideBook,
} from "../../markets";
import { DepthChart } from "../components/DepthChart";
import { MarketInfo, paysFunding } from "../components/MarketInfo";
import { TradingChart } from "../components/TradingChart";

const PANELS = {
  book: WideBook,
  trades: RecentTrades,
  depth: DepthChart,
  info: MarketInfo,
};

const Activity = ({ instrument }) => {
  const { t } = useTranslation("marketDetail");
  const [panel, setPanel] = useState("book");
  const isCramped = useIsCramped();
  const Panel = PANELS[panel];

  return (
    <>
      <TextTabs
        small
        divider
        options={Object.keys(PANELS).map((value) => ({
          value,
          label: t(`panels.${value}`),
        }))}
        value={panel}
        onChange={setPanel}
        inset={isCramped ? gutter.trade : gutter.list}
      />
      <View style={styles.panel}>
        <Panel instrument={instrument} />
      </View>
    </>
  );
};

const MarketBody = ({ instrument }) => (
  <>
    <View style={styles.stats}>
      <Notice {...describeStatus(instrument)} />
      <DayStats instrument={instrument} />
      {paysFunding(instrument) && <PerpStats instrument={instrument} />}
    </View>

    <TradingChart
      instrument={instrument}
      onExpand={() =>
        openScreen(ROUTES.FULL_CHART, { symbol: instrument.symbol })
      }
    />
    <Activity instrument={instrument} />
  </>
);

/** A position opens it with its `mode`, which Trade then takes. */
const MarketDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation("markets");
  const { selectMarket, ...selected } = useSelectedMarket();
  const { symbol, mode = selected.mode } = route.params;
  const query = useInstrument(symbol);
  const instrument = query.data;

  function trade() {
    selectMarket({ symbol, mode });
    // Or this tab would reopen on the chart, which has no tab bar.
    navigation.goBack();
    openScreen(ROUTES.TRADE);
  }

  const actions = instrument && (
    <>
      {isOnOffer(instrument) && <AlertButton symbol={symbol} />}
      <FavouriteStar symbol={symbol} size={20} />
    </>
  );

  const header = (
    <HeaderWithBanner title={marketName(symbol)} right={actions}>
      {instrument && (
        <MarketPicker
          instrument={instrument}
          onSelect={(chosen) => navigation.setParams({ symbol: chosen })}
        />
      )}
    </HeaderWithBanner>
  );

  return (
    <Page
      scroll
      header={header}
      footer={
        instrument &&
        isOnOffer(instrument) && (
          <Button size="large" label={t("detail.trade")} onPress={trade} />
        )
      }
    >
      <QueryView
        query={query}
        skeleton={<ChartSkeleton height={320} />}
        isEmpty={(found) => found === null}
        empty={
          <EmptyState
            drawing="search"
            title={t("detail.unlistedTitle")}
            hint={t("detail.unlistedHint")}
          />
        }
      >
        {() => <MarketBody key={symbol} instrument={instrument} />}
      </QueryView>
      <AlertSheet />
    </Page>
  );
};

const styles = StyleSheet.create({
  stats: { gap: 10, paddingHorizontal: gutter.list, paddingVertical: 6 },
  // As high as a full book, so that the page does not jump when the tab changes.
  panel: { minHeight: 480, paddingHorizontal: gutter.list },
});

export default MarketDetailScreen;
