import { renderNotice } from "@tare/rules";

/** A notice's `title`, `body` and longer `subject`, from the texts that its mail is made of. */
export function wordNotice(notice) {
  const {
    title,
    subject = title,
    body,
  } = renderNotice(notice, ["title", "subject", "body"]);

  return { title, subject, body };
}
