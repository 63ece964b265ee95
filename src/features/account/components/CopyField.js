import { StyleSheet, View } from "react-native";

import {
  CopyButton,
  FieldFrame,
  Text,
  useFieldBox,
} from "../../../shared/components";

/** A value to carry elsewhere. `shown` may space it out for reading; the copy is always exact. */
export const CopyField = ({ label, copyLabel, value, shown = value }) => {
  const box = useFieldBox({});

  return (
    <FieldFrame label={label}>
      <View role="group" aria-label={label} style={[box, styles.box]}>
        <Text selectable weight="medium" style={styles.value}>
          {shown}
        </Text>
        <CopyButton label={copyLabel} value={value} />
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  box: { paddingLeft: 14, paddingRight: 4 },
  value: { flex: 1, minWidth: 0, paddingVertical: 10 },
});
