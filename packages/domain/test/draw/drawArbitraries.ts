import fc from "fast-check";

import { createPlayers } from "../support/players";

export const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 400 };

/** "M4 F3" → a boy of level 4, then a girl of level 3. */
export function parsePlayers(codes) {
  const tokens = codes.split(" ");
  return createPlayers(tokens.length, (index) => ({
    gender: tokens[index][0],
    level: Number(tokens[index][1])
  }));
}

export function createClassArbitrary({
  minLength = 3,
  maxLength = 64,
  genders = ["F", "F", "M", "M", "X"]
} = {}) {
  const traits = fc.record({ gender: fc.constantFrom(...genders), level: fc.integer({ min: 1, max: 4 }) });
  return fc
    .array(traits, { minLength, maxLength, size: "max" })
    .map((rows) => createPlayers(rows.length, (index) => rows[index]));
}

export const poolSizeArbitrary = fc.integer({ min: 3, max: 6 });

export const listIds = (players) => players.map((player) => player.id);
export const listLevels = (pools) => pools.map((pool) => pool.map((player) => player.level));
export const countGender = (players, gender) => players.filter((player) => player.gender === gender).length;
export const getSpread = (values) => Math.max(...values) - Math.min(...values);
