import { useState } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "../basics/Icon";
import { Text } from "../basics/Text";
import { Touchable } from "../basics/Touchable";
import { OptionSheet } from "./OptionSheet";
import { FieldFrame, useFieldBox } from "../fields/FieldFrame";

/** Shows which of `options` is chosen, and opens a sheet of them all. */
export const SelectField = ({
  label,
  sheetTitle = label,
  options,
  value,
  onChange,
  searchable,
  placeholder,
  left,
  error,
  style,
}) => {
  const [isOpen, setIsOpen] = useState(false);
  const box = useFieldBox({ error });

  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder;

  return (
    <FieldFrame label={label} error={error} style={style}>
      <Touchable
        label={[label, shown].filter(Boolean).join(", ")}
        onPress={() => setIsOpen(true)}
        style={[box, styles.box]}
      >
        {left}
        <Text
          variant="row"
          color={chosen ? "text" : "muted"}
          numberOfLines={1}
          style={styles.value}
        >
          {shown}
        </Text>
        <Icon name="chevron-down" size={18} color="muted" />
      </Touchable>
      <OptionSheet
        visible={isOpen}
        title={sheetTitle}
        searchable={searchable}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  box: { gap: 10, paddingHorizontal: 14 },
  value: { flex: 1 },
});
