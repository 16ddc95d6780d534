import { getRandomValues } from "expo-crypto";

import { ids } from "../../src/services/ids";

jest.mock("expo-crypto", () => ({ getRandomValues: jest.fn() }));

test.each([
  [0, "000000000000", 0],
  [0xffffffff, "vvvvvvvvvvvv", 2 ** 31 - 1]
])("random value %d gives the id %s and the seed %d", (randomValue, expectedId, expectedSeed) => {
  getRandomValues.mockImplementation((array) => array.fill(randomValue));
  expect(ids.createId()).toBe(expectedId);
  expect(ids.createRandomSeed()).toBe(expectedSeed);
});
