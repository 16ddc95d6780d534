import {
  countRosterPlayers,
  formatCount,
  LEVELS,
  type Group,
  type Level,
  type LevelProposal
} from "@classcourt/domain";
import { useState, type ReactElement, type ReactNode } from "react";

import { showErrorToast } from "../../hooks/common/useAction";
import { useApp } from "../../providers/AppProvider";
import { updateLevels } from "../../state/cycleCommands";
import { showToast } from "../../state/feedback";
import { AppText, Card, Figure, Grid, PagedListCard, Sheet, SubmitFooter } from "../ui";
import { LevelProposalRow } from "./LevelProposalRow";

interface LevelPreviewSheetProps {
  group: Group;
  proposals: readonly LevelProposal[];
  onClose(): void;
  /** A note or an option, shown above the list. */
  children: ReactNode;
}

export function LevelPreviewSheet({
  group,
  proposals,
  onClose,
  children
}: LevelPreviewSheetProps): ReactElement {
  const app = useApp();
  const [editedLevels, setEditedLevels] = useState<Record<string, Level>>({});
  const getLevel = ({ player, level }: LevelProposal): Level => editedLevels[player.id] ?? level;
  const changes = proposals.filter((proposal) => getLevel(proposal) !== proposal.player.level);
  const unrankedCount = countRosterPlayers(group) - proposals.length;

  function editLevel(playerId: string, level: Level): void {
    setEditedLevels((levels) => ({ ...levels, [playerId]: level }));
  }

  async function saveLevels(): Promise<void> {
    const previousLevels = Object.fromEntries(changes.map(({ player }) => [player.id, player.level]));
    await updateLevels(
      app,
      group.id,
      Object.fromEntries(changes.map((change) => [change.player.id, getLevel(change)]))
    );
    onClose();
    showToast({
      message: `${formatCount(changes.length, "level")} updated`,
      action: {
        label: "Undo",
        onPress: () => updateLevels(app, group.id, previousLevels).catch(showErrorToast)
      }
    });
  }

  return (
    <Sheet
      title="Update levels"
      subtitle="Levels seed the next draw"
      hasUnsavedChanges={Object.keys(editedLevels).length > 0}
      onClose={onClose}
      footer={
        <SubmitFooter
          label={changes.length > 0 ? `Update ${formatCount(changes.length, "level")}` : "No level changes"}
          isDisabled={changes.length === 0}
          onSubmit={saveLevels}
        />
      }
    >
      <Card isHighlighted padding="compact">
        <AppText variant="label">Each quarter of the ranking gets one level</AppText>
        <Grid columnCount={LEVELS.length} gap="xs">
          {[...LEVELS].reverse().map((level) => (
            <Figure
              key={level}
              label={`Level ${level}`}
              value={proposals.filter((proposal) => getLevel(proposal) === level).length}
            />
          ))}
        </Grid>
      </Card>
      {children}
      <PagedListCard
        items={proposals}
        itemsName="players"
        renderItem={(proposal) => (
          <LevelProposalRow
            key={proposal.player.id}
            proposal={proposal}
            level={getLevel(proposal)}
            onChange={editLevel}
          />
        )}
      />
      {unrankedCount > 0 && (
        <AppText color="muted">
          No change for the {formatCount(unrankedCount, "player")} outside this ranking.
        </AppText>
      )}
    </Sheet>
  );
}
