import { useTranslation } from "react-i18next";

import { formatDateTime } from "../../../helpers/formatTime";
import { useExchange } from "../../../hooks";
import { openScreen, ROUTES } from "../../../routes";
import {
  Button,
  Dialog,
  EmptyState,
  Page,
  QueryList,
  Text,
} from "../../../shared/components";
import { HeaderWithBanner, WriteStatus } from "../../../shared/status";
import { gutter } from "../../../theme";
import { RecurringBuyCard } from "../components/RecurringBuyCard";
import { RecurringBuyReview } from "../components/Review";
import { Aftermath } from "../components/ReviewSheet";
import { describeBuy } from "../helpers/words";
import { useDeletion, useResumption } from "../hooks/confirmations";
import { useRecurringBuys } from "../queries";

const DeletionDialog = ({ deletion }) => {
  const { t } = useTranslation("convert");
  const { visible, shown: buy, write } = deletion;

  return (
    <Dialog
      destructive
      visible={visible}
      title={t("recurring.deleteTitle")}
      message={buy && t("recurring.deleteMessage", { buy: describeBuy(buy) })}
      confirmLabel={t("recurring.delete")}
      busy={write.isSending}
      disabled={!write.canSubmit}
      onConfirm={deletion.confirm}
      onClose={deletion.close}
    >
      <WriteStatus write={write} />
    </Dialog>
  );
};

const RecurringBuysScreen = () => {
  const { t } = useTranslation("convert");
  const query = useRecurringBuys();
  const limit = useExchange().limits.maxRecurringBuys;
  const resumption = useResumption();
  const deletion = useDeletion();

  const header = <HeaderWithBanner title={t("recurring.title")} />;

  const footer = (
    <>
      <Aftermath confirmation={resumption} />
      <Aftermath confirmation={deletion} />
      <Button
        size="large"
        icon="plus"
        label={t("recurring.add")}
        disabled={query.data?.length >= limit}
        onPress={() => openScreen(ROUTES.CONVERT, { frequency: "weekly" })}
      />
    </>
  );

  const renderItem = ({ item: buy }) => (
    <RecurringBuyCard
      buy={buy}
      onResume={() => resumption.review({ id: buy.id, paused: false }, buy)}
      onDelete={() => deletion.review({ id: buy.id }, buy)}
    />
  );

  return (
    <Page header={header} footer={footer}>
      <QueryList
        query={query}
        renderItem={renderItem}
        inset={gutter.form}
        ListHeaderComponent={
          query.data?.length > 0 && (
            <Text variant="label" color="muted">
              {t("recurring.lead", { used: query.data.length, limit })}
            </Text>
          )
        }
        empty={
          <EmptyState
            title={t("recurring.empty")}
            hint={t("recurring.emptyHint")}
          />
        }
      />
      <RecurringBuyReview
        confirmation={resumption}
        title={t("recurring.resumeTitle")}
        submitLabel={t("recurring.resumeSubmit")}
        noteOn={({ dueAt }) =>
          t("recurring.resumes", { time: formatDateTime(dueAt) })
        }
      />
      <DeletionDialog deletion={deletion} />
    </Page>
  );
};

export default RecurringBuysScreen;
