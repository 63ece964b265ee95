import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useStake } from "../../../../hooks";
import {
  Avatar,
  CopyButton,
  Row,
  Skeleton,
  Tag,
  Text,
} from "../../../../shared/components";
import { Bell } from "../../../inbox";
import { shortId } from "../../helpers/shortId";

const AVATAR_SIZE = 56;

const IDENTITY_TONES = {
  none: "info",
  pending: "warning",
  approved: "success",
  rejected: "error",
};

export const ProfileHead = ({ me }) => {
  const { t } = useTranslation("account");
  const { data: stake } = useStake();

  return (
    <Row gap={14} style={styles.head}>
      <Avatar name={me.email} size={AVATAR_SIZE} />
      <View style={styles.words}>
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {me.email}
        </Text>
        <Row gap={0} style={styles.id}>
          <Text variant="caption" color="muted">
            {t("profile.id", { id: shortId(me.id) })}
          </Text>
          <CopyButton
            label={t("profile.copyId")}
            value={me.id}
            size={13}
            color="muted"
            style={styles.copy}
          />
        </Row>
        <Row gap={6} style={styles.tags}>
          {stake && (
            <Tag
              label={t("profile.tier", { tier: stake.tier })}
              tone={stake.tier > 0 ? "gold" : "info"}
            />
          )}
          <Tag
            label={t(`identity.status.${me.kycStatus}`)}
            tone={IDENTITY_TONES[me.kycStatus]}
          />
        </Row>
      </View>
      <Bell style={styles.bell} />
    </Row>
  );
};

export const ProfileHeadSkeleton = () => (
  <Row gap={14} style={styles.head}>
    <Skeleton round width={AVATAR_SIZE} height={AVATAR_SIZE} />
    <View style={styles.bones}>
      <Skeleton width={180} height={18} />
      <Skeleton width={120} height={10} />
      <Skeleton width={100} height={18} />
    </View>
  </Row>
);

const styles = StyleSheet.create({
  head: { minHeight: 72 },
  words: { flex: 1, gap: 4 },
  bell: { alignSelf: "flex-start", marginTop: -10, marginHorizontal: -12 },
  bones: { gap: 8 },
  // The copy button keeps its full target without spreading the lines.
  id: { marginVertical: -14, zIndex: 1 },
  copy: { marginLeft: -8 },
  tags: { flexWrap: "wrap", marginTop: 2 },
});
