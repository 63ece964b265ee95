// What every `watch…` and `unWatch…` method does.

import { UnsubscribeError } from "ccxt";
import { ask, openSocket, requireOpen } from "../transport/socket.js";
import { Subscription } from "./subscription.js";

/** The instance's stream of that channel, which `create` makes at the first asking. */
export function streamOf({ streams }, channel, create) {
  if (!streams.has(channel)) streams.set(channel, { channel, ...create() });

  return streams.get(channel);
}

async function waitForNews(exchange, streams, take) {
  const client = await openSocket(exchange);
  const channels = streams.map(({ channel }) => channel);
  const subscriptions = streams.map(
    (stream) =>
      (client.subscriptions[stream.channel] ??= new Subscription(
        exchange,
        client,
        stream,
      )),
  );
  await Promise.all(subscriptions.map(({ started }) => started));

  for (;;) {
    requireOpen(exchange, client);
    for (const { error } of subscriptions) if (error) throw error;

    const news = take();
    if (news) return news;

    await exchange.watchMultiple(client.url, channels, undefined, []);
  }
}

/**
 * Resolves with the first thing that `take()` gives, which is at once if there is news since the last call. Calls that
 * wait together under one `name` get the same.
 */
export function watchStreams(exchange, { name, streams, take }) {
  const { watches } = exchange;

  if (!watches.has(name)) {
    const news = waitForNews(exchange, streams, take);
    watches.set(
      name,
      news.finally(() => watches.delete(name)),
    );
  }
  return watches.get(name);
}

/**
 * The same for the items of feeds: the new ones or, with `newUpdates` off, all that are kept. With `mayStartEmpty`, the
 * first call does not wait for there to be any.
 */
export async function watchItems(exchange, watch) {
  const { name, streams, isWanted = () => true, mayStartEmpty } = watch;
  const feeds = watch.feeds ?? streams.map(({ feed }) => feed);

  function take() {
    const isDue = mayStartEmpty && !feeds[0].hasReader(name);
    const news = feeds.flatMap((feed) => feed.take(name, isWanted));

    return (isDue || news.length > 0) && news;
  }

  const news = await watchStreams(exchange, { name, streams, take });
  return exchange.newUpdates
    ? [...news]
    : feeds.flatMap(({ items }) => items.filter(isWanted));
}

/** As in ccxt, `since` and `limit` choose the last among what a stream has brought. */
export const lastOf = (exchange, items, since, limit, key = "timestamp") =>
  exchange.filterBySinceLimit(items, since, limit ?? undefined, key, true);

export async function unWatchChannels(exchange, channels) {
  const client = exchange.clients[exchange.urls.api.ws];

  async function leave(channel) {
    const subscription = client?.subscriptions[channel];
    if (!subscription) return;

    exchange.streams.get(channel).feed.clear();
    subscription.end(new UnsubscribeError(`tare ${channel} was unwatched`));
    await ask(exchange, client, { op: "unsubscribe", data: channel });
  }

  await Promise.all(channels.map(leave));
  return true;
}
