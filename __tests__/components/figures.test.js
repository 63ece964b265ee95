import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { ScrollView } from "react-native";

import { FIXED_ANSWERS } from "../../dev/fake-server/fixtures/index";
import { useExport } from "../../src/features/wallet/hooks/useExport";
import { Amount } from "../../src/shared/Amount";
import { Chips, TextTabs } from "../../src/shared/components";
import { Download } from "../../src/shared/status";
import { useSubaccountName } from "../../src/shared/subaccounts";
import { api } from "../../src/services";
import { preferencesChanged, store } from "../../src/store";
import { tap } from "../support/controls";
import { signIn, withFakeServer } from "../support/fakeServer";
import { renderWithTheme } from "../support/render";
import {
  renderHookWithServices,
  renderWithServices,
} from "../support/services";

withFakeServer({ "GET /ledger/export": () => "x".repeat(1_234_000) });

test("an amount shows every digit at a tap, unless balances are hidden", async () => {
  renderWithServices(<Amount value="22281.10987654" asset="USDT" />);

  await tap("Every digit of 22,281.10 USDT");
  expect(screen.getByText("22,281.10987654 USDT")).toBeVisible();

  act(() => store.dispatch(preferencesChanged({ hideBalances: true })));
  expect(screen.queryByText(/22/)).toBeNull();
  expect(screen.queryByRole("button")).toBeNull();
});

test.each([
  ["chip", Chips],
  ["tab", TextTabs],
])("the chosen %s is brought to the middle of its strip", (_, Strip) => {
  const options = ["Main", "Savings"].map((label) => ({ value: label, label }));
  const layOut = (element, layout) =>
    fireEvent(element, "layout", { nativeEvent: { layout } });
  renderWithTheme(<Strip options={options} value="Savings" />);

  layOut(screen.UNSAFE_getByType(ScrollView), { width: 390 });
  layOut(screen.getByRole("tab", { name: "Main" }), { x: 0, width: 600 });
  layOut(screen.getByRole("tab", { name: "Savings" }), { x: 600, width: 90 });

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ x: 450 });
});

test("a deleted subaccount keeps its name", async () => {
  const { items: live } = FIXED_ANSWERS["GET /subaccounts"];
  const getAll = jest
    .spyOn(api, "getAll")
    .mockImplementation(async (path, query) =>
      query?.deleted ? [...live, { id: "77", name: "Old" }] : live,
    );

  const { result } = renderHookWithServices(useSubaccountName);

  await waitFor(() =>
    expect([live[0].id, "77", "78"].map(result.current)).toEqual([
      live[0].name,
      "Old (deleted)",
      "Deleted subaccount",
    ]),
  );
  getAll.mockRestore();
});

test("an export counts what has come", async () => {
  await signIn();
  const { result } = renderHookWithServices(() =>
    useExport({ file: "statement", period: "all" }, () => {}),
  );

  await act(() => result.current.sharing.mutateAsync());

  renderWithTheme(<Download bytes={result.current.receivedBytes} />);
  expect(screen.getByText(/1,234/)).toBeVisible();
});
