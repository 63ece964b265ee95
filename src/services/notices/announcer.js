import { isWanted, subaccountName } from "@tare/rules";
import i18next from "i18next";

import { openScreen, ROUTES } from "../../routes";
import { selectMask, store } from "../../store";
import { api } from "../session/api";
import { reportError } from "../crashReports/reporter";
import { queryClient } from "../query/queryClient";
import { queryKeys } from "../query/queryKeys";
import { readStored, writeStored } from "../storage";
import { showToast } from "../device/toast";
import { openNotice } from "./reading";
import { wordNotice } from "./wording";

// Toasts queue, so a burst of them would still be showing long after it mattered. The rest are counted in one.
const MOST_URGENT_TOASTS = 10;
const MOST_ROUTINE_TOASTS = 3;

const CATCH_UP_SIZE = 50;
const REMEMBERED_IDS = 2 * CATCH_UP_SIZE;

const isUrgent = ({ topic }) => ["risk", "security"].includes(topic);

function messageOf(notice, { wasMissed }) {
  const words = wordNotice(notice, selectMask(store.getState()));
  const subaccounts = queryClient.getQueryData(queryKeys.subaccounts()) ?? [];
  const subaccount = subaccounts.find(
    ({ id }) => id === notice.params.subaccountId,
  );

  let { title } = words;
  if (subaccount && subaccounts.length > 1)
    title = i18next.t("inbox:toast.inSubaccount", {
      title,
      subaccount: subaccountName(subaccount),
    });
  if (wasMissed) title = i18next.t("inbox:toast.missed", { title });

  return { title, body: words.body, data: { notice: JSON.stringify(notice) } };
}

function messagesOf(notices, circumstances) {
  const chosen = queryClient.getQueryData(queryKeys.me())?.notifications;
  const wanted = notices.filter(({ topic }) =>
    isWanted(chosen, topic, "inApp"),
  );

  const messages = [
    ...wanted.filter(isUrgent).slice(-MOST_URGENT_TOASTS),
    ...wanted.filter((each) => !isUrgent(each)).slice(-MOST_ROUTINE_TOASTS),
  ].map((notice) => messageOf(notice, circumstances));

  const count = wanted.length - messages.length;
  if (count > 0) {
    messages.push({
      title: i18next.t("inbox:toast.more", { count }),
      body: i18next.t("inbox:toast.moreHint"),
    });
  }
  return messages;
}

/** Tells the signed-in user of each notice once, as far as their settings allow. */
export function createAnnouncer(pushService) {
  const { userId } = store.getState().session;

  // Null until this phone has caught up once: what is older than that waits in the inbox.
  let knownIds = null;
  const restored = readStored("announced").then((stored) => {
    if (stored?.userId === userId) knownIds = stored.ids;
  });

  // The first catch-up may see a notice that is still on its way through the socket.
  let untoldIds = [];

  /** Takes them oldest first. */
  function takeNew(notices) {
    const fresh = notices.filter(({ id }) => !knownIds?.includes(id));

    knownIds = [...(knownIds ?? []), ...fresh.map(({ id }) => id)].slice(
      -REMEMBERED_IDS,
    );
    writeStored("announced", { userId, ids: knownIds });
    return fresh.filter(({ read }) => !read);
  }

  function show(notices, circumstances) {
    if (store.getState().session.userId !== userId) return;

    for (const { title, body, data } of messagesOf(notices, circumstances)) {
      showToast(`${title}\n${body}`);
      pushService.showLocal(title, body, data).catch(reportError);
    }
  }

  return {
    async announce(notices) {
      await restored;
      const untold = notices.filter(({ id }) => untoldIds.includes(id));
      show([...untold, ...takeNew(notices)], { wasMissed: false });
    },

    /** Says what happened while the app was closed, in the background or cut off. */
    async catchUp() {
      await restored;
      const isFirstTime = knownIds === null;

      // After a failure the bell still counts them, and the next connection asks again.
      const page = await api
        .get("/notices", { limit: CATCH_UP_SIZE })
        .catch(() => null);
      if (!page) return;

      const missed = takeNew([...page.items].reverse());
      if (isFirstTime) untoldIds = missed.map(({ id }) => id);
      else show(missed, { wasMissed: true });
    },
  };
}

export function listenToPush(pushService) {
  pushService.register().catch(reportError);

  return pushService.onMessage(({ data }) =>
    data?.notice
      ? openNotice(JSON.parse(data.notice))
      : openScreen(ROUTES.INBOX),
  );
}
