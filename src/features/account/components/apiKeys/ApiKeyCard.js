import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatDate, formatDateTime } from "../../../../helpers/formatTime";
import { useSubaccounts } from "../../../../hooks";
import { Button, Card, Point, ValueRow } from "../../../../shared/components";
import { shortId } from "../../helpers/shortId";

export const ApiKeyCard = ({ apiKey, onDelete }) => {
  const { t } = useTranslation("account");
  const { data: subaccounts } = useSubaccounts();

  const subaccount = subaccounts?.find(({ id }) => id === apiKey.subaccountId);
  const scopes = apiKey.scopes.map((scope) =>
    t(`apiKeys.scopes.${scope}`, { defaultValue: scope }),
  );
  const lastUse = apiKey.lastUsedAt
    ? formatDateTime(apiKey.lastUsedAt)
    : t("apiKeys.never");

  return (
    <Card role="group" aria-label={apiKey.name} gap={10}>
      <Point
        icon="key"
        title={apiKey.name}
        text={scopes.join(" · ")}
        right={
          <Button
            size="small"
            variant="soft"
            label={t("delete")}
            onPress={onDelete}
          />
        }
      />
      <View>
        {subaccount && (
          <ValueRow
            small
            label={t("apiKeys.subaccount")}
            value={subaccount.name}
          />
        )}
        <ValueRow small label={t("apiKeys.id")} value={shortId(apiKey.id)} />
        <ValueRow
          small
          label={t("apiKeys.worksFrom")}
          value={apiKey.addresses.join(", ") || t("apiKeys.anyAddress")}
        />
        <ValueRow
          small
          label={t("apiKeys.createdOn")}
          value={formatDate(apiKey.createdAt)}
        />
        <ValueRow small label={t("apiKeys.lastUsed")} value={lastUse} />
      </View>
    </Card>
  );
};
