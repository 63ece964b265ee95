import { apiKeyNameProblem, normalizeName } from "@tare/rules";

import { useActiveSubaccount, useDraft } from "../../../hooks";
import { TWO_FACTOR_CODE, useAuthForm } from "../../auth";
import { createApiKey } from "../api";

const BLANK_KEY = { name: "", subaccountId: "", canTrade: false };

const FIELDS = {
  name: { read: normalizeName, problemOf: apiKeyNameProblem },
  twoFactorCode: TWO_FACTOR_CODE,
};

export function useApiKeyForm(subaccounts, onCreated) {
  const [draft, change, clear] = useDraft("apiKey", BLANK_KEY);
  const active = useActiveSubaccount();
  const subaccount =
    subaccounts.find(({ id }) => id === draft.subaccountId) ??
    active.subaccount;

  async function send(values) {
    const scopes = draft.canTrade ? ["read", "trade"] : ["read"];
    const key = await createApiKey({
      ...values,
      subaccountId: subaccount.id,
      scopes,
    });

    clear();
    onCreated(key);
  }

  const form = useAuthForm({
    fields: FIELDS,
    initialTexts: { name: draft.name },
    send,
  });

  function changeName(name) {
    form.field("name").onChangeText(name);
    change({ name });
  }

  return { form, subaccount, canTrade: draft.canTrade, change, changeName };
}
