import {
  apiKeyNameProblem,
  keyAddressesProblem,
  normalizeName,
  readKeyAddresses,
} from "@tare/rules";
import { useTranslation } from "react-i18next";

import { useActiveSubaccount, useDraft } from "../../../hooks";
import { TWO_FACTOR_CODE, useAuthForm } from "../../auth";
import { createApiKey } from "../api";
import { API_KEYS } from "../queries";

const FIELDS = {
  name: { read: normalizeName, problemOf: apiKeyNameProblem },
  addresses: { read: readKeyAddresses, problemOf: keyAddressesProblem },
  twoFactorCode: TWO_FACTOR_CODE,
};

export function useApiKeyForm(subaccounts, onCreated) {
  const { t } = useTranslation("account");
  const [draft, changeDraft, clear] = useDraft("apiKey", {
    name: "",
    addresses: "",
    subaccountId: useActiveSubaccount().subaccountId,
    canTrade: false,
  });

  // A choice that has been deleted since is not replaced by another.
  const subaccount = subaccounts.find(({ id }) => id === draft.subaccountId);

  const form = useAuthForm({
    name: "apiKey",
    isPrivate: false,
    describe: ({ name }) => t("apiKeys.request", { name }),
    fields: FIELDS,
    fixed: {
      subaccountId: subaccount?.id,
      scopes: draft.canTrade ? ["read", "trade"] : ["read"],
    },
    initialTexts: draft,
    send: createApiKey,
    invalidates: [API_KEYS],
    onSuccess(key) {
      clear();
      onCreated(key);
    },
  });

  function change(changes) {
    form.write.clearError();
    changeDraft(changes);
  }

  /** A field whose text, unlike a code, outlives the screen. */
  const draftField = (name) => ({
    ...form.field(name),
    onChangeText(text) {
      form.field(name).onChangeText(text);
      changeDraft({ [name]: text });
    },
  });

  return { form, subaccount, canTrade: draft.canTrade, change, draftField };
}
