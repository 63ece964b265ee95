import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { callExchange, withPaging } from "./actions.js";
import { path } from "./client.js";

async function showSubmission(api, user, { photos: folder }) {
  const { photos, ...submission } = await api.get(path`/admin/kyc/${user}`);
  if (!folder)
    return { ...submission, photos: photos.map((photo) => photo.kind) };

  await mkdir(folder, { recursive: true, mode: 0o700 });
  const files = [];
  for (const { kind, type, base64 } of photos) {
    const file = join(
      folder,
      `${submission.id}-${kind}.${type.replace("image/", "")}`,
    );
    await writeFile(file, base64, { encoding: "base64", mode: 0o600 });
    files.push(file);
  }
  return { ...submission, photos: files };
}

export function addKycCommands(admin) {
  const kyc = admin
    .command("kyc")
    .description("review identity submissions, by user id or email");

  withPaging(kyc.command("list"))
    .description("list submissions, oldest first")
    .option(
      "--status <status>",
      "pending, approved, rejected or revoked",
      "pending",
    )
    .action(callExchange((api, options) => api.get("/admin/kyc", options)));

  kyc
    .command("show <user>")
    .description("show a user's latest submission")
    .option("--photos <folder>", "save its photos there, readable by you alone")
    .action(callExchange(showSubmission));

  const decision = (action, description) =>
    kyc
      .command(`${action} <user>`)
      .description(description)
      .option("--submission-id <id>", "only if this is still their latest")
      .action(
        callExchange((api, user, options) =>
          api.post(path`/admin/kyc/${user}/${action}`, options),
        ),
      );
  const reason = ["--reason <text>", "what the user will read"];

  decision("approve", "approve a user's identity");
  decision(
    "reject",
    "reject a user's identity; they can try again",
  ).requiredOption(...reason);
  decision("revoke", "take an approval back").requiredOption(...reason);
}
