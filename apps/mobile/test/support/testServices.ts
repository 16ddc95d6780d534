import { LESSON_TIMESTAMP } from "../../../../dev/demo/lessonTimestamp";
import { createApp } from "../../src/state/createApp";
import { createMemoryBackupStore, createMemoryStore, encodeStoreEntries } from "./memoryStore";

/** Deterministic services on an in-memory store that holds `groups`. */
export function createTestServices(groups = [], overrides = {}) {
  let idCount = 0;
  return {
    store: createMemoryStore(encodeStoreEntries(groups)),
    backupStore: createMemoryBackupStore(),
    instanceLock: { acquireLock: async () => undefined },
    clock: { getNow: () => new Date(LESSON_TIMESTAMP) },
    ids: { createId: () => `id${String(++idCount).padStart(10, "0")}`, createRandomSeed: () => 7 },
    haptics: { signalSuccess: jest.fn(), signalRefusal: jest.fn() },
    alarm: { playAlarm: jest.fn() },
    clipboard: { readText: jest.fn(async () => ""), writeText: jest.fn(async () => undefined) },
    files: {
      pickFile: jest.fn(async () => undefined),
      shareTextFile: jest.fn(async () => true),
      clearCache: jest.fn(async () => undefined)
    },
    printer: { sharePdf: jest.fn(async () => undefined) },
    ...overrides
  };
}

/** Starts the state layer on `services`, without any screen. */
export async function startApp(services) {
  const app = createApp(services);
  await app.loadData();
  return app;
}

/** The state that a restart would load. */
export async function readStoredState(services) {
  return (await startApp(services)).state.getState();
}

export async function readStoredGroup(services) {
  return (await readStoredState(services)).groups[0];
}

/** The app's data as plain JSON, with groups in id order. */
export function readAppData(app) {
  const { settings, groups, unreadableRecords } = app.state.getState();
  const sortedGroups = [...groups].sort((first, second) => first.id.localeCompare(second.id, "en"));
  return JSON.parse(JSON.stringify({ settings, groups: sortedGroups, unreadableRecords }));
}
