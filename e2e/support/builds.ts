import { execFileSync } from "node:child_process";
import { cpSync, readdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import path from "node:path";

const WORKBOX_CONFIG_PATH = require.resolve("../../apps/mobile/workbox.config.js");

export const BUILD_DIRECTORY = path.join(path.dirname(WORKBOX_CONFIG_PATH), "dist");
export const CHUNK_DIRECTORY = "_expo/static/js/web";
/** The end of every chunk's name in the build of `createNextBuild`. */
export const NEXT_CHUNK_SUFFIX = "-next.js";

/**
 * Copies the web build into `outputDirectory` as a later release would change it: every chunk has a new name,
 * and the service worker is generated again. Returns the directory to serve.
 */
export function createNextBuild(outputDirectory: string): string {
  const buildDirectory = path.join(outputDirectory, "dist");
  cpSync(BUILD_DIRECTORY, buildDirectory, { recursive: true });
  const renameChunks = (text) => text.replace(/(?<=-[\da-f]{32})\.js\b/g, NEXT_CHUNK_SUFFIX);
  const chunkPaths = readdirSync(path.join(buildDirectory, CHUNK_DIRECTORY)).map((fileName) =>
    path.join(CHUNK_DIRECTORY, fileName)
  );
  for (const relativePath of ["index.html", ...chunkPaths]) {
    const filePath = path.join(buildDirectory, relativePath);
    writeFileSync(filePath, renameChunks(readFileSync(filePath, "utf8")));
    renameSync(filePath, renameChunks(filePath));
  }
  execFileSync(
    process.execPath,
    [require.resolve("workbox-cli/build/bin.js"), "generateSW", WORKBOX_CONFIG_PATH],
    { cwd: outputDirectory, env: { ...process.env, NO_UPDATE_NOTIFIER: "1" } }
  );
  return buildDirectory;
}
