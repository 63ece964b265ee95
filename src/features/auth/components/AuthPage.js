import {
  useNavigation,
  useNavigationState,
  useRoute,
} from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton, Page, Text } from "../../../shared/components";
import { LogoRow } from "./LogoRow";

export const AuthPage = ({ title, lead, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  const canClose = useNavigationState(({ routes }) => routes[0].key !== key);

  const header = (
    <LogoRow>
      {canClose && (
        <IconButton
          icon="x"
          style={styles.close}
          label={t("close")}
          onPress={() => navigation.goBack()}
        />
      )}
    </LogoRow>
  );

  return (
    <Page scroll gutter="form" background="pageAlt" header={header}>
      <View style={styles.heading}>
        <Text role="heading" variant="display" weight="bold">
          {title}
        </Text>
        <Text color="muted">{lead}</Text>
      </View>
      <View style={styles.form}>{children}</View>
    </Page>
  );
};

const styles = StyleSheet.create({
  // Lines the glyph up with the gutter, and lets its touch target overhang.
  close: { marginRight: -12 },
  heading: { gap: 6, marginTop: 16, marginBottom: 24 },
  form: { gap: 16, paddingBottom: 24 },
});
