import { screen, userEvent } from "@testing-library/react-native";
import { useState } from "react";

import {
  AmountField,
  CodeField,
  SearchField,
  TextField,
} from "../../src/shared/components";
import { renderWithTheme } from "../support/render";

const Form = ({ Field, ...props }) => {
  const [text, setText] = useState("");

  return <Field label="Field" value={text} onChangeText={setText} {...props} />;
};

const field = () => screen.getByLabelText("Field");

test("a decimal comma stays on screen while an amount is typed", async () => {
  renderWithTheme(<Form Field={AmountField} />);
  await userEvent.type(field(), "0,");

  expect(field()).toHaveDisplayValue("0,");
  expect(screen.queryByText(/Enter a number/)).toBeNull();
});

test.each([
  ["1,800", "Do you mean 1.8 or 1800? Type it that way."],
  ["1e5", "Enter a number, such as 12.5"],
  ["0.000000001", "Use at most 8 decimal places"],
  ["99999999999999", "That amount is too large"],
])(
  "the amount %s is explained in place of the form's own error",
  async (text, message) => {
    renderWithTheme(<Form Field={AmountField} error="Enter an amount" />);
    await userEvent.paste(field(), text);

    expect(screen.getByRole("alert")).toHaveTextContent(message);
  },
);

test("a code pasted with spaces completes once, and further digits are ignored", async () => {
  const onComplete = jest.fn();
  renderWithTheme(<Form Field={CodeField} onComplete={onComplete} />);

  await userEvent.paste(field(), " 123 456 ");
  await userEvent.type(field(), "7");

  expect(field()).toHaveDisplayValue("123456");
  expect(onComplete.mock.calls).toEqual([["123456"]]);
});

test("a password is hidden until the eye is tapped", async () => {
  renderWithTheme(<Form Field={TextField} password />);
  expect(field()).toHaveProp("secureTextEntry", true);

  await userEvent.press(screen.getByLabelText("Show password"));
  expect(field()).toHaveProp("secureTextEntry", false);
});

test("a search clears with one tap", async () => {
  renderWithTheme(<Form Field={SearchField} placeholder="Field" />);

  await userEvent.type(field(), "btc");
  await userEvent.press(screen.getByLabelText("Clear search"));

  expect(field()).toHaveDisplayValue("");
});
