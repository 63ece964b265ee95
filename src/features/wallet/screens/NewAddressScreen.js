import { useTranslation } from "react-i18next";

import { useAssets, useMe } from "../../../hooks";
import { openScreen, ROUTES } from "../../../routes";
import {
  DetailPage,
  EmptyState,
  Notice,
  QueryView,
  SelectField,
  TextField,
  ValueRow,
} from "../../../shared/components";
import { WriteButton, WriteStatus } from "../../../shared/status";
import { DestinationFields } from "../components/addresses/DestinationFields";
import { Destination, DoubtNotice } from "../components/Destination";
import { networkOption } from "../components/NetworkField";
import { firstUnready } from "../helpers/firstUnready";
import { formatNetwork } from "../helpers/format";
import { useAllNetworks } from "../hooks/useNetworks";
import { useNewAddress } from "../hooks/useNewAddress";
import { useAllowlist } from "../queries";
import { ConfirmSheet } from "../components/ConfirmSheet";

const AddressForm = () => {
  const { t } = useTranslation("wallet");
  const networks = useAllNetworks();
  const { data: allowlist } = useAllowlist();
  const { values, terms, fields, saving, ...form } = useNewAddress();
  const { write, request, shown } = saving;

  const footer = (
    <>
      {!saving.visible && <WriteStatus write={write} />}
      <Notice tone="error" message={form.duplicateProblem} />
      <WriteButton
        write={write}
        size="large"
        label={t("addressBook.save.review")}
        disabled={!form.isValid}
        onPress={form.review}
      />
    </>
  );

  return (
    <DetailPage title={t("addressBook.add")} gap={14} footer={footer}>
      <TextField
        label={t("addressBook.name")}
        placeholder={t("addressBook.namePlaceholder")}
        autoCapitalize="sentences"
        value={values.name}
        error={form.nameProblem}
        onChangeText={form.setName}
      />
      <SelectField
        label={t("network")}
        sheetTitle={t("chooseNetwork")}
        placeholder={t("chooseNetwork")}
        options={networks.map(networkOption)}
        value={values.network}
        left={Boolean(values.network) && networkOption(terms).left}
        onChange={form.setNetwork}
      />
      {Boolean(values.network) && (
        <DestinationFields terms={terms} fields={fields} />
      )}
      {allowlist?.enabled && (
        <Notice icon="clock" message={t("addressBook.save.waits")} />
      )}

      <ConfirmSheet
        needsCode
        confirmation={saving}
        title={t("addressBook.save.title", { name: request?.name })}
        submitLabel={t("addressBook.save.submit")}
      >
        {saving.visible && (
          <>
            <ValueRow label={t("network")} value={formatNetwork(terms)} />
            <Destination payment={request} />
            <DoubtNotice doubt={shown.doubt} terms={terms} />
          </>
        )}
      </ConfirmSheet>
    </DetailPage>
  );
};

const NewAddressScreen = () => {
  const { t } = useTranslation("wallet");
  const query = firstUnready(useMe(), useAssets());

  if (query.data?.twoFactorEnabled) return <AddressForm />;

  return (
    <DetailPage title={t("addressBook.add")}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            drawing="security"
            title={t("addressBook.needsTwoFactor")}
            hint={t("addressBook.needsTwoFactorHint")}
            action={{
              label: t("requirements.setUp"),
              onPress: () => openScreen(ROUTES.TWO_FACTOR),
            }}
          />
        )}
      </QueryView>
    </DetailPage>
  );
};

export default NewAddressScreen;
