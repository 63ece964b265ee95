import {
  addressOf,
  createPlaces,
  tooManyAtOnce,
  toRefusal,
} from "../http/index.js";

// Shares of MAX_CONNECTIONS, so that sockets leave room for requests, and visitors for users.
const SOCKET_SHARE = 0.8;
const VISITOR_SHARE = 0.4;

const SOCKETS_PER_USER = 500;
const VISITORS_PER_ADDRESS = 1000;

/** A token comes only after the socket has opened, and all the phones behind a carrier's address reconnect together. */
const NEWCOMERS_PER_ADDRESS = 5000;

/** Decides who may have a socket. One with a token counts against its user, and any other against its address. */
export function createAdmission(context) {
  const { config, clock, log, rateLimits, tokens } = context;
  const { MAX_CONNECTIONS, RATE_LIMITS } = config;

  const placesFor = (each, inAll) =>
    createPlaces({ each: RATE_LIMITS === "off" ? Infinity : each, inAll });
  const newcomers = placesFor(NEWCOMERS_PER_ADDRESS);
  const users = {
    name: "user_sockets",
    rateLimit: "user",
    places: placesFor(SOCKETS_PER_USER),
  };
  const visitors = {
    name: "visitor_sockets",
    rateLimit: "address",
    places: placesFor(VISITORS_PER_ADDRESS, MAX_CONNECTIONS * VISITOR_SHARE),
  };
  const freePlaceOf = new WeakMap();

  function seat(connection, places, key) {
    freePlaceOf.get(connection)?.();
    freePlaceOf.set(connection, places.take(key));
  }

  async function identify(token, address) {
    try {
      return tokens.verify(token, () => address);
    } catch (error) {
      await rateLimits.spend("address", address);
      throw error;
    }
  }

  async function admit({ conn: connection, data, handshake, request }) {
    const { token } = handshake.auth;
    data.address = addressOf(context, request);
    if (token) data.caller = await identify(token, data.address);

    const { name, rateLimit, places } = data.caller ? users : visitors;
    const key = data.caller?.userId ?? data.address;
    await rateLimits.spend(rateLimit, key);

    if (places.isFullFor(key)) throw tooManyAtOnce(clock, name);
    if (connection.readyState !== "closed") seat(connection, places, key);
  }

  return {
    /** A client that is turned away here tries again by itself. */
    hasRoom: (request, openCount) =>
      openCount < MAX_CONNECTIONS * SOCKET_SHARE &&
      !newcomers.isFullFor(addressOf(context, request)),

    onOpened(connection) {
      seat(connection, newcomers, addressOf(context, connection.request));
      connection.once("close", () => freePlaceOf.get(connection)());
    },

    middleware: (socket, next) =>
      admit(socket).then(next, (error) => {
        const data = toRefusal(error, log).toJSON();
        next(Object.assign(new Error(data.reason), { data }));
      }),
  };
}
