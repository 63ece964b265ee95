import { promisify } from "node:util";
import { Refusal } from "@tare/rules";
import express from "express";

const DEFAULT_MAX_BYTES = 64 * 1024;
const MAX_DEPTH = 8;

function isDeeperThan(depth, value) {
  if (typeof value !== "object" || value === null) return false;
  return (
    depth === 0 ||
    Object.values(value).some((child) => isDeeperThan(depth - 1, child))
  );
}

export function createBodyReader(maxBytes = DEFAULT_MAX_BYTES) {
  // Every body is JSON and no cookie carries authority, so the Content-Type header decides nothing.
  const parseJson = promisify(
    express.json({ limit: maxBytes, inflate: false, type: () => true }),
  );

  return async (request, response) => {
    try {
      await parseJson(request, response);
    } catch (error) {
      throw error.type === "entity.too.large"
        ? new Refusal(
            "too_large",
            `The request is larger than ${Math.floor(maxBytes / 1024)} KB.`,
          )
        : new Refusal(
            "invalid_request",
            "The request body must be a JSON object, in UTF-8 and not compressed.",
          );
    }

    if (isDeeperThan(MAX_DEPTH, request.body)) {
      throw new Refusal(
        "invalid_request",
        `The request is nested more than ${MAX_DEPTH} levels deep.`,
      );
    }
    return request.body ?? {};
  };
}
