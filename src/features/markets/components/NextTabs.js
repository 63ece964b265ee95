import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useSelector } from "react-redux";

import { useInstruments } from "../../../hooks";
import { ROUTES, tabWithRoot } from "../../../routes";
import { readPortfolioAhead } from "../../../shared/subaccounts";

/** Once the list has live prices, this gets the two costliest tabs ready: it mounts Trade, and reads Wallet's total. */
export const NextTabs = () => {
  const navigation = useNavigation();
  const arePricesLive = useSelector((state) => state.connection.arePricesLive);
  const isListLive = Boolean(useInstruments().data) && arePricesLive;

  useEffect(() => {
    if (!isListLive) return undefined;

    const request = requestIdleCallback(() => {
      if (!navigation.isFocused()) return;

      navigation.preload(tabWithRoot(ROUTES.TRADE).name);
      readPortfolioAhead();
    });
    return () => cancelIdleCallback(request);
  }, [isListLive, navigation]);

  return null;
};
