import { parseUnits } from "@tare/rules";

import { ORDER } from "../../dev/fake-server/fixtures/trading";
import {
  depthOf,
  spreadOf,
} from "../../src/features/markets/helpers/bookDepth";

const BOOK = {
  bids: [
    ["99.99", "0.1"],
    ["99.9", "0.2"],
    ["99.85", "0.7"],
    ["99.7", "50"],
  ],
  asks: [
    ["100", "1"],
    ["100.01", "3"],
    ["100.5", "50"],
  ],
};

test("a price step merges bids downward and asks upward, and both sides share one scale", () => {
  expect(depthOf(BOOK, "0.1", 2)).toEqual({
    bids: [
      { price: "99.9", size: "0.3", depthPercent: 8 },
      { price: "99.8", size: "0.7", depthPercent: 25 },
    ],
    asks: [
      { price: "100", size: "1", depthPercent: 25 },
      { price: "100.1", size: "3", depthPercent: 100 },
    ],
    bidPercent: 20,
  });
});

test("a level is marked if one of the user's orders rests in it, which a waiting stop does not", () => {
  const { bids, asks } = depthOf(BOOK, "0.1", 3, [
    { ...ORDER, price: "99.85" },
    { ...ORDER, price: "100.01", side: "sell" },
    { ...ORDER, price: "99.7", type: "stop", triggerPrice: "101" },
  ]);
  const marked = [...bids, ...asks].filter(({ isOwn }) => isOwn);

  expect(marked.map(({ price }) => price)).toEqual(["99.8", "100.1"]);
});

test("the spread is exact", () => {
  expect(spreadOf(BOOK)).toEqual({
    amount: parseUnits("0.01"),
    percent: parseUnits("0.01"),
  });
});

test("a one-sided book has no spread, and an empty one no ratio", () => {
  expect(spreadOf({ ...BOOK, asks: [] })).toBeNull();
  expect(depthOf({ bids: [], asks: [] }, "0.01", 15)).toEqual({
    bids: [],
    asks: [],
    bidPercent: null,
  });
});

test("bids below the first step show the lowest of their prices, never zero", () => {
  const bids = [
    ["12", "1"],
    ["7", "2"],
    ["5", "3"],
  ];

  expect(depthOf({ bids, asks: [] }, "10", 5).bids).toMatchObject([
    { price: "10", size: "1" },
    { price: "5", size: "5" },
  ]);
});
