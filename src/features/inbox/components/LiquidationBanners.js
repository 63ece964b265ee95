import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { formatDateTime } from "../../../helpers/formatTime";
import { openNotice, wordNotice } from "../../../services";
import { Notice } from "../../../shared/components";
import { useUnreadLiquidations } from "../queries";

/** A position must not simply vanish. Its banner stays until its notice is read, on any device. */
export const LiquidationBanners = ({ subaccountId }) => {
  const { t } = useTranslation("positions");

  return useUnreadLiquidations()
    .filter(({ params }) => params.subaccountId === subaccountId)
    .map((notice) => (
      <Notice
        key={notice.id}
        tone="error"
        title={wordNotice(notice).subject}
        message={formatDateTime(notice.createdAt)}
        action={{ label: t("receipt.link"), onPress: () => openNotice(notice) }}
        style={styles.banner}
      />
    ));
};

const styles = StyleSheet.create({
  banner: { marginTop: 12 },
});
