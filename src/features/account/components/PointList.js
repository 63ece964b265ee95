import { useTranslation } from "react-i18next";

import { Card, Point } from "../../../shared/components";

/** One point for each entry of `icons`, with the title and text of that name under `textKey`. */
export const PointList = ({ textKey, icons, values }) => {
  const { t } = useTranslation("account");

  return (
    <Card gap={16}>
      {Object.entries(icons).map(([name, icon]) => (
        <Point
          key={name}
          icon={icon}
          title={t(`${textKey}.${name}.title`, values)}
          text={t(`${textKey}.${name}.text`, values)}
        />
      ))}
    </Card>
  );
};
