import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Collapsible from "react-native-collapsible";

import { Divider, Icon, Text, Touchable } from "../../../shared/components";

/** Questions that unfold, one at a time. */
export const Answers = ({ topics }) => {
  const { t } = useTranslation("auth", { keyPrefix: "help.answers" });
  const [openTopic, setOpenTopic] = useState(null);

  return topics.map((topic) => {
    const isOpen = topic === openTopic;
    const question = t(`${topic}.question`);

    return (
      <View key={topic}>
        <Touchable
          label={question}
          aria-expanded={isOpen}
          style={styles.question}
          onPress={() => setOpenTopic(isOpen ? null : topic)}
        >
          <Text variant="row" style={styles.words}>
            {question}
          </Text>
          <Icon
            name={isOpen ? "chevron-up" : "chevron-down"}
            size={16}
            color="muted"
          />
        </Touchable>
        <Collapsible collapsed={!isOpen} renderChildrenCollapsed={false}>
          <Text color="muted" style={styles.answer}>
            {t(`${topic}.answer`)}
          </Text>
        </Collapsible>
        <Divider />
      </View>
    );
  });
};

const styles = StyleSheet.create({
  question: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
  },
  words: { flex: 1, paddingVertical: 8 },
  answer: { paddingBottom: 14 },
});
