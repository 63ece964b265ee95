import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { useOpenPositions, useSheetOpener } from "../../../../hooks";
import { openScreen, ROUTES } from "../../../../routes";
import { EmptyState, QueryList } from "../../../../shared/components";
import { LiquidationBanners } from "../../../inbox";
import { ActiveSheet, positionSheetName } from "./ActiveSheet";
import { EntrySkeleton } from "../EntrySkeleton";
import { CloseAllSheet } from "./CloseAllSheet";
import { OpenPosition } from "./OpenPosition";
import { RehearsalSheet } from "./RehearsalSheet";
import { Summary } from "./Summary";

export const OpenPositions = ({ subaccountId }) => {
  const { t } = useTranslation("positions");
  const query = useOpenPositions(subaccountId);
  const openSheet = useSheetOpener(positionSheetName(subaccountId));
  const open = useCallback(
    (kind, position) => openSheet({ kind, position }),
    [openSheet],
  );

  const renderPosition = useCallback(
    ({ item }) => <OpenPosition position={item} onOpenSheet={open} />,
    [open],
  );

  const header = (
    <>
      <LiquidationBanners subaccountId={subaccountId} />
      {query.data?.length > 0 && (
        <Summary subaccountId={subaccountId} positions={query.data} />
      )}
    </>
  );

  const empty = (
    <EmptyState
      drawing="noPositions"
      title={t("empty.open.title")}
      hint={t("empty.open.hint")}
      action={{
        label: t("empty.open.action"),
        onPress: () => openScreen(ROUTES.TRADE),
      }}
    />
  );

  return (
    <>
      <QueryList
        query={query}
        renderItem={renderPosition}
        ListHeaderComponent={header}
        skeleton={<EntrySkeleton count={3} />}
        empty={empty}
      />
      <ActiveSheet subaccountId={subaccountId} positions={query.data} />
      <CloseAllSheet subaccountId={subaccountId} positions={query.data} />
      <RehearsalSheet subaccountId={subaccountId} />
    </>
  );
};
