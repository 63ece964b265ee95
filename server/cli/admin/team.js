import { callExchange } from "./actions.js";
import { path } from "./client.js";

const ROLE_CHANGES = {
  grant: "ask to give an operator more roles",
  revoke: "take roles from an operator, at once",
};

export function addTeamCommands(admin) {
  const team = admin
    .command("team")
    .description(
      "manage people and tokens; roles are support, compliance, markets, treasury and owner",
    );

  team
    .command("me")
    .description("show your roles, and what you may call")
    .action(callExchange((api) => api.get("/admin/me")));

  team
    .command("list")
    .description("list people and tokens")
    .action(callExchange((api) => api.get("/admin/operators")));

  team
    .command("invite <name> <email> <roles...>")
    .description("ask to mail a person an invitation to the console")
    .action(
      callExchange((api, name, email, roles) =>
        api.post("/admin/operators", { name, email, roles }),
      ),
    );

  team
    .command("add-token <name> <roles...>")
    .description("make a token for a program, and ask for its roles")
    .option("--expires-at <time>", "such as 2027-12-31T00:00:00Z")
    .action(
      callExchange((api, name, roles, options) =>
        api.post("/admin/tokens", { name, roles, ...options }),
      ),
    );

  for (const [change, description] of Object.entries(ROLE_CHANGES)) {
    team
      .command(`${change} <name> <roles...>`)
      .description(description)
      .action(
        callExchange((api, name, roles) =>
          api.post(path`/admin/operators/${name}/${change}`, { roles }),
        ),
      );
  }

  team
    .command("reset <name>")
    .description(
      "ask to end a person's password and 2FA, and invite them again",
    )
    .action(
      callExchange((api, name) =>
        api.post(path`/admin/operators/${name}/reset`),
      ),
    );

  team
    .command("remove <name>")
    .description("remove a person or a token, at once")
    .action(
      callExchange((api, name) => api.delete(path`/admin/operators/${name}`)),
    );
}
