import { Ionicons } from "@react-native-vector-icons/ionicons/static";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { marketName } from "../../../helpers/marketName";
import { useIsOnline } from "../../../hooks";
import { Touchable } from "../../../shared/components";
import { useTheme } from "../../../theme";
import { useSetFavourites } from "../hooks/useSetFavourites";
import { useFavourites } from "../queries";

export const FavouriteStar = ({ symbol, size = 16 }) => {
  const { t } = useTranslation("markets");
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const setFavourites = useSetFavourites();
  const { data: isFavourite = false } = useFavourites({
    select: (symbols) => symbols.includes(symbol),
  });

  return (
    <Touchable
      role="checkbox"
      label={t("favourites.star", { market: marketName(symbol) })}
      aria-checked={isFavourite}
      disabled={!isOnline}
      onPress={() =>
        setFavourites({ symbols: [symbol], isFavourite: !isFavourite })
      }
      style={styles.star}
    >
      <Ionicons
        aria-hidden
        name={isFavourite ? "star" : "star-outline"}
        size={size}
        color={isFavourite ? colors.gold : colors.outline}
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  star: { alignItems: "center" },
});
