import { act, waitFor } from "@testing-library/react-native";

import { useFills } from "../../src/features/positions/queries";
import { api, queryClient, queryKeys } from "../../src/services";
import { withFakeServer } from "../support/fakeServer";
import { renderHookWithServices } from "../support/services";

withFakeServer();

afterEach(() => jest.restoreAllMocks());

/** A history with one row a page, read `pageCount` pages deep. `cursors` collects what is asked for after that. */
async function scrollTo(pageCount) {
  const cursors = [];
  jest.spyOn(api, "get").mockImplementation(async (path, { cursor }) => {
    cursors.push(cursor);
    return { items: [{ id: String(cursor) }], next: cursor + 1 };
  });

  const { result: history } = renderHookWithServices(() => useFills("1"));
  await waitFor(() => expect(history.current.data).toHaveLength(1));
  for (let page = 1; page < pageCount; page += 1)
    await act(() => history.current.fetchNextPage());
  await waitFor(() => expect(history.current.data).toHaveLength(pageCount));

  cursors.length = 0;
  return { history, cursors };
}

const trade = () =>
  act(() => queryClient.invalidateQueries({ queryKey: queryKeys.fills() }));

test("a short history is read again after a trade", async () => {
  const { cursors } = await scrollTo(2);

  await trade();
  expect(cursors).toEqual([null, 1]);
});

test("a long history stands still, and reads only its first page once the user is back at the top", async () => {
  const { history, cursors } = await scrollTo(6);

  await trade();
  expect(cursors).toEqual([]);

  await act(async () => history.current.startOver());
  await waitFor(() => expect(history.current.data).toHaveLength(1));
  expect(cursors).toEqual([null]);
});
