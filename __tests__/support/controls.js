import { fireEvent, screen } from "@testing-library/react-native";

export const button = (name) => screen.getByRole("button", { name });

export const tap = async (name) =>
  fireEvent.press(await screen.findByRole("button", { name, disabled: false }));

export const choose = async (role, name) =>
  fireEvent.press(await screen.findByRole(role, { name }));

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
