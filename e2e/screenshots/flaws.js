/**
 * Lists what is wrong with the visible screen. It runs inside the page, so it can use nothing around it.
 * No number may be cut short, and no more other texts than `mostCut`.
 */
export function findFlaws({ mostCut = Infinity } = {}) {
  const TOUCH_TARGET = 44;
  // A level of the book only repeats what the full-size fields beside it can do.
  const BOOK_LEVEL = { label: /^(Bid|Ask|Oferta de) /, target: 24 };
  const CONTROLS =
    'input, textarea, [tabindex="0"], [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider]';
  const RAW_CODE =
    /\b([a-z]+(_[a-z]+)+|[A-Z]+(_[A-Z]+)+|undefined|null|NaN|Invalid date)\b|\{\{|\[object/;
  const TEXT_KEY = /^([a-z]+:)?[a-z][A-Za-z]*(\.[A-Za-z_]\w*)+$/;

  const boxOf = (element) => element.getBoundingClientRect();

  const isShown = (element) =>
    !element.closest('[aria-hidden="true"], [inert]') &&
    element.checkVisibility({ visibilityProperty: true }) &&
    boxOf(element).height > 0 &&
    boxOf(element).right > 1 &&
    boxOf(element).left < innerWidth - 1;

  const scrollsSideways = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === "auto" ||
      scrollsSideways(element.parentElement));

  const isCut = (element) =>
    element.scrollWidth > element.clientWidth ||
    (getComputedStyle(element).webkitLineClamp !== "none" &&
      element.scrollHeight > element.clientHeight + 4);

  function controlFlaws(control) {
    const label = control.ariaLabel || control.textContent;
    const width = Math.round(boxOf(control).width);
    const height = Math.round(boxOf(control).height);
    const hasRole = control.role || control.matches("input, textarea, button");
    const target = BOOK_LEVEL.label.test(label)
      ? BOOK_LEVEL.target
      : TOUCH_TARGET;

    return [
      !hasRole && `"${label}" has no role`,
      !/[\p{L}\p{N}%]/u.test(label) &&
        `a ${control.role ?? "control"} has no label`,
      Math.min(width, height) < target &&
        `"${label}" is only ${width}x${height}`,
    ];
  }

  function textFlaws(element) {
    const words = element.textContent;
    const { left, right } = boxOf(element);
    const isOutside = left < -1 || right > innerWidth + 1;

    return [
      RAW_CODE.test(words) && `"${words}" shows a raw code`,
      TEXT_KEY.test(words) && `"${words}" has no translation`,
      isOutside &&
        !scrollsSideways(element) &&
        `"${words}" runs off a screen ${innerWidth} wide`,
      isCut(element) &&
        /^[−+$≈ ]*\d/.test(words) &&
        `"${words}" is cut short on a screen ${innerWidth} wide`,
    ];
  }

  const top = [...document.querySelectorAll("[aria-modal]")].at(-1) ?? document;
  const shown = (selector) =>
    [...top.querySelectorAll(selector)].filter(isShown);

  const texts = shown('[dir="auto"]:not(input, textarea)');
  const cut = texts.filter(isCut).map(({ textContent }) => `"${textContent}"`);

  const flaws = [
    ...shown(CONTROLS).flatMap(controlFlaws),
    ...texts.flatMap(textFlaws),
    cut.length > mostCut && `cut short: ${[...new Set(cut)].join(", ")}`,
  ].filter(Boolean);

  return { flaws, cutCount: cut.length };
}
