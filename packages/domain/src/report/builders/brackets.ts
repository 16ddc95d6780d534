import type { Group } from "../../group";
import { getPlayerNames, type PlayerNames } from "../../roster";
import {
  listBracketViews,
  type BracketSide,
  type BracketSlot,
  type BracketView,
  type KnockoutPhase,
  type Tournament
} from "../../tournament";
import type { Report, TreeSection, TreeSlot } from "../types";
import { FORFEIT_LEGEND, getScoreCell, getTournamentHeader } from "./tournamentParts";

function getSideText(side: BracketSide, names: PlayerNames): string {
  if (side.kind === "player") return names.getFullName(side.playerId);
  return side.kind === "bye" ? "Bye" : side.text;
}

function createSlot(
  { sides, match, nextSlotIndex }: BracketSlot,
  phase: KnockoutPhase,
  names: PlayerNames
): TreeSlot {
  return {
    // Placeholders refer to a match by its short label.
    label: match?.shortLabel,
    // The winners of the repechage are ranked before the play-in, so its connectors would cross.
    hasConnector: phase !== "repechage" && nextSlotIndex !== undefined,
    sides: sides.map((side, index) => ({
      text: getSideText(side, names),
      isPlaceholder: side.kind !== "player",
      isWinner: side.kind === "player" && side.playerId === match?.winnerId,
      score: match && getScoreCell(match, index === 0 ? "A" : "B")
    }))
  };
}

function createTree({ phase, title, rounds }: BracketView, names: PlayerNames): TreeSection {
  return {
    kind: "tree",
    title,
    rounds: rounds.map(({ name, slots }) => ({
      name,
      slots: slots.map((slot) => createSlot(slot, phase, names))
    }))
  };
}

/** During the pools, the brackets are blank forms whose sides are placeholders. */
export function buildBracketsReport(group: Group, tournament: Tournament): Report {
  const names = getPlayerNames(group.players);
  return {
    ...getTournamentHeader(group, tournament),
    title: "Brackets",
    note: `Winners are in bold. ${FORFEIT_LEGEND}`,
    sections: listBracketViews(tournament).map((view) => createTree(view, names))
  };
}
