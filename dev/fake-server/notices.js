import { listOf, TIME } from "./fixtures/common.js";

/** An inbox that starts empty. `addNotices` stores some without a word on the socket, and gives them whole. */
export function createInbox() {
  const notices = [];
  const countUnread = () => ({
    count: notices.filter(({ read }) => !read).length,
  });

  function list({ query: { unread, topic, kind } }) {
    const fits = (notice) =>
      !(unread && notice.read) &&
      notice.topic === (topic ?? notice.topic) &&
      notice.kind === (kind ?? notice.kind);

    return listOf(...notices.filter(fits).reverse());
  }

  function markRead({ body: { ids, upTo = Infinity } }) {
    for (const notice of notices)
      notice.read ||= ids?.includes(notice.id) ?? Number(notice.id) <= upTo;

    return countUnread();
  }

  function add(fields) {
    const id = String(notices.length + 1);
    notices.push({
      id,
      screen: null,
      params: {},
      createdAt: TIME,
      read: false,
      ...fields,
    });

    return notices.at(-1);
  }

  return {
    routes: {
      "GET /notices": list,
      "GET /notices/unread": countUnread,
      "POST /notices/read": markRead,
      "GET /margin-warnings": () => listOf(),
    },
    switches: { addNotices: (...added) => added.map(add) },
  };
}
