import { getRandomValues } from "expo-crypto";

import type { IdSource } from "./Services";

/** 12 base-32 digits hold 60 random bits. */
const ID_LENGTH = 12;

export const ids: IdSource = {
  createId: () =>
    Array.from(getRandomValues(new Uint8Array(ID_LENGTH)), (byte) => (byte % 32).toString(32)).join(""),
  createRandomSeed: () => getRandomValues(new Uint32Array(1))[0] >>> 1
};
