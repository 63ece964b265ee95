import { ACTIONS } from "./actions.js";
import { callControl } from "./control.js";
import { copyButton, element, find, row, showList } from "./elements.js";

const POLL_MS = 1000;
const SHOWN_MAILS = 30;

const utcTime = new Intl.DateTimeFormat("en-GB", {
  dateStyle: "medium",
  timeStyle: "medium",
  timeZone: "UTC",
});

function drawMail({ to, subject, text }) {
  const [code] = text.match(/(?<![\w.-])\d{6}(?![\w-]|\.\d)/) ?? [];
  const summary = row(
    "summary",
    subject,
    to,
    code ? copyButton(code, code) : "",
  );

  return element(
    "li",
    {},
    element("details", {}, summary, element("p", {}, text.trim())),
  );
}

function showLogins({ logins, password }) {
  const lines = logins.map(({ email, shows }) => [email, shows]);
  if (logins.length > 0) lines.push([password, "The password of each"]);

  showList(find("#logins"), lines, ([value, hint]) =>
    row("li", value, hint, copyButton("Copy", value)),
  );
  showList(
    find("#secrets"),
    logins.filter((login) => login.twoFactorSecret),
    ({ email }) => new Option(email),
  );
}

function showOperators({ admin, operators, password }) {
  find("#console").href = `${admin}/console/`;

  showList(find("#operators"), operators, ({ name, code }) =>
    row(
      "li",
      name,
      `Password ${password}, and this code`,
      copyButton(code, code),
    ),
  );
}

function showAddresses({ addresses }) {
  const select = find("#deposit select");
  const known = [...select.options].map(({ value }) => value);
  showList(
    select,
    addresses,
    (target) =>
      new Option(
        `${target.asset} on ${target.network} · ${target.email}`,
        JSON.stringify(target),
      ),
  );

  // A new address is the one that the app is showing.
  const newest = [...select.options].find(
    ({ value }) => !known.includes(value),
  );
  if (newest) newest.selected = true;

  find("#deposit-address").textContent =
    addresses[select.selectedIndex]?.address ?? "";
}

function showPrices({ prices }) {
  const select = find("#price select");
  showList(select, Object.keys(prices), (asset) => new Option(asset));

  const price = prices[select.value];
  find("#price-now").textContent = price
    ? `${select.value} is ${price}`
    : `${select.value} has no price`;
}

function show(overview, mail) {
  const coins = overview.chain
    ? `coins on the local chain at ${overview.chain.url}`
    : "imaginary coins";

  find("#summary").textContent =
    `The real exchange, with ${coins}. Its API is at ${overview.api}`;
  find("#clock-now").textContent =
    `${utcTime.format(new Date(overview.now))} UTC`;

  showList(find("#mail"), mail.slice(0, SHOWN_MAILS), drawMail);
  showLogins(overview);
  showOperators(overview);
  showAddresses(overview);
  showPrices(overview);
  showList(find("#identity ul"), overview.identities, ({ email }) =>
    row(
      "li",
      email,
      "Waiting for review",
      element(
        "button",
        { value: email, ariaLabel: `Approve ${email}` },
        "Approve",
      ),
    ),
  );

  if (overview.chain) find("#withdrawals")?.remove();
  for (const button of document.querySelectorAll("#withdrawals button")) {
    button.ariaPressed = button.value === overview.withdrawals;
  }
}

async function refresh() {
  try {
    const [overview, mail] = await Promise.all([
      callControl("overview"),
      callControl("mail"),
    ]);
    show(overview, mail.items);
  } catch (error) {
    find("#summary").textContent = error.message;
  }
}

async function submit(event) {
  event.preventDefault();
  const form = event.target;
  const output = form.querySelector("output");
  if (form.ariaBusy === "true") return;

  form.ariaBusy = true;
  try {
    output.replaceChildren(
      await ACTIONS[form.id](
        form.elements,
        event.submitter.value,
        await callControl("overview"),
      ),
    );
    output.className = "";
  } catch (error) {
    output.replaceChildren(error.message);
    output.className = "failed";
  }
  form.ariaBusy = false;
  await refresh();
}

async function showApp() {
  try {
    const { url } = await callControl("app");
    Object.assign(find("#app"), { src: url, hidden: false });
    find("#app-status").remove();
  } catch (error) {
    find("#app-status").textContent = error.message;
  }
}

async function poll() {
  await refresh();
  setTimeout(poll, POLL_MS);
}

document.addEventListener("submit", submit);
document.addEventListener("change", refresh);
showApp();
poll();
