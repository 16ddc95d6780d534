import { DomainError } from "../common";
import { DEFAULT_ATP_SCALE, MIN_ATP_POINTS } from "./schema";

/** Past the end of a scale, each position earns this much less than the previous one. */
export const ATP_POINTS_STEP = 2;
export const MAX_GRADE = 20;

function assertPosition(position: number, playerCount: number): void {
  if ([position, playerCount].every(Number.isInteger) && position >= 1 && position <= playerCount) return;
  throw new DomainError(
    "positionOutOfRange",
    { position },
    `position ${position} is not an integer from 1 to ${playerCount}`
  );
}

export function getAtpPoints(position: number, atpScale: readonly number[] = DEFAULT_ATP_SCALE): number {
  assertPosition(position, Number.MAX_SAFE_INTEGER);
  if (atpScale.length === 0) return MIN_ATP_POINTS;
  const listedPosition = Math.min(position, atpScale.length);
  const points = atpScale[listedPosition - 1] - ATP_POINTS_STEP * (position - listedPosition);
  return Math.max(MIN_ATP_POINTS, points);
}

/** True when the two scales give every position the same points, whatever their lengths. */
export function isSameAtpScale(first: readonly number[], second: readonly number[]): boolean {
  return (first.length > second.length ? first : second).every(
    (_, index) => getAtpPoints(index + 1, first) === getAtpPoints(index + 1, second)
  );
}

/** Out of `MAX_GRADE`, rounded half up to one decimal. */
export function getGrade(position: number, playerCount: number): number {
  assertPosition(position, playerCount);
  // One division of integers keeps an exact half exact.
  return Math.round((10 * MAX_GRADE * (playerCount - position + 1)) / playerCount) / 10;
}
