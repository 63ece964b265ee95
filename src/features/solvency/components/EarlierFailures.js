import { useState } from "react";
import { useTranslation } from "react-i18next";

import { formatDateTime } from "../../../helpers/formatTime";
import { Button, Sheet, Text } from "../../../shared/components";
import { useEarlierFailures } from "../failures";
import { ExportProof } from "./ExportProof";
import { Verdict } from "./Verdict";

export const EarlierFailures = ({ latest }) => {
  const { t } = useTranslation("solvency", { keyPrefix: "earlier" });
  const { failures, putAway } = useEarlierFailures(latest);
  const [chosen, choose] = useState(null);
  const close = () => choose(null);

  return (
    <>
      {failures.map(({ finding, check, failedAt }) => (
        <Verdict
          key={finding}
          query={{ data: check }}
          caption={t("caption", { date: formatDateTime(failedAt) })}
        >
          <ExportProof check={check} label={t("export")} />
          <Button
            variant="secondary"
            label={t("putAway")}
            onPress={() => choose(finding)}
          />
        </Verdict>
      ))}
      <Sheet
        visible={chosen !== null}
        title={t("question")}
        gap={12}
        onClose={close}
      >
        <Text color="muted">{t("warning")}</Text>
        <Button
          variant="danger"
          label={t("confirm")}
          onPress={() => putAway(chosen).then(close)}
        />
      </Sheet>
    </>
  );
};
