import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatDateTime } from "../../../../helpers/formatTime";
import { openScreen, ROUTES } from "../../../../navigation";
import {
  Button,
  Card,
  Drawing,
  IconDisc,
  Row,
  Text,
} from "../../../../shared/components";

const MET = { icon: "check", fill: "primary", color: "onPrimary" };

const Requirement = ({ icon, isMet, title, hint }) => (
  <Row accessible gap={12}>
    <IconDisc
      size={32}
      {...(isMet ? MET : { icon, fill: "goldTint", color: "goldText" })}
    />
    <View style={styles.words}>
      <Text variant="row" weight="semibold">
        {title}
      </Text>
      <Text variant="caption" color="muted">
        {hint}
      </Text>
    </View>
  </Row>
);

/** The first thing that the user can do something about. */
function nextStepOf({ kycStatus, twoFactorEnabled }) {
  if (["none", "rejected"].includes(kycStatus))
    return { label: "verify", route: ROUTES.IDENTITY };
  if (!twoFactorEnabled) return { label: "setUp", route: ROUTES.TWO_FACTOR };
  if (kycStatus === "pending")
    return { label: "seeReview", route: ROUTES.IDENTITY };

  return { label: "checkDevices", route: ROUTES.DEVICES };
}

export const Requirements = ({ me, isHeld }) => {
  const { t } = useTranslation("wallet", { keyPrefix: "requirements" });
  const { kycStatus, twoFactorEnabled, withdrawalsHeldUntil } = me;
  const { label, route } = nextStepOf(me);
  const isOnlyHeld = kycStatus === "approved" && twoFactorEnabled;

  return (
    <>
      <View style={styles.hero}>
        <Drawing name="security" width={170} />
        <Text role="heading" variant="hero" align="center">
          {t(isOnlyHeld ? "heldTitle" : "title")}
        </Text>
        <Text color="muted" align="center">
          {t(isOnlyHeld ? "heldReason" : "reason")}
        </Text>
      </View>

      <Card gap={16}>
        <Requirement
          icon="user"
          isMet={kycStatus === "approved"}
          title={t("identity")}
          hint={t(`identityStatus.${kycStatus}`)}
        />
        <Requirement
          icon="smartphone"
          isMet={twoFactorEnabled}
          title={t("twoFactor")}
          hint={t(twoFactorEnabled ? "twoFactorOn" : "twoFactorOff")}
        />
        {isHeld && (
          <Requirement
            icon="clock"
            title={t("hold")}
            hint={t("holdEnds", { time: formatDateTime(withdrawalsHeldUntil) })}
          />
        )}
      </Card>

      <Button
        variant={isOnlyHeld ? "secondary" : "main"}
        label={t(label)}
        onPress={() => openScreen(route)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  hero: { alignItems: "center", gap: 6, paddingVertical: 8 },
  words: { flex: 1, gap: 2 },
});
