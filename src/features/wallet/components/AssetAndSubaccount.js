import { StyleSheet } from "react-native";

import { Row } from "../../../shared/components";
import { SubaccountField } from "../../../shared/subaccounts";
import { useWalletParams } from "../hooks/useWalletParams";
import { AssetField } from "./AssetField";

export const AssetAndSubaccount = ({ subaccountId, subaccountLabel }) => {
  const { asset, choose } = useWalletParams();

  return (
    <Row style={styles.fields}>
      <AssetField
        value={asset}
        subaccountId={subaccountId}
        onChange={(next) => choose({ asset: next, network: undefined })}
        style={styles.half}
      />
      <SubaccountField
        label={subaccountLabel}
        value={subaccountId}
        asset={asset}
        onChange={(id) => choose({ subaccountId: id })}
        style={styles.half}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  fields: { alignItems: "flex-start" },
  half: { flex: 1 },
});
