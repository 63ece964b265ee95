import { callExchange, withPaging } from "./actions.js";
import { path } from "./client.js";

const DECISIONS = {
  approve: "approve another operator's request, and carry it out",
  reject: "reject a request, or withdraw your own",
};

export function addApprovalCommands(admin) {
  const approvals = admin
    .command("approvals")
    .description("decide what waits for a second operator");

  withPaging(approvals.command("list"))
    .description("list requests, newest first")
    .option(
      "--status <status>",
      "or done, failed, rejected, withdrawn, void",
      "waiting",
    )
    .action(
      callExchange((api, options) => api.get("/admin/approvals", options)),
    );

  for (const [decision, description] of Object.entries(DECISIONS)) {
    approvals
      .command(`${decision} <id>`)
      .description(description)
      .action(
        callExchange(async (api, id) => {
          const approval = await api.post(
            path`/admin/approvals/${id}/${decision}`,
          );
          if (approval.failure) throw new Error(approval.failure);
          return approval;
        }),
      );
  }
}
