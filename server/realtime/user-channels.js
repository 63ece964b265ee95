import { Refusal } from "@tare/rules";
import { USER_RECORDS } from "../outbox/index.js";
import { presenterOf, TABLES } from "../records/index.js";
import { Audiences } from "./audiences.js";
import { callerWith } from "./requests.js";

/** Their messages are written before a batch's callers are answered, so every trader waits for them. */
const MAX_SOCKETS_PER_USER = 100;

function addTo(map, key, value) {
  if (map.has(key)) map.get(key).push(value);
  else map.set(key, [value]);
}

/** Null if the caller may see none of it. */
function messageFor(caller, parts, changes) {
  const visible = changes.filter(
    ({ part, record }) =>
      !caller.keyId || part.subaccountOf?.(record) === caller.subaccountId,
  );
  if (visible.length === 0) return null;

  const message = {};
  for (const { part, record } of visible) {
    if (part.single) message[part.name] = part.present(record);
    else (message[part.name] ??= []).push(part.present(record));
  }
  for (const { name, always } of parts) {
    if (always) message[name] ??= [];
  }

  return message;
}

function createUserChannel({ engine, bus }, channel, parts) {
  const audiences = new Audiences();

  function tell(records) {
    if (audiences.isEmpty) return;

    const changesByUser = new Map();
    for (const part of parts) {
      for (const record of records[part.table] ?? []) {
        if (audiences.has(record.userId))
          addTo(changesByUser, record.userId, { part, record });
      }
    }

    for (const [userId, changes] of changesByUser) {
      for (const { socket } of audiences.of(userId)) {
        const message = messageFor(socket.data.caller, parts, changes);
        if (message) socket.emit(channel, message);
      }
    }
  }

  engine.onCommit(({ records }) => tell(records));
  bus.subscribe(USER_RECORDS, tell);

  return (socket) => {
    const { userId } = callerWith(socket, "read");
    if (audiences.of(userId).length >= MAX_SOCKETS_PER_USER) {
      throw new Refusal("subscription_limit", {
        case: "sockets",
        limit: MAX_SOCKETS_PER_USER,
        channel,
      });
    }

    return audiences.join(userId, socket);
  };
}

/**
 * Gives, by channel, the function that subscribes a socket to its own user's records. Each feature declares its
 * parts of the messages as `channels: { [channel]: { [name]: part } }`:
 *
 * - `table`: which records the part lists, of a batch or of a message on the bus topic `USER_RECORDS`
 * - `schema` or `present(record)`: their shape, if it is not the one that the table describes
 * - `subaccountOf(record)`: whose API key may see the record; without it, no key may
 * - `single`: the latest record instead of a list
 * - `always`: an empty list instead of nothing
 */
export function createUserChannels(context, features) {
  const partsByChannel = new Map();

  for (const [channel, parts] of features.flatMap((feature) =>
    Object.entries(feature.channels ?? {}),
  )) {
    for (const [name, part] of Object.entries(parts)) {
      const presenter = presenterOf(part.schema ?? TABLES[part.table].schema);
      const present = (record) => presenter(record, context);
      addTo(partsByChannel, channel, { present, ...part, name });
    }
  }

  return new Map(
    [...partsByChannel].map(([channel, parts]) => [
      channel,
      createUserChannel(context, channel, parts),
    ]),
  );
}
