import { z } from "zod";
import { ROLES } from "../http/index.js";
import { Approval, fileRequest, nameOf } from "./approvals.js";

/**
 * Holds an operator's route to what it declares:
 *
 * - `roles`: who may call it, besides owners
 * - `secondOperator(call)`: gives `{ kind, summary, params, userId? }` if this call must wait. The handler then runs
 *   later, with the `approval`, and must make its effect in `commit` or, if `idempotent`, under `idempotencyKey`
 * - `alerts`: a call that took effect without waiting is reported to the operators
 * - `polled`: a read of no customer's data, which is not logged and keeps no session awake
 */
export function supervise(context, route) {
  const { roles = [], secondOperator, response } = route;
  if (roles.length === 0 || !roles.every((role) => ROLES.includes(role)))
    throw new Error(
      `${nameOf(route)} must declare its roles, out of ${ROLES.join(", ")}`,
    );

  function wait({ caller, sent, commit }, request) {
    // By then, an email may be another customer's.
    const params = { ...sent.params, user: request.userId };

    return commit(async (tx) => ({
      approval: await fileRequest(context, tx, {
        ...request,
        route,
        caller,
        input: { params, body: sent.body },
      }),
    }));
  }

  async function handler(call) {
    const request = await secondOperator?.(call);
    if (request) return wait(call, request);

    const answer = await route.handler(call);
    if (route.alerts) {
      const { caller, sent } = call;
      await context.alertOperator({
        kind: "operator_action",
        subject: `${caller.operator} made a sensitive change`,
        text: `${route.summary}: ${JSON.stringify({ ...sent.params, ...sent.body })}`,
        isNews: true,
      });
    }
    return answer;
  }

  return {
    ...route,
    handler,
    keepsAnswer: route.method !== "GET",
    response: secondOperator
      ? z.union([z.object({ approval: Approval }), response])
      : response,
  };
}
