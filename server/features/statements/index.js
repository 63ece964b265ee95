import { withOperatorViews } from "../../users/index.js";
import { exportRoutes } from "./exports.js";
import { statementRoute } from "./pages.js";
import { createStatements } from "./statement.js";

export function statementsFeature(context) {
  const readStatement = createStatements(context.db);

  return {
    routes: withOperatorViews(context, [
      statementRoute(context, readStatement),
      ...exportRoutes(context, readStatement),
    ]),
  };
}
