import { notFound } from "@tare/rules";
import { z } from "zod";
import { groupBy } from "../../group-by.js";
import { input, output, toList } from "../../http/index.js";
import {
  ApiKey,
  findUserId,
  listApiKeys,
  UserPath,
} from "../../users/index.js";

const Provider = z
  .object({
    userId: output.uuid,
    email: z.string(),
    name: z.string().nullable().describe("Beside its index prices"),
    cap: output.decimal.nullable().describe("Its position cap, if raised"),
    frozen: z.boolean(),
    keys: z.array(ApiKey),
  })
  .meta({ id: "Provider" });

async function selectProviders(db, userId = null) {
  const providers = await db.rows(
    `SELECT user_id, email, name, cap, frozen
     FROM providers JOIN traders USING (user_id) LEFT JOIN position_caps USING (user_id) JOIN users ON id = user_id
     WHERE users.closed_at IS NULL AND ($1::uuid IS NULL OR user_id = $1) ORDER BY name, email`,
    [userId],
  );

  const keys = await listApiKeys(db, ...providers.map((each) => each.userId));
  const keysByUser = groupBy(keys, (key) => key.userId);

  return providers.map((provider) => ({
    ...provider,
    keys: keysByUser.get(provider.userId) ?? [],
  }));
}

async function rename(tx, userId, name) {
  await tx.query("UPDATE providers SET name = $2 WHERE user_id = $1", [
    userId,
    name,
  ]);

  const [provider] = await selectProviders(tx, userId);
  if (!provider) throw notFound("provider");
  return provider;
}

export const providerRoutes = ({ db }) => [
  {
    method: "GET",
    path: "/admin/providers",
    summary: "List the users who have been granted a provider's scope",
    access: "operator",
    roles: ["markets"],
    response: output.list(Provider),
    handler: () => selectProviders(db).then(toList),
  },
  {
    method: "PATCH",
    path: "/admin/providers/{user}",
    summary: "Change a provider's public name",
    access: "operator",
    roles: ["markets"],
    params: UserPath,
    body: z.strictObject({ name: input.text(40).trim().min(1) }),
    response: Provider,
    async handler({ params, body, commit }) {
      const userId = await findUserId(db, params.user);

      return commit((tx) => rename(tx, userId, body.name));
    },
  },
];
