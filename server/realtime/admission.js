import { createPlaces, tooManyAtOnce } from "../http/index.js";

// Shares of MAX_CONNECTIONS, so that sockets leave room for requests, and visitors for users.
const SOCKET_SHARE = 0.8;
const VISITOR_SHARE = 0.4;

const SOCKETS_PER_USER = 500;
const VISITORS_PER_ADDRESS = 1000;

/** A token comes only after the socket has opened, and all the phones behind a carrier's address reconnect together. */
const NEWCOMERS_PER_ADDRESS = 5000;

/** Decides who may have a socket. One with a token counts against its user, and any other against its address. */
export function createAdmission(context) {
  const { config, clock, rateLimits, takePlace } = context;
  const { MAX_CONNECTIONS, RATE_LIMITS } = config;

  const atMost = (each) => (RATE_LIMITS === "off" ? Infinity : each);
  const newcomers = createPlaces({ each: atMost(NEWCOMERS_PER_ADDRESS) });
  const users = {
    rateLimit: "user",
    room: { name: "user_sockets", each: atMost(SOCKETS_PER_USER) },
  };
  const visitors = {
    rateLimit: "address",
    room: {
      name: "visitor_sockets",
      each: atMost(VISITORS_PER_ADDRESS),
      inAll: MAX_CONNECTIONS * VISITOR_SHARE,
    },
  };
  const freePlaceOf = new WeakMap();
  let socketCount = 0;

  function move(client, freePlace) {
    freePlaceOf.get(client)?.();
    freePlaceOf.set(client, freePlace);
  }

  return {
    hasRoom: (address) =>
      socketCount < MAX_CONNECTIONS * SOCKET_SHARE &&
      !newcomers.isFullFor(address),

    /** Keeps room for a socket that waits to be opened, until the function that this gives is called. */
    onWaiting(address) {
      const freePlace = newcomers.take(address);
      socketCount += 1;

      return () => {
        socketCount -= 1;
        freePlace();
      };
    },

    onOpened(client) {
      socketCount += 1;
      move(client, newcomers.take(client.address));

      client.once("close", () => {
        socketCount -= 1;
        freePlaceOf.get(client)();
      });
    },

    /** Counts the socket as a request, and gives it a place as the caller's or, without one, as a visitor's. */
    async seat(client, caller) {
      const { rateLimit, room } = caller ? users : visitors;
      const key = caller?.userId ?? client.address;
      await rateLimits.spend(rateLimit, key);

      const freePlace = await takePlace(room, key);
      if (!freePlace) throw tooManyAtOnce(clock, room.name);

      if (client.isOpen) move(client, freePlace);
      else freePlace();
      client.isSeated = true;
    },
  };
}
