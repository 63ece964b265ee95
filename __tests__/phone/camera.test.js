import { act, screen, waitFor } from "@testing-library/react-native";

import { phone } from "../../dev/app/phone";
import { ScanSheet } from "../../src/features/wallet/components/addresses/ScanSheet";
import { withFakeServer } from "../support/fakeServer";
import { renderWithServices } from "../support/services";

withFakeServer();

const ADDRESS = "bc1qw508d6qejxtdg4y5r3zarvary0c5xw7kv8f3t4";
const NO_CAMERA = "No camera found";

async function openWhileCamerasLoad(outcome, onRead) {
  let finishLoading;
  phone.camera = new Promise((resolve) => (finishLoading = resolve));
  renderWithServices(
    <ScanSheet
      visible
      route={{ asset: "BTC", network: "bitcoin" }}
      onRead={onRead}
      onClose={() => {}}
    />,
  );

  await screen.findByText("Loading");
  expect(screen.queryByText(NO_CAMERA)).toBeNull();
  finishLoading(outcome);
}

test("a camera that is slow to load is waited for, and reads a code once", async () => {
  const onRead = jest.fn();
  await openWhileCamerasLoad("grant", onRead);
  await waitFor(() => expect(phone.scan).not.toBeNull());

  act(() => [ADDRESS, ADDRESS].forEach(phone.scan));

  expect(onRead.mock.calls).toMatchObject([[{ address: ADDRESS }]]);
});

test("a phone without one says so, and asks for no permission", async () => {
  await openWhileCamerasLoad("absent");

  await screen.findByText(NO_CAMERA);
  expect(phone.cameraPermission).toBe("not-determined");
});
