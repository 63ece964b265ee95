import { exportRoutes } from "./exports.js";
import { createStatements, statementRoute } from "./statement.js";

export function statementsFeature(context) {
  const readStatement = createStatements(context.db);

  return {
    routes: [
      statementRoute(context, readStatement),
      ...exportRoutes(context, readStatement),
    ],
  };
}
