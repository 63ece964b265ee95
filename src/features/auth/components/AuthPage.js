import {
  useNavigation,
  useNavigationState,
  useRoute,
} from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useExchange } from "../../../hooks";
import { ROUTES } from "../../../routes";
import { IconButton, Page, Row, Text } from "../../../shared/components";
import { writeMailTo } from "../helpers/links";
import { AlternativeLink } from "./AlternativeLink";
import { LogoRow } from "./LogoRow";

export const AuthPage = ({ title, lead, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { operator } = useExchange();
  const { key } = useRoute();
  const canClose = useNavigationState(({ routes }) => routes[0].key !== key);

  const header = (
    <LogoRow>
      <Row gap={0} style={styles.actions}>
        <IconButton
          icon="help-circle"
          label={t("auth:help.title")}
          onPress={() => navigation.navigate(ROUTES.HELP)}
        />
        {canClose && (
          <IconButton
            icon="x"
            label={t("close")}
            onPress={() => navigation.goBack()}
          />
        )}
      </Row>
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
      {operator && (
        <AlternativeLink
          question={t("auth:help.stuck")}
          label={operator.supportEmail}
          onPress={() => writeMailTo(operator.supportEmail)}
        />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  // Lines the glyph up with the gutter, and lets its touch target overhang.
  actions: { marginRight: -12 },
  heading: { gap: 6, marginTop: 16, marginBottom: 24 },
  form: { gap: 16, paddingBottom: 4 },
});
