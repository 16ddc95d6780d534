import { DomainError, listIntegers, MAX_COURT_COUNT, sortByKeys } from "../common";

/** Courts 1 to `courtCount`. */
export function listCourtNumbers(courtCount: number): number[] {
  if (Number.isInteger(courtCount) && courtCount >= 0 && courtCount <= MAX_COURT_COUNT) {
    return listIntegers(1, courtCount);
  }
  throw new DomainError(
    "tooManyCourts",
    { courtCount },
    `courtCount ${courtCount} is not an integer from 0 to ${MAX_COURT_COUNT}`
  );
}

/**
 * Courts 1 to `courtCount` by side, for one or two `matchCounts`. Each side gets at least its `minCounts`,
 * and the larger of the sides' matches per court is minimal. A `courtCount` of 0 means no courts.
 */
export function shareCourts(
  courtCount: number,
  matchCounts: readonly number[],
  minCounts: readonly number[] = [1, 1]
): number[][] {
  const courtNumbers = listCourtNumbers(courtCount);
  if (courtCount === 0 || matchCounts.length < 2) return matchCounts.map(() => [...courtNumbers]);
  const firstCounts = courtNumbers.filter(
    (count) => count >= minCounts[0] && courtCount - count >= minCounts[1]
  );
  if (firstCounts.length === 0) {
    throw new DomainError(
      "tooFewCourts",
      { courtCount },
      `courtCount ${courtCount} is below the sum of minCounts ${minCounts.join(" and ")}`
    );
  }
  const [firstCount] = sortByKeys(firstCounts, (count) => [
    Math.max(matchCounts[0] / count, matchCounts[1] / (courtCount - count)),
    -count
  ]);
  return [courtNumbers.slice(0, firstCount), courtNumbers.slice(firstCount)];
}

/** Distributes `refereeOnlyIds` round-robin: a referee of both sides could be called to two courts. */
export function shareReferees(refereeOnlyIds: readonly string[], sideCount: number): string[][] {
  return Array.from({ length: sideCount }, (_, sideIndex) =>
    refereeOnlyIds.filter((_, index) => index % sideCount === sideIndex)
  );
}
