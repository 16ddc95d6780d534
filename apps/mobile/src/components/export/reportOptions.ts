import {
  countRosterPlayers,
  formatCount,
  formatMatchCount,
  hasRanking,
  listBracketViews,
  listCycleSessions,
  resolveScope,
  type Cycle,
  type Group,
  type Player,
  type RankingBasis,
  type StatsScope,
  type Tournament
} from "@classcourt/domain";
import {
  buildAtpReport,
  buildBracketsReport,
  buildChallengesReport,
  buildGroupStatsReport,
  buildLadderReport,
  buildMatchResultsReport,
  buildPlayersReport,
  buildPlayerStatsReport,
  buildPoolSheetsReport,
  buildRankingReport,
  type Report
} from "@classcourt/domain/report";

export interface ReportOption {
  title: string;
  description: string;
  isPdfOnly?: boolean;
  /** Present while the report would be empty. It names the next step. */
  disabledReason?: string;
  buildReport(): Report;
}

export const UNFINISHED_TOURNAMENT_REASON = "Finish the tournament first";

function findEmptyGroupReason(group: Group): string | undefined {
  return countRosterPlayers(group) > 0 ? undefined : "Add players first";
}

export function findEmptyCycleReason(group: Group, cycle: Cycle): string | undefined {
  return listCycleSessions(group, cycle).some(hasRanking) ? undefined : "Add a finished tournament first";
}

export function createPlayersOption(group: Group): ReportOption {
  return {
    title: "Players",
    description: "With gender and level",
    disabledReason: findEmptyGroupReason(group),
    buildReport: () => buildPlayersReport(group)
  };
}

export function createGroupStatsOption(group: Group, scope?: StatsScope): ReportOption {
  return {
    title: "Statistics",
    description: scope ? resolveScope(group, scope).name : "One line per player",
    disabledReason: findEmptyGroupReason(group),
    buildReport: () => buildGroupStatsReport(group, scope)
  };
}

export function createPlayerStatsOption(group: Group, player: Player, scope?: StatsScope): ReportOption {
  return {
    title: "Player statistics",
    description: resolveScope(group, scope).name,
    isPdfOnly: true,
    buildReport: () => buildPlayerStatsReport(group, player, scope)
  };
}

export function createAtpOption(group: Group, cycle: Cycle, basis?: RankingBasis): ReportOption {
  return {
    title: "ATP ranking",
    description: basis === "mean" ? "By mean points" : "By total points",
    disabledReason: findEmptyCycleReason(group, cycle),
    buildReport: () => buildAtpReport(group, cycle, basis)
  };
}

export function listLadderOptions(group: Group): ReportOption[] {
  return [
    {
      title: "Ladder",
      description: "Current ranks",
      disabledReason: findEmptyGroupReason(group),
      buildReport: () => buildLadderReport(group)
    },
    {
      title: "Challenges",
      description: formatCount(group.challenges.length, "result"),
      disabledReason: group.challenges.length > 0 ? undefined : "Score a challenge first",
      buildReport: () => buildChallengesReport(group)
    }
  ];
}

export function listTournamentOptions(group: Group, tournament: Tournament): ReportOption[] {
  const { status, entrants, pools, results } = tournament;
  const options: (ReportOption | false)[] = [
    {
      title: "Final ranking",
      description: formatCount(entrants.length, "player"),
      disabledReason: status === "done" ? undefined : UNFINISHED_TOURNAMENT_REASON,
      buildReport: () => buildRankingReport(group, tournament)
    },
    {
      title: "Match results",
      description: formatMatchCount(results.length),
      disabledReason: results.length > 0 ? undefined : "Score a match first",
      buildReport: () => buildMatchResultsReport(group, tournament)
    },
    pools.length > 0 && {
      title: "Pool sheets",
      description: status === "pools" ? "With boxes to fill in on court" : "Scores and standings",
      isPdfOnly: true,
      buildReport: () => buildPoolSheetsReport(group, tournament)
    },
    listBracketViews(tournament).length > 0 && {
      title: "Brackets",
      description: status === "pools" ? "Blank until the pools end" : "Every round, as a tree",
      isPdfOnly: true,
      buildReport: () => buildBracketsReport(group, tournament)
    }
  ];
  return options.filter((option) => option !== false);
}
