import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { phone } from "../../dev/app/phone";
import {
  Button,
  Checkbox,
  CopyButton,
  Slider,
  Switch,
  TabPages,
  Text,
} from "../../src/shared/components";
import { renderWithTheme } from "../support/render";

test("a busy button takes no second tap", async () => {
  const onPress = jest.fn();
  renderWithTheme(<Button busy label="Buy" onPress={onPress} />);

  await userEvent.press(
    screen.getByRole("button", { name: "Buy", busy: true }),
  );

  expect(onPress).not.toHaveBeenCalled();
});

test.each([
  ["checkbox", Checkbox, { checked: true }],
  ["switch", Switch, { value: true }],
])(
  "a %s tells its state and asks for the opposite",
  async (role, Control, state) => {
    const onChange = jest.fn();
    renderWithTheme(<Control label="Save" onChange={onChange} {...state} />);

    await userEvent.press(
      screen.getByRole(role, { name: "Save", checked: true }),
    );

    expect(onChange.mock.calls).toEqual([[false]]);
  },
);

test.each([
  [{ min: 0, max: 100, value: 50 }, "increment", 55],
  [{ min: 1, max: 20, value: 10 }, "decrement", 9],
  [{ min: 1, max: 5, value: 5 }, "increment", 5],
  [{ min: 1, max: 5, value: 1 }, "decrement", 1],
])(
  "a screen reader moves the slider %j by one %s to %i",
  (range, actionName, expected) => {
    const onChange = jest.fn();
    renderWithTheme(<Slider label="Size" onChange={onChange} {...range} />);

    fireEvent(screen.getByRole("adjustable"), "accessibilityAction", {
      nativeEvent: { actionName },
    });

    expect(onChange.mock.calls).toEqual([[expected]]);
  },
);

test("tab pages draw only the page that has been opened", async () => {
  const onChange = jest.fn();
  const pages = ["Orders", "Trades"].map((label) => ({
    value: label,
    label,
    render: () => <Text>All {label}</Text>,
  }));
  renderWithTheme(
    <TabPages pages={pages} value="Orders" onChange={onChange} />,
  );

  expect(screen.getByText("All Orders")).toBeOnTheScreen();
  expect(
    screen.queryByText("All Trades", { includeHiddenElements: true }),
  ).toBeNull();

  await userEvent.press(screen.getByRole("tab", { selected: false }));
  expect(onChange.mock.calls).toEqual([["Trades"]]);
});

test("copying fills the clipboard and says so", async () => {
  renderWithTheme(<CopyButton label="Copy code" value="TARE42" />);

  await userEvent.press(screen.getByLabelText("Copy code"));

  expect(phone.clipboard).toBe("TARE42");
  expect(phone.toasts).toEqual(["Copied"]);
});
