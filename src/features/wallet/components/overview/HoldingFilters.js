import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { usePreference } from "../../../../hooks";
import { Checkbox, Row, SearchField } from "../../../../shared/components";
import {
  ALL_SUBACCOUNTS,
  SubaccountChips,
} from "../../../../shared/subaccounts";

export const HoldingFilters = ({ holdings }) => {
  const { t } = useTranslation("wallet");
  const [hideZero, setHideZero] = usePreference("hideZeroBalances");

  return (
    <View style={styles.filters}>
      <Row gap={12}>
        <SearchField
          value={holdings.search}
          onChangeText={holdings.setSearch}
          style={styles.search}
        />
        <Checkbox
          label={t("overview.hideZero")}
          checked={hideZero}
          onChange={setHideZero}
        />
      </Row>
      <SubaccountChips
        withAll
        value={holdings.subaccountId ?? ALL_SUBACCOUNTS}
        onChange={holdings.chooseScope}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  filters: { gap: 4, paddingTop: 12 },
  search: { flex: 1 },
});
