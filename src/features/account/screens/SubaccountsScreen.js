import { useTranslation } from "react-i18next";

import { useExchange, useSheet, useSheetOpener } from "../../../hooks";
import { DetailPage, QueryView } from "../../../shared/components";
import { AddButton } from "../components/AddButton";
import { CardSkeletons } from "../components/CardSkeletons";
import { SubaccountCard } from "../components/SubaccountCard";
import { SubaccountCount } from "../components/SubaccountCount";
import { useSubaccountManager } from "../hooks/useSubaccountManager";
import { DeleteSubaccountDialog } from "../sheets/DeleteSubaccountDialog";
import { SubaccountMenuSheet } from "../sheets/SubaccountMenuSheet";
import { SubaccountNameSheet } from "../sheets/SubaccountNameSheet";

const SubaccountsScreen = () => {
  const { t } = useTranslation("account");
  const { removal, ...list } = useSubaccountManager();
  const menu = useSheet("subaccountMenu");
  const openNaming = useSheetOpener("subaccountName");
  const chosen = menu.values.subaccount;
  const limit = useExchange().limits.maxSubaccounts;

  const renderCard = (subaccount, index) => (
    <SubaccountCard
      key={subaccount.id}
      subaccount={subaccount}
      index={index}
      valueUsd={list.valueUsdOf(subaccount)}
      isActive={subaccount.id === list.activeId}
      onActivate={() => list.activate(subaccount)}
      onMenu={() => menu.open({ subaccount })}
    />
  );

  return (
    <DetailPage
      title={t("subaccounts.title")}
      gap={10}
      onRefresh={list.refresh}
      footer={
        <AddButton
          label={t("subaccounts.create.title")}
          isFull={list.subaccounts.data?.length >= limit}
          limitMessage={t("subaccounts.full", { limit })}
          onAdd={openNaming}
        />
      }
    >
      <QueryView query={list.subaccounts} skeleton={<CardSkeletons />}>
        {(subaccounts) => (
          <>
            <SubaccountCount used={subaccounts.length} />
            {subaccounts.map(renderCard)}
          </>
        )}
      </QueryView>
      <SubaccountMenuSheet
        visible={menu.visible}
        subaccount={chosen}
        isEmpty={list.valueUsdOf(chosen) === "0"}
        onRename={() => openNaming({ subaccount: chosen, name: chosen.name })}
        onDelete={() => removal.ask(chosen)}
        onClose={menu.close}
      />
      <SubaccountNameSheet />
      <DeleteSubaccountDialog removal={removal} />
    </DetailPage>
  );
};

export default SubaccountsScreen;
