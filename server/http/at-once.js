import { mayBeLarge } from "./body.js";
import { tooManyAtOnce } from "./places.js";

// Work that takes much memory or time. A route names its kind as `atOnce`.
const KINDS = {
  uploads: { inAll: 8, each: 1, isSlight: (request) => !mayBeLarge(request) },
  exports: { inAll: 4, each: 2 },
};

// It listens to the connection, since an answer that waits behind another on it hears nothing of a hang-up.
function untilHungUp({ socket }, work) {
  const controller = new AbortController();
  const abort = () => controller.abort();

  if (socket.destroyed) abort();
  socket.once("close", abort);
  return work(controller.signal).finally(() => socket.off("close", abort));
}

function createGate(context, name, { isSlight, ...room }) {
  const { clock, takePlace, passOn } = context;

  return async (caller, request, response, serve) => {
    const serveHere = (signal) => serve(caller, request, response, signal);
    const serveElsewhere = (signal) =>
      passOn(context, request, response, signal);
    if (isSlight?.(request)) return untilHungUp(request, serveHere);

    const freePlace = await takePlace({ name, ...room }, caller.userId);
    if (!freePlace) throw tooManyAtOnce(clock, name);

    // The place is held until the work ends, so that hanging up does not make room for more of it.
    return untilHungUp(request, passOn ? serveElsewhere : serveHere).finally(
      freePlace,
    );
  };
}

/** By kind, a function that serves a request if there is room for it, and otherwise refuses. */
export const createGates = (context) =>
  new Map(
    Object.entries(KINDS).map(([name, kind]) => [
      name,
      createGate(context, name, kind),
    ]),
  );
