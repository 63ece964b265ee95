import {
  onlineManager,
  QueryClient,
  useInfiniteQuery,
} from "@tanstack/react-query";
import { fireEvent, screen } from "@testing-library/react-native";

import { EmptyState, QueryList, Text } from "../../src/shared/components";
import { renderWithTheme } from "../support/render";

const REFUSAL = { reason: "The exchange is restarting." };

const page = (id, next = null) => ({ items: [{ id }], next });

const Orders = ({ client, queryFn }) => {
  const query = useInfiniteQuery(
    {
      queryKey: ["orders"],
      queryFn,
      getNextPageParam: ({ next }) => next,
      select: ({ pages }) => pages.flatMap(({ items }) => items),
      retry: false,
      gcTime: Infinity,
    },
    client,
  );

  return (
    <QueryList
      query={query}
      renderItem={({ item }) => <Text>{item.id}</Text>}
      empty={<EmptyState title="No orders" />}
    />
  );
};

const showOrders = (queryFn, client = new QueryClient()) =>
  renderWithTheme(<Orders client={client} queryFn={queryFn} />);

beforeEach(() => onlineManager.setOnline(true));

test("a list shows a skeleton, then its empty state", async () => {
  showOrders(async () => ({ items: [], next: null }));

  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
  expect(await screen.findByText("No orders")).toBeOnTheScreen();
});

test("a failed list gives the reason, and Retry loads it", async () => {
  showOrders(
    jest.fn().mockRejectedValueOnce(REFUSAL).mockResolvedValue(page("first")),
  );
  await screen.findByText(REFUSAL.reason);

  fireEvent.press(screen.getByLabelText("Retry"));

  expect(await screen.findByText("first")).toBeOnTheScreen();
});

test("a failed next page keeps the rows, and Retry adds it", async () => {
  showOrders(
    jest
      .fn()
      .mockResolvedValueOnce(page("first", "cursor"))
      .mockRejectedValueOnce(REFUSAL)
      .mockResolvedValue(page("second")),
  );

  fireEvent.press(await screen.findByLabelText("Retry"));

  expect(screen.getByText("first")).toBeOnTheScreen();
  expect(await screen.findByText("second")).toBeOnTheScreen();
});

test("offline with nothing cached, a list says so", async () => {
  onlineManager.setOnline(false);
  showOrders(jest.fn());

  expect(await screen.findByText("You’re offline")).toBeOnTheScreen();
});

test("offline, cached rows still show", async () => {
  const client = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  });
  client.setQueryData(["orders"], {
    pages: [page("cached")],
    pageParams: [null],
  });

  onlineManager.setOnline(false);
  showOrders(jest.fn(), client);

  expect(await screen.findByText("cached")).toBeOnTheScreen();
});

test("a layout event that arrives after its row has left the list is dropped", async () => {
  const Rows = ({ ids }) => (
    <QueryList
      query={{ data: ids.map((id) => ({ id })) }}
      renderItem={({ item }) => <Text>{item.id}</Text>}
    />
  );
  renderWithTheme(<Rows ids={["BTC", "ETH", "SOL"]} />);

  let cell = await screen.findByText("SOL");
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;
  screen.rerender(<Rows ids={["BTC"]} />);

  const layout = { width: 390, height: 60 };
  expect(() => onLayout({ nativeEvent: { layout } })).not.toThrow();
  expect(screen.queryByText("SOL")).toBeNull();
});
