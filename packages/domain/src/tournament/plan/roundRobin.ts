import type { Pool } from "../types";
import { addNode } from "./nodes";
import type { Plan, Source } from "./types";

/** Pairs of member indexes by round, by the circle method. With an odd count, one member rests per round. */
function scheduleRounds(memberCount: number): [number, number][][] {
  const roundCount = memberCount - 1 + (memberCount % 2);
  const rounds = Array.from({ length: roundCount }, (): [number, number][] => []);
  for (let first = 0; first < memberCount; first++) {
    for (let second = first + 1; second < memberCount; second++) {
      const sum = second === roundCount ? 2 * first : first + second;
      // The offset makes members 0 and 1, the two strongest, meet in the last round.
      rounds[(2 * roundCount - sum) % roundCount].push([first, second]);
    }
  }
  return rounds;
}

/** A pool match's id holds its two member indexes, so it survives the new schedule of a late arrival. */
export function addRoundRobin(plan: Plan, pool: Pool, name: string, members: readonly Source[]): void {
  const stagePrefix = `${pool.id}-`;
  const names = { label: name, shortLabel: name, destination: name, description: name };
  plan.poolNodes[pool.index] = scheduleRounds(members.length).flatMap((pairs, roundIndex) =>
    pairs.map(([first, second], slot) =>
      addNode(plan, {
        index: plan.nodes.length,
        id: `${stagePrefix}${first}-${second}`,
        stagePrefix,
        phase: "pool",
        poolId: pool.id,
        bracketId: undefined,
        round: roundIndex + 1,
        slot,
        names,
        sourceA: members[first],
        sourceB: members[second],
        isGated: false,
        exits: {}
      })
    )
  );
}
