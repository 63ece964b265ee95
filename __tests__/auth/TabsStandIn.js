import {
  AppLockRow,
  SavedPasswordRow,
  signedInScreens,
} from "../../src/features/auth";
import { useDraft } from "../../src/hooks";
import { ROUTES } from "../../src/routes";
import { ScreenStack } from "../../src/navigation/ScreenStack";
import { endSession } from "../../src/services";
import { Button, TextField } from "../../src/shared/components";

const Home = ({ navigation }) => (
  <>
    <Button
      label="Open the form"
      onPress={() => navigation.navigate(ROUTES.TRANSFER)}
    />
    <Button label="Sign out" onPress={endSession} />
    <SavedPasswordRow />
    <AppLockRow />
  </>
);

const Form = () => {
  const [draft, change] = useDraft("transfer", { amount: "" });

  return (
    <TextField
      label="Amount"
      value={draft.amount}
      onChangeText={(amount) => change({ amount })}
    />
  );
};

const SCREENS = [
  { name: ROUTES.MARKETS, component: Home },
  { name: ROUTES.TRANSFER, component: Form },
  ...signedInScreens,
];

const MarketsTab = () => <ScreenStack screens={SCREENS} />;

/** The least of a signed-in app that the sign-in tests need. */
export const MainTabs = () => (
  <ScreenStack screens={[{ name: "markets", component: MarketsTab }]} />
);
