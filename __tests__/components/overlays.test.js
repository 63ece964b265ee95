import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from "@testing-library/react-native";

import { Dialog, OptionSheet, Sheet } from "../../src/shared/components";
import { renderWithTheme } from "../support/render";

const onClose = jest.fn();

beforeEach(() => {
  onClose.mockClear();
});

test("Android's back button closes a sheet", async () => {
  renderWithTheme(<Sheet visible title="Confirm" onClose={onClose} />);

  fireEvent(await screen.findByText("Confirm"), "requestClose");

  expect(onClose.mock.calls).toEqual([[]]);
});

test("a sheet opens only after its sibling has gone", async () => {
  const steps = (current) =>
    ["Confirm", "Code"].map((title) => (
      <Sheet
        key={title}
        visible={title === current}
        title={title}
        onClose={onClose}
      />
    ));
  renderWithTheme(steps("Confirm"));
  await screen.findByText("Confirm");

  screen.rerender(steps("Code"));
  await screen.findByText("Code");

  expect(screen.queryByText("Confirm")).toBeNull();
});

test("a sheet inside another opens on top of it", async () => {
  renderWithTheme(
    <Sheet visible title="Stake" onClose={onClose}>
      <Sheet visible title="From" onClose={onClose} />
    </Sheet>,
  );

  expect(await screen.findByText("From")).toBeOnTheScreen();
  expect(screen.getByText("Stake")).toBeOnTheScreen();
});

test("a closing sheet keeps its last content until it has gone", async () => {
  renderWithTheme(<Sheet visible title="Close BTC" onClose={onClose} />);
  await screen.findByText("Close BTC");

  screen.rerender(<Sheet visible={false} title="" onClose={onClose} />);

  expect(screen.getByText("Close BTC")).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.queryByText("Close BTC")).not.toBeOnTheScreen(),
  );
});

test("an option is found by search, and picking it closes the sheet", async () => {
  const onSelect = jest.fn();
  const options = [
    { value: "PT", label: "Portugal" },
    { value: "TR", label: "Türkiye" },
  ];
  renderWithTheme(
    <OptionSheet
      visible
      searchable
      title="Country"
      options={options}
      onSelect={onSelect}
      onClose={onClose}
    />,
  );

  fireEvent.changeText(await screen.findByLabelText("Search"), "turk");
  fireEvent.press(await screen.findByRole("radio"));

  expect(onSelect.mock.calls).toEqual([["TR"]]);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("a long list of options gets a search, and is not drawn whole", async () => {
  const options = Array.from({ length: 200 }, (_, at) => ({
    value: String(at + 3),
    label: `Bot ${at}`,
  }));
  renderWithTheme(
    <OptionSheet visible title="Bot" options={options} onClose={onClose} />,
  );

  await screen.findByText("Bot 0");
  expect(screen.queryByText("Bot 199")).toBeNull();

  fireEvent.changeText(screen.getByLabelText("Search"), "199");
  expect(await screen.findByText("Bot 199")).toBeOnTheScreen();
  expect(screen.getAllByRole("radio")).toHaveLength(1);
});

test("a busy dialog can be neither confirmed again nor dismissed", async () => {
  const onConfirm = jest.fn();
  const dialog = (busy) => (
    <Dialog
      visible
      title="Delete?"
      confirmLabel="Delete"
      busy={busy}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
  renderWithTheme(dialog(false));
  fireEvent.press(await screen.findByLabelText("Delete"));

  screen.rerender(dialog(true));
  await userEvent.press(screen.getByLabelText("Delete"));
  await userEvent.press(screen.getByLabelText("Cancel"));

  expect(onConfirm).toHaveBeenCalledTimes(1);
  expect(onClose).not.toHaveBeenCalled();
});
