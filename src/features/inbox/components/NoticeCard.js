import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatDateTime } from "../../../helpers/formatTime";
import { useMask } from "../../../hooks";
import { openNotice, wordNotice } from "../../../services";
import { Card, IconDisc, Row, Tag, Text } from "../../../shared/components";
import { useSubaccountName } from "../../../shared/subaccounts";
import { radius, useTheme } from "../../../theme";

const DISCS = {
  fills: { icon: "repeat" },
  funds: { icon: "credit-card" },
  news: { icon: "radio" },
  prices: { icon: "activity" },
  rewards: { icon: "gift", fill: "goldTint", color: "goldText" },
  risk: { icon: "alert-triangle", fill: "warningTint", color: "warningText" },
  security: { icon: "shield" },
};

export const NoticeCard = memo(({ notice }) => {
  const { t } = useTranslation("inbox");
  const { colors } = useTheme();
  const nameOf = useSubaccountName();
  const { title, body } = wordNotice(notice, useMask());
  const { subaccountId } = notice.params;
  const subaccount = subaccountId && nameOf(subaccountId);

  return (
    <Card onPress={() => openNotice(notice)} style={styles.card}>
      <Row gap={12} style={styles.row}>
        <IconDisc icon="bell" size={36} {...DISCS[notice.topic]} />

        <View style={styles.words}>
          <Row spread gap={8}>
            <Text
              weight={notice.read ? "medium" : "semibold"}
              style={styles.shrinks}
            >
              {title}
            </Text>
            {!notice.read && (
              <View
                role="img"
                aria-label={t("filters.unread")}
                style={[styles.dot, { backgroundColor: colors.downText }]}
              />
            )}
          </Row>
          <Text variant="label" color={notice.read ? "muted" : "text"}>
            {body}
          </Text>

          <Row spread gap={12} style={styles.foot}>
            <Text variant="caption" color="muted">
              {formatDateTime(notice.createdAt)}
            </Text>
            {Boolean(subaccount) && (
              <Tag label={subaccount} style={styles.shrinks} />
            )}
          </Row>
        </View>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: 10, padding: 12 },
  row: { alignItems: "flex-start" },
  words: { flex: 1, gap: 2 },
  shrinks: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  foot: { minHeight: 20, marginTop: 4 },
});
