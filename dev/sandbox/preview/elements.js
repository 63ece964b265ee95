const COPIED_MS = 1200;

export const find = (selector) => document.querySelector(selector);

/** Strings among the children become text nodes, so nothing that a user wrote is read as markup. */
export function element(tag, properties, ...children) {
  const node = Object.assign(document.createElement(tag), properties);
  node.append(...children);
  return node;
}

export const row = (tag, title, hint, ...actions) =>
  element(
    tag,
    { className: "row" },
    element(
      "div",
      {},
      element("strong", {}, title),
      element("p", { className: "hint" }, hint),
    ),
    ...actions,
  );

export function copyButton(label, value) {
  const button = element(
    "button",
    { type: "button", ariaLabel: `Copy ${value}` },
    label,
  );

  button.addEventListener("click", async () => {
    await navigator.clipboard.writeText(value);
    button.textContent = "Copied";
    setTimeout(() => (button.textContent = label), COPIED_MS);
  });
  return button;
}

const shownItems = new WeakMap();

/** Redraws only when the items have changed, so that polling disturbs no selection and no open mail. */
export function showList(parent, items, draw) {
  const description = JSON.stringify(items);
  if (shownItems.get(parent) === description) return;

  shownItems.set(parent, description);
  parent.replaceChildren(...items.map(draw));
}
