import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useRestriction } from "../../../hooks";
import { Button, Drawing, Page, Text } from "../../../shared/components";
import { AbilityTable } from "../components/AbilityTable";

const WelcomeScreen = ({ navigation }) => {
  const { t } = useTranslation("auth");
  const isIdentityFirst = useRestriction("deposits") !== null;

  return (
    <Page
      scroll
      gutter="form"
      footer={
        <Button
          size="large"
          label={t("welcome.action")}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <View style={styles.hero}>
        <Drawing name="success" width={240} />
        <Text role="heading" variant="hero" weight="bold" align="center">
          {t("welcome.title")}
          {"\n"}
          <Text variant="hero" weight="bold" color="goldText">
            {t("welcome.highlight")}
          </Text>
        </Text>
        <Text color="muted" align="center">
          {t(isIdentityFirst ? "welcome.leadIdentityFirst" : "welcome.lead")}
        </Text>
      </View>
      <AbilityTable isIdentityFirst={isIdentityFirst} />
    </Page>
  );
};

const styles = StyleSheet.create({
  hero: { alignItems: "center", gap: 10, marginTop: 32, marginBottom: 28 },
});

export default WelcomeScreen;
