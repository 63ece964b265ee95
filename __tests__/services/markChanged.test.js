// An answer that was asked for before a change must not pass for a fresh one.

import { QueryObserver } from "@tanstack/react-query";
import { waitFor } from "@testing-library/react-native";

import { markChanged, queryClient } from "../../src/services";

const queryKey = ["transfers", "USDT"];

let answers;
const queryFn = () => new Promise((resolve) => answers.push(resolve));
const show = () =>
  new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(() => {});

async function answerRead(index, rows) {
  await waitFor(() => expect(answers).toHaveLength(index + 1));
  answers[index](rows);
  await waitFor(() => expect(queryClient.getQueryData(queryKey)).toEqual(rows));
}

beforeEach(() => (answers = []));
afterEach(() => queryClient.clear());

test("a first read that changes overtake is shown, and made once more", async () => {
  show();
  markChanged(["transfers"]);
  markChanged();

  await answerRead(0, ["old"]);
  await answerRead(1, ["new", "old"]);

  expect(queryClient.isFetching()).toBe(0);
});

test("a read that a change overtakes out of view is made again on return", async () => {
  const leave = show();
  await answerRead(0, []);
  markChanged(["transfers"]);
  leave();

  markChanged(["transfers"]);
  await answerRead(1, ["old"]);
  expect(queryClient.isFetching()).toBe(0);

  show();
  await answerRead(2, ["new", "old"]);
});

test("a change to something else leaves a read alone", async () => {
  show();
  markChanged(["deposits"]);
  await answerRead(0, []);

  expect(queryClient.getQueryState(queryKey)).toMatchObject({
    isInvalidated: false,
    fetchStatus: "idle",
  });
});
