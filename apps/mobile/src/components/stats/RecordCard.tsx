import { formatPosition, formatSigned, type Level, type PlayerStats } from "@classcourt/domain";
import type { ReactElement } from "react";

import { useLayout } from "../../layout/useLayout";
import { AppText, Card, Column, Divider, Figure, Grid, Row } from "../ui";
import { ResultMark } from "./ResultMark";
import { WinRateRing } from "./WinRateRing";

const RECENT_MATCH_COUNT = 5;
const SUMMARY_MIN_WIDTH = 160;

export function RecordCard({ stats, level }: { stats: PlayerStats; level: Level }): ReactElement {
  const { fontScale, hasLargeText } = useLayout();
  const recentWinFlags = stats.matches
    .slice(-RECENT_MATCH_COUNT)
    .map(({ isWin }) => isWin)
    .reverse();
  const formLabel = recentWinFlags.map((isWin) => (isWin ? "won" : "lost")).join(", ");
  return (
    <Card>
      <Row gap="xl" justify="center" wrap>
        <WinRateRing winRate={stats.winRate} />
        <Column gap="sm" flex style={{ minWidth: SUMMARY_MIN_WIDTH * fontScale }}>
          <Grid columnCount={3} gap="xs">
            <Figure label="Matches" value={stats.matchCount} variant="title" />
            <Figure label="Wins" value={stats.winCount} variant="title" />
            <Figure label="Losses" value={stats.lossCount} variant="title" />
          </Grid>
          <Column gap="xs" accessible role="group" aria-label={`Recent form, latest first: ${formLabel}`}>
            <AppText variant="caption" color="muted">
              Recent form, latest first
            </AppText>
            <Row gap="xs">
              {recentWinFlags.map((isWin, index) => (
                <ResultMark key={index} isWin={isWin} />
              ))}
            </Row>
          </Column>
        </Column>
      </Row>
      <Divider />
      <Grid columnCount={hasLargeText ? 2 : 3}>
        <Figure label="Points for" value={stats.pointsFor} />
        <Figure label="Points against" value={stats.pointsAgainst} />
        <Figure label="Difference" value={formatSigned(stats.pointsFor - stats.pointsAgainst)} />
        <Figure label="Best finish" value={formatPosition(stats.bestPosition)} />
        <Figure label="Tournaments" value={stats.participations.length} />
        <Figure label="Level" value={level} />
        <Figure label="Forfeits" value={stats.forfeitLossCount} />
        <Figure label="Wins by forfeit" value={stats.forfeitWinCount} />
        <Figure label="Refereed" value={stats.refereeDutyCount} />
      </Grid>
    </Card>
  );
}
