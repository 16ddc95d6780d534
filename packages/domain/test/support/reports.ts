import Papa from "papaparse";

import { addCycle, addCycleSession, listTournaments, putTournament } from "../../src";
import * as report from "../../src/report";
import { createPlayers, createTestGroup } from "./players";
import { getJanuaryTimestamp } from "./timestamps";
import { drawTestTournament, playToRanking, QUICK_FORMULA } from "./tournaments";

export const EXPORTED_AT = getJanuaryTimestamp(7);

/** The lines of the report's CSV, without the byte order mark. */
export function listCsvLines(builtReport, options) {
  return report.renderCsv(builtReport, options).slice(1).split("\r\n").slice(0, -1);
}

export function parseCsvRecords(builtReport) {
  return Papa.parse(report.renderCsv(builtReport), { delimiter: ";", header: true, skipEmptyLines: true })
    .data;
}

/** A finished round robin whose final ranking is the order of `rankedPlayers`. */
export function playRoundRobin(id, rankedPlayers, overrides = {}) {
  const rankedIds = rankedPlayers.map((player) => player.id);
  return playToRanking(
    drawTestTournament(0, QUICK_FORMULA, { id, players: rankedPlayers, ...overrides }),
    rankedIds,
    7
  );
}

/** Five players and a cycle of two sessions, ranked p1 p2 p3 p4, then p3 p2 p4. p5 never plays. */
export function createReportGroup(players = createPlayers(5), name = "Winter") {
  const [first, second, third, fourth] = players;
  const tournaments = [
    playRoundRobin("t1", [first, second, third, fourth], { name, createdAt: getJanuaryTimestamp(4) }),
    playRoundRobin("t2", [third, second, fourth], { name, createdAt: getJanuaryTimestamp(6) })
  ];
  return tournaments.reduce(
    (group, tournament) => addCycleSession(putTournament(group, tournament), "cycle", tournament.id),
    addCycle(createTestGroup(players), "cycle", { name, startDate: "2027-01-01" })
  );
}

/** Every report of `group`, by name, on its last tournament, its first cycle and its first player. */
export function buildAllReports(group) {
  const tournament = listTournaments(group).at(-1);
  return {
    players: report.buildPlayersReport(group),
    ranking: report.buildRankingReport(group, tournament),
    matchResults: report.buildMatchResultsReport(group, tournament),
    poolSheets: report.buildPoolSheetsReport(group, tournament),
    brackets: report.buildBracketsReport(group, tournament),
    atpTable: report.buildAtpReport(group, group.cycles[0]),
    ladder: report.buildLadderReport(group),
    challenges: report.buildChallengesReport(group),
    groupStats: report.buildGroupStatsReport(group),
    playerStats: report.buildPlayerStatsReport(group, group.players[0])
  };
}
