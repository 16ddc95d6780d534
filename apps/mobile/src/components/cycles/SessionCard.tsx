import { formatDate, getPairScale, getPlayerNames, isSplitByLevel, type Session } from "@classcourt/domain";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useAction } from "../../hooks/common/useAction";
import type { CycleContext } from "../../hooks/cycles/useCycle";
import { paths } from "../../navigation/paths";
import { useApp } from "../../providers/AppProvider";
import { removeSessionFromCycle } from "../../state/cycleCommands";
import { requestConfirmation } from "../../state/feedback";
import { AccentProvider } from "../../theme";
import { Card, Divider, IconButton, ListRow } from "../ui";
import { formatSessionSize, PAIR_SCALE_LABELS } from "./cycleText";

interface SessionCardProps extends CycleContext {
  session: Session;
  title: string;
  onEditScale(): void;
}

export function SessionCard({ group, cycle, session, title, onEditScale }: SessionCardProps): ReactElement {
  const app = useApp();
  const { runAction } = useAction();
  const names = getPlayerNames(group.players);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${title.toLowerCase()}?`,
      message: `The points of ${session.name} leave this cycle. Its results stay in the group, and you can add it again.`,
      confirmLabel: "Remove",
      isDestructive: true
    });
    if (isConfirmed) await removeSessionFromCycle(app, cycle, session.id);
  }

  return (
    <Card padding="none" style={styles.card}>
      <ListRow
        title={title}
        description={`${formatDate(session.date)} · ${formatSessionSize(session)}`}
        trailing={
          <IconButton
            icon="remove-circle-outline"
            color="muted"
            label={`Remove ${title.toLowerCase()}`}
            onPress={() => runAction(confirmRemoval)}
          />
        }
      />
      <Divider />
      {session.tournaments.map(({ id, name, split, finalRanking }) => (
        <AccentProvider key={id} accentIndex={split?.sideIndex}>
          <ListRow
            icon={finalRanking ? "trophy-outline" : "time-outline"}
            title={name}
            description={
              finalRanking
                ? `Won by ${names.getFullName(finalRanking[0].playerId)}`
                : "In play: it counts once it ends"
            }
            onPress={() => router.push(finalRanking ? paths.toRanking(id) : paths.toBoard(id))}
          />
        </AccentProvider>
      ))}
      {isSplitByLevel(session.tournaments) && (
        <ListRow
          icon="options-outline"
          title="Split by level"
          description={PAIR_SCALE_LABELS[getPairScale(cycle, session.id)]}
          onPress={onEditScale}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
