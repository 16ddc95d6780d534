import {
  findRosterPlayer,
  formatFullName,
  listRosterPlayers,
  previewPlayerDeletion,
  type Group,
  type Player
} from "@classcourt/domain";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useController, useFormState } from "react-hook-form";

import { useAction } from "../../hooks/common/useAction";
import { useGroup } from "../../hooks/common/useGroups";
import { useUnsavedChangesGuard } from "../../hooks/common/useUnsavedChangesGuard";
import { useDeletion } from "../../hooks/group/useDeletion";
import { usePlayerForm } from "../../hooks/group/usePlayerForm";
import { describePlayerDeletion } from "../../messages/rosterMessages";
import { navigateBack } from "../../navigation/navigateBack";
import { paths } from "../../navigation/paths";
import { useApp } from "../../providers/AppProvider";
import { editPlayer, savePlayerDeletion } from "../../state/rosterCommands";
import { Button, Card, ErrorNotice, ListCard, ListRow, MissingRecordScreen, Screen, ToggleRow } from "../ui";
import { PlayerFields } from "./PlayerFields";

interface PlayerEditorProps {
  group: Group;
  player: Player;
  onDelete(): void;
}

function PlayerEditor({ group, player, onDelete }: PlayerEditorProps): ReactElement {
  const app = useApp();
  const form = usePlayerForm(player);
  const absent = useController({ control: form.control, name: "absent" }).field;
  const { isDirty } = useFormState({ control: form.control });
  const disableGuard = useUnsavedChangesGuard(isDirty);
  const { runAction, isPending, error } = useAction("inline");

  const submitForm = form.handleSubmit(async (edit) => {
    if (!(await runAction(() => editPlayer(app, player, () => edit)))) return;
    disableGuard();
    navigateBack();
  });

  return (
    <Screen
      title={formatFullName(player)}
      documentTitle="Edit player"
      subtitle={group.name}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button variant="primary" blocksDoubleTap label="Save" isPending={isPending} onPress={submitForm} />
        </>
      }
    >
      <PlayerFields
        form={form}
        otherPlayers={listRosterPlayers(group.players).filter((other) => other !== player)}
        onSubmit={submitForm}
      />
      <Card padding="compact">
        <ToggleRow
          label="Absent"
          description="Left out of new tournaments and challenges"
          value={absent.value}
          onChange={absent.onChange}
        />
      </Card>
      <ListCard>
        <ListRow
          icon="stats-chart-outline"
          title="Statistics"
          description="Matches, best finish and ATP points"
          onPress={() => router.navigate(paths.toPlayerStats(group.id, player.id))}
        />
        <ListRow isDestructive icon="trash-outline" title="Delete player" onPress={onDelete} />
      </ListCard>
    </Screen>
  );
}

interface PlayerEditorScreenProps {
  groupId: string;
  playerId: string;
}

export function PlayerEditorScreen({ groupId, playerId }: PlayerEditorScreenProps): ReactElement | null {
  const app = useApp();
  const group = useGroup(groupId);
  const { isConfirmed, requestDeletion } = useDeletion();
  const player = group && findRosterPlayer(group, playerId);
  if (!player) return isConfirmed ? null : <MissingRecordScreen recordName="player" />;

  const confirmDeletion = (): Promise<void> =>
    requestDeletion({
      recordName: formatFullName(player),
      message: describePlayerDeletion(previewPlayerDeletion(group, playerId)),
      deleteRecord: () => savePlayerDeletion(app, player),
      nextPath: paths.toGroup(groupId)
    });
  return <PlayerEditor key={playerId} group={group} player={player} onDelete={confirmDeletion} />;
}
