import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { radius, TOUCH_TARGET, useTheme } from "../../../theme";
import { Icon } from "../basics/Icon";
import { Row } from "../basics/Row";
import { IconButton } from "../controls/IconButton";
import { BareInput } from "./BareInput";

export const SearchField = ({ value, onChangeText, placeholder, style }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = placeholder ?? t("search.label");

  return (
    <Row style={[styles.box, { backgroundColor: colors.soft }, style]}>
      <Icon name="search" size={16} color="muted" />
      <BareInput
        role="searchbox"
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        enterKeyHint="search"
      />

      {value !== "" && (
        <IconButton
          icon="x-circle"
          label={t("search.clear")}
          size={16}
          color="muted"
          onPress={() => onChangeText("")}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  box: { minHeight: TOUCH_TARGET, paddingLeft: 12, borderRadius: radius.field },
});
