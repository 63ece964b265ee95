import { COLLATERAL } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatAmount } from "../../../helpers/formatNumber";
import {
  Card,
  CopyButton,
  Divider,
  Hero,
  Row,
  Section,
  Text,
  ValueRow,
} from "../../../shared/components";
import { useReferralTerms } from "../queries";
import { PointList } from "./PointList";

const STEP_ICONS = { share: "send", join: "user-plus", earn: "gift" };

const inCollateral = (amount) => formatAmount(amount, { asset: COLLATERAL });

const CodeCard = ({ code }) => {
  const { t } = useTranslation("account");

  return (
    <Card style={styles.codeCard}>
      <Row spread>
        <View>
          <Text variant="caption" color="muted">
            {t("referral.code")}
          </Text>
          <Text selectable variant="display" style={styles.code}>
            {code}
          </Text>
        </View>
        <CopyButton label={t("referral.copy")} value={code} size={20} />
      </Row>
    </Card>
  );
};

const Earnings = ({ referral }) => {
  const { t } = useTranslation("account");

  return (
    <Card variant="filled" gap={10} style={styles.earnings}>
      <View accessible>
        <Text variant="caption" color="muted">
          {t("referral.total")}
        </Text>
        <Text variant="hero" color="goldText">
          {inCollateral(referral.rebateTotal)}
        </Text>
      </View>
      <Divider />
      <View>
        <ValueRow
          label={t("referral.recent")}
          value={inCollateral(referral.rebateLast30Days)}
        />
        <ValueRow
          label={t("referral.invitees")}
          value={formatAmount(String(referral.inviteeCount))}
        />
      </View>
    </Card>
  );
};

export const ReferralSummary = ({ referral }) => {
  const { t } = useTranslation("account");
  const terms = useReferralTerms();

  return (
    <View style={styles.summary}>
      <Hero
        drawing="referral"
        title={t("referral.pitch", terms)}
        lead={t("referral.lead", terms)}
      />
      <View style={styles.cards}>
        <CodeCard code={referral.code} />
        <Earnings referral={referral} />
      </View>
      <Section title={t("referral.how")} gap={8}>
        <PointList textKey="referral.steps" icons={STEP_ICONS} values={terms} />
      </Section>
      <Section title={t("referral.history")} />
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { gap: 20 },
  cards: { gap: 12 },
  codeCard: { paddingVertical: 12, paddingRight: 6 },
  code: { letterSpacing: 2 },
  earnings: { paddingBottom: 10 },
});
