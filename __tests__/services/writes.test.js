import { MINUTE_MS } from "@tare/rules";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { useWrite } from "../../src/hooks";
import { api } from "../../src/services";
import { Button } from "../../src/shared/components";
import { WriteStatus } from "../../src/shared/status";
import {
  setNetwork,
  signIn,
  waitForCalls,
  withFakeServer,
} from "../support/fakeServer";
import {
  renderHookWithServices,
  renderWithServices,
} from "../support/services";

const server = withFakeServer();
const onSuccess = jest.fn();

const BUY = { side: "buy", quantity: "2" };
const CHECKING = /Checking whether this went through/;

const useOrder = () =>
  useWrite((body, options) => api.post("/orders", body, options), {
    name: "order",
    onSuccess,
  });

const OrderForm = () => {
  const write = useOrder();

  return (
    <>
      <WriteStatus write={write} />
      <Button label="Buy" onPress={() => write.submit(BUY)} />
    </>
  );
};

const press = (label) => fireEvent.press(screen.getByText(label));
const placedOrders = () => api.getAll("/orders");
const sentKeys = () =>
  server.callsTo("POST /orders").map((call) => call.idempotencyKey);
const waitForSuccesses = (count) =>
  waitFor(() => expect(onSuccess).toHaveBeenCalledTimes(count));

async function buyAndLoseReply() {
  server.loseReply("POST /orders");
  press("Buy");
  await screen.findByText(CHECKING);
  server.restore("POST /orders");
}

beforeEach(async () => {
  onSuccess.mockClear();
  await signIn();
});

describe("a form", () => {
  beforeEach(async () => {
    renderWithServices(<OrderForm />);
    await waitForCalls(server, "subscribe orders", 1);
  });

  test("sends a double tap once, and the next action under a new key", async () => {
    press("Buy");
    press("Buy");
    await waitForSuccesses(1);
    press("Buy");
    await waitForSuccesses(2);

    expect(sentKeys()).toHaveLength(2);
    expect(await placedOrders()).toHaveLength(2);
  });

  test("places one order when a reply is lost and the user taps Retry", async () => {
    await buyAndLoseReply();
    press("Buy");
    press("Retry");
    await waitForSuccesses(1);

    const orders = await placedOrders();
    expect(orders).toHaveLength(1);
    expect(sentKeys()).toEqual(Array(2).fill(orders[0].clientOrderId));
    expect(onSuccess).toHaveBeenCalledWith(orders[0], BUY);
  });

  test("is still checking when it is opened again", async () => {
    await buyAndLoseReply();
    screen.rerender(<OrderForm key="reopened" />);

    press("Retry");
    await waitForSuccesses(1);
    expect(await placedOrders()).toHaveLength(1);
  });

  test("does not call a write failed because its retry met a rate limit", async () => {
    await buyAndLoseReply();
    server.refuse("POST /orders", {
      status: 429,
      code: "rate_limited",
      reason: "Slow down.",
    });

    press("Retry");
    await screen.findByText(CHECKING);

    expect(sentKeys()).toHaveLength(2);
    expect(screen.queryByText("Slow down.")).toBeNull();
  });

  test("shows the server's reason for a refusal", async () => {
    server.refuse("POST /orders", {
      code: "insufficient_funds",
      reason: "You have 5 USDT.",
    });
    press("Buy");

    expect(await screen.findByText("You have 5 USDT.")).toBeVisible();
    expect(screen.queryByText("Retry")).toBeNull();
  });

  test("neither sends nor queues a write while offline", async () => {
    setNetwork(false);
    expect(screen.getByText(/You’re offline/)).toBeVisible();
    press("Buy");

    setNetwork(true);
    await waitForCalls(server, "subscribe orders", 2);
    expect(sentKeys()).toEqual([]);
  });
});

test("the socket settles an order whose reply hangs, and its failure then changes nothing", async () => {
  const { result } = renderHookWithServices(useOrder);
  await waitForCalls(server, "subscribe orders", 1);
  server.delay("POST /orders", MINUTE_MS);

  let request;
  act(() => {
    request = result.current.submit(BUY);
  });
  await waitForCalls(server, "POST /orders", 1);

  const orders = await placedOrders();
  server.emit("orders", { orders, fills: [] });
  await waitForSuccesses(1);

  await act(() => Promise.all([server.stop(), request]));
  expect(onSuccess.mock.calls).toEqual([[orders[0], BUY]]);
  expect(result.current).toMatchObject({
    isSending: false,
    isChecking: false,
    error: undefined,
  });
});
