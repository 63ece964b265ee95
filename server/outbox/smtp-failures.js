// What a failure of nodemailer's says about whose fault it is.

// RFC 3463 and 7505: no such mailbox or domain, a malformed address, moved, a null MX, a disabled mailbox.
const NO_MAILBOX_STATUS = /^5\d\d[ -]5\.(1\.(1|2|3|6|10)|2\.1)\b/;
const POLICY_STATUS = /^5\d\d[ -]5\.7\./;

// For servers that give no such status.
const NO_MAILBOX_WORDS =
  /^5.*((no such|unknown|invalid) (user|mailbox|recipient)|(user|mailbox|recipient) (unknown|unavailable|not found)|unrouteable address)/is;

// Many servers put off their objections to the sender until RCPT TO.
const SENDER_WORDS = /\bsender\s/i;

/** The recipient's own refusal, which no retry and no operator can mend. */
export const hasNoMailbox = ({ command, response }) =>
  command === "RCPT TO" &&
  !POLICY_STATUS.test(response) &&
  !SENDER_WORDS.test(response) &&
  (NO_MAILBOX_STATUS.test(response) || NO_MAILBOX_WORDS.test(response));

/** The server answered about this mail, so the next one may fare better. */
export const isAboutOneMail = ({ command, code }) =>
  ["RCPT TO", "DATA"].includes(command) ||
  (command === "API" && code === "EENVELOPE");
