import { useNavigation } from "@react-navigation/native";
import { screen } from "@testing-library/react-native";

import { screens } from "../../src/features/account";
import { ScreenStack } from "../../src/navigation/ScreenStack";
import { Button } from "../../src/shared/components";
import { tap } from "../support/controls";
import { signIn } from "../support/fakeServer";
import { renderWithServices } from "../support/services";

export const findStart = () => screen.findByRole("button", { name: "Open" });

/** Signs in and opens one of Account's screens over a bare page. Gives the stack's `goBack`. */
export async function openAccountScreen(route, user) {
  let navigation;

  const Start = () => {
    navigation = useNavigation();
    return <Button label="Open" onPress={() => navigation.navigate(route)} />;
  };

  await signIn(user);
  renderWithServices(
    <ScreenStack screens={[{ name: "Start", component: Start }, ...screens]} />,
  );
  await tap("Open");

  return { goBack: () => navigation.dispatch({ type: "GO_BACK" }) };
}
