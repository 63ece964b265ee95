import {
  authenticatorCode,
  TWO_FACTOR_STEP_MS,
} from "../../support/customer.js";
import { PASSWORD } from "../users.js";

const NAMES = [
  "owner",
  "second-owner",
  "support",
  "compliance",
  "markets",
  "treasury",
];

async function enrol({ exchange, operator, clock }, name) {
  const roles = [name.replace("second-", "")];
  const invitation = await exchange.context.operators.invite(name, {
    email: `${name}@example.com`,
    roles,
  });
  const { secret } = await operator.post("/admin/enrolment/start", {
    invitation,
  });

  // The previous code, so that the current one is left for a sign-in. It lapses if the step turns just now.
  const finish = () =>
    operator.post("/admin/enrolment/finish", {
      invitation,
      password: PASSWORD,
      code: authenticatorCode(secret, clock.now() - TWO_FACTOR_STEP_MS),
    });
  await finish().catch(finish);

  return { name, roles, twoFactorSecret: secret };
}

/** The console's test logins. */
export async function addOperators(sandbox) {
  sandbox.memory.save({
    operators: await Promise.all(NAMES.map((name) => enrol(sandbox, name))),
  });
}
