import { registerApp } from "@classcourt/mobile/src/registerApp";
import { deviceServices } from "@classcourt/mobile/src/services/deviceServices";
import {
  createMemoryBackupStore,
  createMemoryStore,
  encodeStoreEntries
} from "@classcourt/mobile/test/support/memoryStore";

import { createDemoGroups } from "./demo/createDemoGroups";

// The demo lives in memory: it never touches real data, and a reload resets it.
registerApp({
  ...deviceServices,
  store: createMemoryStore(encodeStoreEntries(createDemoGroups(new Date().toISOString()))),
  backupStore: createMemoryBackupStore(),
  instanceLock: { acquireLock: () => Promise.resolve() }
});
