import { StyleSheet } from "react-native";
import { Icon } from "../basics/Icon";
import { Text } from "../basics/Text";
import { Touchable } from "../basics/Touchable";
import { FieldFrame, useFieldBox } from "./FieldFrame";

/** Shows a choice, in words, and asks its owner to open a sheet. */
export const SelectField = ({
  label,
  value,
  placeholder,
  left,
  error,
  hint,
  onPress,
  style,
}) => {
  const box = useFieldBox({ error });
  const shown = value || placeholder;

  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <Touchable
        label={[label, shown].filter(Boolean).join(", ")}
        onPress={onPress}
        style={[box, styles.box]}
      >
        {left}
        <Text
          variant="row"
          color={value ? "text" : "muted"}
          numberOfLines={1}
          style={styles.value}
        >
          {shown}
        </Text>
        <Icon name="chevron-down" size={18} color="muted" />
      </Touchable>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  box: { gap: 10, paddingHorizontal: 14 },
  value: { flex: 1 },
});
