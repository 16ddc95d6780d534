import {
  countCycleSessions,
  formatCount,
  formatFullName,
  getAtpTable,
  getCycleStatus
} from "@classcourt/domain";
import type { ReactElement } from "react";

import { useToday } from "../../hooks/common/useToday";
import type { CycleContext } from "../../hooks/cycles/useCycle";
import { LeaderRow } from "../stats/LeaderRow";
import { AppText, Badge, Column, Divider, Icon, PODIUM_SIZE, PressableCard, Row, useIsPainted } from "../ui";
import { formatCyclePeriod } from "./cycleText";

const STATUS_LABELS = { upcoming: "Upcoming", current: "Current", ended: "Ended" };

interface CycleCardProps extends CycleContext {
  isSelected: boolean;
  onPress(): void;
}

export function CycleCard({ group, cycle, isSelected, onPress }: CycleCardProps): ReactElement {
  const status = getCycleStatus(group, cycle, useToday());
  // The leaders need every tournament of the cycle decoded, so they follow in a background render.
  const hasLeaders = useIsPainted();
  const leaders = hasLeaders ? getAtpTable(group, cycle).rows.slice(0, PODIUM_SIZE) : [];
  const sessionsLabel = formatCount(countCycleSessions(group, cycle), "session");
  const period = formatCyclePeriod(cycle);
  return (
    <PressableCard
      label={`${cycle.name}, ${period}, ${STATUS_LABELS[status]}, ${sessionsLabel}`}
      isHighlighted={isSelected}
      onPress={onPress}
    >
      <Row>
        <Column gap="none" flex>
          <AppText variant="section">{cycle.name}</AppText>
          <AppText color="muted">{period}</AppText>
        </Column>
        <Icon name="chevron-forward" color="muted" />
      </Row>
      <Row wrap>
        <Badge label={STATUS_LABELS[status]} tone={status === "current" ? "accent" : "neutral"} />
        <Badge label={sessionsLabel} icon="calendar-outline" />
      </Row>
      {leaders.length > 0 && <Divider />}
      {leaders.map(({ player, rank, totalPoints }) => (
        <LeaderRow
          key={player.id}
          rank={rank}
          name={formatFullName(player)}
          value={totalPoints}
          fraction={totalPoints / leaders[0].totalPoints}
        />
      ))}
    </PressableCard>
  );
}
