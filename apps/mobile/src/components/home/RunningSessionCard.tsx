import {
  formatDate,
  formatMatchCount,
  getTournamentProgress,
  type RunningSession,
  type Tournament
} from "@classcourt/domain";
import type { ReactElement } from "react";

import { TOURNAMENT_STATUS_LABELS } from "../../messages/statusLabels";
import { AccentProvider } from "../../theme";
import { AppText, Column, Icon, PressableCard, ProgressBar, Row } from "../ui";

function SideProgress({ tournament }: { tournament: Tournament }): ReactElement {
  const { doneCount, totalCount, percent } = getTournamentProgress(tournament);
  return (
    <AccentProvider accentIndex={tournament.split?.sideIndex}>
      <Column gap="sm">
        <Row>
          <Column gap="none" flex>
            <AppText variant="button">{tournament.name}</AppText>
            <AppText color="muted">
              {TOURNAMENT_STATUS_LABELS[tournament.status]} · {doneCount} of {formatMatchCount(totalCount)}
            </AppText>
          </Column>
          <AppText variant="title" color="accentText">
            {percent}%
          </AppText>
        </Row>
        <ProgressBar fraction={percent / 100} />
      </Column>
    </AccentProvider>
  );
}

interface RunningSessionCardProps {
  session: RunningSession;
  isSelected: boolean;
  onPress(): void;
}

export function RunningSessionCard({
  session: { group, tournaments },
  isSelected,
  onPress
}: RunningSessionCardProps): ReactElement {
  const sideLabels = tournaments.map(
    (tournament) =>
      `${tournament.name}, ${TOURNAMENT_STATUS_LABELS[tournament.status]}, ${getTournamentProgress(tournament).percent}%`
  );
  return (
    <PressableCard
      testID="running-session"
      label={[...sideLabels, group.name].join("; ")}
      isHighlighted={isSelected}
      onPress={onPress}
    >
      <Row>
        <AppText variant="label" color="muted" flex>
          {group.name} — {formatDate(tournaments[0].createdAt)}
        </AppText>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
      {tournaments.map((tournament) => (
        <SideProgress key={tournament.id} tournament={tournament} />
      ))}
    </PressableCard>
  );
}
