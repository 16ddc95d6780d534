import {
  formatByteCount,
  formatCount,
  formatDate,
  type Group,
  type TournamentEntry
} from "@classcourt/domain";
import { useState, type ReactElement } from "react";

import { useAction } from "../../hooks/common/useAction";
import { useSelectedGroup } from "../../hooks/common/useGroups";
import { describeSideRemoval } from "../../messages/cycleMessages";
import { useApp } from "../../providers/AppProvider";
import { requestConfirmation, showToast } from "../../state/feedback";
import { deleteTournaments } from "../../state/tournamentCommands";
import { AppText, Button, Column, EmptyState, GroupPicker, OptionCard, Sheet } from "../ui";

const MAX_LISTED_COUNT = 30;

function describeEntry({ cycles }: Group, { id, createdAt, body }: TournamentEntry): string {
  const cycle = cycles.find(({ tournamentIds }) => tournamentIds.includes(id));
  return `${formatDate(createdAt)} · ${formatByteCount(body.length)}${cycle ? ` · counts in ${cycle.name}` : ""}`;
}

export function OldTournamentsSheet({ onClose }: { onClose(): void }): ReactElement | null {
  const app = useApp();
  const [group, selectGroup] = useSelectedGroup();
  const [checkedIds, setCheckedIds] = useState<readonly string[]>([]);
  const { runAction, isPending } = useAction();
  if (!group) return null;

  const finishedEntries = group.tournamentEntries.filter(({ status }) => status === "done");
  const selectedIds = finishedEntries.map(({ id }) => id).filter((id) => checkedIds.includes(id));
  const pointsWarnings = describeSideRemoval(group, selectedIds);
  const selectionText = formatCount(selectedIds.length, "tournament");

  async function deleteSelection(groupId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${selectionText}?`,
      message: [
        "Their results will no longer count in statistics, cycles or grades.",
        ...pointsWarnings,
        "Share a backup first to keep a copy."
      ].join(" "),
      confirmLabel: "Delete",
      isDestructive: true
    });
    if (!isConfirmed || !(await runAction(() => deleteTournaments(app, groupId, selectedIds)))) return;
    onClose();
    showToast({ message: `${selectionText} deleted` });
  }

  return (
    <Sheet
      title="Delete old tournaments"
      subtitle={`${group.name} · finished, oldest first`}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          size="large"
          label={selectedIds.length === 0 ? "Choose a tournament" : `Delete ${selectionText}`}
          isDisabled={selectedIds.length === 0}
          isPending={isPending}
          onPress={() => deleteSelection(group.id)}
        />
      }
    >
      <GroupPicker groupId={group.id} onChange={selectGroup} />
      {finishedEntries.length === 0 && (
        <EmptyState
          icon="trophy-outline"
          title="No finished tournament"
          message="Choose another group. A running tournament is deleted from its board."
        />
      )}
      <Column gap="sm">
        {finishedEntries.slice(0, MAX_LISTED_COUNT).map((entry) => {
          const isSelected = selectedIds.includes(entry.id);
          return (
            <OptionCard
              key={entry.id}
              role="checkbox"
              title={entry.name}
              description={describeEntry(group, entry)}
              isSelected={isSelected}
              onPress={() =>
                setCheckedIds(
                  isSelected ? selectedIds.filter((id) => id !== entry.id) : [...selectedIds, entry.id]
                )
              }
            />
          );
        })}
      </Column>
      {finishedEntries.length > MAX_LISTED_COUNT && (
        <AppText color="muted">
          The oldest {MAX_LISTED_COUNT} of {finishedEntries.length} are shown.
        </AppText>
      )}
    </Sheet>
  );
}
