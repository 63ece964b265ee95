export { serverNow, syncServerTime } from "./api/serverTime";
export { reportError } from "./crashReports/reporter";
export { appVersion } from "./device/details";
export { shareCsv, shareJson } from "./device/sharedFiles";
export { showToast, speak } from "./device/toast";
export { markRead, openNotice } from "./notices/reading";
export { wordNotice } from "./notices/wording";
export { markChanged } from "./query/markChanged";
export { queryClient } from "./query/queryClient";
export { CHANGED_BY_TRADING, queryKeys } from "./query/queryKeys";
export { api } from "./session/api";
export {
  beginSession,
  endSession,
  expireSession,
  followEmail,
  readDeviceToken,
} from "./session/session";
export { readStored, writeStored } from "./storage";
export { CODE_FIELD } from "./writes/writes";
