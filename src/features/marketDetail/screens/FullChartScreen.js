import { marketName } from "../../../helpers/marketName";
import { useInstrument } from "../../../hooks";
import { Header, Page, Text } from "../../../shared/components";
import { ConnectionBanner } from "../../../shared/status";
import { AlertSheet } from "../../alerts";
import { LiveChange } from "../../markets";
import { TradingChart } from "../components/TradingChart";

const FullChartScreen = ({ route }) => {
  const { symbol } = route.params;
  const { data: instrument } = useInstrument(symbol);

  const header = (
    <>
      <Header>
        <Text role="heading" variant="title">
          {marketName(symbol)}
        </Text>
        <LiveChange symbol={symbol} />
      </Header>
      <ConnectionBanner />
    </>
  );

  return (
    <Page header={header}>
      {instrument && <TradingChart size="full" instrument={instrument} />}
      <AlertSheet />
    </Page>
  );
};

export default FullChartScreen;
