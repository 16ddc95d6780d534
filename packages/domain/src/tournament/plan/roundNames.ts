import { formatOrdinal } from "../../common";
import type { KnockoutPhase, MatchNames } from "./types";

export interface RoundNames {
  name: string;
  /** `suffix` is " 2" for the second match of the round, and "" for its only match. */
  getMatchNames: (suffix: string) => MatchNames;
}

interface Stage {
  name: string;
  matchName: string;
  abbreviation: string;
}

const STAGES_BY_SLOT_COUNT: Record<number, Stage | undefined> = {
  2: { name: "Final", matchName: "Final", abbreviation: "Final" },
  4: { name: "Semi-finals", matchName: "Semi-final", abbreviation: "SF" },
  8: { name: "Quarter-finals", matchName: "Quarter-final", abbreviation: "QF" }
};

function createRoundNames({ name, matchName, abbreviation }: Stage): RoundNames {
  return {
    name,
    getMatchNames: (suffix) => ({
      label: matchName + suffix,
      shortLabel: abbreviation + suffix,
      destination: matchName + suffix,
      description: `${suffix ? "a" : "the"} ${matchName.toLowerCase()}`
    })
  };
}

export const REPECHAGE_NAMES = createRoundNames({
  name: "Repechage",
  matchName: "Repechage match",
  abbreviation: "Rep."
});

export const PLAY_IN_NAMES = createRoundNames({
  name: "Play-in",
  matchName: "Play-in",
  abbreviation: "Play-in"
});

/** (5, 4) → "5th–8th", (7, 2) → "7th place". */
export function formatPlacement(firstPosition: number, playerCount: number): string {
  const first = formatOrdinal(firstPosition);
  return playerCount === 2 ? `${first} place` : `${first}–${formatOrdinal(firstPosition + playerCount - 1)}`;
}

function createPlacementNames(firstPosition: number, playerCount: number): RoundNames {
  const label = formatPlacement(firstPosition, playerCount);
  const destination = `${label.replace(" ", "-")} match`;
  const description = playerCount === 2 ? `the ${destination}` : `a match for ${label}`;
  return {
    name: label,
    getMatchNames: (suffix) => ({
      label,
      shortLabel: suffix ? destination + suffix : label,
      destination,
      description
    })
  };
}

/** The names of a round of `slotCount` slots, in which `playerCount` players contest `firstPosition`. */
export function getKnockoutNames(
  phase: KnockoutPhase,
  slotCount: number,
  firstPosition: number,
  playerCount: number
): RoundNames {
  if (phase === "placement") return createPlacementNames(firstPosition, playerCount);
  const stage = STAGES_BY_SLOT_COUNT[slotCount] ?? {
    name: `Round of ${slotCount}`,
    matchName: `Round-of-${slotCount} match`,
    abbreviation: `R${slotCount} match`
  };
  if (phase === "main") return createRoundNames(stage);
  return createRoundNames({
    name: stage.name,
    matchName: `Consolation ${stage.matchName.toLowerCase()}`,
    abbreviation: `Cons. ${stage.abbreviation}`
  });
}
