import { fireEvent, render, screen } from "@testing-library/react-native";

import { PASSWORD, USERS } from "../../dev/fake-server/fixtures/account";
import App from "../../src/App";
import { type } from "../support/controls";

export const press = async (text) =>
  fireEvent.press(await screen.findByText(text));

export const findHome = () => screen.findByText("Open the form");

export async function openSignIn() {
  render(<App />);
  await press("Sign in");
}

export async function submitSignIn({
  email = USERS[0].email,
  password = PASSWORD,
} = {}) {
  await type("Email", email);
  await type("Password", password);
  await press("Sign in");
}
