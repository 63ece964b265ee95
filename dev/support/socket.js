import { io } from "socket.io-client";

/** A connection of its own to the exchange's socket. It does not reconnect unless `options` say so. */
export const openSocket = (url, options) =>
  io(url, {
    transports: ["websocket"],
    forceNew: true,
    reconnection: false,
    ...options,
  });

export const whenConnected = (socket) =>
  new Promise((resolve, reject) =>
    socket.once("connect", resolve).once("connect_error", reject),
  );
