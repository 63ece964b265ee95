import { renderNotice } from "@tare/rules";

/** A notice's `title`, `body` and longer `subject`, from the texts that its mail is made of. `mask` covers amounts. */
export function wordNotice(notice, mask) {
  const {
    title,
    subject = title,
    body,
  } = renderNotice({ ...notice, params: { ...notice.params, mask } }, [
    "title",
    "subject",
    "body",
  ]);

  return { title, subject, body };
}
