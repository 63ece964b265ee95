import { useNavigation, useRoute } from "@react-navigation/native";
import { COLLATERAL } from "@tare/rules";

import { useActiveSubaccount } from "../../../hooks";

/** What a form is about lives in its route, so whoever opens the screen can preset it. */
export function useChoices() {
  const { setParams } = useNavigation();
  const { params = {} } = useRoute();
  const active = useActiveSubaccount();

  return {
    ...params,
    asset: params.asset ?? COLLATERAL,
    subaccountId: params.subaccountId ?? active.subaccountId,
    choose: setParams,
  };
}
