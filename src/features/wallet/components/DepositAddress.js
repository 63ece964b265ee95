import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  Notice,
  QrCode,
  QueryView,
  Skeleton,
  Text,
} from "../../../shared/components";
import { formatNetwork } from "../helpers/format";
import { useDepositAddress } from "../queries";
import { Destination, MemoCard } from "./Destination";

const AddressSkeleton = () => (
  <View style={styles.address}>
    <Skeleton width={188} height={188} style={styles.code} />
    <Skeleton height={66} />
  </View>
);

export const DepositAddress = ({ subaccountId, asset, terms }) => {
  const { t } = useTranslation("wallet");
  const { network, confirmations } = terms;
  const query = useDepositAddress({ subaccountId, asset, network });

  return (
    <QueryView compact query={query} skeleton={<AddressSkeleton />}>
      {(place) => (
        <View style={styles.address}>
          {Boolean(place.memo) && (
            <Notice
              tone="error"
              message={t("deposit.needsMemo", { context: network })}
            />
          )}
          <MemoCard copyable payment={place} />
          <Notice
            tone="warning"
            message={t("deposit.onlyThis", {
              asset,
              network: formatNetwork(terms),
            })}
          />
          <QrCode
            value={place.address}
            label={t("deposit.qrCode")}
            size={150}
          />
          <Text variant="caption" color="muted" align="center">
            {t("deposit.arrives", { count: confirmations })}
          </Text>

          <Destination copyable payment={{ address: place.address }} />
        </View>
      )}
    </QueryView>
  );
};

const styles = StyleSheet.create({
  address: { gap: 10, paddingTop: 4 },
  code: { alignSelf: "center" },
});
