export { api } from "./api/client";
export { serverNow, syncServerTime } from "./api/serverTime";
export { reportError } from "./crashReports/reporter";
export { queryClient } from "./query/queryClient";
export { CHANGED_BY_TRADING, queryKeys } from "./query/queryKeys";
export { beginSession, endSession, readDeviceToken } from "./session/session";
export { CODE_FIELD } from "./writes/storedWrites";
