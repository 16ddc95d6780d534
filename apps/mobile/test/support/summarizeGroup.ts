import {
  getAtpTable,
  getPlayerNames,
  getPlayerStats,
  getPoolStandings,
  listLadderRows,
  listMatches,
  listRankingRows,
  listTournaments
} from "@classcourt/domain";

/** The matches, rankings and statistics that derive from `group`, one line each. */
export function summarizeGroup(group) {
  const tournaments = listTournaments(group);
  const getName = (playerId) => playerId && getPlayerNames(group.players).getFullName(playerId);
  const joinFields = (...fields) => fields.map((field) => field ?? "-").join(" | ");
  return {
    name: group.name,
    tournaments: tournaments.map((tournament) => ({
      name: tournament.name,
      status: tournament.status,
      matches: listMatches(tournament).map((match) => {
        const { scoreA, scoreB } = match.liveScore ?? match;
        return joinFields(
          match.phase,
          match.round,
          getName(match.playerAId),
          getName(match.playerBId),
          match.status,
          scoreA,
          scoreB,
          match.forfeit,
          match.court,
          getName(match.refereeId)
        );
      }),
      standings: tournament.pools.flatMap(({ id }) =>
        getPoolStandings(tournament, id).map((row) =>
          joinFields(row.rank, getName(row.playerId), row.poolPoints)
        )
      ),
      ranking: listRankingRows(tournament).map(({ position, playerId }) =>
        joinFields(position, getName(playerId))
      )
    })),
    ladder: listLadderRows(group).map(({ rank, player, winCount, lossCount }) =>
      joinFields(rank, getName(player.id), winCount, lossCount)
    ),
    atpTables: group.cycles.map((cycle) =>
      getAtpTable(group, cycle).rows.map((row) =>
        joinFields(row.rank, getName(row.player.id), row.totalPoints, row.grade)
      )
    ),
    statistics: group.players.map(({ id }) => {
      const stats = getPlayerStats(id, tournaments, group.challenges);
      return joinFields(
        getName(id),
        stats.winCount,
        stats.lossCount,
        stats.pointsFor,
        stats.pointsAgainst,
        stats.bestPosition
      );
    })
  };
}
