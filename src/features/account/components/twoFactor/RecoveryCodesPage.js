import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  Button,
  Card,
  Notice,
  Row,
  Section,
  Text,
} from "../../../../shared/components";
import { copyText } from "../../../../shared/copyText";
import { shareText } from "../../helpers/shareText";
import { ShownOncePage } from "../ShownOncePage";

export const RecoveryCodesPage = ({ codes, onSaved }) => {
  const { t } = useTranslation("account");
  const title = t("twoFactor.recovery.heading");
  const message = [title, ...codes].join("\n");

  return (
    <ShownOncePage
      onSaved={onSaved}
      title={t("twoFactor.recovery.title")}
      savedLabel={t("twoFactor.recovery.saved")}
    >
      <Notice tone="success" message={t("twoFactor.isOn")} />
      <Section
        title={t("twoFactor.recovery.save")}
        explanation={t("twoFactor.recovery.lead")}
      />
      <Card role="list" variant="filled" style={styles.codes}>
        {codes.map((code) => (
          <Text
            key={code}
            role="listitem"
            selectable
            variant="row"
            align="center"
            style={styles.code}
          >
            {code}
          </Text>
        ))}
      </Card>
      <Row gap={10}>
        <Button
          variant="secondary"
          icon="copy"
          label={t("twoFactor.recovery.copy")}
          onPress={() => copyText(message)}
          style={styles.action}
        />
        <Button
          variant="secondary"
          icon="share"
          label={t("twoFactor.recovery.share")}
          onPress={() => shareText({ title, message })}
          style={styles.action}
        />
      </Row>
    </ShownOncePage>
  );
};

const styles = StyleSheet.create({
  codes: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: 14,
    paddingHorizontal: 4,
  },
  code: { flexGrow: 1, minWidth: "50%" },
  action: { flex: 1 },
});
