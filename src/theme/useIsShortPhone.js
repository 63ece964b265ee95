import { useWindowDimensions } from "react-native";

const ROOMY_HEIGHT = 780;

export const useIsShortPhone = () =>
  useWindowDimensions().height < ROOMY_HEIGHT;
