// OpenAPI has no words for a socket. Its operations and channels are generated as if they were routes, and then moved
// from `paths` to `x-socket`.

import { output } from "../schemas.js";

const TAGS = {
  operations: {
    name: "socket operations",
    description:
      "On `/ws`, send `{ id, op, key?, data }` with the request body as `data`. " +
      "The answer is `{ id, ok: true, data }` or `{ id, ok: false, code, params, reason }`.",
  },
  channels: {
    name: "socket channels",
    description:
      "After `subscribe`, each message comes as `{ channel, data }`.",
  },
};

const pathOf = (kind, name) => `/${TAGS[kind].name}/${name}`;

export const socketRoutes = (socket) =>
  Object.entries(socket).flatMap(([kind, parts]) =>
    parts.map(([name, { summary, access = "public", input, response }]) => ({
      method: "POST",
      path: pathOf(kind, name),
      summary,
      access,
      body: input,
      response: response ?? output.nothing,
    })),
  );

export function withSocketApart(document, socket) {
  const paths = { ...document.paths };
  const apart = {};

  for (const [kind, parts] of Object.entries(socket)) {
    apart[kind] = {};

    for (const [name] of parts) {
      apart[kind][name] = paths[pathOf(kind, name)].post;
      delete paths[pathOf(kind, name)];
    }
  }

  const tags = Object.keys(socket).map((kind) => TAGS[kind]);
  return { ...document, tags, paths, "x-socket": apart };
}
