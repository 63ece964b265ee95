/* global SwaggerUIBundle */

const response = await fetch("/openapi.json");
const { "x-socket": socket, ...spec } = await response.json();

/** The viewer shows only paths. So the socket's parts borrow two methods that Tare does not use, which page.css relabels. */
const asPaths = (method, byName) =>
  Object.fromEntries(
    Object.entries(byName).map(([name, part]) => [name, { [method]: part }]),
  );

SwaggerUIBundle({
  dom_id: "#reference",
  spec: {
    ...spec,
    paths: {
      ...spec.paths,
      ...asPaths("options", socket.operations),
      ...asPaths("head", socket.channels),
    },
  },
  supportedSubmitMethods: ["get", "post", "put", "patch", "delete"],
  deepLinking: true,
  filter: true,
  defaultModelsExpandDepth: 0,
  validatorUrl: null,
});
