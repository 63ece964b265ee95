export { holdsRole, requireAccess, requireKeyCovers, ROLES } from "./access.js";
export { TimedRefusal, toRefusal } from "./errors.js";
export { addressOf } from "./address.js";
export { createPlaces, tooManyAtOnce } from "./places.js";
export { pageSize, paging, toList, toPage } from "./paging.js";
export { parseInput } from "./parse-input.js";
export { queueRoute } from "./queue-route.js";
export { idParams, input, output } from "./schemas.js";
