import type { FullFormula } from "../draw/schema";
import { summarizeFormula } from "../tournament";

export interface FinalPhaseRoute {
  origin: "qualifiers" | "firstRoundLosers" | "nonQualifiers";
  playerCount: number;
  /** "ranking" means that these players have no further match. */
  destination: "main" | "repechage" | "consolation" | "placement" | "ranking";
}

const SEMI_FINALIST_COUNT = 4;

/** Where each set of players goes after the pools. An empty set has no route, nor has the final's loser. */
export function listFinalPhaseRoutes(playerCount: number, formula: FullFormula): FinalPhaseRoute[] {
  const { poolSizes, qualifierCount, byeCount, consolationPlayerCount, matchCounts } = summarizeFormula(
    playerCount,
    formula
  );
  const { placement, qualifiersPerPool } = formula;
  const nonQualifierCount = playerCount - qualifierCount;
  const loserCount = qualifierCount > 2 ? (qualifierCount - byeCount) / 2 : 0;

  function getLoserDestination(): FinalPhaseRoute["destination"] {
    if (matchCounts.repechage > 0) return "repechage";
    if (consolationPlayerCount > nonQualifierCount) return "consolation";
    const isPlaced = placement === "all" || (placement === "third" && qualifierCount === SEMI_FINALIST_COUNT);
    return isPlaced && loserCount > 1 ? "placement" : "ranking";
  }

  function getNonQualifierDestination(): FinalPhaseRoute["destination"] {
    if (consolationPlayerCount > 0) return "consolation";
    const bestTierSize = poolSizes.filter((size) => size > qualifiersPerPool).length;
    return placement === "all" && bestTierSize > 1 ? "placement" : "ranking";
  }

  const routes: FinalPhaseRoute[] = [
    {
      origin: "qualifiers",
      playerCount: qualifierCount,
      destination: qualifierCount > 1 ? "main" : "ranking"
    },
    { origin: "firstRoundLosers", playerCount: loserCount, destination: getLoserDestination() },
    { origin: "nonQualifiers", playerCount: nonQualifierCount, destination: getNonQualifierDestination() }
  ];
  return routes.filter((route) => route.playerCount > 0);
}
