import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import withOfflineRelease from "../../plugins/withOfflineRelease";
import withoutSystemBackup from "../../plugins/withoutSystemBackup";

const PROJECT_DIRECTORY = path.dirname(require.resolve("../../app.json"));

let nativeConfig;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    { cwd: PROJECT_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" } }
  );
  nativeConfig = JSON.parse(output)._internal.modResults;
});

test("Android requests only sound, vibration and the network access of debug builds", () => {
  const permissions = nativeConfig.android.manifest.manifest["uses-permission"].map(({ $: attributes }) => [
    attributes["android:name"].replace("android.permission.", ""),
    attributes["tools:node"] ?? "request"
  ]);
  expect(Object.fromEntries(permissions)).toEqual({
    INTERNET: "request",
    MODIFY_AUDIO_SETTINGS: "request",
    VIBRATE: "request",
    ACCESS_NETWORK_STATE: "remove",
    READ_EXTERNAL_STORAGE: "remove",
    RECORD_AUDIO: "remove",
    SYSTEM_ALERT_WINDOW: "remove",
    WRITE_EXTERNAL_STORAGE: "remove"
  });
});

test("the Android release manifest removes INTERNET", async () => {
  const platformProjectRoot = mkdtempSync(path.join(tmpdir(), "classcourt-"));
  const config = withOfflineRelease({});
  await config.mods.android.dangerous({ ...config, modRequest: { platformProjectRoot } });
  const manifest = readFileSync(
    path.join(platformProjectRoot, "app/src/release/AndroidManifest.xml"),
    "utf8"
  );
  rmSync(platformProjectRoot, { recursive: true });
  expect(manifest).toContain('android:name="android.permission.INTERNET" tools:node="remove"');
  expect(require("../../app.json").expo.plugins).toContain("./plugins/withOfflineRelease.js");
});

test("Android has no cloud backup and a storage quota of 40 MB", () => {
  const { manifest, gradleProperties } = nativeConfig.android;
  expect(manifest.manifest.application[0].$["android:allowBackup"]).toBe("false");
  expect(gradleProperties).toContainEqual({
    type: "property",
    key: "AsyncStorage_db_size_in_MB",
    value: "40"
  });
});

test("iOS has no permission or background mode, and keeps AsyncStorage out of device backups", () => {
  const { infoPlist, entitlements } = nativeConfig.ios;
  expect(
    Object.keys(infoPlist).filter((key) => /UsageDescription|BackgroundModes|FileSharing/.test(key))
  ).toEqual([]);
  expect(infoPlist.RCTAsyncStorageExcludeFromBackup).not.toBe(false);
  expect(entitlements).toEqual({});
});

test("iOS excludes the backups directory from device backups before the launch handler returns", async () => {
  const config = withoutSystemBackup({});
  const contents = "    return super.application(application, didFinishLaunchingWithOptions: launchOptions)";
  const { modResults } = await config.mods.ios.appDelegate({
    ...config,
    modRequest: {},
    modResults: { contents }
  });
  expect(modResults.contents).toMatch(/"backups".+isExcludedFromBackup = true.+return super/s);
  expect(require("../../app.json").expo.plugins).toContain("./plugins/withoutSystemBackup.js");
});
