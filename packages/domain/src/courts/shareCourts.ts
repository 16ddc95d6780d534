import { DomainError, MAX_COURT_COUNT } from "../common";

export function assertCourtCount(courtCount: number): void {
  if (Number.isInteger(courtCount) && courtCount >= 0 && courtCount <= MAX_COURT_COUNT) return;
  throw new DomainError(
    "tooManyCourts",
    { courtCount },
    `courtCount ${courtCount} is not an integer from 0 to ${MAX_COURT_COUNT}`
  );
}

/** Courts 1 to `courtCount`. */
export function listCourtNumbers(courtCount: number): number[] {
  assertCourtCount(courtCount);
  return Array.from({ length: courtCount }, (_, index) => index + 1);
}

/**
 * Courts 1 to `courtCount` by side, for one or two `matchCounts`. Each side gets at least one court, and
 * the larger of the sides' matches per court is as small as possible. A `courtCount` of 0 means no courts.
 */
export function shareCourts(courtCount: number, matchCounts: readonly number[]): number[][] {
  const courtNumbers = listCourtNumbers(courtCount);
  if (courtCount === 0 || matchCounts.length < 2) return matchCounts.map(() => [...courtNumbers]);
  if (courtCount === 1) {
    throw new DomainError("tooFewCourts", { courtCount }, "courtCount 1 is below the side count 2");
  }
  const loads = courtNumbers
    .slice(0, -1)
    .map((firstCount) => Math.max(matchCounts[0] / firstCount, matchCounts[1] / (courtCount - firstCount)));
  const firstCount = loads.lastIndexOf(Math.min(...loads)) + 1;
  return [courtNumbers.slice(0, firstCount), courtNumbers.slice(firstCount)];
}

/** Deals `refereeOnlyIds` to the sides in turn: a referee of both sides could be called to two courts. */
export function shareReferees(refereeOnlyIds: readonly string[], sideCount: number): string[][] {
  return Array.from({ length: sideCount }, (_, sideIndex) =>
    refereeOnlyIds.filter((_, index) => index % sideCount === sideIndex)
  );
}
