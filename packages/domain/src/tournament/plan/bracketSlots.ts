/**
 * The 0-based seeds in standard slot order (1–8, 4–5, 2–7, 3–6), for the smallest power of two that holds
 * `entrantCount`. A seed of `entrantCount` or more is a bye. The lower seed of a pair has the odd index.
 */
export function getSlotSeeds(entrantCount: number): number[] {
  let slotSeeds = [0];
  while (slotSeeds.length < entrantCount) {
    const lastSeed = 2 * slotSeeds.length - 1;
    slotSeeds = slotSeeds.flatMap((seed) => [seed, lastSeed - seed]);
  }
  return slotSeeds;
}

/**
 * `getSlotSeeds` in which the lower seed of each same-pool pair has exchanged slots with the nearest other
 * lower seed that resolves it; of two equally near, the weaker. `poolIndexes` is indexed by seed.
 */
export function getSeparatedSlotSeeds(poolIndexes: readonly number[]): number[] {
  const slotSeeds = getSlotSeeds(poolIndexes.length);
  const getPoolIndex = (slotIndex: number): number => poolIndexes[slotSeeds[slotIndex]];
  const lowerSlotIndexes = [...slotSeeds.keys()].filter(
    (slotIndex) => slotIndex % 2 === 1 && slotSeeds[slotIndex] < poolIndexes.length
  );

  for (const slotIndex of lowerSlotIndexes) {
    const poolIndex = getPoolIndex(slotIndex);
    if (getPoolIndex(slotIndex - 1) !== poolIndex) continue;
    const seed = slotSeeds[slotIndex];
    const [otherSeed] = lowerSlotIndexes
      .filter((index) => getPoolIndex(index) !== poolIndex && getPoolIndex(index - 1) !== poolIndex)
      .map((index) => slotSeeds[index])
      .sort((first, second) => Math.abs(first - seed) - Math.abs(second - seed) || second - first);
    if (otherSeed === undefined) continue;
    slotSeeds[slotSeeds.indexOf(otherSeed)] = seed;
    slotSeeds[slotIndex] = otherSeed;
  }
  return slotSeeds;
}
