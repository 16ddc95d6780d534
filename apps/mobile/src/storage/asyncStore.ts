import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";

import { StorageFull, type Store } from "./Store";

/**
 * iOS keeps shorter values in a shared manifest and deletes the key's file before it writes that manifest,
 * so a failed write would lose the record. Longer values are written atomically, to a file each.
 */
const IOS_MIN_VALUE_LENGTH = 1025;

/** The quota errors of the web, Android and iOS implementations. */
const QUOTA_ERROR_PATTERN =
  /QuotaExceededError|SQLITE_FULL|database or disk is full|Failed to write (value|manifest)/;

export const asyncStore: Store = {
  // Android's is set by plugins/withStorageQuota.js.
  quotaBytes: Platform.select({ web: 5_000_000, android: 40_000_000 }),
  get: async (key) => (await AsyncStorage.getItem(key))?.trimEnd() ?? null,
  async set(key, value) {
    const isIos = Platform.OS === "ios";
    const isNewIosKey = isIos && !(await AsyncStorage.getAllKeys()).includes(key);
    try {
      await AsyncStorage.setItem(key, isIos ? value.padEnd(IOS_MIN_VALUE_LENGTH) : value);
    } catch (error) {
      // iOS keeps a failed new key in its in-memory manifest, which the next write would persist.
      if (isNewIosKey) await AsyncStorage.removeItem(key).catch(() => undefined);
      throw QUOTA_ERROR_PATTERN.test(String(error)) ? new StorageFull(key, { cause: error }) : error;
    }
  },
  remove: (key) => AsyncStorage.removeItem(key),
  listKeys: () => AsyncStorage.getAllKeys()
};
