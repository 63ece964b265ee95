import { marketName } from "../../../helpers/marketName";
import { useInstrument, useLanguage } from "../../../hooks";
import { Page, Text } from "../../../shared/components";
import { HeaderWithBanner } from "../../../shared/status";
import { AlertSheet } from "../../alerts";
import { LiveChange } from "../../markets";
import { TradingChart } from "../components/TradingChart";

const FullChartScreen = ({ route }) => {
  useLanguage();
  const { symbol } = route.params;
  const { data: instrument } = useInstrument(symbol);

  const header = (
    <HeaderWithBanner>
      <Text role="heading" variant="title">
        {marketName(symbol)}
      </Text>
      <LiveChange symbol={symbol} />
    </HeaderWithBanner>
  );

  return (
    <Page header={header}>
      {instrument && <TradingChart size="full" instrument={instrument} />}
      <AlertSheet />
    </Page>
  );
};

export default FullChartScreen;
