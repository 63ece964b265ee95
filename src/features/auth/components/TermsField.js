import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  Checkbox,
  FieldError,
  Row,
  TextLink,
} from "../../../shared/components";
import { legalDocumentsOf, openWebPage } from "../helpers/links";

export const TermsField = ({ operator, value, error, onChangeText }) => {
  const { t } = useTranslation("auth");
  const documents = legalDocumentsOf(operator);

  return (
    <View>
      <Checkbox
        label={t("terms.accept", {
          operator: operator.name,
          context: documents.length === 1 ? documents[0].name : undefined,
        })}
        checked={Boolean(value)}
        onChange={onChangeText}
      />
      <FieldError message={error} />
      <Row gap={16} style={styles.links}>
        {documents.map(({ name, url }) => (
          <TextLink
            key={name}
            underline
            role="link"
            label={t(`documents.${name}`)}
            onPress={() => openWebPage(url)}
          />
        ))}
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  // In line with the checkbox's label.
  links: { flexWrap: "wrap", marginLeft: 26 },
});
