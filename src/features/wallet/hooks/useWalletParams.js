import { useNavigation, useRoute } from "@react-navigation/native";
import { COLLATERAL } from "@tare/rules";
import { useEffect } from "react";

import { useActiveSubaccount } from "../../../hooks";
import { useLiveSubaccount } from "../../../shared/subaccounts";

/** The chosen asset and network. They are the screen's params, so whoever opens it can preset them. */
export function useWalletParams() {
  const { setParams } = useNavigation();
  const { params = {} } = useRoute();

  return { ...params, asset: params.asset ?? COLLATERAL, choose: setParams };
}

/**
 * The subaccount in the param `name`. A default that has been shown counts as chosen, so a form never moves to another
 * subaccount by itself: once its own is deleted there is none, until the user picks one.
 */
export function useSubaccountParam(name, defaultId) {
  const { [name]: chosenId, choose } = useWalletParams();

  useEffect(() => {
    if (!chosenId && defaultId) choose({ [name]: defaultId });
  }, [name, chosenId, defaultId, choose]);

  return useLiveSubaccount(chosenId ?? defaultId);
}

export const useChosenSubaccountId = () =>
  useSubaccountParam("subaccountId", useActiveSubaccount().subaccountId)?.id;
