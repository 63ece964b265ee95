import { screen, waitFor } from "@testing-library/react-native";
import { NativeModules } from "react-native";

import { phone } from "../../dev/app/phone";
import { PASSWORD, USERS } from "../../dev/fake-server/fixtures/account";
import { endSession, expireSession, shareCsv } from "../../src/services";
import {
  eraseSecret,
  readSecret,
  writeSecret,
} from "../../src/services/device/keychain";
import { savePassword } from "../../src/services/device/savedPassword";
import { store } from "../../src/store";
import { openSignIn, press } from "../auth/steps";
import { signIn, withFakeServer } from "../support/fakeServer";

jest.mock("../../src/navigation/MainTabs", () =>
  require("../auth/TabsStandIn"),
);

withFakeServer();

test("an erase does not overtake a slow write", async () => {
  const native = NativeModules.RNKeychainManager;
  const write = native.setGenericPasswordForOptions;
  jest
    .spyOn(native, "setGenericPasswordForOptions")
    .mockImplementationOnce(async (...values) => {
      await new Promise(setImmediate);
      return write(...values);
    });

  await Promise.all([writeSecret("session", "token"), eraseSecret("session")]);

  expect(await readSecret("session")).toBeUndefined();
});

test("whoever opens the saved password still needs the 2FA code", async () => {
  const { email } = USERS.find((user) => user.twoFactorEnabled);
  await savePassword({ email, password: PASSWORD });
  await openSignIn();

  await press("Unlock with Face ID");

  await screen.findByText("Use a recovery code");
  expect(store.getState().session.userId).toBeNull();
});

test.each([
  ["signing out", endSession],
  ["an expired session", expireSession],
])(
  "%s deletes the statements that were shared, and no other file",
  async (_, leave) => {
    await signIn();
    await shareCsv("tare-statement", "time,amount");
    const [statement] = phone.files;
    expect(statement).toMatch(/\/tare-statement\.csv$/);
    const other = statement.replace(".csv", ".jpg");
    phone.files.add(other);

    await leave();

    await waitFor(() => expect([...phone.files]).toEqual([other]));
  },
);
