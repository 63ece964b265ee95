import { Refusal } from "@tare/rules";
import { z } from "zod";
import { input, output, toList } from "../../http/index.js";
import { Approval, fileRequest } from "../approvals.js";
import {
  addPerson,
  addToken,
  changeRoles,
  enrolmentLink,
  findOperator,
  findPerson,
  INVITATION_DAYS,
  listOperators,
  Operator,
  operatorName,
  removeOperator,
  requireFreeName,
  resetSignIn,
  roleList,
} from "../team.js";
import { fields } from "../../users/index.js";

const FOR_OWNERS = {
  method: "POST",
  access: "operator",
  roles: ["owner"],
  response: Operator,
};
const ABOUT_ONE = { ...FOR_OWNERS, params: z.object({ name: operatorName }) };

/** If no second operator has looked at the address, its mailbox may be the maker's. */
const tiesOf = ({ decidedBy, party }) => (decidedBy ? [] : party);

/** So that an owner is always left. */
function requireOther(caller, name) {
  if (caller.operator === name) throw new Refusal("operator_is_self");
}

const describeGrant = (name, roles) => ({
  kind: "role_grant",
  params: { operator: name, roles },
  summary: `Grant ${roles.join(", ")} to ${name}`,
});

/** Whoever asked for it never sees the link. */
async function mailInvitation(context, tx, name, invitation) {
  const person = await findOperator(context, tx, name);
  const link = enrolmentLink(context.config, invitation);

  await context.mail.queue(
    {
      to: person.email,
      subject: `Your sign-in to the console of ${context.config.OPERATOR_NAME}`,
      text: [
        `Open this within ${INVITATION_DAYS} days to choose a password and set up 2FA for ${name}. It works once; pass it on to nobody.`,
        link,
        "If you reach the console at another address, put that in place of the part before /console.",
      ].join("\n\n"),
    },
    tx,
  );
  return person;
}

export function teamRoutes(context) {
  const { db } = context;

  const grant = {
    ...ABOUT_ONE,
    path: "/admin/operators/{name}/grant",
    summary: "Give an operator more roles",
    body: z.object({ roles: roleList }),
    async secondOperator({ params: { name }, body }) {
      await findOperator(context, db, name);
      return describeGrant(name, body.roles);
    },
    handler: ({ params, body, commit }) =>
      commit((tx) =>
        changeRoles(context, tx, { ...params, grant: body.roles }),
      ),
  };

  return [
    grant,
    {
      ...FOR_OWNERS,
      method: "GET",
      path: "/admin/operators",
      summary: "List the people and tokens that operate the exchange",
      response: output.list(Operator),
      handler: () => listOperators(context).then(toList),
    },
    {
      ...FOR_OWNERS,
      path: "/admin/operators",
      summary: "Invite a person by mail",
      body: z.object({
        name: operatorName,
        email: fields.email,
        roles: roleList,
      }),
      async secondOperator({ body: { name, email, roles } }) {
        await requireFreeName(db, name);
        return {
          kind: "invitation",
          params: { operator: name, email, roles },
          summary: `Invite ${name} at ${email} as ${roles.join(", ")}`,
        };
      },
      handler: ({ body, approval, commit }) =>
        commit(async (tx) => {
          const invitation = await addPerson(context, tx, {
            ...body,
            tiedTo: tiesOf(approval),
          });
          return mailInvitation(context, tx, body.name, invitation);
        }),
    },
    {
      ...ABOUT_ONE,
      path: "/admin/operators/{name}/reset",
      summary:
        "End a person's password and 2FA, and mail them a new invitation",
      async secondOperator({ params: { name } }) {
        const { email } = await findPerson(context, db, name);
        return {
          kind: "sign_in_reset",
          params: { operator: name, email },
          summary: `Reset the sign-in of ${name}, with a link to ${email}`,
        };
      },
      handler: ({ params: { name }, approval, commit }) =>
        commit(async (tx) => {
          const { tiedTo } = await findPerson(context, tx, name);
          const invitation = await resetSignIn(context, tx, {
            name,
            tiedTo: [...tiedTo, ...tiesOf(approval)],
          });
          return mailInvitation(context, tx, name, invitation);
        }),
    },
    {
      ...ABOUT_ONE,
      path: "/admin/operators/{name}/revoke",
      summary: "Take roles from an operator, and end their sessions",
      alerts: true,
      body: z.object({ roles: roleList }),
      handler({ caller, params: { name }, body: { roles }, commit }) {
        if (roles.includes("owner")) requireOther(caller, name);
        return commit((tx) =>
          changeRoles(context, tx, { name, revoke: roles }),
        );
      },
    },
    {
      ...ABOUT_ONE,
      method: "DELETE",
      path: "/admin/operators/{name}",
      summary:
        "Remove an operator, with their sessions, tokens and waiting requests",
      alerts: true,
      response: output.nothing,
      handler({ caller, params, commit }) {
        requireOther(caller, params.name);
        return commit((tx) => removeOperator(context, tx, params));
      },
    },
    {
      ...FOR_OWNERS,
      path: "/admin/tokens",
      summary:
        "Make a token for a program. It is shown once, and has no role until the request is approved",
      body: z.object({
        name: operatorName,
        roles: roleList,
        expiresAt: input.time.optional(),
      }),
      response: z.object({ token: z.string(), approval: Approval }),
      handler: ({ caller, body: { name, roles, expiresAt }, commit }) =>
        commit(async (tx) => ({
          token: await addToken(context, tx, {
            name,
            expiresAt,
            roles: [],
            makerId: caller.operatorId,
            tiedTo: caller.party,
          }),
          approval: await fileRequest(context, tx, {
            ...describeGrant(name, roles),
            route: grant,
            caller,
            input: { params: { name }, body: { roles } },
          }),
        })),
    },
  ];
}
