import { DEFAULT_NOTIFICATIONS } from "@tare/rules";

import { showToast } from "../../shared/components";
import { reportError } from "../crashReports/reporter";
import { queryClient } from "../query/queryClient";
import { queryKeys } from "../query/queryKeys";
import { describe } from "./describe";

// Toasts queue, so a burst of them would still be showing long after it mattered.
const MAX_NOTICES_PER_MESSAGE = 3;

const showInApp = ({ title, body }) => showToast(`${title}\n${body}`);

function isWanted({ topic }) {
  const me = queryClient.getQueryData(queryKeys.me());
  return (me?.notifications ?? DEFAULT_NOTIFICATIONS)[topic].inApp;
}

/** Tells the user what a socket message means to them, as far as their settings allow. */
export function announce(message, pushService) {
  const notices = describe(message).filter(isWanted);

  for (const notice of notices.slice(0, MAX_NOTICES_PER_MESSAGE)) {
    showInApp(notice);
    pushService.showLocal(notice.title, notice.body).catch(reportError);
  }
}

export function listenToPush(pushService) {
  pushService.register().catch(reportError);
  return pushService.onMessage(showInApp);
}
