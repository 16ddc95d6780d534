import { notificationAsync } from "expo-haptics";

import { haptics } from "../../src/services/haptics";

jest.mock("expo-haptics", () => ({ ...jest.requireActual("expo-haptics"), notificationAsync: jest.fn() }));

test("a success and a refusal use distinct feedback types, and a rejection is handled", () => {
  notificationAsync.mockRejectedValue(new Error("no vibrator"));
  haptics.signalSuccess();
  haptics.signalRefusal();
  expect(notificationAsync.mock.calls).toEqual([["success"], ["error"]]);
});
