import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { formatDate } from "../../../../helpers/formatTime";
import { Button, OptionSheet } from "../../../../shared/components";
import { useRecentAddresses } from "../../queries";

export const RecentAddresses = ({ route: { network, needsMemo }, onPick }) => {
  const { t } = useTranslation("wallet");
  const { data: recent = [] } = useRecentAddresses(network);
  const [isOpen, setIsOpen] = useState(false);

  if (recent.length === 0) return null;

  // In full, since addresses can be made to look alike at both ends.
  const options = recent.map(({ address, memo, lastUsedAt }, index) => ({
    value: index,
    label: address,
    description: [
      memo && `${t("memo", { context: network })} ${memo}`,
      t("withdraw.lastUsed", { date: formatDate(lastUsedAt) }),
    ]
      .filter(Boolean)
      .join(" · "),
  }));

  function pick(index) {
    const { address, memo } = recent[index];
    onPick({ address, memo, hasNoTag: needsMemo && memo === null });
  }

  return (
    <>
      <Button
        variant="soft"
        size="small"
        icon="book-open"
        label={t("withdraw.recent")}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      <OptionSheet
        visible={isOpen}
        title={t("withdraw.recent")}
        options={options}
        onSelect={pick}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  button: { alignSelf: "flex-start", marginTop: -10, marginBottom: -4 },
});
