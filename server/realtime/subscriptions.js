import { Refusal } from "@tare/rules";
import { z } from "zod";
import { parseInput } from "../http/index.js";

export const MAX_SUBSCRIPTIONS = 100;

const ChannelName = z.string().max(64).meta({ example: "book:SPOT_SOL_USDT" });

const subscriptionsByClient = new WeakMap();

/** By channel, the function that leaves it. */
function subscriptionsOf(client) {
  if (!subscriptionsByClient.has(client)) {
    const subscriptions = new Map();

    subscriptionsByClient.set(client, subscriptions);
    client.once("end", () => {
      for (const channel of subscriptions.keys()) unsubscribe(client, channel);
    });
  }

  return subscriptionsByClient.get(client);
}

function unsubscribe(client, channel) {
  const subscriptions = subscriptionsOf(client);

  subscriptions.get(channel)?.();
  subscriptions.delete(channel);
}

/** `hub.join` gives the function that leaves a channel, and any `first` message or the promise of it. */
async function subscribe(hub, client, channel) {
  const subscriptions = subscriptionsOf(client);

  // Subscribing again is a way to ask for a new snapshot.
  unsubscribe(client, channel);
  if (subscriptions.size >= MAX_SUBSCRIPTIONS) {
    throw new Refusal("subscription_limit", {
      case: "channels",
      limit: MAX_SUBSCRIPTIONS,
    });
  }

  const { leave, first } = hub.join(channel, client);
  subscriptions.set(channel, leave);

  const message = await first;
  if (message) client.link.send(channel, message);
}

export const SUBSCRIPTION_OPERATIONS = {
  subscribe: {
    summary: "Follow a channel, or ask for its first message again",
    access: "public",
    input: ChannelName,
    runsAlone: true,
    handler: (hub, { client, data }) =>
      subscribe(hub, client, parseInput(ChannelName, data)),
  },
  unsubscribe: {
    summary: "Stop following a channel",
    access: "public",
    input: ChannelName,
    handler: (hub, { client, data }) =>
      unsubscribe(client, parseInput(ChannelName, data)),
  },
};
