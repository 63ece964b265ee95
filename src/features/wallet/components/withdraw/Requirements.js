import { useTranslation } from "react-i18next";

import { formatDateTime } from "../../../../helpers/formatTime";
import { openScreen, ROUTES } from "../../../../routes";
import { Button, Card, Hero, Requirement } from "../../../../shared/components";

/** The first thing that the user can do something about. */
function nextStepOf({ kycStatus, twoFactorEnabled }) {
  if (["none", "rejected"].includes(kycStatus))
    return { label: "verify", route: ROUTES.IDENTITY };
  if (!twoFactorEnabled) return { label: "setUp", route: ROUTES.TWO_FACTOR };
  if (kycStatus !== "approved")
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
      <Hero
        drawing="security"
        title={t(isOnlyHeld ? "heldTitle" : "title")}
        lead={t(isOnlyHeld ? "heldReason" : "reason")}
      />

      <Card gap={16}>
        <Requirement
          icon="user"
          isMet={kycStatus === "approved"}
          title={t("identity")}
          text={t([`identityStatus.${kycStatus}`, "identityStatus.none"])}
        />
        <Requirement
          icon="smartphone"
          isMet={twoFactorEnabled}
          title={t("twoFactor")}
          text={t(twoFactorEnabled ? "twoFactorOn" : "twoFactorOff")}
        />
        {isHeld && (
          <Requirement
            icon="clock"
            title={t("hold")}
            text={t("holdEnds", { time: formatDateTime(withdrawalsHeldUntil) })}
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
