import { useTranslation } from "react-i18next";

import { useExchange } from "../../../hooks";
import { openScreen, ROUTES } from "../../../routes";
import { DetailPage, EmptyState, QueryView } from "../../../shared/components";
import { deleteApiKey } from "../api";
import { AddButton } from "../components/AddButton";
import { ApiKeyCard } from "../components/apiKeys/ApiKeyCard";
import { CardSkeletons } from "../components/CardSkeletons";
import { useRemoval } from "../hooks/useRemoval";
import { API_KEYS, useApiKeys } from "../queries";
import { RemovalDialog } from "../sheets/RemovalDialog";

const ApiKeysScreen = () => {
  const { t } = useTranslation("account");
  const keys = useApiKeys();
  const limit = useExchange().limits.maxApiKeys;

  const removal = useRemoval(deleteApiKey, {
    name: "deleteApiKey",
    invalidates: [API_KEYS],
    doneMessage: t("apiKeys.delete.done"),
  });

  return (
    <DetailPage
      title={t("apiKeys.title")}
      gap={12}
      onRefresh={keys.refetch}
      footer={
        <AddButton
          label={t("apiKeys.new")}
          isFull={keys.data?.length >= limit}
          limitMessage={t("apiKeys.full", { limit })}
          onAdd={() => openScreen(ROUTES.NEW_API_KEY)}
        />
      }
    >
      <QueryView
        query={keys}
        skeleton={<CardSkeletons />}
        isEmpty={(items) => items.length === 0}
        empty={
          <EmptyState
            title={t("apiKeys.empty")}
            hint={t("apiKeys.emptyHint")}
          />
        }
      >
        {(items) =>
          items.map((apiKey) => (
            <ApiKeyCard
              key={apiKey.id}
              apiKey={apiKey}
              onDelete={() => removal.ask(apiKey)}
            />
          ))
        }
      </QueryView>
      <RemovalDialog
        removal={removal}
        title={t("apiKeys.delete.title")}
        message={t("apiKeys.delete.message", { name: removal.item?.name })}
        confirmLabel={t("delete")}
      />
    </DetailPage>
  );
};

export default ApiKeysScreen;
