import { normalizeName, subaccountNameProblem } from "@tare/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSheet, useSheetForm } from "../../../hooks";
import { queryKeys, showToast } from "../../../services";
import { createSubaccount, renameSubaccount } from "../api";

/** Renames the `subaccount` that its sheet was opened with, or creates one if there is none. */
export function useSubaccountForm() {
  const { t } = useTranslation("account");
  const sheet = useSheet("subaccountName", { name: "" });
  const [problem, setProblem] = useState(null);
  if (problem && !sheet.visible) setProblem(null);

  const { subaccount, name: typed } = sheet.values;
  const job = subaccount ? "rename" : "create";
  const send = subaccount ? renameSubaccount : createSubaccount;

  const { visible, write, change, close } = useSheetForm(sheet, send, {
    name: `subaccount:${subaccount?.id ?? "new"}`,
    invalidates: [queryKeys.subaccounts(), queryKeys.portfolio()],
    describe: ({ name }) => t("subaccounts.request", { name }),
    onSuccess: () => showToast(t(`subaccounts.${job}.done`)),
  });

  function onChangeText(name) {
    setProblem(null);
    change({ name });
  }

  function submit() {
    const name = normalizeName(typed);
    const found = subaccountNameProblem(name);

    setProblem(found);
    if (!found) write.submit({ id: subaccount?.id, name });
  }

  const error = write.errorOf("name") ?? problem?.reason;

  return {
    job,
    visible,
    close,
    field: { value: typed, error, onChangeText },
    submit,
    write,
  };
}
