import { act, fireEvent, screen } from "@testing-library/react-native";

/** Also lets through what the phone answers at once, such as the clipboard's text. */
export async function press(element) {
  fireEvent.press(element);
  await act(async () => {});
}

export const button = (name) => screen.getByRole("button", { name });

export const tap = async (name) =>
  press(await screen.findByRole("button", { name, disabled: false }));

export const choose = async (role, name) =>
  press(await screen.findByRole(role, { name }));

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
