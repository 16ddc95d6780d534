import type { InstanceLock } from "./Services";

/** iOS and Android run one instance of the app. */
export const instanceLock: InstanceLock = { acquireLock: () => Promise.resolve() };
