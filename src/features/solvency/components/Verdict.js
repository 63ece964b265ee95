import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card, IconDisc, Notice, Row, Text } from "../../../shared/components";
import { useVerdict } from "../hooks/useVerdict";
import { ExportProof } from "./ExportProof";

export const Verdict = ({ query, caption, children }) => {
  const { t } = useTranslation("solvency");
  const { title, text, icon, color, fill } = useVerdict(query);
  const check = query.data;

  return (
    <Card variant="filled" gap={12}>
      {caption && (
        <Text variant="label" color="muted">
          {caption}
        </Text>
      )}
      <Row gap={12}>
        <IconDisc icon={icon} color={color} fill={fill} size={44} />
        <Text role="heading" variant="subtitle" style={styles.title}>
          {title}
        </Text>
      </Row>
      {check.flaws.map(({ asset, flaw }) => (
        <Notice
          key={asset ?? flaw}
          tone="error"
          message={t(`flaws.${flaw}`, { asset })}
        />
      ))}
      <Text variant="label" color="muted">
        {text}
      </Text>
      {children ?? (check.flaws.length > 0 && <ExportProof check={check} />)}
    </Card>
  );
};

const styles = StyleSheet.create({
  title: { flex: 1 },
});
