import {
  countCycleSessions,
  formatCount,
  formatFullName,
  getAtpTable,
  getCycleStatus
} from "@classcourt/domain";
import { router } from "expo-router";
import { useDeferredValue, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { CycleContext } from "../../hooks/cycles/useCycle";
import { useToday } from "../../hooks/cycles/useToday";
import { paths } from "../../navigation/paths";
import { PODIUM_SIZE, PositionMark } from "../stats/PositionMark";
import { AppText, Badge, Column, Divider, Icon, PressableCard, ProgressBar, Row } from "../ui";
import { formatCyclePeriod } from "./cycleText";

const STATUS_LABELS = { upcoming: "Upcoming", current: "Current", ended: "Ended" };

export function CycleCard({ group, cycle }: CycleContext): ReactElement {
  const status = getCycleStatus(group, cycle, useToday());
  // The leaders need every tournament of the cycle decoded, so they follow in a background render.
  const hasLeaders = useDeferredValue(true, false);
  const leaders = hasLeaders ? getAtpTable(group, cycle).rows.slice(0, PODIUM_SIZE) : [];
  const sessionsLabel = formatCount(countCycleSessions(group, cycle), "session");
  const period = formatCyclePeriod(cycle);
  return (
    <PressableCard
      label={`${cycle.name}, ${period}, ${STATUS_LABELS[status]}, ${sessionsLabel}`}
      onPress={() => router.push(paths.toCycle(cycle.id))}
      style={styles.card}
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
        <Row key={player.id} gap="md">
          <PositionMark position={rank} />
          <Column gap="xs" flex>
            <Row>
              <AppText variant="label" flex>
                {formatFullName(player)}
              </AppText>
              <AppText variant="cardTitle">{totalPoints}</AppText>
            </Row>
            <ProgressBar fraction={totalPoints / leaders[0].totalPoints} />
          </Column>
        </Row>
      ))}
    </PressableCard>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
