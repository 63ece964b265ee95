// Every write of the app, against the real server behind a bad link. A new one needs a row in one of the lists:
//
//   exportedName: {
//     user,                          options of the sandbox's POST /users
//     given(user, sandbox),          prepares, and gives the variables to send; or a function that makes them afresh
//     read(user, sandbox),           what the write changes
//     after,                         its value once the write has been applied exactly once
//     isRepeatable, isSignedOut,     sent without a key, since doing it twice does no harm; sent before signing in
//     answer,                        what the form must be given although the reply was lost
//     userAfter,                     the email or password that the write leaves
//     endsSession,                   the code with which the server then signs the user out
//   }

import { act, waitFor } from "@testing-library/react-native";
import { readdirSync, readFileSync } from "node:fs";

import { callApi } from "../../dev/support/api-client";
import { startBadLink } from "../../dev/support/bad-link";
import { TWO_FACTOR_STEP_MS } from "../../dev/support/customer";
import { startSandbox } from "../../e2e/support/sandbox";
import { useWrite } from "../../src/hooks";
import { beginSession, syncServerTime } from "../../src/services";
import * as config from "../../src/services/config";
import { getTokens } from "../../src/services/session/tokens";
import { store } from "../../src/store";
import { resetApp, setAppState, setNetwork } from "../support/fakeServer";
import { renderHookWithServices } from "../support/services";
import { ACCOUNT_WRITES } from "./account";
import { AUTH_WRITES } from "./auth";
import { CONVERT_WRITES } from "./convert";
import { TRADING_WRITES } from "./trading";
import { WALLET_WRITES } from "./wallet";

// The sandbox runs in a process of its own. Jest can load neither the server nor `import.meta`.
jest.mock("../../server/features/auth/two-factor-setup", () => ({}));
jest.mock("../../dev/scripts/run", () => ({ ROOT: process.cwd() }));
jest.mock("../../server/test/support/database", () => ({}));

const WRITES = {
  ...ACCOUNT_WRITES,
  ...AUTH_WRITES,
  ...CONVERT_WRITES,
  ...TRADING_WRITES,
  ...WALLET_WRITES,
};

/** These are posted, but only ask. */
const QUESTIONS = [
  "checkDestination",
  "checkPassword",
  "previewWithdrawal",
  "readDepositAddress",
];

/** What the services send by themselves, and simply send again. */
const BY_SERVICES = ["an outcome's question", "read notices", "the language"];

const WRITE_CALL = /\bapi\s*\.(post|put|patch|delete)\(/g;
const ON_THE_WIRE = /^(POST|PUT|PATCH|DELETE) (?!\/auth\/refresh)/;

const countCalls = (source) => source.match(WRITE_CALL)?.length ?? 0;

const appFiles = readdirSync("src", { recursive: true }).filter((file) =>
  file.endsWith(".js"),
);
const sourceOf = (file) => readFileSync(`src/${file}`, "utf8");

const sendersIn = (file) =>
  sourceOf(file)
    .split(/^export (?:const|(?:async )?function) /m)
    .filter(countCalls)
    .map((source) => source.match(/^\w+/)[0])
    .map((name) => [name, require(`../../src/${file}`)[name]]);

const senders = Object.fromEntries(
  appFiles
    .filter((file) => /^features.*\/api.js$/.test(file))
    .flatMap(sendersIn),
);

let sandbox;
let link;

beforeAll(async () => {
  sandbox = await startSandbox({
    ownsDatabase: true,
    env: { RATE_LIMITS: "off" },
  });
  link = await startBadLink(sandbox.urls.api);
  jest.replaceProperty(config, "API_URL", link.url);
  await sandbox.setPrices({ SOL: "100" });
});
afterEach(() => resetApp().then(link.mend));
afterAll(() => Promise.all([link.stop(), sandbox.stop()]));

test("the lists name every write, and each is one function of a feature's api.js", () => {
  const names = [...Object.keys(WRITES), ...QUESTIONS];
  const sources = appFiles.map(sourceOf);

  expect(names.sort()).toEqual(Object.keys(senders).sort());
  expect(countCalls(sources.join())).toBe(names.length + BY_SERVICES.length);
});

async function signIn({
  email,
  password,
  deviceToken,
  twoFactorSecret: secret,
}) {
  const logIn = (proof) =>
    sandbox.api.post("/auth/login", { email, password, ...proof });

  // Some writes make the server forget the phone.
  const grant = await logIn({ deviceToken }).catch(async () => {
    await sandbox.advanceClock(TWO_FACTOR_STEP_MS);
    const { code } = await sandbox.control.post("/two-factor-code", { secret });
    return logIn({ twoFactorCode: code });
  });

  await act(() => beginSession(grant));
}

const endSessionOnServer = () =>
  callApi(`${sandbox.urls.api}/auth/logout`, {
    method: "POST",
    token: getTokens().accessToken,
  });

const waitForSession = (session) =>
  waitFor(() => expect(store.getState().session).toMatchObject(session));

function comeBackOnline() {
  setNetwork(false);
  link.mend();
  setNetwork(true);
}

async function prepare(row) {
  const user = await sandbox.createUser(row.user);
  const given = await row.given?.(user, sandbox);

  await syncServerTime();
  if (!row.isSignedOut) await signIn(user);

  return {
    user,
    variables: async () => (typeof given === "function" ? given() : given),
    read: () => row.read(user, sandbox),
  };
}

const rowsWhere = (isWanted) =>
  Object.entries(WRITES).filter(([, row]) => isWanted(row));

test.each(rowsWhere((row) => !row.isRepeatable))(
  "%s is applied once, through a late request, a lost reply and ended sessions",
  async (name, row) => {
    const { user, variables, read } = await prepare(row);
    const before = await read();
    const onSuccess = jest.fn();

    const { result: write } = renderHookWithServices(() =>
      useWrite(senders[name], { name, onSuccess }),
    );
    // The socket would tell of an order before its reply is lost.
    setAppState("background");

    const submit = async () => {
      const fresh = await variables();
      await act(() => write.current.submit(fresh));
    };

    if (!row.isSignedOut) {
      await endSessionOnServer();
      await submit();
      await waitForSession({ status: "expired" });
      await signIn(user);
    }

    const held = link.loseRequest(ON_THE_WIRE);
    await submit();
    comeBackOnline();
    await waitFor(() => expect(write.current.status).toBe("missed"));
    expect(await (await held).deliver()).toMatch('"key_closed"');
    expect(await read()).toEqual(before);

    link.loseReply(ON_THE_WIRE);
    await submit();
    expect(write.current).toMatchObject({
      status: "checking",
      canSubmit: false,
    });

    Object.assign(user, row.userAfter);
    if (!row.isSignedOut) await endSessionOnServer();
    comeBackOnline();

    if (row.endsSession) {
      await waitForSession({ status: "signedOut", endedBy: row.endsSession });
    } else {
      if (!row.isSignedOut) {
        await waitForSession({ status: "expired" });
        await signIn(user);
      }
      await waitFor(() => expect(onSuccess).toHaveBeenCalledTimes(1));
      expect(onSuccess.mock.lastCall[0]).toMatchObject(row.answer ?? {});
    }

    await waitFor(async () => expect(await read()).toEqual(row.after));
    expect(row.after).not.toEqual(before);
  },
);

test.each(rowsWhere((row) => row.isRepeatable))(
  "%s can simply be sent again, after a lost reply and an ended session",
  async (name, row) => {
    const { user, variables, read } = await prepare(row);
    const send = async () => senders[name](await variables());

    link.loseReply(ON_THE_WIRE);
    await expect(send()).rejects.toMatchObject({ outcomeUnknown: true });
    link.mend();

    if (!row.isSignedOut) {
      await endSessionOnServer();
      await expect(send()).rejects.toMatchObject({ code: "session_expired" });
      await signIn(user);
    }

    await send();
    expect(await read()).toEqual(row.after);
  },
);
