import { ROUTES } from "../../routes";
import MarketsScreen from "./screens/MarketsScreen";

export { BookView } from "./components/book/BookView";
export { NarrowBook } from "./components/book/NarrowBook";
export { WideBook } from "./components/book/WideBook";
export { FavouriteStar } from "./components/FavouriteStar";
export { RecentTrades } from "./components/RecentTrades";
export { DayStats } from "./components/ticker/DayStats";
export { LiveChange } from "./components/ticker/LiveChange";
export { MarketChooser } from "./components/MarketChooser";
export { MarketPicker } from "./components/MarketPicker";
export { PerpStats } from "./components/ticker/PerpStats";
export { TickerText } from "./components/ticker/TickerText";
export { formatFundingRate } from "./helpers/formatFundingRate";
export { describeStatus, isAfterEnd, isOnOffer } from "./helpers/marketStatus";
export { SIDE_COLORS } from "./helpers/sideColors";

export const screens = [{ name: ROUTES.MARKETS, component: MarketsScreen }];
