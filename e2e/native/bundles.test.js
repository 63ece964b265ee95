import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { buildReleaseBundle, RELEASE_API_URL } from "./releaseBundle.js";

const NEVER_RELEASED = /^(dev|server|e2e|bench|__tests__)\//;

const UNLINKED_PACKAGES = {
  android: ["@notifee/react-native"],
  ios: ["@notifee/react-native", "react-native-vision-camera-barcode-scanner"],
};

// One after the other, so that the second finds what the first has compiled.
const android = await buildReleaseBundle("android", { optimize: false });
const ios = await buildReleaseBundle("ios", { optimize: false });

for (const [platform, bundle] of Object.entries({ android, ios })) {
  describe(`the ${platform} release bundle`, () => {
    test("holds the app and its rules, and compiles to Hermes bytecode", () => {
      assert.ok(bundle.sources.includes("src/App.js"));
      assert.ok(bundle.sources.includes("rules/index.js"));
      assert.ok(bundle.bytecodeBytes > 0);
    });

    test("holds nothing from dev/, the server or the tests", () => {
      assert.deepEqual(
        bundle.sources.filter((file) => NEVER_RELEASED.test(file)),
        [],
      );
    });

    test("imports no package whose native half is left out of the release", () => {
      const isBundled = (name) =>
        bundle.sources.some((file) => file.startsWith(`node_modules/${name}/`));

      assert.deepEqual(UNLINKED_PACKAGES[platform].filter(isBundled), []);
    });

    test("has the server's address built in", () => {
      assert.ok(bundle.code.includes(`"${RELEASE_API_URL}"`));
    });
  });
}
