// Exports the iOS and Android bundles, and fails when they or the app config contain what must not ship.
const { execFileSync } = require("node:child_process");
const { readdirSync, readFileSync, statSync } = require("node:fs");
const { join } = require("node:path");

const OUTPUT_DIRECTORY = "dist";
const MAX_ANDROID_BUNDLE_BYTES = 5_000_000;
const DEVELOPMENT_SOURCE =
  /^\/(?:dev|e2e|benchmarks)\/|^\/src\/.*__tests__|^\/node_modules\/(?:sql\.js|react-native-web)\//;
const UNUSED_ASSET =
  /\/(?!Ionicons|OpenSans_(?:400Regular|600SemiBold|700Bold)\.|Pacifico_400Regular)\w+\.ttf$|\/lodash\/lodash\.js$/;
const ALLOWED_PERMISSIONS = [
  "android.permission.INTERNET",
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.VIBRATE",
  // Adding a photo needs this up to Android 12.
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "NSPhotoLibraryAddUsageDescription",
];

// Expo's Hermes compiler has no Linux build for Arm.
const hasBytecode = !(process.platform === "linux" && process.arch === "arm64");

function runNpx(...args) {
  return execFileSync("npx", args, {
    encoding: "utf8",
    env: { ...process.env, EXPO_OFFLINE: "1" },
    maxBuffer: 2 ** 26,
  });
}

function findBundleProblems(platform) {
  const directory = join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  const mapPath = join(
    directory,
    readdirSync(directory).find((name) => name.endsWith(".map")),
  );
  const { sources } = JSON.parse(readFileSync(mapPath, "utf8"));
  const byteCount = statSync(mapPath.replace(/\.map$/, "")).size;
  console.log(`${platform}: ${sources.length} modules, ${(byteCount / 1e6).toFixed(2)} MB`);
  return [
    ...(sources.includes("/src/App.tsx")
      ? []
      : [`${mapPath} does not list /src/App.tsx, so its sources cannot be checked`]),
    ...sources
      .filter((source) => DEVELOPMENT_SOURCE.test(source))
      .map((source) => `The ${platform} bundle contains ${source}`),
    ...sources
      .filter((source) => UNUSED_ASSET.test(source))
      .map((source) => `The ${platform} bundle contains the unused ${source}`),
    ...(platform === "android" && hasBytecode && byteCount > MAX_ANDROID_BUNDLE_BYTES
      ? [`The android bundle exceeds ${MAX_ANDROID_BUNDLE_BYTES} bytes`]
      : []),
  ];
}

/** The manifest merger adds these to the app's own permissions. */
function listLibraryPermissions() {
  return readdirSync("node_modules")
    .flatMap((name) =>
      name.startsWith("@") ? readdirSync(join("node_modules", name)).map((child) => join(name, child)) : [name],
    )
    .map((name) => join("node_modules", name, "android/src/main/AndroidManifest.xml"))
    .filter((path) => !path.includes("/.") && statSync(path, { throwIfNoEntry: false }))
    .flatMap((path) =>
      [...readFileSync(path, "utf8").matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)].map(([, name]) => name),
    );
}

function findPermissionProblems() {
  const { android, ios } = JSON.parse(runNpx("expo", "config", "--type", "introspect", "--json"))._internal.modResults;
  const entries = android.manifest.manifest["uses-permission"].map((entry) => entry.$);
  const blockedNames = entries
    .filter((entry) => entry["tools:node"] === "remove")
    .map((entry) => entry["android:name"]);
  const iosNames = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));
  const names = new Set([...entries.map((entry) => entry["android:name"]), ...listLibraryPermissions(), ...iosNames]);
  const requestedNames = [...names].filter((name) => !blockedNames.includes(name));
  console.log(`Permissions: ${requestedNames.join(", ")}`);
  return requestedNames.filter((name) => !ALLOWED_PERMISSIONS.includes(name)).map((name) => `The app requests ${name}`);
}

runNpx(
  "expo",
  "export",
  "--platform",
  "ios",
  "--platform",
  "android",
  "--source-maps",
  "--output-dir",
  OUTPUT_DIRECTORY,
  ...(hasBytecode ? [] : ["--no-bytecode"]),
);
const problems = [...findBundleProblems("ios"), ...findBundleProblems("android"), ...findPermissionProblems()];
for (const problem of problems) console.error(problem);
process.exitCode = problems.length === 0 ? 0 : 1;
