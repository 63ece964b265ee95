import assert from "node:assert/strict";
import { test } from "node:test";
import { assertHas } from "../../support/trading.js";
import { exchange } from "./scene.js";

test("the OpenAPI document describes the socket, apart from its paths", async () => {
  const { paths, "x-socket": socket } = await exchange.api.get("/openapi.json");
  const fieldsOf = ({ requestBody }) =>
    Object.keys(requestBody.content["application/json"].schema.properties);

  assert.deepEqual(fieldsOf(socket.operations.amend), [
    "id",
    ...fieldsOf(paths["/orders/{id}"].patch),
  ]);
  assert.equal(socket.channels.orders["x-access"], "read");
  assert.doesNotMatch(Object.keys(paths).join(), /socket/);
});

test("the OpenAPI document requires a subaccount only where a key cannot call", async () => {
  const { paths, "x-socket": socket } = await exchange.api.get("/openapi.json");
  const bodyOf = ({ requestBody }) =>
    requestBody.content["application/json"].schema;
  const needsIt = ({ required }) => required.includes("subaccountId");

  assertHas(paths["/orders"].get.parameters[0], {
    name: "subaccountId",
    required: false,
  });
  assert.ok(!needsIt(bodyOf(paths["/orders"].post)));
  assert.ok(!needsIt(bodyOf(socket.operations.batch).properties.place.items));
  assert.ok(needsIt(bodyOf(paths["/api-keys"].post)));
});
