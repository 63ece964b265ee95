import { send } from "../api/http";
import { renewedAccessToken, validAccessToken } from "./accessToken";

async function request(method, path, options) {
  const accessToken = await validAccessToken();

  try {
    return await send(method, path, { ...options, accessToken });
  } catch (error) {
    if (!accessToken || error.status !== 401) throw error;

    const renewed = await renewedAccessToken(accessToken);
    return send(method, path, { ...options, accessToken: renewed });
  }
}

/** Requests in the session's name. `options` are those of `send`. */
export const api = {
  get: (path, query, options) => request("GET", path, { ...options, query }),
  post: (path, body, options) => request("POST", path, { ...options, body }),
  put: (path, body, options) => request("PUT", path, { ...options, body }),
  patch: (path, body, options) => request("PATCH", path, { ...options, body }),
  delete: (path, options) => request("DELETE", path, options),

  /** Without the token, for an answer that must be the same for everyone. */
  getAnonymously: (path, query) => send("GET", path, { query }),

  /** The items of every page of a list that is known to be short. */
  async getAll(path, query) {
    const items = [];
    let cursor;

    do {
      const page = await api.get(path, { ...query, cursor });
      items.push(...page.items);
      cursor = page.next;
    } while (cursor);

    return items;
  },
};
