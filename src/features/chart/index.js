export { ChartSkeleton } from "./components/ChartSkeleton";
export { PriceChart } from "./components/PriceChart";
