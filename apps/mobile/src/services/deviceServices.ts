import { asyncStore } from "../storage/asyncStore";
import { alarm } from "./alarm";
import { backupStore } from "./backupStore";
import { clipboard } from "./clipboard";
import { files } from "./files";
import { haptics } from "./haptics";
import { ids } from "./ids";
import { instanceLock } from "./instanceLock";
import { printer } from "./printer";
import type { Services } from "./Services";

export const deviceServices: Services = {
  store: asyncStore,
  backupStore,
  instanceLock,
  clock: { getNow: () => new Date() },
  ids,
  haptics,
  alarm,
  clipboard,
  files,
  printer
};
