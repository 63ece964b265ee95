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
import { ConfirmOwnerSheet } from "../sheets/ConfirmOwnerSheet";

const EFFECT_ICONS = {
  access: "log-out",
  addresses: "slash",
  records: "file-text",
};

const Remains = ({ assets, hasStake }) => {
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
          onPress={closing.ask}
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
            checked={closing.forfeitDust}
            onChange={closing.setForfeitDust}
            style={styles.dust}
          />
        )}
      </Section>
      <Section title={t("close.then")} gap={8}>
        <PointList textKey="close.effects" icons={EFFECT_ICONS} />
      </Section>
      <ConfirmOwnerSheet
        visible={closing.isAsking}
        needsCode={closing.needsCode}
        title={t("close.question")}
        warning={t("close.warning")}
        confirmLabel={t("close.confirm")}
        onConfirm={closing.confirm}
        onClose={closing.cancel}
      />
    </DetailPage>
  );
};

const styles = StyleSheet.create({
  dust: { marginTop: 8 },
});

export default CloseAccountScreen;
