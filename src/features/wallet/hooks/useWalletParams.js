import { useNavigation, useRoute } from "@react-navigation/native";
import { COLLATERAL } from "@tare/rules";

import { useActiveSubaccount } from "../../../hooks";

/** The chosen asset, network and subaccount. They are the screen's params, so whoever opens it can preset them. */
export function useWalletParams() {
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
