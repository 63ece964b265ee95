import { useWindowDimensions } from "react-native";

const ROOMY_WIDTH = 360;
const ROOMY_HEIGHT = 780;

/** Whether a small phone or large system text leaves rows short of room. */
export function useIsCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}

export const useIsShortPhone = () =>
  useWindowDimensions().height < ROOMY_HEIGHT;
