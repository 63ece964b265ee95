import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { marketName } from "../../../helpers/marketName";
import {
  CoinIcon,
  Icon,
  Row,
  Text,
  Touchable,
} from "../../../shared/components";
import { useIsCramped } from "../../../theme";
import { MarketChooser } from "./MarketChooser";

/** A market's name as a title. A tap opens the pair sheet, and `onSelect` gets the chosen symbol. */
export const MarketPicker = ({ instrument, onSelect }) => {
  const { t } = useTranslation("markets");
  const [isOpen, setIsOpen] = useState(false);
  const isCramped = useIsCramped();
  const name = marketName(instrument.symbol);

  return (
    <>
      <Touchable
        label={t("picker.open", { market: name })}
        onPress={() => setIsOpen(true)}
        style={styles.shrink}
      >
        <Row gap={6}>
          {!isCramped && <CoinIcon asset={instrument.base} size={22} />}
          <Text variant="title" numberOfLines={1} style={styles.shrink}>
            {name}
          </Text>
          <Icon name="chevron-down" size={16} />
        </Row>
      </Touchable>

      <MarketChooser
        visible={isOpen}
        initialFilter={instrument.type}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
});
