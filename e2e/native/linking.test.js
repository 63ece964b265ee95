import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { readdir } from "node:fs/promises";
import { basename, join } from "node:path";
import { test } from "node:test";
import { ROOT } from "../../dev/scripts/run.js";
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

// Whoever holds a name in CocoaPods' public index decides what goes into the app, so each one is chosen here.
const PUBLIC_PODS = ["SwiftUIIntrospect", "TOCropViewController", "Toast"];

// Notifee names these only under a switch that our Podfile does not set.
const UNUSED_PODS = ["NotifeeCore", "RNNotifeeCore"];

const podfile = readFileSync(join(ROOT, "ios/Podfile"), "utf8");
const namesIn = (text, pattern) =>
  [...text.matchAll(pattern)].map(([, name]) => name);

test("every pod that a linked library names is local, or one that we chose", () => {
  const podspecs = libraries
    .map(({ platforms }) => platforms.ios?.podspecPath)
    .filter(Boolean);
  const ofReactNative = readdirSync(config.reactNativePath, {
    recursive: true,
  }).filter((file) => file.endsWith(".podspec"));
  const known = [
    ...[...podspecs, ...ofReactNative].map((file) =>
      basename(file, ".podspec"),
    ),
    ...namesIn(podfile, /pod '([\w-]+)', :path/g),
    ...UNUSED_PODS,
  ];
  const named = podspecs.flatMap((file) =>
    namesIn(readFileSync(file, "utf8"), /\.dependency[ (]+["']([\w.+-]+)/g),
  );

  assert.deepEqual(
    new Set(named.filter((name) => !known.includes(name))),
    new Set(PUBLIC_PODS),
  );
  assert.doesNotMatch(podfile, /\$Notifee/);
});

test("the Podfile raises the pods' resource bundles to the app's iOS version", () => {
  assert.match(
    podfile,
    /resource_bundle_targets.*\n.*'IPHONEOS_DEPLOYMENT_TARGET'\] = min_ios_version_supported/,
  );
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
