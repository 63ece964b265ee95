// A new language is text files alone. This is also each platform's walk through every screen.

import { act, render, screen } from "@testing-library/react-native";
import { parseUnits } from "@tare/rules";
import i18next from "i18next";

import { phone } from "../../dev/app/phone";
import { USERS } from "../../dev/fake-server/fixtures/account";
import { FIXED_ANSWERS } from "../../dev/fake-server/fixtures/index";
import {
  addPseudoLanguage,
  bypassesTexts,
  PSEUDO,
} from "../../dev/support/pseudo-language";
import App from "../../src/App";
import { readTyped, toTyped } from "../../src/helpers/amounts";
import { formatCompact, formatUsd } from "../../src/helpers/formatNumber";
import { formatDate } from "../../src/helpers/formatTime";
import { phoneLanguage } from "../../src/locales";
import { ROUTES, TABS } from "../../src/routes";
import { api, appVersion } from "../../src/services";
import { applyLanguage } from "../../src/services/session/language";
import {
  draftChanged,
  preferencesChanged,
  REVIEW_PREFIX,
  sheetOpened,
  store,
} from "../../src/store";
import { fill, liquidation } from "../inbox/steps";
import { waitForCalls, withFakeServer } from "../support/fakeServer";
import {
  openApp,
  SIGNED_OUT_ROUTES,
  visit,
  walkScreens,
} from "../support/walk";

const server = withFakeServer();

/** The fields in which the server sends what people and chains have named. */
const NAMING_FIELD =
  /^(id|asset|base|quote|name|os|code|address|memo|txHash|link)$|(Name|[eE]mail|Code)$/;

const INITIALS = USERS[0].email.slice(0, 2).toUpperCase();
const NAMES = new Set(["Tare", "Tron", "TRC-20", INITIALS, appVersion()]);
JSON.stringify([FIXED_ANSWERS, USERS], (field, value) => {
  if (NAMING_FIELD.test(field) && /\D/.test(value ?? "")) NAMES.add(value);
  if (field === "venues") for (const venue of value) NAMES.add(venue);
  return value;
});

const SPOKEN_PROPS = [
  "aria-label",
  "accessibilityLabel",
  "accessibilityHint",
  "aria-valuetext",
  "placeholder",
];

function textsIn({ props, children }) {
  const parts = children ?? [];
  const isText = (part) => typeof part === "string";

  return [
    parts.filter(isText).join(""),
    ...SPOKEN_PROPS.map((name) => props[name] ?? ""),
    ...parts.filter((part) => !isText(part)).flatMap(textsIn),
  ];
}

const firstSeenAt = new Map();

function look(route) {
  for (const text of [screen.toJSON()].flat().flatMap(textsIn))
    if (!firstSeenAt.has(text)) firstSeenAt.set(text, route);

  if (firstSeenAt.has(i18next.t("status:crash.hint")))
    throw new Error(`${route} crashed`);
}

/** Addresses, hashes and ids are shown in pieces. */
const codePiecesIn = (text) =>
  (text.match(/\w{4,}/g) ?? []).filter((piece) =>
    [...NAMES].some(
      (name) => /^[\w-]{25,}$/.test(name) && name.includes(piece),
    ),
  );

const flaws = () =>
  [...firstSeenAt]
    .filter(([text]) => bypassesTexts(text, [...NAMES, ...codePiecesIn(text)]))
    .map(([text, route]) => `${route}: ${text}`);

beforeAll(() => {
  addPseudoLanguage();
  addPseudoLanguage(i18next);
});

beforeEach(async () => {
  firstSeenAt.clear();
  phone.languages = ["is-IS", `${PSEUDO}-IS`, "en-GB"];
  await i18next.changeLanguage(phoneLanguage());
});

test("the app takes the first of the phone's languages that it has, or else English", () => {
  expect(i18next.language).toBe(PSEUDO);

  phone.languages = ["is-IS"];
  expect(phoneLanguage()).toBe("en");
});

test.each([
  ["es-ES", "es", "US$1.234,50"],
  ["es-AR", "es", "US$1.234,50"],
  ["es-MX", "es-MX", "US$1,234.50"],
  ["es-PE", "es-MX", "US$1,234.50"],
])("a phone in %s gets %s, and %s", (locale, language, dollars) => {
  phone.languages = [locale];
  applyLanguage();

  expect(i18next.language).toBe(language);
  expect(formatUsd("1234.5")).toBe(dollars);
  expect(formatDate("2027-01-07")).toBe("7 ene 2027");
  expect(
    [1, 2, 1e6].map((count) => i18next.t("inbox:toast.more", { count })),
  ).toEqual(["1 aviso más", "2 avisos más", "1000000 avisos más"]);
});

test("after a change of language a draft's amounts mean what they did, its other texts are untouched, and no review stays open", () => {
  function choose(language) {
    store.dispatch(preferencesChanged({ language }));
    applyLanguage();
    const { drafts, sheets } = store.getState();

    expect(sheets.any?.values).toEqual(drafts.any);
    return drafts.any;
  }
  const others = { memo: "1.825", name: "1,5", keepsPrice: true };
  const changes = {
    price: "1.825",
    total: "1,800",
    "amount:BTC": "1,234.5",
    ...others,
  };

  choose("en");
  store.dispatch(draftChanged({ name: "any", changes }));
  store.dispatch(sheetOpened({ name: "any", values: changes }));
  store.dispatch(sheetOpened({ name: `${REVIEW_PREFIX}any` }));

  expect(choose("es-MX")).toEqual(changes);
  expect(choose("es")).toEqual({
    price: "1,825",
    total: "1.800",
    "amount:BTC": "1.234,5",
    ...others,
  });
  expect(choose("en")).toEqual(changes);
  expect(Object.keys(store.getState().sheets)).toEqual(["any"]);
});

test("a sheet's amount in units outlasts a change of language", () => {
  store.dispatch(sheetOpened({ name: "any", values: { risk: 50n } }));
  store.dispatch(preferencesChanged({ language: "en" }));
  applyLanguage();

  expect(store.getState().sheets.any.values).toEqual({ risk: 50n });
});

test("dates, dollars and compact numbers follow it", () => {
  expect(formatDate("2027-01-07")).toBe("7 Ｊａｎ 27");
  expect(formatUsd("-1234.5")).toBe("−＄1．234，50");
  expect(formatCompact("1250000")).toBe("1，25Ｍ");
});

test("an amount field is filled with its decimal mark, and never takes its thousands for decimals", () => {
  const units = parseUnits("1.825");

  expect(toTyped(units)).toBe("1，825");
  expect(readTyped(toTyped(units))).toEqual({ units });
  expect(readTyped("1.825")).toEqual({
    problem: "ambiguous",
    readings: ["1，825", "1825"],
  });
});

test("the server's refusal is worded by the app, also if it came before the language was chosen", async () => {
  await i18next.changeLanguage("en");
  server.refuse("GET /time", {
    code: "insufficient_funds",
    params: { asset: "USDT", needed: "10054.5", available: "9990" },
    reason: "Not enough.",
  });
  const refusal = await api.get("/time").catch((error) => error);
  await i18next.changeLanguage(PSEUDO);

  expect(refusal.reason).toContain("10．054，5");
  expect(bypassesTexts(refusal.reason, NAMES)).toBe(false);
});

test("so is a request that got no answer", async () => {
  await i18next.changeLanguage("en");
  server.loseRequest("GET /time");
  const failure = await api.get("/time").catch((error) => error);
  expect(failure.reason).toMatch(/^Can’t reach Tare/);

  await i18next.changeLanguage("es");
  expect(failure.reason).toMatch(/^No se puede conectar con Tare/);
});

test("no text or number bypasses it before sign-in", async () => {
  render(<App />);
  await screen.findAllByRole("button");

  for (const route of SIGNED_OUT_ROUTES) {
    await visit(route);
    look(route);
  }
  expect(flaws()).toEqual([]);
});

test("nor on the screens that are open when it is chosen", async () => {
  phone.languages = ["en-GB"];
  await openApp(server);
  for (const { root } of TABS) await visit(root);
  await visit(ROUTES.MARKET_DETAIL);
  await visit(ROUTES.FULL_CHART);

  await act(async () =>
    store.dispatch(preferencesChanged({ language: PSEUDO })),
  );
  await waitForCalls(server, "PATCH /me", 1);
  look("open");

  expect(firstSeenAt.size).toBeGreaterThan(100);
  expect(flaws()).toEqual([]);
}, 120_000);

test("nor after sign-in, and the server is told it for mail", async () => {
  server.addNotices(fill(), liquidation("1"));
  await openApp(server);
  await waitForCalls(server, "PATCH /me", 1);
  expect(server.callsTo("PATCH /me")[0].body).toEqual({ language: PSEUDO });

  await walkScreens(look);

  expect(firstSeenAt.size).toBeGreaterThan(400);
  expect(flaws()).toEqual([]);
}, 300_000);
