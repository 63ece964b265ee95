import { fireEvent, screen } from "@testing-library/react-native";

import { GradualList, Text } from "../../src/shared/components";
import { renderWithTheme } from "../support/render";

const renderRows = (length) =>
  renderWithTheme(
    <GradualList>
      {Array.from({ length }, (_, at) => (
        <Text key={at}>Row {at + 1}</Text>
      ))}
    </GradualList>,
  );

test("two screenfuls are drawn unasked", async () => {
  renderRows(24);

  await screen.findByText("Row 24");
  expect(screen.queryByText(/^Show all/)).toBeNull();
});

test("the rest of a longer list is drawn when it is asked for", async () => {
  renderRows(40);
  await screen.findByText("Row 24");
  expect(screen.queryByText("Row 25")).toBeNull();

  fireEvent.press(screen.getByText("Show all (40)"));

  await screen.findByText("Row 40");
  expect(screen.queryByText(/^Show all/)).toBeNull();
});
