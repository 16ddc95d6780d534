import type { Group } from "../../group";
import type { Side } from "../../score";
import type { Match, Tournament } from "../../tournament";
import type { Cell, Report } from "../types";

export const FORFEIT_LEGEND = "F: forfeit. W: win by forfeit.";

export function getTournamentHeader(
  group: Group,
  tournament: Tournament
): Pick<Report, "groupName" | "subjectName" | "date"> {
  return { groupName: group.name, subjectName: tournament.name, date: tournament.createdAt };
}

/** The content of a score box: the score, a letter of `FORFEIT_LEGEND`, or nothing before the result. */
export function getScoreCell(match: Match, side: Side): Cell {
  if (match.forfeit) return match.forfeit === side || match.forfeit === "both" ? "F" : "W";
  return match[`score${side}`];
}
