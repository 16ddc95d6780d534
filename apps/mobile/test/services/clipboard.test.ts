import { getStringAsync, setStringAsync } from "expo-clipboard";

import { clipboard } from "../../src/services/clipboard";

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));

test("text passes through with its empty lines", async () => {
  setStringAsync.mockResolvedValueOnce(true);
  await clipboard.writeText("\n14,5\n");
  expect(setStringAsync).toHaveBeenLastCalledWith("\n14,5\n");
  getStringAsync.mockResolvedValueOnce("\nLéa\n");
  expect(await clipboard.readText()).toBe("\nLéa\n");
});

test("a refused write rejects", async () => {
  setStringAsync.mockResolvedValueOnce(false);
  await expect(clipboard.writeText("14,5")).rejects.toThrow("length 4");
});
