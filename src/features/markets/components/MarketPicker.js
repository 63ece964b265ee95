import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { marketName } from "../../../helpers/marketName";
import {
  CoinIcon,
  Icon,
  Row,
  Sheet,
  Text,
  Touchable,
} from "../../../shared/components";
import { MarketBrowser } from "./list/MarketBrowser";

/** A market's name as a title. A tap opens the pair sheet, and `onSelect` gets the chosen symbol. */
export const MarketPicker = ({ instrument, onSelect }) => {
  const { t } = useTranslation("markets");
  const [isOpen, setIsOpen] = useState(false);
  const name = marketName(instrument.symbol);

  function choose(symbol) {
    setIsOpen(false);
    onSelect(symbol);
  }

  return (
    <>
      <Touchable
        label={t("picker.open", { market: name })}
        onPress={() => setIsOpen(true)}
        style={styles.shrink}
      >
        <Row gap={6}>
          <CoinIcon asset={instrument.base} size={22} />
          <Text variant="title" numberOfLines={1} style={styles.shrink}>
            {name}
          </Text>
          <Icon name="chevron-down" size={16} />
        </Row>
      </Touchable>

      <Sheet
        tall
        visible={isOpen}
        title={t("picker.title")}
        onClose={() => setIsOpen(false)}
      >
        <MarketBrowser initialFilter={instrument.type} onSelect={choose} />
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
});
