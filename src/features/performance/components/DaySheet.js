import { useTranslation } from "react-i18next";

import { formatDate } from "../../../helpers/formatTime";
import { QueryView, Sheet, Text } from "../../../shared/components";
import { useResultsOfDay } from "../queries";
import { Reckoning } from "./Reckoning";
import { Split } from "./Split";

const Day = ({ date, subaccountId }) => {
  const { t } = useTranslation("performance");

  return (
    <QueryView
      compact
      query={useResultsOfDay(date, subaccountId)}
      isEmpty={({ days }) => days.length === 0}
      empty={<Text color="muted">{t("nothing")}</Text>}
    >
      {(results) => (
        <>
          <Reckoning results={results} subaccountId={subaccountId} />
          <Split split={results.split} subaccountId={subaccountId} />
        </>
      )}
    </QueryView>
  );
};

export const DaySheet = ({ date, subaccountId, onClose }) => (
  <Sheet
    visible={Boolean(date)}
    title={date && formatDate(date)}
    gap={8}
    onClose={onClose}
  >
    {date && <Day date={date} subaccountId={subaccountId} />}
  </Sheet>
);
