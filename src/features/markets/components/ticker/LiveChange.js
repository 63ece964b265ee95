import { useTicker } from "../../../../hooks";
import { ChangeTag } from "../../../../shared/components";

export const LiveChange = ({ symbol, ...tagProps }) => {
  const percent = useTicker(symbol, (ticker) => ticker.change24h);
  return <ChangeTag percent={percent} {...tagProps} />;
};
