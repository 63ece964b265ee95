import { BadResponse } from "ccxt";
import { errorOf } from "../errors.js";
import { writeOnce } from "./outcomes.js";

export const restMethods = {
  /** Any route, such as `request("orders/{id}", "private", "GET", { id })`. */
  async request(path, api = "public", method = "GET", params = {}) {
    if (String(api) === "public") return this.fetch2(path, api, method, params);
    if (method === "GET") return this.requestOnce(path, method, params);

    return writeOnce(
      this,
      (idempotencyKey) =>
        this.requestOnce(path, method, { ...params, idempotencyKey }),
      params.idempotencyKey,
    );
  },

  requestOnce(path, method, params) {
    return this.tokens.use((accessToken) =>
      this.fetch2(path, "private", method, { ...params, accessToken }),
    );
  },

  publicGet(path, params) {
    return this.request(path, "public", "GET", params);
  },

  privateGet(path, params) {
    return this.request(path, "private", "GET", params);
  },

  privatePost(path, params) {
    return this.request(path, "private", "POST", params);
  },

  sign(path, api, method, { accessToken, idempotencyKey, ...params }) {
    const url = `${this.urls.api.rest}/${this.implodeParams(path, params)}`;
    const fields = this.omit(params, this.extractParams(path));
    const headers = {};
    if (accessToken) headers.Authorization = `Bearer ${accessToken}`;
    if (idempotencyKey !== undefined)
      headers["Idempotency-Key"] = idempotencyKey;

    if (method === "GET" || method === "DELETE") {
      const query = new URLSearchParams(
        Object.entries(fields).filter(([, value]) => value !== undefined),
      );

      return { url: query.size > 0 ? `${url}?${query}` : url, method, headers };
    }

    headers["Content-Type"] = "application/json";
    return { url, method, headers, body: this.json(fields) };
  },

  handleErrors(status, statusText, url, method, headers, text, answer) {
    if (status === 200 && answer) return true;
    if (typeof answer?.code === "string") throw errorOf(this, answer);

    // Something other than Tare has answered, such as a proxy.
    this.handleHttpStatusCode(status, statusText, url, method, text);
    throw new BadResponse(
      `tare ${method} ${url} gave ${status} ${statusText}, and no answer of Tare's`,
    );
  },
};
