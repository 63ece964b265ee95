import { RULE_SETTINGS } from "@tare/rules";
import { z } from "zod";
import { input, output, ROLES, toList } from "../../http/index.js";

const NAMES = Object.keys(RULE_SETTINGS);

const byName = (valueOf) =>
  Object.fromEntries(NAMES.map((name) => [name, valueOf(name)]));

const RuleSetting = z
  .object({
    name: z.enum(NAMES),
    value: output.decimal,
    least: output.decimal,
    most: output.decimal,
    meaning: z.string(),
  })
  .meta({ id: "RuleSetting" });

const withLimits = (setting) => ({
  ...RULE_SETTINGS[setting.name],
  ...setting,
});

export const ruleSettingRoutes = ({ engine, markets }) => [
  {
    method: "GET",
    path: "/settings",
    summary: "Show the numbers that the trading rules use",
    access: "public",
    response: z.object(
      byName((name) => output.decimal.describe(RULE_SETTINGS[name].meaning)),
    ),
    handler: () => markets.settings(),
  },
  {
    method: "GET",
    path: "/admin/settings",
    summary: "List the rule settings with their limits",
    access: "operator",
    roles: ROLES,
    response: output.list(RuleSetting),
    handler: () =>
      toList(
        NAMES.map((name) =>
          withLimits({ name, value: markets.settings()[name] }),
        ),
      ),
  },
  {
    method: "PUT",
    path: "/admin/settings/{name}",
    summary: "Change a rule setting, at once",
    access: "operator",
    roles: ["markets"],
    alerts: true,
    params: z.object({ name: input.text(64) }),
    body: z.object({ value: input.decimal }),
    response: RuleSetting,
    handler: async ({ params, body }) =>
      withLimits(
        await engine.submit({ type: "saveSetting", ...params, ...body }),
      ),
  },
];
