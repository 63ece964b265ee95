import { renderText } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card, Logo, Row, Text } from "../../../shared/components";
import { radius, useTheme } from "../../../theme";

const LINE_WIDTHS = ["100%", "64%"];

/** Where a mail shows the anti-phishing phrase, in the mail's own words. */
export const SampleMail = ({ phrase }) => {
  const { t } = useTranslation("account");
  const { colors } = useTheme();

  return (
    <Card accessible gap={12}>
      <Row gap={10}>
        <Logo size={28} />
        <Text weight="semibold">{t("phrase.sample")}</Text>
      </Row>
      <Text weight="medium" color="goldText">
        {renderText("mail:phrase", { phrase })}
      </Text>
      {LINE_WIDTHS.map((width) => (
        <View
          key={width}
          style={[styles.line, { width, backgroundColor: colors.field }]}
        />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  line: { height: 8, borderRadius: radius.pill },
});
