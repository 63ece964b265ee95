import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useRestriction } from "../../../../hooks";
import { openScreen, ROUTES } from "../../../../routes";
import {
  Button,
  Card,
  DetailPage,
  Hero,
  Notice,
  Point,
  Requirement,
} from "../../../../shared/components";
import { PointList } from "../PointList";

const NEED_ICONS = {
  details: "user",
  document: "credit-card",
  selfie: "camera",
};
const TIP_ICONS = { match: "edit-3", frame: "maximize", light: "sun" };

const openForm = () => openScreen(ROUTES.IDENTITY_FORM);

/** Its button goes back, unless there is an `action`. */
const StatusPage = ({ status, context, drawing, action, children }) => {
  const { t } = useTranslation("account");
  const navigation = useNavigation();
  const button = action ?? {
    label: t("done"),
    onPress: () => navigation.goBack(),
  };

  return (
    <DetailPage
      title={t("identity.title")}
      footer={<Button size="large" {...button} />}
    >
      <Hero
        drawing={drawing}
        title={t(`identity.${status}.title`)}
        lead={t(`identity.${status}.lead`, { context })}
      />
      {children}
    </DetailPage>
  );
};

const TwoFactorRequirement = ({ isOn }) => {
  const { t } = useTranslation("account");

  return (
    <Requirement
      isMet={isOn}
      icon="shield"
      title={t(isOn ? "twoFactor.isOn" : "identity.twoFactor.title")}
      text={t("identity.twoFactor.text")}
      onPress={() => openScreen(ROUTES.TWO_FACTOR)}
    />
  );
};

export const IdentityNotStarted = () => {
  const { t } = useTranslation("account");

  return (
    <StatusPage
      status="none"
      drawing="identity"
      action={{ label: t("identity.none.action"), onPress: openForm }}
    >
      <PointList textKey="identity.none.needs" icons={NEED_ICONS} />
      <Notice icon="lock" message={t("identity.none.privacy")} />
    </StatusPage>
  );
};

export const IdentityPending = ({ me }) => {
  const { t } = useTranslation("account");
  const context =
    useRestriction("deposits") === "review" ? "beforeDeposits" : undefined;

  return (
    <StatusPage status="pending" context={context} drawing="search">
      <Card gap={16}>
        <Requirement
          isMet
          title={t("identity.pending.received")}
          text={t("identity.pending.receivedText")}
        />
        <Point
          icon="clock"
          fill="warningTint"
          color="warningText"
          title={t("identity.status.pending")}
          text={t("identity.pending.reviewText", { email: me.email })}
        />
        <TwoFactorRequirement isOn={me.twoFactorEnabled} />
      </Card>
    </StatusPage>
  );
};

export const IdentityApproved = ({ me }) => {
  const { t } = useTranslation("account");

  return (
    <StatusPage status="approved" drawing="success">
      <Card gap={16}>
        <Requirement
          isMet
          title={t("identity.approved.checked")}
          text={t("identity.approved.checkedText")}
        />
        <TwoFactorRequirement isOn={me.twoFactorEnabled} />
      </Card>
    </StatusPage>
  );
};

export const IdentityRejected = ({ me }) => {
  const { t } = useTranslation("account");

  return (
    <StatusPage
      status="rejected"
      drawing="error"
      action={{ label: t("identity.rejected.action"), onPress: openForm }}
    >
      <Notice
        tone="error"
        title={t("identity.rejected.reason")}
        message={me.kycRejectionReason}
      />
      <PointList textKey="identity.rejected.tips" icons={TIP_ICONS} />
    </StatusPage>
  );
};
