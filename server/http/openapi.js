import { OpenApiGeneratorV31 } from "@asteasolutions/zod-to-openapi";
import { z } from "zod";
import { idempotencyKeySchema } from "./calls.js";
import { socketRoutes, withSocketApart } from "./reference/socket.js";
import { output } from "./schemas.js";

const ACCESS = {
  public: { security: [], description: "Needs no token." },
  session: {
    security: [{ accessToken: [] }],
    description: "Needs a signed-in session; API keys are refused.",
  },
  read: {
    security: [{ accessToken: ["read"] }],
    description: "Needs a session, or an API key with the read scope.",
  },
  trade: {
    security: [{ accessToken: ["trade"] }],
    description: "Needs a session, or an API key with the trade scope.",
  },
  entrance: {
    security: [],
    description: "Needs no token. The call is logged.",
  },
  quote: {
    security: [{ accessToken: ["quote"] }],
    description: "Needs an API key that has been granted the quote scope.",
  },
  index: {
    security: [{ accessToken: ["index"] }],
    description: "Needs an API key that has been granted the index scope.",
  },
  operator: {
    security: [{ operatorToken: [] }],
    description:
      "Needs an operator who is an owner or has one of x-roles. The call is logged.",
  },
};

const SECURITY_SCHEMES = ["accessToken", "operatorToken"].map((name) => ({
  type: "component",
  componentType: "securitySchemes",
  name,
  component: { type: "http", scheme: "bearer" },
}));

const INTRODUCTION = `Swap an API key for a token at \`POST /auth/token\`, and send that as \`Authorization: Bearer …\`.
With a key, \`subaccountId\` may be left out everywhere. Ids and decimals are strings, and times are ISO 8601.`;

const json = (schema) => ({ "application/json": { schema } });

const describeRoute = (route) => ({
  method: route.method.toLowerCase(),
  path: route.path,
  summary: route.summary,
  tags: [route.path.split("/")[1]],
  ...ACCESS[route.access],
  "x-access": route.access,
  "x-roles": route.roles,
  request: {
    params: route.params,
    query: route.query,
    headers:
      (route.idempotent || route.keepsAnswer) &&
      z.object({ "Idempotency-Key": idempotencyKeySchema }),
    body: route.body && { content: json(route.body) },
  },
  responses: {
    200: {
      description: "Done",
      content: route.csv
        ? { "text/csv": { schema: z.string() } }
        : json(route.response),
    },
    default: { description: "Refused or failed", content: json(output.error) },
  },
});

const OWN_SUBACCOUNT = {
  description: "A session must send it. An API key may leave it out",
};

/** In a request's JSON schema, at any depth. */
function excuseSubaccountIn(schema) {
  if (schema.items) excuseSubaccountIn(schema.items);
  Object.values(schema.properties ?? {}).forEach(excuseSubaccountIn);
  if (!schema.required?.includes("subaccountId")) return;

  schema.required = schema.required.filter((name) => name !== "subaccountId");
  Object.assign(schema.properties.subaccountId, OWN_SUBACCOUNT);
}

/** The schemas require `subaccountId`, because a key's is filled in before they parse. */
function excuseSubaccounts(document) {
  const forKeys = Object.values(document.paths)
    .flatMap(Object.values)
    .filter((operation) => ["read", "trade"].includes(operation["x-access"]));

  for (const { parameters = [], requestBody } of forKeys) {
    const named = parameters.find(({ name }) => name === "subaccountId");

    if (named?.required)
      Object.assign(named, OWN_SUBACCOUNT, { required: false });
    if (requestBody)
      excuseSubaccountIn(requestBody.content["application/json"].schema);
  }

  return document;
}

/** The route that describes `routes`, the `socket` and itself. */
export function openApiRoute(routes, socket) {
  let document;

  function generate() {
    const paths = [...routes, self, ...socketRoutes(socket ?? {})].map(
      (route) => ({
        type: "route",
        route: describeRoute(route),
      }),
    );
    const generated = new OpenApiGeneratorV31([
      ...SECURITY_SCHEMES,
      ...paths,
    ]).generateDocument({
      openapi: "3.1.0",
      info: {
        title: "Tare",
        version: "1",
        description: socket && INTRODUCTION,
      },
    });

    return excuseSubaccounts(generated);
  }

  const self = {
    method: "GET",
    path: "/openapi.json",
    summary: "Describe this API",
    access: "public",
    response: z.looseObject({ openapi: z.string() }),
    handler: () =>
      (document ??= socket ? withSocketApart(generate(), socket) : generate()),
  };
  return self;
}
