import type { Group } from "@classcourt/domain";

import { createClass } from "./createClass";
import { addChallenges, addFinishedCycle, COURT_NUMBERS } from "./createHistory";
import { addTournament, addTournamentPair, HEAVIEST_FORMULA } from "./createTournament";

/** Three classes, two of which have a lesson that starts at `createdAt`. */
export function createDemoGroups(createdAt: string): Group[] {
  const cycleClass = addChallenges(
    addFinishedCycle(createClass({ name: "5B", playerCount: 28 }, 0), 8, createdAt),
    60,
    createdAt
  );
  const finalPhaseClass = createClass(
    { name: "4A", activity: "Table tennis", playerCount: 30, hasLongNames: true },
    1
  );
  return [
    addTournamentPair(cycleClass, {
      createdAt,
      courtNumbers: COURT_NUMBERS,
      hasReferees: true,
      resultCount: 8
    }),
    addTournament(finalPhaseClass, {
      createdAt,
      name: "Winter cup",
      formula: HEAVIEST_FORMULA,
      resultCount: 62
    }),
    createClass({ name: "6C", activity: "", playerCount: 12 }, 2)
  ];
}
