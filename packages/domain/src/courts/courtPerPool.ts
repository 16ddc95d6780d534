import type { Tournament } from "../tournament/types";

export function canUseCourtPerPool(courtCount: number, poolCount: number): boolean {
  return poolCount >= 2 && courtCount >= poolCount;
}

/** The court that each pool keeps, by pool id. Empty unless "One court per pool" is on and possible. */
export function getPoolCourts({ courtPlan, pools }: Tournament): Map<string | undefined, number> {
  const { isCourtPerPool, courtNumbers } = courtPlan;
  const isActive = isCourtPerPool && canUseCourtPerPool(courtNumbers.length, pools.length);
  return new Map(isActive ? pools.map((pool, index) => [pool.id, courtNumbers[index]]) : []);
}
