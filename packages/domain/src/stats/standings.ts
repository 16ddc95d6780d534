import { getAtpTable, type AtpRow, type AtpTable } from "../cycle/atpTable";
import { listTournamentCycles } from "../cycle/cycles";
import { getGrade } from "../cycle/points";
import type { Cycle } from "../cycle/schema";
import { getPairScale, listSessionPositions, type Session, type SessionPosition } from "../cycle/sessions";
import type { Group } from "../group/schema";
import { listLinkedTournaments } from "../group/tournaments";
import type { Tournament } from "../tournament/types";

/** One player's rows in a cycle's ATP table, ranked by total and by mean points. */
export interface CycleStanding {
  cycle: Cycle;
  sessions: Session[];
  playerCount: number;
  totalRow: AtpRow;
  meanRow: AtpRow;
  /** The rows of the other players who have the same `totalPoints`. */
  tiedRows: AtpRow[];
}

/** Undefined for a player without a result in `cycle`. */
export function findCycleStanding(group: Group, cycle: Cycle, playerId: string): CycleStanding | undefined {
  const findRow = ({ rows }: AtpTable): AtpRow | undefined =>
    rows.find(({ player }) => player.id === playerId);
  const table = getAtpTable(group, cycle, "total");
  const totalRow = findRow(table);
  const meanRow = findRow(getAtpTable(group, cycle, "mean"));
  if (!totalRow || !meanRow) return undefined;
  const tiedRows = table.rows.filter((row) => row !== totalRow && row.totalPoints === totalRow.totalPoints);
  return { cycle, sessions: table.sessions, playerCount: table.rows.length, totalRow, meanRow, tiedRows };
}

/** A pair split by level is graded on the `PairScale` of its first cycle. Undefined without a final position. */
export function findTournamentGrade(
  group: Group,
  tournament: Tournament,
  playerId: string
): (SessionPosition & { grade: number }) | undefined {
  const pairScale = getPairScale(listTournamentCycles(group, tournament.id).at(0), tournament.id);
  const entry = listSessionPositions(listLinkedTournaments(group, tournament), pairScale).find(
    (candidate) => candidate.playerId === playerId && candidate.tournamentId === tournament.id
  );
  return entry && { ...entry, grade: getGrade(entry.position, entry.playerCount) };
}
