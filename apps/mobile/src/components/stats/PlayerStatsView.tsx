import {
  findCycleStanding,
  formatMatchCount,
  getPlayerNames,
  getScopedPlayerStats,
  listCycles,
  resolveScope,
  type Group,
  type Player,
  type StatsScope
} from "@classcourt/domain";
import type { ReactElement } from "react";

import { Column, EmptyState, Row, useIsPainted } from "../ui";
import { CycleStandingCard } from "./CycleStandingCard";
import { HistorySection } from "./HistorySection";
import { OpponentLevelsSection } from "./OpponentLevelsSection";
import { OpponentsSection } from "./OpponentsSection";
import { RecordCard } from "./RecordCard";
import { TournamentStandingCard } from "./TournamentStandingCard";

interface PlayerStatsViewProps {
  group: Group;
  player: Player;
  scope: StatsScope;
  hasTwoColumns?: boolean;
  onOpenPlayer(playerId: string): void;
}

/** From the grade down to each match that produced it. The caller provides the scrolling. */
export function PlayerStatsView({
  group,
  player,
  scope,
  hasTwoColumns,
  onOpenPlayer
}: PlayerStatsViewProps): ReactElement {
  // The cards in the first viewport paint first; the sections below follow in a background render.
  const isFullyRendered = useIsPainted();
  const stats = getScopedPlayerStats(group, player.id, scope);
  const { name, cycle, tournament } = resolveScope(group, scope);

  if (stats.matchCount === 0 && stats.bestPosition === undefined) {
    const { refereeDutyCount } = stats;
    const duties =
      refereeDutyCount > 0 ? `${player.firstName} refereed ${formatMatchCount(refereeDutyCount)}. ` : "";
    return (
      <EmptyState
        icon="stats-chart-outline"
        title={cycle || tournament ? `No match in ${name}` : "No match yet"}
        message={`${duties}Statistics appear as soon as you enter a score for ${player.firstName}.`}
      />
    );
  }

  const scopedCycles = cycle ? [cycle] : listCycles(group);
  const [firstCard, ...earlierCards] = tournament
    ? [
        <TournamentStandingCard
          key={tournament.id}
          group={group}
          playerId={player.id}
          participation={stats.participations[0]}
        />
      ]
    : scopedCycles
        .flatMap((scopedCycle) => findCycleStanding(group, scopedCycle, player.id) ?? [])
        .map((standing) => <CycleStandingCard key={standing.cycle.id} standing={standing} />);
  const recordCard = stats.matchCount > 0 && <RecordCard stats={stats} level={player.level} />;
  const history = isFullyRendered && (
    <>
      {earlierCards}
      <HistorySection key={(tournament ?? cycle)?.id} stats={stats} names={getPlayerNames(group.players)} />
    </>
  );
  const opponents = isFullyRendered && stats.matchCount > 0 && (
    <>
      <OpponentLevelsSection totalsByLevel={stats.totalsByOpponentLevel} />
      <OpponentsSection group={group} opponents={stats.opponents} onOpenPlayer={onOpenPlayer} />
    </>
  );

  return hasTwoColumns ? (
    <Row gap="xl" align="start">
      <Column gap="xl" flex>
        {firstCard ?? recordCard}
        {history}
      </Column>
      <Column gap="xl" flex>
        {firstCard && recordCard}
        {opponents}
      </Column>
    </Row>
  ) : (
    <Column gap="xl">
      {firstCard}
      {recordCard}
      {history}
      {opponents}
    </Column>
  );
}
