import { FIXED_ANSWERS } from "../../dev/fake-server/fixtures/index";
import { screens as convertScreens } from "../../src/features/convert";
import { screens as performanceScreens } from "../../src/features/performance";
import { screens as solvencyScreens } from "../../src/features/solvency";
import { screens as stakingScreens } from "../../src/features/staking";
import { screens as walletScreens } from "../../src/features/wallet";
import { ScreenStack } from "../../src/navigation/ScreenStack";
import { choose, tap } from "../support/controls";
import { signIn } from "../support/fakeServer";
import { renderWithServices } from "../support/services";

const replaced = [];

afterEach(() => replaced.splice(0).forEach((property) => property.restore()));

/** For this test only. */
export function changeAnswer(route, changes) {
  for (const [name, value] of Object.entries(changes)) {
    replaced.push(jest.replaceProperty(FIXED_ANSWERS[route], name, value));
  }
}

export const holdInMain = (asset, available) =>
  changeAnswer("GET /balances", {
    items: [{ subaccountId: "1", asset, available, locked: "0" }],
  });

export async function open(routeName, user) {
  await signIn(user);
  renderWithServices(
    <ScreenStack
      screens={[
        ...walletScreens,
        ...stakingScreens,
        ...performanceScreens,
        ...solvencyScreens,
        ...convertScreens,
      ]}
      initialRouteName={routeName}
    />,
  );
}

export async function chooseAsset(asset) {
  await tap("Asset, USDT");
  await choose("radio", new RegExp(asset));
}
