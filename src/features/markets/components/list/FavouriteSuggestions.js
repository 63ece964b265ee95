import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatPrice } from "../../../../helpers/formatNumber";
import { marketName } from "../../../../helpers/marketName";
import { useAllTickers, useInstruments, useIsOnline } from "../../../../hooks";
import {
  Button,
  Card,
  CoinIcon,
  IconDisc,
  Row,
  Text,
} from "../../../../shared/components";
import { gutter, useIsShortPhone } from "../../../../theme";
import { isOnOffer } from "../../helpers/marketStatus";
import { MOST_TRADED_FIRST, sortMarkets } from "../../helpers/sortMarkets";
import { useSetFavourites } from "../../hooks/useSetFavourites";
import { TickerText } from "../ticker/TickerText";

/** Chosen once, so that no card moves or is replaced under a finger. */
function useMostTraded(count) {
  const { data: instruments = [] } = useInstruments();
  const tickers = useAllTickers();

  const [mostTraded] = useState(() => {
    const spot = instruments
      .filter(isOnOffer)
      .filter(({ type }) => type === "spot");
    return sortMarkets(spot, tickers, MOST_TRADED_FIRST);
  });
  return mostTraded.slice(0, count);
}

const Suggestion = ({ instrument, isTicked, onPress }) => {
  const name = marketName(instrument.symbol);

  return (
    <Card
      variant="filled"
      role="checkbox"
      label={name}
      aria-checked={isTicked}
      onPress={onPress}
      style={styles.card}
    >
      <Row spread style={styles.top}>
        <CoinIcon asset={instrument.base} size={24} />
        {isTicked ? (
          <IconDisc icon="check" size={20} fill="primary" color="onPrimary" />
        ) : (
          <IconDisc icon="plus" size={20} fill="field" color="muted" />
        )}
      </Row>

      <Text weight="semibold">{name}</Text>
      <TickerText
        instrument={instrument}
        field="last"
        format={formatPrice}
        variant="caption"
        color="muted"
      />
    </Card>
  );
};

export const FavouriteSuggestions = () => {
  const { t } = useTranslation("markets");
  const isOnline = useIsOnline();
  const setFavourites = useSetFavourites();
  const suggestions = useMostTraded(useIsShortPhone() ? 4 : 6);
  const [unticked, setUnticked] = useState({});

  const symbols = suggestions
    .map(({ symbol }) => symbol)
    .filter((symbol) => !unticked[symbol]);
  const toggle = ({ symbol }) =>
    setUnticked({ ...unticked, [symbol]: !unticked[symbol] });

  return (
    <View style={styles.section}>
      <View>
        <Text role="heading" variant="subtitle">
          {t("favourites.emptyTitle")}
        </Text>
        <Text variant="label" color="muted">
          {t("favourites.emptyHint")}
        </Text>
      </View>

      <View style={styles.grid}>
        {suggestions.map((instrument) => (
          <Suggestion
            key={instrument.symbol}
            instrument={instrument}
            isTicked={!unticked[instrument.symbol]}
            onPress={() => toggle(instrument)}
          />
        ))}
      </View>

      <Button
        label={t("favourites.add")}
        disabled={!isOnline || symbols.length === 0}
        onPress={() => setFavourites({ symbols, isFavourite: true })}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: 16, paddingHorizontal: gutter.list, paddingVertical: 12 },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  card: { flexGrow: 1, flexBasis: "40%", padding: 12 },
  top: { marginBottom: 8 },
});
