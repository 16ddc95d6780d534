import {
  findCycle,
  findRosterPlayer,
  findTournament,
  formatFullName,
  type Cycle,
  type Group,
  type RankingBasis,
  type StatsScope,
  type Tournament
} from "@classcourt/domain";

import {
  createAtpOption,
  createGroupStatsOption,
  createPlayersOption,
  createPlayerStatsOption,
  listLadderOptions,
  listTournamentOptions,
  type ReportOption
} from "./reportOptions";

export type ExportSubject = { groupId: string } & (
  | { kind: "group" }
  | { kind: "tournament"; tournamentId: string }
  | { kind: "cycle"; cycleId: string; basis?: RankingBasis }
  | { kind: "ladder" }
  | { kind: "statistics"; scope?: StatsScope }
  | { kind: "player"; playerId: string; scope?: StatsScope }
);

export type SchoolExportSource = { tournament: Tournament } | { cycle: Cycle; basis?: RankingBasis };

export interface ExportMenu {
  subjectName: string;
  options: ReportOption[];
  schoolSource?: SchoolExportSource;
}

/** Undefined when `subject` names a record that `group` does not have. */
export function getExportMenu(group: Group, subject: ExportSubject): ExportMenu | undefined {
  switch (subject.kind) {
    case "group":
      return {
        subjectName: group.name,
        options: [createPlayersOption(group), createGroupStatsOption(group), ...listLadderOptions(group)]
      };
    case "ladder":
      return { subjectName: group.name, options: listLadderOptions(group) };
    case "statistics":
      return { subjectName: group.name, options: [createGroupStatsOption(group, subject.scope)] };
    case "tournament": {
      const tournament = findTournament(group, subject.tournamentId);
      if (!tournament) return undefined;
      return {
        subjectName: tournament.name,
        options: listTournamentOptions(group, tournament),
        schoolSource: { tournament }
      };
    }
    case "cycle": {
      const cycle = findCycle(group, subject.cycleId);
      if (!cycle) return undefined;
      const { basis } = subject;
      return {
        subjectName: cycle.name,
        options: [createAtpOption(group, cycle, basis)],
        schoolSource: { cycle, basis }
      };
    }
    case "player": {
      const player = findRosterPlayer(group, subject.playerId);
      if (!player) return undefined;
      return {
        subjectName: formatFullName(player),
        options: [createPlayerStatsOption(group, player, subject.scope)]
      };
    }
  }
}
