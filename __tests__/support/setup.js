import { configure } from "@testing-library/react-native";
import { format } from "node:util";
import XMLHttpRequest from "xhr2";

import { resetPhone } from "../../dev/app/phone";
import "../../src/locales";
import { setAppState } from "./native/events";

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

global.XMLHttpRequest = XMLHttpRequest;

// The thread is never idle, unless a test says so.
global.requestIdleCallback = () => {};
global.cancelIdleCallback = (request) => clearTimeout(request);

// React records a stack for each element, and Jest's are 100 frames deep.
Error.stackTraceLimit = 10;

// Modules are compiled on first use, which a busy machine can stretch past the default second.
configure({ asyncUtilTimeout: 15_000 });

// React Navigation and react-native-modal still use this API, which React Native has deprecated.
const warn = console.warn;
console.warn = (message, ...details) => {
  if (!/^InteractionManager has been deprecated/.test(message))
    warn(message, ...details);
};

// React and the app would catch an error that was thrown from here, so it waits for the test's end.
const errors = [];
console.error = (...parts) => errors.push(new Error(format(...parts)));

function failOnErrors() {
  const [first] = errors.splice(0);
  if (first) throw first;
}

beforeEach(() => {
  resetPhone();
  setAppState("active");
});
afterEach(failOnErrors);
afterAll(failOnErrors);
