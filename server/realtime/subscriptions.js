import { Refusal } from "@tare/rules";
import { z } from "zod";
import { parseInput } from "../http/index.js";

export const MAX_SUBSCRIPTIONS = 100;

const ChannelName = z.string().max(64);

/** `join(channel, socket)` sends the channel's first message and gives the function that leaves it. */
export function subscriptionHandlers(socket, join) {
  const leaveByChannel = new Map();

  function leave(channel) {
    leaveByChannel.get(channel)?.();
    leaveByChannel.delete(channel);
  }

  socket.on("disconnect", () => [...leaveByChannel.keys()].forEach(leave));

  return {
    subscribe(message) {
      const channel = parseInput(ChannelName, message);

      // Subscribing again is a way to ask for a new snapshot.
      leave(channel);
      if (leaveByChannel.size >= MAX_SUBSCRIPTIONS) {
        throw new Refusal("subscription_limit", {
          case: "channels",
          limit: MAX_SUBSCRIPTIONS,
        });
      }

      leaveByChannel.set(channel, join(channel, socket));
    },

    unsubscribe: (message) => leave(parseInput(ChannelName, message)),
  };
}
