import { usePreventRemove } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { codeProblem } from "@tare/rules";
import i18next from "i18next";

import { useAuthForm } from "../../auth";
import { beginTwoFactor, turnOnTwoFactor } from "../api";
import { updateMe } from "../queries";

function explainLostCodes(error) {
  // An earlier try went through, and its answer held the only copy of the codes.
  if (error.code === "two_factor_already_on") {
    throw new Error(i18next.t("account:twoFactor.setup.codesLost"));
  }
  throw error;
}

export function useTwoFactorSetup(onTurnedOn) {
  // Each request replaces the key, so coming back from the authenticator app must not ask again.
  const setup = useQuery({
    queryKey: ["twoFactorSetup"],
    queryFn: beginTwoFactor,
    staleTime: "static",
    gcTime: 0,
  });

  const form = useAuthForm({
    fields: { code: { problemOf: codeProblem } },
    async send({ code }) {
      const { recoveryCodes } =
        await turnOnTwoFactor(code).catch(explainLostCodes);

      onTurnedOn(recoveryCodes);
      await updateMe({ twoFactorEnabled: true });
    },
  });

  // The answer on its way holds the only copy of the recovery codes.
  usePreventRemove(form.isSending, () => {});

  return { setup, form };
}
