import { z } from "zod";
import { input, parseInput } from "../http/index.js";
import { presenterOf } from "../records/index.js";
import { fields } from "../users/index.js";
import { approvalsJob, keysOfUnfinished, nameOf } from "./approvals.js";
import { appendToLog, sealingJob } from "./log.js";
import { identify } from "./sessions.js";
import { supervise } from "./supervision.js";
import {
  addPerson,
  addToken,
  listOperators,
  Operator,
  operatorName,
  removeOperator,
  resetSignIn,
  roleList,
} from "./team.js";

const Named = z.object({ name: operatorName });
const NewOperator = Named.extend({ roles: roleList.default(["owner"]) });

/** Operators share no credential with customers. */
export function createOperators(context) {
  const { db } = context;
  const routes = new Map();

  /** Whoever holds the database needs no second operator, but is logged all the same. */
  const onHost = (command, schema, change) => (name, options) =>
    db.transaction(async (tx) => {
      const given = parseInput(schema, { name, ...options });
      const result = await change(context, tx, given);

      await appendToLog(context, tx, {
        operator: "(command line)",
        action: `tare operators ${command}`,
        input: given,
        outcome: "done",
      });
      return result;
    });

  return {
    /** The operator routes as they were declared, by "METHOD /path". */
    routes,
    identify: (credentials) => identify(context, credentials),
    record: (entry) => appendToLog(context, db, entry),
    keysInUse: () => keysOfUnfinished(db),

    /** Puts the operators' routes under their rules, in place, and adds the jobs that go with them. */
    supervise(allRoutes) {
      for (const route of allRoutes.filter(
        ({ access }) => access === "operator",
      )) {
        const declared = { ...route };
        Object.assign(route, supervise(context, declared));
        routes.set(nameOf(route), declared);
      }
      [approvalsJob(context), sealingJob(context)].forEach(context.jobs.add);
    },

    list: () => listOperators(context).then(presenterOf(z.array(Operator))),
    add: onHost(
      "add",
      NewOperator.extend({ expiresAt: input.time.optional() }),
      addToken,
    ),
    invite: onHost(
      "invite",
      NewOperator.extend({ email: fields.email }),
      addPerson,
    ),
    reset: onHost("reset", Named, resetSignIn),
    remove: onHost("remove", Named, removeOperator),
  };
}
