import assert from "node:assert/strict";
import { before, describe, test } from "node:test";
import { buildReleaseBundle, RELEASE_API_URL } from "./releaseBundle.js";

const NEVER_RELEASED = /^(dev|server|e2e|bench|__tests__)\//;

const UNLINKED_PACKAGES = {
  android: ["@notifee/react-native"],
  ios: ["@notifee/react-native", "react-native-vision-camera-barcode-scanner"],
};

for (const [platform, unlinkedPackages] of Object.entries(UNLINKED_PACKAGES)) {
  describe(`the ${platform} release bundle`, () => {
    let bundle;

    before(async () => {
      bundle = await buildReleaseBundle(platform, { optimize: false });
    });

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

      assert.deepEqual(unlinkedPackages.filter(isBundled), []);
    });

    test("has the server's address built in", () => {
      assert.ok(bundle.code.includes(`"${RELEASE_API_URL}"`));
    });
  });
}
