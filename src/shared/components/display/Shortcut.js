import { StyleSheet } from "react-native";

import { useIsCramped } from "../../../theme";
import { Text } from "../basics/Text";
import { Touchable } from "../basics/Touchable";
import { IconDisc } from "./IconDisc";

/** An icon disc over a caption. Shortcuts in one row share its width. */
export const Shortcut = ({ icon, label, onPress }) => {
  const isCramped = useIsCramped();

  return (
    <Touchable label={label} onPress={onPress} style={styles.shortcut}>
      <IconDisc icon={icon} size={46} />
      <Text
        variant={isCramped ? "micro" : "caption"}
        weight="medium"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  shortcut: { flex: 1, alignItems: "center", gap: 6 },
});
