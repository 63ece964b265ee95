import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { HAIRLINE, radius, useTheme } from "../../../theme";

export const QrCode = ({ value, label, size = 160 }) => {
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[
        styles.paper,
        { backgroundColor: colors.qrPaper, borderColor: colors.hairline },
      ]}
    >
      <QRCode
        value={value}
        size={size}
        color={colors.qrInk}
        backgroundColor={colors.qrPaper}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  paper: {
    alignSelf: "center",
    padding: 18,
    borderWidth: HAIRLINE,
    borderRadius: radius.panel,
  },
});
