import { callExchange, withPaging } from "./actions.js";

export function addAnnouncementCommands(admin) {
  const announcements = admin
    .command("announcements")
    .description("write to every user's inbox");

  withPaging(announcements.command("list"))
    .description("list them, newest first")
    .action(
      callExchange((api, options) => api.get("/admin/announcements", options)),
    );

  announcements
    .command("send <title> <text>")
    .description("send a plain text; it cannot be taken back")
    .action(
      callExchange((api, title, text) =>
        api.post("/admin/announcements", { title, text }),
      ),
    );
}
