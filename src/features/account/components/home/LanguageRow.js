import { parseUnits, writeNumber } from "@tare/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { usePreference } from "../../../../hooks";
import { allLanguages, phoneLanguage } from "../../../../locales";
import { IconDisc, MenuRow, OptionSheet } from "../../../../shared/components";

const SAMPLE = parseUnits("1234.56");

const sampleIn = (language) => writeNumber(SAMPLE, { language });

const regionOf = (tag) => (tag.includes("-") ? ` (${tag.split("-")[1]})` : "");

export const LanguageRow = () => {
  const { t } = useTranslation("account");
  const [language, setLanguage] = usePreference("language");
  const [isChoosing, setIsChoosing] = useState(false);

  const options = [
    {
      value: "system",
      label: t("language.system"),
      description: sampleIn(phoneLanguage()),
      left: <IconDisc icon="smartphone" size={36} />,
    },
    ...allLanguages().map((tag) => ({
      value: tag,
      // Each in its own words, for someone who cannot read the present one.
      label: t("language.name", { lng: tag }) + regionOf(tag),
      description: sampleIn(tag),
      left: <IconDisc icon="globe" size={36} />,
    })),
  ];

  return (
    <>
      <MenuRow
        label={t("language.title")}
        value={t("language.name")}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        visible={isChoosing}
        title={t("language.title")}
        options={options}
        value={language}
        onSelect={setLanguage}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
};
