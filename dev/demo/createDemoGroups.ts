import type { Group } from "@classcourt/domain";

import { createClass } from "./createClass";
import { addChallenges, addFinishedCycle, COURT_NUMBERS } from "./createHistory";
import { addTournament, addTournamentPair, HEAVIEST_FORMULA } from "./createTournament";

export function createDemoGroups(): Group[] {
  const cycleClass = addChallenges(addFinishedCycle(createClass({ name: "5B", playerCount: 28 }, 0), 8), 60);
  const finalPhaseClass = createClass(
    { name: "4A", activity: "Table tennis", playerCount: 30, hasLongNames: true },
    1
  );
  return [
    addTournamentPair(cycleClass, { courtNumbers: COURT_NUMBERS, hasReferees: true, resultCount: 8 }),
    addTournament(finalPhaseClass, { name: "Winter cup", formula: HEAVIEST_FORMULA, resultCount: 62 }),
    createClass({ name: "6C", activity: "", playerCount: 12 }, 2)
  ];
}
