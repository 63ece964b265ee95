import { StyleSheet } from "react-native";

import { Logo, Row } from "../../../shared/components";
import { gutter } from "../../../theme";

export const LogoRow = ({ children }) => (
  <Row spread style={styles.row}>
    <Logo size={44} />
    {children}
  </Row>
);

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: gutter.form,
    paddingVertical: 10,
  },
});
