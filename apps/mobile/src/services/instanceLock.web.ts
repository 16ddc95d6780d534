import type { InstanceLock } from "./Services";

const LOCK_NAME = "classcourt-store";
/** After a reload, the previous page can hold the lock for a moment. */
const BLOCKED_DELAY_MS = 500;

let acquisition: Promise<void> | undefined;

export const instanceLock: InstanceLock = {
  acquireLock: (onBlocked) =>
    (acquisition ??= new Promise((resolve, reject) => {
      const request = navigator.locks.request(LOCK_NAME, () => {
        clearTimeout(timer);
        void navigator.storage.persist();
        resolve();
        // The lock is held until this promise settles, which is never, or the page closes.
        return new Promise(() => undefined);
      });
      const timer = setTimeout(onBlocked, BLOCKED_DELAY_MS);
      request.catch((error) => {
        clearTimeout(timer);
        reject(error);
      });
    }))
};
