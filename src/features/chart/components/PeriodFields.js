import { asciiDigits } from "@tare/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  BareInput,
  FieldError,
  Row,
  Text,
  useFieldBox,
} from "../../../shared/components";
import { TOUCH_TARGET } from "../../../theme";
import { INDICATORS } from "../helpers/indicators";

function readWhole(text) {
  const digits = asciiDigits(text).trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** The key of what is wrong with these values, with the setting that it is about. */
function findProblem({ settings, conflict }, values) {
  const setting = settings.find(
    ({ least, most }, at) => !(values[at] >= least && values[at] <= most),
  );
  if (setting) return { key: "outOfRange", setting };

  const key = conflict?.(values);
  return key ? { key, setting: settings[0] } : null;
}

const PeriodField = ({ name, error, ...input }) => {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[useFieldBox({ isFocused, error }), styles.field]}>
      <Text variant="micro" color="muted" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <BareInput
        inputMode="numeric"
        maxLength={4}
        selectTextOnFocus
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...input}
      />
    </View>
  );
};

/** A study's settings. The chart follows as soon as all that is typed is right. */
export const PeriodFields = ({ study, onChange }) => {
  const { t } = useTranslation("chart");
  const indicator = INDICATORS[study.name];
  const [texts, setTexts] = useState(study.periods.map(String));
  const problem = findProblem(indicator, texts.map(readWhole));

  function type(index, text) {
    const typed = texts.map((each, at) => (at === index ? text : each));
    const values = typed.map(readWhole);

    setTexts(typed);
    if (!findProblem(indicator, values)) onChange(values);
  }

  return (
    <View style={styles.fields}>
      <Row>
        {indicator.settings.map((setting, at) => {
          const name = t(`settings.fields.${setting.name}`);

          return (
            <PeriodField
              key={setting.name}
              name={name}
              label={`${t(`indicators.${study.name}.name`)}, ${name}`}
              value={texts[at]}
              error={problem?.setting === setting}
              onChangeText={(text) => type(at, text)}
            />
          );
        })}
      </Row>
      <FieldError
        message={
          problem && t(`settings.problems.${problem.key}`, problem.setting)
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  fields: { gap: 4, paddingBottom: 8 },
  field: { flex: 1, minHeight: TOUCH_TARGET + 2 },
  name: {
    position: "absolute",
    top: 5,
    left: 10,
    right: 4,
    pointerEvents: "none",
  },
  input: { paddingTop: 20, paddingBottom: 4, paddingLeft: 10 },
});
