import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";

import { asyncStore } from "../../src/storage/asyncStore";
import { StorageFull } from "../../src/storage/Store";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock")
);

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

test("a short value is padded past the iOS manifest limit, and reads back unpadded", async () => {
  await asyncStore.set("key", "value");
  expect(await AsyncStorage.getItem("key")).toHaveLength(Platform.OS === "ios" ? 1025 : 5);
  expect(await asyncStore.get("key")).toBe("value");
  await asyncStore.remove("key");
  expect(await asyncStore.get("key")).toBeNull();
});

test.each([
  "database or disk is full (code 13 SQLITE_FULL)",
  "Failed to write value.Error Domain=NSCocoaErrorDomain Code=640",
  "Failed to write manifest file."
])("%p is StorageFull", async (message) => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error(message));
  await expect(asyncStore.set("key", "value")).rejects.toThrow(StorageFull);
  expect(AsyncStorage.removeItem).toHaveBeenCalledTimes(Platform.OS === "ios" ? 1 : 0);
});

test("another failure is passed on, without a retry, and keeps the previous value", async () => {
  await asyncStore.set("key", "previous");
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("database is locked"));
  await expect(asyncStore.set("key", "next")).rejects.toThrow("database is locked");
  expect(await asyncStore.get("key")).toBe("previous");
});
