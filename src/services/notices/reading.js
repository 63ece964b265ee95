import { openScreen, ROUTES } from "../../routes";
import { selectionChanged, store } from "../../store";
import { api } from "../session/api";
import { markChanged } from "../query/markChanged";
import { queryClient } from "../query/queryClient";
import { queryKeys } from "../query/queryKeys";

/** Takes `{ ids }` or `{ upTo }`, and says whether the server heard. If not, the notices still show as unread. */
export async function markRead(which) {
  try {
    const unread = await api.post("/notices/read", which);

    await queryClient.cancelQueries({ queryKey: queryKeys.unreadNotices() });
    queryClient.setQueryData(queryKeys.unreadNotices(), unread);
    return true;
  } catch {
    return false;
  } finally {
    markChanged(queryKeys.notices());
  }
}

const isForScreen = ([name]) => /^(id|symbol|asset|tab)$|Id$/.test(name);

/** Leads to what a notice is about, in its subaccount. A screen that this release lacks leaves it at the inbox. */
export function openNotice({ id, read, screen, params }) {
  if (!read) markRead({ ids: [id] });
  if (!Object.values(ROUTES).includes(screen)) return openScreen(ROUTES.INBOX);

  const { subaccountId } = params;
  if (subaccountId) store.dispatch(selectionChanged({ subaccountId }));

  return openScreen(
    screen,
    Object.fromEntries(Object.entries(params).filter(isForScreen)),
  );
}
