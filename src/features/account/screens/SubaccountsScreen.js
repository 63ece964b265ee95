import { useTranslation } from "react-i18next";

import { Button, DetailPage, QueryView } from "../../../shared/components";
import { CardSkeletons } from "../components/CardSkeletons";
import { SubaccountCard } from "../components/SubaccountCard";
import { SubaccountCount } from "../components/SubaccountCount";
import { useSubaccountManager } from "../hooks/useSubaccountManager";
import { DeleteSubaccountDialog } from "../sheets/DeleteSubaccountDialog";
import { SubaccountMenuSheet } from "../sheets/SubaccountMenuSheet";
import { SubaccountNameSheet } from "../sheets/SubaccountNameSheet";

const SubaccountsScreen = () => {
  const { t } = useTranslation("account");
  const { sheet, openSheet, closeSheet, removal, ...list } =
    useSubaccountManager();

  const renderCard = (subaccount, index) => (
    <SubaccountCard
      key={subaccount.id}
      subaccount={subaccount}
      index={index}
      valueUsd={list.valueUsdOf(subaccount)}
      isActive={subaccount.id === list.activeId}
      onActivate={() => list.activate(subaccount)}
      onMenu={() => openSheet("menu", subaccount)}
    />
  );

  return (
    <DetailPage
      title={t("subaccounts.title")}
      gap={10}
      onRefresh={list.refresh}
      footer={
        <Button
          size="large"
          icon="plus"
          label={t("subaccounts.create.title")}
          onPress={() => openSheet("name")}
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
        visible={sheet.name === "menu"}
        subaccount={sheet.subaccount}
        isEmpty={list.valueUsdOf(sheet.subaccount) === "0"}
        onRename={() => openSheet("name", sheet.subaccount)}
        onDelete={() => removal.ask(sheet.subaccount)}
        onClose={closeSheet}
      />
      <SubaccountNameSheet
        visible={sheet.name === "name"}
        subaccount={sheet.subaccount}
        onClose={closeSheet}
      />
      <DeleteSubaccountDialog removal={removal} />
    </DetailPage>
  );
};

export default SubaccountsScreen;
