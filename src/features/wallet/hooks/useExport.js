import { useMutation } from "@tanstack/react-query";
import { DAY_MS, utcDay } from "@tare/rules";
import { useState } from "react";

import { serverNow, shareCsv } from "../../../services";
import { downloadCsv } from "../api";

const lastDays = (count) => (nowMs) => ({
  from: utcDay(nowMs - (count - 1) * DAY_MS),
});

const calendarYear = (yearsAgo) => (nowMs) => {
  const year = new Date(nowMs).getUTCFullYear() - yearsAgo;
  return { from: `${year}-01-01`, to: `${year}-12-31` };
};

export const FILES = { statement: "/ledger/export", trades: "/fills/export" };

export const PERIODS = {
  month: lastDays(30),
  thisYear: calendarYear(0),
  lastYear: calendarYear(1),
  all: () => ({}),
};

export function useExport({ subaccountId, file, period }, onShared) {
  const [receivedBytes, setReceivedBytes] = useState(0);

  const sharing = useMutation({
    async mutationFn() {
      const nowMs = serverNow();
      const query = { subaccountId, ...PERIODS[period](nowMs) };

      setReceivedBytes(0);
      const text = await downloadCsv(FILES[file], query, setReceivedBytes);

      await shareCsv(`tare-${file}-${utcDay(nowMs)}`, text);
    },
    onSuccess: onShared,
  });

  return { sharing, receivedBytes };
}
