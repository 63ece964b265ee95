import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { marketName } from "../../../helpers/marketName";
import {
  GradualList,
  Icon,
  Text,
  TextTabs,
  Touchable,
  ValueRow,
} from "../../../shared/components";
import { useSubaccountName } from "../../../shared/subaccounts";
import { useGain } from "../hooks/useGain";

const SOURCES = ["trading", "fees", "funding", "interest", "rewards"];

const Sources = ({ parts, small }) => {
  const { t } = useTranslation("performance");
  const gainOf = useGain();
  const usdOf = (source) => parts[`${source}Usd`];

  return SOURCES.filter((source) => !small || usdOf(source) !== "0").map(
    (source) => (
      <ValueRow
        key={source}
        small={small}
        label={t(`sources.${source}`)}
        {...gainOf(usdOf(source))}
      />
    ),
  );
};

/** A market or a subaccount, which unfolds into its sources. */
const Share = ({ name, parts }) => {
  const { value, color } = useGain()(parts.pnlUsd);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View>
      <Touchable
        label={`${name}: ${value}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.share}
      >
        <Text variant="row" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Text variant="row" weight="semibold" color={color}>
          {value}
        </Text>
        <Icon
          name={isOpen ? "chevron-up" : "chevron-down"}
          size={16}
          color="muted"
        />
      </Touchable>
      {isOpen && (
        <View style={styles.unfolded}>
          <Sources small parts={parts} />
        </View>
      )}
    </View>
  );
};

/** Where a PnL came from. */
export const Split = ({ split, subaccountId }) => {
  const { t } = useTranslation("performance");
  const nameOf = useSubaccountName();
  const [tab, setTab] = useState("sources");

  const tabs = ["sources", "markets", ...(subaccountId ? [] : ["subaccounts"])];
  const namers = {
    markets: ({ symbol }) => (symbol ? marketName(symbol) : t("noMarket")),
    subaccounts: (parts) =>
      parts.subaccountId ? nameOf(parts.subaccountId) : t("stake"),
  };

  return (
    <View style={styles.split}>
      <TextTabs
        divider
        options={tabs.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <View key={tab}>
        {tab === "sources" && <Sources parts={split} />}
        <GradualList keepsBothEnds>
          {split[tab]?.map((parts) => (
            <Share
              key={String(parts.symbol ?? parts.subaccountId)}
              name={namers[tab](parts)}
              parts={parts}
            />
          ))}
        </GradualList>
        {split[tab]?.length === 0 && (
          <Text color="muted" style={styles.nothing}>
            {t("nothing")}
          </Text>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  split: { gap: 6 },
  share: { flexDirection: "row", alignItems: "center", gap: 8 },
  name: { flex: 1 },
  unfolded: { marginTop: -6, paddingBottom: 6, paddingRight: 24 },
  nothing: { paddingVertical: 12 },
});
