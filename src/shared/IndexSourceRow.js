import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatPrice } from "../helpers/formatNumber";
import { formatTime } from "../helpers/formatTime";
import { Tag, Text, ValueRow } from "./components";

/** One provider's report behind an index price, at its `place` in the list. */
export const IndexSourceRow = ({ source, place, instrument }) => {
  const { t } = useTranslation("marketDetail", { keyPrefix: "index" });
  const { price, publishedAt, venues, alsoQuotes } = source;
  const name = source.name ?? t("source", { number: place + 1 });

  return (
    <View>
      <ValueRow
        label={
          publishedAt
            ? t("sourceAt", { name, time: formatTime(publishedAt) })
            : name
        }
        value={formatPrice(price, instrument)}
      />
      {venues.length > 0 && (
        <Text variant="caption" color="muted" style={styles.venues}>
          {t("venues", { venues: venues.join(", ") })}
        </Text>
      )}
      {alsoQuotes && <Tag label={t("alsoQuotes")} style={styles.tag} />}
    </View>
  );
};

const styles = StyleSheet.create({
  venues: { marginTop: -6, marginBottom: 8 },
  tag: { alignSelf: "flex-start", marginTop: -2, marginBottom: 6 },
});
