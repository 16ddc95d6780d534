import { formatCount, formatFullName, listRosterPlayers, type Group } from "@classcourt/domain";
import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { AccessibilityInfo } from "react-native";

import { useAction } from "../../hooks/common/useAction";
import { usePlayerForm } from "../../hooks/group/usePlayerForm";
import { useApp } from "../../providers/AppProvider";
import { saveNewPlayers } from "../../state/rosterCommands";
import { FormSheet } from "./FormSheet";
import { PlayerFields } from "./PlayerFields";

interface AddPlayerSheetProps {
  group: Group;
  onClose(): void;
}

/** Stays open after each player, with the same gender and level, for the next name. */
export function AddPlayerSheet({ group, onClose }: AddPlayerSheetProps): ReactElement {
  const app = useApp();
  const form = usePlayerForm();
  const names = useWatch({ control: form.control, name: ["firstName", "lastName"] });
  const action = useAction("inline");
  const [statusText, setStatusText] = useState(group.name);
  const players = listRosterPlayers(group.players);

  const submitForm = form.handleSubmit((input) =>
    action.runAction(async () => {
      await saveNewPlayers(app, group.id, [input]);
      const message = `${formatFullName(input)} added`;
      setStatusText(message);
      AccessibilityInfo.announceForAccessibility(message);
      form.resetField("firstName");
      form.resetField("lastName");
      form.setFocus("firstName");
    })
  );

  return (
    <FormSheet
      title="Add players"
      subtitle={`${statusText} · ${formatCount(players.length, "player")}`}
      action={action}
      hasUnsavedChanges={names.join("").trim() !== ""}
      closeLabel="Done"
      submitLabel="Add"
      onSubmit={submitForm}
      onClose={onClose}
    >
      <PlayerFields form={form} otherPlayers={players} isQuickEntry onSubmit={submitForm} />
    </FormSheet>
  );
}
