import {
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from "@testing-library/react-native";
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
} from "react-native";

import { phone } from "../../dev/app/phone";
import { MailedCodeField } from "../../src/features/auth/components/MailedCodeField";
import { TwoFactorField } from "../../src/features/auth/components/TwoFactorField";
import { showToast } from "../../src/services";
import {
  Button,
  Dialog,
  Notice,
  Page,
  Sheet,
  TextField,
} from "../../src/shared/components";
import { ThemeProvider } from "../../src/theme";
import { press } from "../support/controls";
import { emitNative } from "../support/native/events";
import { renderWithTheme } from "../support/render";

const isIos = Platform.OS === "ios";

const layOut = (element, height) =>
  fireEvent(element, "layout", {
    persist() {},
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height } },
  });

beforeEach(() => {
  jest.clearAllMocks();
});

test.each([
  ["2FA", TwoFactorField],
  ["mailed", MailedCodeField],
])(
  "a %s code can be pasted, by its link or the system's menu",
  async (_, Field) => {
    const onComplete = jest.fn();
    renderWithTheme(
      <Field value="" onChangeText={() => {}} onComplete={onComplete} />,
    );
    expect(screen.getByDisplayValue("")).not.toHaveProp("caretHidden");

    phone.clipboard = "0x1234567890";
    await press(screen.getByText("Paste"));
    expect(phone.toasts).toEqual(["There is no 6-digit code on the clipboard"]);

    phone.clipboard = " 123 456\n";
    await press(screen.getByText("Paste"));
    expect(onComplete.mock.calls).toEqual([["123456"]]);
  },
);

test.each([
  ["sheet", Sheet],
  ["dialog", Dialog],
])(
  "a field in a %s takes the focus once its window shows",
  async (_, Overlay) => {
    renderWithTheme(
      <Overlay visible title="Rename">
        <TextField autoFocus label="Name" />
      </Overlay>,
    );
    expect(await screen.findByLabelText("Name")).toHaveProp("autoFocus", false);
    expect(TextInput.prototype.focus).not.toHaveBeenCalled();

    fireEvent(screen.UNSAFE_getByType(Modal), "show");
    expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
  },
);

test("on iOS the footer and the field stay above the keyboard, on the page that is typed in alone", async () => {
  renderWithTheme(
    ["Amount", "Search"].map((label) => (
      <Page key={label} scroll footer={<Button label="Send" />}>
        <TextField label={label} />
      </Page>
    )),
  );
  const frames = screen.UNSAFE_getAllByType(KeyboardAvoidingView);
  const lifts = () =>
    frames.map(
      ({ children: [view] }) =>
        StyleSheet.flatten(view.props.style).paddingBottom,
    );
  frames.forEach(({ children: [view] }) => layOut(view, 844));
  TextInput.prototype.measureLayout.mockImplementation((_, report) =>
    report(0, 500, 390, 52),
  );

  fireEvent(screen.getByLabelText("Amount"), "focus");
  emitNative(isIos ? "keyboardWillShow" : "keyboardDidShow", {
    endCoordinates: { screenY: 508, height: 336 },
  });
  await waitFor(() => expect(lifts()).toEqual([isIos ? 336 : 0, 0]));

  layOut(within(frames[0]).UNSAFE_getByType(ScrollView), 400);
  expect(ScrollView.prototype.scrollTo.mock.calls).toEqual(
    isIos ? [[{ y: 200 }]] : [],
  );
});

test("errors and news are spoken, once each, and standing advice is not", async () => {
  const spoken = () =>
    AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(
      ([text]) => text,
    );
  const form = (error) => (
    <>
      <Notice message="Deposits take a while" />
      <Notice tone="error" message="Refused" />
      <TextField label="Amount" error={error} />
    </>
  );

  showToast("Copied");
  renderWithTheme(form("Needs 1 USDT"));
  screen.rerender(form("Needs 12 USDT"));

  await waitFor(() =>
    expect(spoken()).toEqual([
      ...(isIos ? ["Copied"] : []),
      "Refused",
      "Needs 12 USDT",
    ]),
  );
});

test("the system is told the chosen theme, and is left to its own again", () => {
  render(<ThemeProvider preference="dark" />);
  expect(phone.colorScheme).toBe("dark");

  screen.rerender(<ThemeProvider preference="system" />);
  expect(phone.colorScheme).toBe("unspecified");
});
