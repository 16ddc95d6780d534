import {
  countRefereeDuties,
  formatCount,
  formatDayAndMonth,
  formatList,
  formatMatchCount,
  formatOrdinal,
  MAX_GRADE,
  type CycleStanding,
  type Session
} from "@classcourt/domain";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "../../theme";
import { formatMean } from "../cycles/cycleText";
import { AppText, Card, Column, describeTrend, Figure, Row, TrendMark } from "../ui";
import { AtpChart } from "./AtpChart";
import { GradeSummary } from "./GradeSummary";

/** "18 Dec", or "18 Dec (refereed 5 matches)" for a referee-only player. */
function describeMissedSession({ date, tournaments }: Session, playerId: string): string {
  const dutyCount = countRefereeDuties(tournaments, playerId);
  return formatDayAndMonth(date) + (dutyCount > 0 ? ` (refereed ${formatMatchCount(dutyCount)})` : "");
}

function describeTie({ totalRow: { rank, bestPosition }, tiedRows }: CycleStanding): string {
  const sharedCount = tiedRows.filter((row) => row.rank === rank).length;
  const tiebreak = `best position (${formatOrdinal(bestPosition)})`;
  return sharedCount > 0
    ? `Shares this rank with ${formatCount(sharedCount, "player")}: same points, same ${tiebreak}.`
    : `Tied on points with ${formatCount(tiedRows.length, "player")}: the ${tiebreak} decides.`;
}

/** One sentence per session whose position on the class scale differs from that in its own tournament. */
function describeClassPositions({ sessions, totalRow }: CycleStanding): string[] {
  return totalRow.records.flatMap((record, sessionIndex) => {
    const tournament = sessions[sessionIndex].tournaments.find(({ id }) => id === record?.tournamentId);
    const entry = tournament?.finalRanking?.find(({ playerId }) => playerId === totalRow.player.id);
    if (!record || !tournament || !entry || entry.position === record.position) return [];
    return `${formatOrdinal(entry.position)} in ${tournament.name} counts as ${formatOrdinal(record.position)} in the class.`;
  });
}

export function CycleStandingCard({ standing }: { standing: CycleStanding }): ReactElement {
  const { cycle, sessions, playerCount, totalRow, meanRow } = standing;
  const { rank, rankChange, grade, attendedCount, missedSessionIndexes } = totalRow;
  const missedDates = missedSessionIndexes.map((index) =>
    describeMissedSession(sessions[index], totalRow.player.id)
  );
  const classPositionNotes = describeClassPositions(standing);
  return (
    <Card padding="none">
      <GradeSummary
        title={cycle.name}
        positionLabel="ATP rank"
        position={rank}
        playerCount={playerCount}
        grade={grade}
      >
        {sessions.length > 1 && (
          <Row gap="xs" accessible role="group" aria-label={`Trend ${describeTrend(rankChange)}`}>
            <TrendMark rankChange={rankChange} />
            <AppText variant="caption" color="muted">
              {rankChange === 0 ? "no change" : "last session"}
            </AppText>
          </Row>
        )}
      </GradeSummary>
      <Column style={styles.body}>
        <Row justify="between" wrap>
          <Figure label="ATP points" value={totalRow.totalPoints} />
          <Figure
            label="Sessions"
            value={attendedCount}
            suffix={`of ${attendedCount + missedDates.length}`}
          />
          <Figure label="Mean points" value={formatMean(totalRow.meanPoints)} />
        </Row>
        <AtpChart sessions={sessions} row={totalRow} maxPoints={cycle.atpScale[0]} />
        {classPositionNotes.length > 0 && <AppText color="muted">{classPositionNotes.join(" ")}</AppText>}
        {standing.tiedRows.length > 0 && <AppText color="muted">{describeTie(standing)}</AppText>}
        {(missedDates.length > 0 || meanRow.rank !== rank) && (
          <AppText color="muted">
            {missedDates.length > 0 && <AppText color="warning">Missed {formatList(missedDates)}. </AppText>}
            By mean points: {formatOrdinal(meanRow.rank)}, which gives {meanRow.grade}/{MAX_GRADE}.
          </AppText>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ body: { padding: spacing.lg } });
