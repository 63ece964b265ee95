import { Refusal } from "@tare/rules";
import { z } from "zod";
import { groupBy } from "../group-by.js";
import { USER_RECORDS } from "../outbox/index.js";
import { presenterOf, TABLES } from "../records/index.js";
import { Audiences } from "./audiences.js";

const ACCESS = "read";

/** Their messages are written before a batch's callers are answered, so every trader waits for them. */
const MAX_SOCKETS_PER_USER = 100;

/** Null if the caller may see none of it. */
function messageFor(context, caller, parts, changes) {
  const visible = changes.filter(
    ({ part, record }) =>
      !caller.keyId || part.subaccountOf?.(record) === caller.subaccountId,
  );
  if (visible.length === 0) return null;

  const message = {};
  for (const { part, record } of visible) {
    const { name, schema, present = presenterOf(schema) } = part;

    if (part.single) message[name] = present(record, context);
    else (message[name] ??= []).push(present(record, context));
  }
  for (const { name, always } of parts) {
    if (always) message[name] ??= [];
  }

  return message;
}

function createUserChannel(context, credentials, channel, parts) {
  const { engine, bus } = context;
  const audiences = new Audiences();

  function tell(records) {
    if (audiences.isEmpty) return;

    const heard = parts.flatMap((part) =>
      (records[part.table] ?? [])
        .filter(({ userId }) => audiences.has(userId))
        .map((record) => ({ part, record })),
    );
    const changesByUser = groupBy(heard, ({ record }) => record.userId);

    for (const [userId, changes] of changesByUser) {
      for (const { client } of audiences.of(userId)) {
        const message = messageFor(context, client.caller, parts, changes);
        if (message) client.link.send(channel, message);
      }
    }
  }

  engine.onCommit(({ records }) => tell(records));
  bus.subscribe(USER_RECORDS, tell);

  return (client) => {
    const { userId } = credentials.callerWith(client, ACCESS);
    if (audiences.of(userId).length >= MAX_SOCKETS_PER_USER) {
      throw new Refusal("subscription_limit", {
        case: "sockets",
        limit: MAX_SOCKETS_PER_USER,
        channel,
      });
    }

    return { leave: audiences.join(userId, client) };
  };
}

/**
 * Each feature declares its parts of the messages as `channels: { [channel]: { [name]: part } }`:
 *
 * - `table`: which records the part lists, of a batch or of a message on the bus topic `USER_RECORDS`
 * - `schema` or `present(record)`: their shape, if it is not the one that the table describes
 * - `subaccountOf(record)`: whose API key may see the record; without it, no key may
 * - `single`: the latest record instead of a list
 * - `always`: an empty list instead of nothing
 */
function partsByChannel(features) {
  const parts = features
    .flatMap((feature) => Object.entries(feature.channels ?? {}))
    .flatMap(([channel, byName]) =>
      Object.entries(byName).map(([name, part]) => ({
        ...part,
        channel,
        name,
        schema: part.schema ?? TABLES[part.table].schema,
      })),
    );

  return [...groupBy(parts, ({ channel }) => channel)];
}

/** Gives, by channel, the function that subscribes a socket to its own user's records. */
export const createUserChannels = (context, credentials, features) =>
  new Map(
    partsByChannel(features).map(([channel, parts]) => [
      channel,
      createUserChannel(context, credentials, channel, parts),
    ]),
  );

function fieldOf({ name, schema, single, always }) {
  const field = single ? schema : z.array(schema);

  return [name, always ? field : field.optional()];
}

export const describeUserChannels = (features) =>
  partsByChannel(features).map(([channel, parts]) => [
    channel,
    {
      summary: "Those of your own records that have changed",
      access: ACCESS,
      response: z.object(Object.fromEntries(parts.map(fieldOf))),
    },
  ]);
