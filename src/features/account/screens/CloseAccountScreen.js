import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { openScreen, ROUTES } from "../../../routes";
import {
  Button,
  Card,
  Checkbox,
  DetailPage,
  QueryView,
  Requirement,
  Section,
} from "../../../shared/components";
import { CardSkeletons } from "../components/CardSkeletons";
import { PointList } from "../components/PointList";
import { useCloseAccount } from "../hooks/useCloseAccount";
import { ConfirmOwnerSheet } from "../components/ConfirmOwnerSheet";

const EFFECT_ICONS = {
  access: "log-out",
  addresses: "slash",
  records: "file-text",
};

const Remains = ({ assets, hasStake, deposits }) => {
  const { t } = useTranslation("account");
  const isEmpty = assets.length === 0;

  return (
    <Card gap={16}>
      <Requirement
        isMet={isEmpty}
        icon="layers"
        title={t("close.funds.title")}
        text={
          isEmpty
            ? t("close.funds.none")
            : t("close.funds.left", { assets: assets.join(", ") })
        }
        onPress={() => openScreen(ROUTES.WALLET)}
      />
      <Requirement
        isMet={!hasStake}
        icon="award"
        title={t("close.stake.title")}
        text={t(hasStake ? "close.stake.left" : "close.stake.none")}
        onPress={() => openScreen(ROUTES.STAKING)}
      />
      {Boolean(deposits) && (
        <Requirement
          icon="clock"
          title={t("close.deposit.title")}
          text={t("close.deposit.text", { amounts: deposits })}
          onPress={() => openScreen(ROUTES.WALLET)}
        />
      )}
    </Card>
  );
};

const CloseAccountScreen = () => {
  const { t } = useTranslation("account");
  const closing = useCloseAccount();

  return (
    <DetailPage
      title={t("close.title")}
      footer={
        <Button
          size="large"
          variant="danger"
          label={t("close.action")}
          disabled={!closing.isPossible}
          onPress={() => closing.sheet.open()}
        />
      }
    >
      <Section title={t("close.first")} gap={8}>
        <QueryView
          query={closing.portfolio}
          skeleton={<CardSkeletons count={1} />}
          compact
        >
          {() => <Remains {...closing.remains} />}
        </QueryView>
        {closing.dust && (
          <Checkbox
            label={t("close.funds.giveUp", closing.dust)}
            style={styles.consent}
            {...closing.dustConsent}
          />
        )}
        {Boolean(closing.rewards) && (
          <Checkbox
            label={t("close.giveUpRewards", { amounts: closing.rewards })}
            style={styles.consent}
            {...closing.rewardsConsent}
          />
        )}
      </Section>
      <Section title={t("close.then")} gap={8}>
        <PointList textKey="close.effects" icons={EFFECT_ICONS} />
      </Section>
      <ConfirmOwnerSheet
        sheet={closing.sheet}
        title={t("close.question")}
        warning={t("close.warning")}
        confirmLabel={t("close.confirm")}
        write={closing.write}
      />
    </DetailPage>
  );
};

const styles = StyleSheet.create({
  consent: { marginTop: 8 },
});

export default CloseAccountScreen;
