import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { readdir } from "node:fs/promises";
import { basename, join } from "node:path";
import { test } from "node:test";
import { inScratchFolder, reactNative } from "./tools.js";

const config = JSON.parse(await reactNative(["config"]));
const libraries = Object.values(config.dependencies);

const librariesWhere = (matches) =>
  libraries
    .filter(({ platforms }) => matches(platforms))
    .map(({ name }) => name);

const specificationName = ({ root }) =>
  JSON.parse(readFileSync(join(root, "package.json"))).codegenConfig?.name;

test("autolinking finds the Android app by its identifier", () => {
  const { packageName, applicationId } = config.project.android;

  assert.deepEqual(
    [packageName, applicationId],
    ["exchange.tare.app", "exchange.tare.app"],
  );
});

test("Android autolinks every library but Notifee and the toast, which is iOS-only", () => {
  assert.deepEqual(librariesWhere(({ android }) => !android).sort(), [
    "@notifee/react-native",
    "react-native-simple-toast",
  ]);
});

test("iOS autolinks every library but the barcode scanner", () => {
  assert.deepEqual(
    librariesWhere(({ ios }) => !ios),
    ["react-native-vision-camera-barcode-scanner"],
  );
});

test("iOS links Notifee in debug builds only", () => {
  const { ios } = config.dependencies["@notifee/react-native"].platforms;

  assert.deepEqual(ios.configurations, ["Debug"]);
});

for (const platform of ["android", "ios"]) {
  test(`codegen writes ${platform} code for every library that has a specification`, async () => {
    const files = await inScratchFolder(async (folder) => {
      await reactNative(
        ["codegen", `--platform=${platform}`, `--outputPath=${folder}`],
        { TMPDIR: folder },
      );
      return readdir(folder, { recursive: true });
    });

    const names = libraries.map(specificationName).filter(Boolean);
    const isWritten = (name) =>
      files.some((file) => basename(file).startsWith(name));

    assert.ok(names.includes("rnscreens"));
    assert.deepEqual(
      names.filter((name) => !isWritten(name)),
      [],
    );
  });
}
