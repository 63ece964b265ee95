import { useMutation } from "@tanstack/react-query";
import { utcDay } from "@tare/rules";
import { useState } from "react";

import { firstOfLastDays } from "../../../helpers/days";
import { serverNow, shareCsv } from "../../../services";
import { downloadCsv } from "../api";

const calendarYear = (yearsAgo) => (nowMs) => {
  const year = new Date(nowMs).getUTCFullYear() - yearsAgo;
  return { from: `${year}-01-01`, to: `${year}-12-31` };
};

/** A tax tool, which reads the tax file, needs every subaccount and no mark for Excel. */
export const FILES = {
  statement: { path: "/ledger/export" },
  trades: { path: "/fills/export" },
  tax: { path: "/tax/export", isForTaxTool: true },
};

export const PERIODS = {
  month: (nowMs) => ({ from: firstOfLastDays(30, nowMs) }),
  thisYear: calendarYear(0),
  lastYear: calendarYear(1),
  all: () => ({}),
  chosen: (nowMs, { from, to }) => ({ from, to }),
};

const hasRows = (text) => text.indexOf("\n") < text.length - 1;

/** `sharing.data` is false if the period had nothing in it. */
export function useExport({ subaccountId, file, period, ...days }, onShared) {
  const [receivedBytes, setReceivedBytes] = useState(0);
  const { path, isForTaxTool } = FILES[file];

  const sharing = useMutation({
    async mutationFn() {
      const nowMs = serverNow();
      const query = {
        subaccountId: isForTaxTool ? undefined : subaccountId,
        ...PERIODS[period](nowMs, days),
      };

      setReceivedBytes(0);
      const text = await downloadCsv(path, query, setReceivedBytes);
      if (!hasRows(text)) return false;

      await shareCsv(`tare-${file}-${utcDay(nowMs)}`, text, {
        forExcel: !isForTaxTool,
      });
      return true;
    },
    onSuccess: (isShared) => isShared && onShared(),
  });

  return { sharing, receivedBytes };
}
