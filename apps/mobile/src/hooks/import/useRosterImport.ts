import { formatCount, type Group, type GroupInput } from "@classcourt/domain";
import { router } from "expo-router";
import { useState } from "react";
import type { UseFormReturn } from "react-hook-form";

import { paths } from "../../navigation/paths";
import { useApp } from "../../providers/AppProvider";
import { showToast } from "../../state/feedback";
import { saveNewGroup } from "../../state/groupCommands";
import { saveNewPlayers } from "../../state/rosterCommands";
import { useAction, type Action } from "../common/useAction";
import { useGroup } from "../common/useGroups";
import { useUnsavedChangesGuard } from "../common/useUnsavedChangesGuard";
import { useGroupForm } from "../group/useGroupForm";
import { useRosterPreview, type RosterPreview } from "./useRosterPreview";

export interface RosterImport {
  preview: RosterPreview;
  /** The destination. Undefined for a new group, which `groupForm` names. */
  group: Group | undefined;
  setGroup(group: Group | undefined): void;
  groupForm: UseFormReturn<GroupInput>;
  action: Action;
  /** Saves the selected rows in one write, then opens their group. */
  confirmImport(): void;
}

export function useRosterImport(
  input: Uint8Array | string,
  initialGroupId: string | undefined
): RosterImport {
  const app = useApp();
  // A snapshot: against the saved group, every row would show as a duplicate while the screen closes.
  const [group, setGroup] = useState(useGroup(initialGroupId));
  const [isSaved, setIsSaved] = useState(false);
  const groupForm = useGroupForm();
  const preview = useRosterPreview(input, group);
  const action = useAction("inline");
  const disableGuard = useUnsavedChangesGuard(typeof input === "string" && input.trim() !== "");
  const players = [...preview.selectedRows].map(({ player }) => player);

  function runImport(saveGroup: () => Promise<Group>): Promise<boolean> {
    return action.runAction(async () => {
      const { id, name } = await saveGroup();
      const skippedCount = preview.rows.length - players.length;
      setIsSaved(true);
      disableGuard();
      router.dismissTo(paths.toGroup(id));
      showToast({
        message: `${formatCount(players.length, "player")} added to ${name}`,
        detail: skippedCount > 0 ? `${formatCount(skippedCount, "row")} skipped` : undefined
      });
    });
  }

  function confirmImport(): void {
    if (isSaved) return;
    if (group) void runImport(() => saveNewPlayers(app, group.id, players));
    else void groupForm.handleSubmit((details) => runImport(() => saveNewGroup(app, details, players)))();
  }

  return { preview, group, setGroup, groupForm, action, confirmImport };
}
