import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useRestriction } from "../../../hooks";
import {
  EmptyState,
  Header,
  Page,
  QueryList,
  TextTabs,
} from "../../../shared/components";
import { ConnectionBanner, RestrictionNotice } from "../../../shared/status";
import { gutter } from "../../../theme";
import { BenefitTiles } from "../components/BenefitTiles";
import { Cooldowns } from "../components/Cooldowns";
import { RewardChart } from "../components/RewardChart";
import { RewardRow } from "../components/RewardRow";
import { StakeActions } from "../components/StakeActions";
import { StakeSummary } from "../components/StakeSummary";
import { TierGuide } from "../components/TierGuide";
import { TABS, useStaking } from "../hooks/useStaking";
import { useTokenHolding } from "../hooks/useTokenHolding";

const StakingScreen = () => {
  const { t } = useTranslation("staking");
  const { stake, tab, setTab, kind, query, rewards, total, refresh } =
    useStaking();
  const token = useTokenHolding();
  const restriction = useRestriction();

  const summary = stake && (
    <View style={styles.summary}>
      <RestrictionNotice />
      <StakeSummary stake={stake} priceUsd={token.priceUsd} />
      <BenefitTiles stake={stake} />
      <Cooldowns unstakes={stake.unstakes} />

      <View style={styles.tabs}>
        <TextTabs
          divider
          options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        {rewards.length > 0 && <RewardChart rewards={rewards} total={total} />}
      </View>
    </View>
  );

  const inPlaceOfRewards =
    tab === "tiers" ? (
      <TierGuide currentLevel={stake?.tier} />
    ) : (
      <EmptyState
        compact
        drawing="staking"
        title={t(`rewards.${kind}.empty`)}
        hint={t(`rewards.${kind}.emptyHint`)}
      />
    );

  return (
    <Page
      header={<Header title={t("title")} />}
      footer={
        stake && !restriction && <StakeActions stake={stake} token={token} />
      }
    >
      <ConnectionBanner />
      <QueryList
        query={query}
        items={rewards}
        renderItem={({ item }) => <RewardRow reward={item} />}
        ListHeaderComponent={summary}
        empty={inPlaceOfRewards}
        inset={gutter.form}
        onRefresh={refresh}
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  summary: { gap: 16, paddingTop: 4 },
  tabs: { marginTop: -8 },
});

export default StakingScreen;
