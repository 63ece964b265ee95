import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { openScreen, ROUTES } from "../../../routes";
import { markRead, showToast } from "../../../services";
import {
  Chips,
  EmptyState,
  Header,
  IconButton,
  Page,
  QueryList,
  Row,
  SkeletonRows,
  Text,
  TextLink,
} from "../../../shared/components";
import { OfflineNotice } from "../../../shared/status";
import { gutter } from "../../../theme";
import { NoticeCard } from "../components/NoticeCard";
import { useNotices, useUnread } from "../queries";

const FILTERS = {
  all: {},
  unread: { unread: true },
  risk: { topic: "risk" },
  security: { topic: "security" },
  prices: { topic: "prices" },
  fills: { topic: "fills" },
  funds: { topic: "funds" },
  rewards: { topic: "rewards" },
  news: { topic: "news" },
};

const renderNotice = ({ item }) => <NoticeCard notice={item} />;

/** Marks up to `newest`, so a notice that is still on its way here stays unread. */
const UnreadSummary = ({ newest }) => {
  const { t } = useTranslation("inbox");
  const unread = useUnread();

  async function markAll() {
    if (!(await markRead({ upTo: newest.id }))) showToast(t("notMarked"));
  }

  return (
    <Row spread style={styles.summary}>
      <Text variant="label" color="muted">
        {t("unread", unread)}
      </Text>
      {unread.count > 0 && <TextLink label={t("markAll")} onPress={markAll} />}
    </Row>
  );
};

const InboxScreen = () => {
  const { t } = useTranslation("inbox");
  const [filter, setFilter] = useState("all");
  const query = useNotices(FILTERS[filter]);
  const newest = query.data?.[0];

  const settings = (
    <IconButton
      icon="settings"
      label={t("settings")}
      onPress={() => openScreen(ROUTES.NOTIFICATIONS)}
    />
  );

  return (
    <Page header={<Header title={t("title")} right={settings} />}>
      <Chips
        options={Object.keys(FILTERS).map((value) => ({
          value,
          label: t(`filters.${value}`),
        }))}
        value={filter}
        onChange={setFilter}
        inset={gutter.list}
      />
      <QueryList
        key={filter}
        query={query}
        renderItem={renderNotice}
        ListHeaderComponent={
          <>
            <OfflineNotice />
            {newest && !FILTERS[filter].topic && (
              <UnreadSummary newest={newest} />
            )}
          </>
        }
        ListHeaderComponentStyle={styles.header}
        skeleton={<SkeletonRows disc count={7} />}
        empty={
          <EmptyState
            title={t("empty", { context: filter })}
            hint={t("emptyHint", { context: filter })}
          />
        }
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  header: { minHeight: 8 },
  summary: { minHeight: 44 },
});

export default InboxScreen;
