import { MINUTE_MS } from "@tare/rules";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { phone } from "../../dev/app/phone";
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
const MISSED = /This didn’t go through/;

const useOrder = () =>
  useWrite((body, options) => api.post("/orders", body, options), {
    name: "order",
    describe: ({ quantity }) => `Buy ${quantity} SOL`,
    onSuccess,
  });

const OrderForm = () => {
  const write = useOrder();

  return (
    <>
      <WriteStatus write={write} />
      <Button label="Buy" onPress={() => write.submit(BUY)} />
      <Button label="Edit" onPress={write.clearError} />
    </>
  );
};

const press = (label) => fireEvent.press(screen.getByText(label));
const placedOrders = () => api.getAll("/orders");
const sentKeys = () =>
  server.callsTo("POST /orders").map((call) => call.idempotencyKey);
const waitForSuccesses = (count) =>
  waitFor(() => expect(onSuccess).toHaveBeenCalledTimes(count));

/** `loss` is "loseReply" or "loseRequest". The question is lost too, until `mendLink`. */
async function buyAnd(loss) {
  server[loss]("POST /orders");
  server.loseRequest("POST /outcomes");
  press("Buy");
  await screen.findByText(CHECKING);
  await waitForCalls(server, "POST /outcomes", 1);
}

function mendLink() {
  server.restore("POST /orders");
  server.restore("POST /outcomes");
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

  test("takes no second order while a reply is lost, and then settles by itself", async () => {
    await buyAnd("loseReply");
    press("Buy");
    mendLink();
    await waitForSuccesses(1);

    const orders = await placedOrders();
    expect(orders).toHaveLength(1);
    expect(sentKeys()).toEqual(Array(2).fill(orders[0].clientOrderId));
    expect(onSuccess).toHaveBeenCalledWith(orders[0], BUY);
    expect(screen.queryByText(CHECKING)).toBeNull();
  });

  test("says that a lost request did nothing, and sends the same again only on Retry", async () => {
    await buyAnd("loseRequest");
    screen.rerender(<OrderForm key="reopened" />);
    mendLink();

    await screen.findByText(MISSED);
    expect(screen.getByText("Buy 2 SOL")).toBeVisible();
    expect(await placedOrders()).toEqual([]);

    press("Retry");
    await waitForSuccesses(1);
    expect(await placedOrders()).toMatchObject([BUY]);
  });

  test("offers no Retry of what the form no longer shows", async () => {
    await buyAnd("loseRequest");
    press("Edit");
    mendLink();

    await screen.findByText(MISSED);
    expect(screen.queryByText("Retry")).toBeNull();
  });

  test("that was left tells of a lost request in a toast, and again when it is opened", async () => {
    await buyAnd("loseRequest");
    screen.rerender(<></>);
    mendLink();

    await waitFor(() =>
      expect(phone.toasts).toEqual([
        "An earlier request didn’t go through\nBuy 2 SOL",
      ]),
    );
    screen.rerender(<OrderForm />);
    expect(screen.getByText(MISSED)).toBeVisible();
  });

  test("does not call a write failed because its question met a rate limit", async () => {
    await buyAnd("loseReply");
    server.refuse("POST /outcomes", {
      status: 429,
      code: "rate_limited",
      reason: "Slow down.",
    });
    await waitForCalls(server, "POST /outcomes", 2);

    mendLink();
    await waitForSuccesses(1);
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
