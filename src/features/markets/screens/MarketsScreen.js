import { openScreen, ROUTES } from "../../../routes";
import { Page } from "../../../shared/components";
import { ConnectionBanner } from "../../../shared/status";
import { Bell } from "../../inbox";
import { Checklist } from "../components/Checklist";
import { MarketBrowser } from "../components/list/MarketBrowser";
import { NextTabs } from "../components/NextTabs";
import { useChecklist } from "../hooks/useChecklist";

const openMarket = (symbol) => openScreen(ROUTES.MARKET_DETAIL, { symbol });

const MarketsScreen = () => {
  const checklist = useChecklist();

  return (
    <Page header={<ConnectionBanner />}>
      <MarketBrowser
        withMovers={!checklist}
        beside={<Bell />}
        intro={checklist && <Checklist {...checklist} />}
        onSelect={openMarket}
      />
      <NextTabs />
    </Page>
  );
};

export default MarketsScreen;
