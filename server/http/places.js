import { SECOND_MS } from "@tare/rules";
import { ownerOf } from "./address.js";
import { TimedRefusal } from "./errors.js";

const RETRY_AFTER_MS = 5 * SECOND_MS;

export const tooManyAtOnce = (clock, name) =>
  new TimedRefusal(
    "too_many_at_once",
    { case: name },
    clock.now() + RETRY_AFTER_MS,
  );

/** Room in this process for so many things at once: `inAll`, and `each` for one user or address. */
export function createPlaces({ inAll = Infinity, each }) {
  const takenByOwner = new Map();
  let taken = 0;

  function count(owner, change) {
    const ownCount = (takenByOwner.get(owner) ?? 0) + change;

    taken += change;
    if (ownCount === 0) takenByOwner.delete(owner);
    else takenByOwner.set(owner, ownCount);
  }

  return {
    isFullFor: (key) =>
      taken >= inAll || (takenByOwner.get(ownerOf(key)) ?? 0) >= each,

    /** Gives the function that frees the place. */
    take(key) {
      const owner = ownerOf(key);

      count(owner, 1);
      return () => count(owner, -1);
    },
  };
}

/**
 * Gives `takePlace({ name, each, inAll? }, key)`, which gives the function that frees the place, or null if there is
 * none. A front's `context.takePlace` asks the one in its parent, so it must be awaited.
 */
export function createPlaceTaker() {
  const placesByName = new Map();

  return ({ name, ...room }, key) => {
    if (!placesByName.has(name)) placesByName.set(name, createPlaces(room));

    const places = placesByName.get(name);
    return places.isFullFor(key) ? null : places.take(key);
  };
}
