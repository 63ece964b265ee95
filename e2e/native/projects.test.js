import assert from "node:assert/strict";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { basename, join } from "node:path";
import { test } from "node:test";
import { XMLParser, XMLValidator } from "fast-xml-parser";
import plist from "plist";
import xcode from "xcode";
import { ROOT } from "../../dev/scripts/run.js";
import { run } from "./tools.js";

const ANDROID = "android/app/src/main";

const read = (file, encoding = "utf8") =>
  readFileSync(join(ROOT, file), encoding);

const filesIn = (folder, extension) =>
  readdirSync(join(ROOT, folder), { recursive: true })
    .filter((file) => file.endsWith(extension))
    .map((file) => join(folder, file));

const { manifest } = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: "",
  removeNSPrefix: true,
}).parse(read(`${ANDROID}/AndroidManifest.xml`));

const info = plist.parse(read("ios/Tare/Info.plist"));
const textFonts = filesIn("assets/fonts", ".ttf");

/** The files that Xcode compiles or copies into the app, relative to the project's root. */
function filesInIosTarget() {
  const project = xcode
    .project(join(ROOT, "ios/Tare.xcodeproj/project.pbxproj"))
    .parseSync();
  const target = project.getFirstTarget().uuid;
  const phases = [
    project.pbxSourcesBuildPhaseObj(target),
    project.pbxResourcesBuildPhaseObj(target),
  ];

  return phases
    .flatMap(({ files }) => files)
    .map(({ value }) => project.pbxBuildFileSection()[value].fileRef)
    .map((reference) => project.pbxFileReferenceSection()[reference].path)
    .map((path) => join("ios", path.replaceAll('"', "")));
}

test("Android's XML is well formed, and every resource that it names exists", () => {
  const texts = filesIn(ANDROID, ".xml").map((file) => read(file));
  for (const text of texts) assert.equal(XMLValidator.validate(text), true);

  const resourcesIn = (sources, pattern) =>
    [...sources.join("\n").matchAll(pattern)].map(
      ([, type, name]) => `${type}/${name}`,
    );

  // Names that start with abc_ are AppCompat's.
  const used = resourcesIn(texts, /@(\w+)\/(?!abc_)(\w+)/g);
  const defined = [
    ...resourcesIn(texts, /<(color|string|style) name="(\w+)"/g),
    ...resourcesIn(
      filesIn(`${ANDROID}/res`, ""),
      /res\/([a-z]+)[\w-]*\/(\w+)\./g,
    ),
  ];

  assert.ok(used.includes("mipmap/ic_launcher"));
  assert.deepEqual(
    used.filter((resource) => !defined.includes(resource)),
    [],
  );
});

test("Android's own manifest asks only for the network, the camera and, on old systems, photos", () => {
  const asked = manifest["uses-permission"].filter(
    ({ node }) => node !== "remove",
  );

  assert.deepEqual(
    asked.map(({ name, maxSdkVersion }) => [name, maxSdkVersion]),
    [
      ["android.permission.INTERNET", undefined],
      ["android.permission.CAMERA", undefined],
      ["android.permission.WRITE_EXTERNAL_STORAGE", "29"],
    ],
  );
});

test("Android backs nothing up, and leaves plain HTTP to the build type", () => {
  assert.equal(manifest.application.allowBackup, "false");
  assert.equal(
    manifest.application.usesCleartextTraffic,
    "${usesCleartextTraffic}",
  );
});

test("Android's copies of the fonts match the originals", () => {
  const isCopied = (font) =>
    read(font, "base64") === read(join(ANDROID, font), "base64");

  assert.deepEqual(textFonts.filter(isCopied), textFonts);
});

test("the iOS target holds every source, font and manifest, and no missing file", () => {
  const files = filesInIosTarget();
  const needed = [
    ...filesIn("ios/Tare", ".swift"),
    ...textFonts,
    `ios/Tare/${info.UILaunchStoryboardName}.storyboard`,
    "ios/Tare/PrivacyInfo.xcprivacy",
  ];

  assert.deepEqual(
    needed.filter((file) => !files.includes(file)),
    [],
  );
  assert.deepEqual(
    files.filter((file) => !existsSync(join(ROOT, file))),
    [],
  );
});

test("iOS starts React Native in one scene, whose window the app delegate shares", () => {
  const { UIApplicationSupportsMultipleScenes, UISceneConfigurations } =
    info.UIApplicationSceneManifest;
  const [{ UISceneDelegateClassName }] =
    UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const name = UISceneDelegateClassName.replace("$(PRODUCT_MODULE_NAME).", "");
  const source = read(`ios/Tare/${name}.swift`);

  assert.equal(UIApplicationSupportsMultipleScenes, false);
  assert.match(source, new RegExp(`class ${name}: .*UIWindowSceneDelegate`));
  assert.match(
    source,
    /UIWindow\(windowScene:.*app\.window = window.*startReactNative/s,
  );
  assert.doesNotMatch(
    read("ios/Tare/AppDelegate.swift"),
    /UIWindow\(|startReactNative/,
  );
});

test("iOS registers every text and icon font", () => {
  const iconFonts = filesIn("node_modules/@react-native-vector-icons", ".ttf");
  const names = [...textFonts, ...iconFonts].map((font) => basename(font));

  assert.deepEqual(new Set(info.UIAppFonts), new Set(names));
});

test("iOS asks only for the camera, Face ID and photos, and does not track", () => {
  const privacy = plist.parse(read("ios/Tare/PrivacyInfo.xcprivacy"));

  assert.deepEqual(
    Object.keys(info).filter((key) => key.endsWith("UsageDescription")),
    [
      "NSCameraUsageDescription",
      "NSFaceIDUsageDescription",
      // Never asked for: the store wants it because two libraries name CLLocationManager.
      "NSLocationWhenInUseUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ],
  );
  assert.equal(privacy.NSPrivacyTracking, false);
});

test("an iOS release allows no plain HTTP, and stops without an https server", async () => {
  const check = (CONFIGURATION, TARE_API_URL) =>
    run("ios/scripts/check-release-settings.sh", [], {
      CONFIGURATION,
      TARE_API_URL,
    });

  assert.equal(info.NSAppTransportSecurity, undefined);

  for (const apiUrl of ["", "http://api.tare.example"]) {
    await assert.rejects(check("Release", apiUrl), /needs a TARE_API_URL/);
    await assert.doesNotReject(check("Debug", apiUrl));
  }
  await assert.doesNotReject(check("Release", "https://api.tare.example"));
});

test("both apps keep their screens out of the app switcher", () => {
  const activity = read(`${ANDROID}/java/exchange/tare/app/MainActivity.kt`);
  const scene = read("ios/Tare/SceneDelegate.swift");
  const [, cover] = scene.match(/cover = UIStoryboard\(name: "(\w+)"/);

  assert.match(activity, /setRecentsScreenshotEnabled\(false\)/);
  assert.match(activity, /onPause[^}]+addFlags\(FLAG_SECURE/);
  assert.match(activity, /onResume[^}]+clearFlags\(FLAG_SECURE/);
  assert.match(
    scene,
    /sceneWillResignActive[^]+addSubview[^]+sceneDidBecomeActive[^]+removeFromSuperview/,
  );
  assert.match(read(`ios/Tare/${cover}.storyboard`), /initialViewController=/);
});
