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
import { formatPlacement } from "../../tournament/plan/roundNames";
import type { ConnectorStyle, Report, TreeSection, TreeSlot } from "../types";
import { FORFEIT_LEGEND, getScoreCell, getTournamentHeader } from "./tournamentParts";

const THIRD_PLACE_TITLE = formatPlacement(3, 2);
const PLAY_IN_LEGEND = " Dashed line: the winner of a play-in goes on.";

function getSideText(side: BracketSide, names: PlayerNames): string {
  if (side.kind === "player") return names.getFullName(side.playerId);
  return side.kind === "bye" ? "Bye" : side.text;
}

function getConnectorStyle(phase: KnockoutPhase, nextSlotIndex?: number): ConnectorStyle | undefined {
  // The winners of the repechage are ranked before the play-in, so its connectors would cross.
  if (phase === "repechage") return undefined;
  return nextSlotIndex === undefined ? "dashed" : "solid";
}

function createSlot(
  { sides, match, nextSlotIndex }: BracketSlot,
  phase: KnockoutPhase,
  names: PlayerNames
): TreeSlot {
  return {
    // Placeholders refer to a match by its short label.
    label: match?.shortLabel,
    connector: getConnectorStyle(phase, nextSlotIndex),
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

/** The main bracket, the third-place match beside it, then the others in their order. */
function listViewsInPrintOrder(tournament: Tournament): BracketView[] {
  const views = listBracketViews(tournament);
  const isPodiumView = ({ phase, title }: BracketView): boolean =>
    phase === "main" || title === THIRD_PLACE_TITLE;
  return [...views.filter(isPodiumView), ...views.filter((view) => !isPodiumView(view))];
}

/** During the pools, the brackets are blank forms whose sides are placeholders. */
export function buildBracketsReport(group: Group, tournament: Tournament): Report {
  const names = getPlayerNames(group.players);
  const views = listViewsInPrintOrder(tournament);
  return {
    ...getTournamentHeader(group, tournament),
    title: "Brackets",
    note: `Winners are in bold. ${FORFEIT_LEGEND}${tournament.repechageTargets ? PLAY_IN_LEGEND : ""}`,
    sections: views.map((view) => createTree(view, names))
  };
}
