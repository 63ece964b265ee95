import { SECOND_MS } from "@tare/rules";

import { API_URL } from "../config";
import { appVersion } from "../device/details";
import { ApiError, RequestFailure } from "./ApiError";

/** For how long nothing may move, either way, before a request is given up. */
export const TIMEOUT_MS = 15 * SECOND_MS;

// The system takes this much of a body at once and reports nothing while it sends it, on a poor link at this rate.
const SEND_BUFFER_BYTES = 1_000_000;
const SLOWEST_BYTES_A_SECOND = 16_000;

const LARGE_BODY_BYTES = 64_000;
const TOO_LARGE = 413;

function urlOf(path, query = {}) {
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);

  return API_URL + path + (pairs.length > 0 ? `?${pairs.join("&")}` : "");
}

const headersOf = ({ body, accessToken, idempotencyKey }) => ({
  "Tare-App-Version": appVersion(),
  ...(body && { "Content-Type": "application/json" }),
  ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
  ...(idempotencyKey && { "Idempotency-Key": idempotencyKey }),
});

function patienceMs(bodyBytes) {
  const unseenBytes = Math.min(bodyBytes, SEND_BUFFER_BYTES);

  return (
    TIMEOUT_MS + Math.floor(unseenBytes / SLOWEST_BYTES_A_SECOND) * SECOND_MS
  );
}

// React Native's `fetch` is built on this, and hides its progress.
function transfer(method, path, options) {
  const { query, onProgress, onReceive } = options;
  const body = JSON.stringify(options.body);
  const bodyBytes = body?.length ?? 0;
  const request = new XMLHttpRequest();
  let timer;

  return new Promise((resolve, reject) => {
    function giveUpIn(delayMs) {
      clearTimeout(timer);
      timer = setTimeout(() => {
        reject(new RequestFailure(0, "timeout"));
        request.abort();
      }, delayMs);
    }

    if (bodyBytes > LARGE_BODY_BYTES) {
      request.upload.onprogress = ({ loaded, total }) => {
        giveUpIn(patienceMs(bodyBytes));
        onProgress?.(loaded / total);
      };
    }
    request.onprogress = ({ loaded }) => {
      giveUpIn(TIMEOUT_MS);
      onReceive?.(loaded);
    };
    request.onload = () => resolve(request);
    request.onerror = () => reject(new RequestFailure(0, "unreachable"));

    request.open(method, urlOf(path, query));
    for (const header of Object.entries(headersOf(options)))
      request.setRequestHeader(...header);

    giveUpIn(patienceMs(bodyBytes));
    request.send(body);
  }).finally(() => clearTimeout(timer));
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * One request. It resolves with the answer's body or rejects with an ApiError. `onProgress` hears what share of a
 * large body has left, and `onReceive` how many bytes have come.
 */
export async function send(method, path, options = {}) {
  const { status, responseText } = await transfer(method, path, options);
  const isSuccess = status >= 200 && status < 300;
  if (isSuccess && options.asText) return responseText;

  const answer = parseJson(responseText);
  if (isSuccess && answer) return answer;
  if (answer?.code) throw new ApiError(status, answer);

  // Any other answer is a proxy's. Only its refusal of the size says that the exchange did nothing.
  throw status === TOO_LARGE
    ? new RequestFailure(status, "too_large")
    : new RequestFailure(0, "unreachable");
}
