import { assertRosterSize } from "@classcourt/domain/csv";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useAction } from "../../hooks/common/useAction";
import { useGroup } from "../../hooks/common/useGroups";
import { useLayout } from "../../layout/useLayout";
import { navigateBack } from "../../navigation/navigateBack";
import { useApp } from "../../providers/AppProvider";
import { Button, Column, ErrorNotice, TextField } from "../ui";
import { RosterImportScreen } from "./RosterImportScreen";

export function PasteListScreen({ groupId }: { groupId?: string }): ReactElement {
  const { clipboard } = useApp().services;
  const group = useGroup(groupId);
  const { isTablet } = useLayout();
  const { runAction, error, clearError } = useAction("inline");
  const [text, setText] = useState("");

  function changeText(nextText: string): void {
    setText(nextText);
    clearError();
  }

  async function appendClipboardText(): Promise<void> {
    const clipboardText = await clipboard.readText();
    // iOS also returns "" when the teacher refuses its paste prompt.
    if (clipboardText.trim() === "") throw new Error("clipboard text is empty");
    assertRosterSize(clipboardText.length);
    if (text.endsWith(clipboardText)) return;
    setText(text.trim() === "" ? clipboardText : `${text.trimEnd()}\n${clipboardText}`);
  }

  return (
    <RosterImportScreen
      title="Paste a list"
      subtitle={group?.name}
      input={text}
      groupId={groupId}
      emptyMessage="Paste names from a message or a spreadsheet, or type them. Gender and level may follow each name."
      onBack={navigateBack}
    >
      <Column gap="sm">
        <TextField
          multiline
          label="Names, one per line"
          placeholder={"MARTIN Léa F 3\nDIALLO Noé M 2\nInès"}
          autoCapitalize="words"
          value={text}
          onChangeText={changeText}
          style={isTablet && styles.tabletInput}
        />
        <Button icon="clipboard-outline" label="Paste" onPress={() => runAction(appendClipboardText)} />
        <ErrorNotice
          error={error}
          defaultMessage="Nothing could be read from the clipboard. Copy your list, then paste it into the box."
        />
      </Column>
    </RosterImportScreen>
  );
}

const styles = StyleSheet.create({ tabletInput: { height: 320 } });
