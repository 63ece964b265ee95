import { useWindowDimensions } from "react-native";

const ROOMY_WIDTH = 360;

/** Whether a small phone or large system text leaves rows short of room. */
export function useIsCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
