import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { openScreen, ROUTES } from "../../../../routes";
import { Card, Drawing, Row, Text } from "../../../../shared/components";
import { useReferralTerms } from "../../queries";

export const ReferralCard = () => {
  const { t } = useTranslation("account");
  const terms = useReferralTerms();

  return (
    <Card
      variant="filled"
      onPress={() => openScreen(ROUTES.REFERRAL)}
      style={styles.card}
    >
      <Row>
        <View style={styles.words}>
          <Text variant="subtitle">{t("home.invite.title")}</Text>
          <Text variant="label" color="muted">
            {t("home.invite.text", terms)}
          </Text>
        </View>
        <Drawing name="referral" width={92} />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: 10, paddingRight: 8 },
  words: { flex: 1, gap: 2 },
});
