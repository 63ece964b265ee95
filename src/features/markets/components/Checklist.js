import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsOnline, useRestriction } from "../../../hooks";
import { openScreen } from "../../../routes";
import {
  Card,
  Icon,
  IconButton,
  IconDisc,
  ProgressBar,
  Row,
  Tag,
  Text,
  Touchable,
} from "../../../shared/components";
import { gutter } from "../../../theme";

const ICONS = { identity: "user-check", deposit: "download", trade: "repeat" };
const TAG_TONES = { pending: "warning", rejected: "error" };

const Step = ({ name, route, status }) => {
  const { t } = useTranslation("markets");
  const context = useRestriction("deposits") ? "identityFirst" : undefined;
  const isDone = status === "done";
  const title = t(`checklist.${name}.title`);
  const statusName = t(`checklist.status.${status}`);

  return (
    <Touchable
      label={`${title}, ${statusName}`}
      onPress={() => openScreen(route)}
      style={styles.step}
    >
      <Row gap={12}>
        {isDone ? (
          <IconDisc icon="check" size={32} fill="gold" color="onGold" />
        ) : (
          <IconDisc icon={ICONS[name]} size={32} />
        )}

        <View style={styles.fill}>
          <Text weight="semibold" color={isDone ? "muted" : "text"}>
            {title}
          </Text>
          {status === "todo" && (
            <Text variant="caption" color="muted">
              {t(`checklist.${name}.hint`, { context })}
            </Text>
          )}
        </View>

        {status in TAG_TONES && (
          <Tag label={statusName} tone={TAG_TONES[status]} />
        )}
        {!isDone && <Icon name="chevron-right" size={16} color="muted" />}
      </Row>
    </Touchable>
  );
};

export const Checklist = ({ steps, doneCount, dismiss }) => {
  const { t } = useTranslation("markets");
  const isOnline = useIsOnline();

  return (
    <Card style={styles.card}>
      <Row>
        <Text role="heading" variant="subtitle">
          {t("checklist.title")}
        </Text>
        <Text variant="caption" color="muted" style={styles.fill}>
          {t("checklist.progress", { done: doneCount, total: steps.length })}
        </Text>
        <IconButton
          icon="x"
          label={t("checklist.dismiss")}
          size={18}
          color="muted"
          disabled={!isOnline}
          onPress={dismiss}
          style={styles.dismiss}
        />
      </Row>

      <View style={styles.progress}>
        <ProgressBar
          label={t("checklist.title")}
          percent={(doneCount / steps.length) * 100}
        />
      </View>
      {steps.map((step) => (
        <Step key={step.name} {...step} />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    marginHorizontal: gutter.list,
    marginVertical: 8,
    paddingTop: 2,
    paddingBottom: 6,
  },
  fill: { flex: 1 },
  dismiss: { marginRight: -14 },
  progress: { marginBottom: 8 },
  step: { paddingVertical: 6 },
});
