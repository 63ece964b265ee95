import { useTranslation } from "react-i18next";
import DeviceInfo from "react-native-device-info";

import { useExchange } from "../../../hooks";
import {
  Button,
  Card,
  CopyButton,
  DetailPage,
  MenuRow,
  Notice,
  Point,
  Section,
} from "../../../shared/components";
import { Answers } from "../components/Answers";
import { legalDocumentsOf, openWebPage, writeMailTo } from "../helpers/links";

const TOPICS = {
  access: ["code", "authenticator", "mailbox", "intruder", "unlock"],
  funds: ["deposit", "withdrawal", "fees", "liquidation"],
};

const SupportCard = ({ email }) => {
  const { t } = useTranslation("auth");

  return (
    <Card gap={14}>
      <Point
        icon="life-buoy"
        size={32}
        title={t("help.support")}
        text={email}
        right={<CopyButton label={t("help.copyAddress")} value={email} />}
      />
      <Button
        icon="mail"
        label={t("help.write")}
        onPress={() => writeMailTo(email)}
      />
    </Card>
  );
};

const About = ({ operator }) => {
  const { t } = useTranslation("auth");

  return (
    <Section title={t("help.about")}>
      {operator && <MenuRow label={t("help.operator")} value={operator.name} />}
      {legalDocumentsOf(operator).map(({ name, url }) => (
        <MenuRow
          key={name}
          label={t(`documents.${name}`)}
          onPress={() => openWebPage(url)}
        />
      ))}
      <MenuRow label={t("help.version")} value={DeviceInfo.getVersion()} />
    </Section>
  );
};

/** It opens signed out too, and offline with what the phone last knew of the operator. */
const HelpScreen = () => {
  const { t } = useTranslation("auth");
  const { operator } = useExchange();

  return (
    <DetailPage title={t("help.title")} gap={16}>
      {operator ? (
        <SupportCard email={operator.supportEmail} />
      ) : (
        <Notice message={t("help.noAddress")} />
      )}
      <Notice icon="shield" message={t("help.neverAsks")} />
      {Object.entries(TOPICS).map(([group, topics]) => (
        <Section key={group} title={t(`help.groups.${group}`)}>
          <Answers topics={topics} />
        </Section>
      ))}
      <About operator={operator} />
    </DetailPage>
  );
};

export default HelpScreen;
