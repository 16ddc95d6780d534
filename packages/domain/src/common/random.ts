import { xoroshiro128plus, unsafeUniformIntDistribution } from "pure-rand";

/** Returns a uniform integer in [0, bound). */
export type RandomSource = (bound: number) => number;

/** The sequence is a function of `randomSeed` alone. */
export function createRandomSource(randomSeed: number): RandomSource {
  const generator = xoroshiro128plus(randomSeed);
  // The first outputs of adjacent seeds are correlated; a jump decorrelates them.
  generator.unsafeJump?.();
  return (bound) => unsafeUniformIntDistribution(0, bound - 1, generator);
}

export function shuffleItems<Item>(items: readonly Item[], getRandomInteger: RandomSource): Item[] {
  const shuffled = [...items];
  for (let index = shuffled.length - 1; index > 0; index--) {
    const otherIndex = getRandomInteger(index + 1);
    [shuffled[index], shuffled[otherIndex]] = [shuffled[otherIndex], shuffled[index]];
  }
  return shuffled;
}
