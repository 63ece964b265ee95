import { normalizeName, subaccountNameProblem } from "@tare/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDraft, useWrite } from "../../../hooks";
import { queryKeys } from "../../../services";
import { createSubaccount, renameSubaccount } from "../api";

/** Renames `subaccount`, or creates one if there is none. */
export function useSubaccountForm(subaccount, onSaved) {
  const { t } = useTranslation("account");
  const formName = `subaccount:${subaccount?.id ?? "new"}`;
  const [draft, change, clear] = useDraft(formName, {
    name: subaccount?.name ?? "",
  });
  const [problem, setProblem] = useState(null);

  const write = useWrite(subaccount ? renameSubaccount : createSubaccount, {
    name: formName,
    invalidates: [queryKeys.subaccounts(), queryKeys.portfolio()],
    describe: ({ name }) => t("subaccounts.request", { name }),
    onSuccess() {
      clear();
      onSaved();
    },
  });

  function onChangeText(name) {
    write.clearError();
    setProblem(null);
    change({ name });
  }

  function submit() {
    const name = normalizeName(draft.name);
    const found = subaccountNameProblem(name);

    setProblem(found);
    if (!found) write.submit({ id: subaccount?.id, name });
  }

  const error = write.errorOf("name") ?? problem?.reason;

  return {
    field: { value: draft.name, error, onChangeText },
    submit,
    write,
  };
}
