import { DomainError, getPlayerNames, MAX_CHALLENGE_DISTANCE, type Group } from "@classcourt/domain";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { LadderSelection } from "../../hooks/ladder/useLadderSelection";
import { paths } from "../../navigation/paths";
import { touchSize } from "../../theme";
import { AppText, Button, Column, ErrorNotice, Icon, IconButton, Row } from "../ui";

interface SelectionBarProps {
  group: Group;
  selection: LadderSelection;
  isReordering: boolean;
  onReorderDone(): void;
}

function getPrompt({ group, selection, isReordering }: SelectionBarProps): [title: string, detail: string] {
  const { selectedRow, opponentIds } = selection;
  if (!selectedRow) {
    return isReordering
      ? ["Tap a player to move", "Then tap their new rank"]
      : ["Tap the challenger", `Then an opponent up to ${MAX_CHALLENGE_DISTANCE} ranks above`];
  }
  const name = getPlayerNames(group.players).getShortName(selectedRow.player.id);
  if (isReordering) return ["Tap the new rank", `Moving ${name}`];
  if (opponentIds.length > 0) return ["Tap the opponent", `${name} challenges`];
  return [
    "Nobody to challenge",
    selectedRow.rank === 1 ? `${name} is first` : "Everyone in range is absent or playing"
  ];
}

/** The footer of the ladder: the next tap to make, or why the last one was refused. */
export function SelectionBar(props: SelectionBarProps): ReactElement {
  const { group, selection, isReordering, onReorderDone } = props;
  const { selectedRow, error, clearSelection } = selection;
  const [title, detail] = getPrompt(props);

  function openAttendance(): void {
    clearSelection();
    router.push(paths.toGroup(group.id));
  }

  return (
    <>
      {error instanceof DomainError && error.code === "playerAbsent" && (
        <Button icon="people-outline" label="Change who is absent" onPress={openAttendance} />
      )}
      <Row gap="md" style={styles.prompt}>
        {error === undefined && <Icon name="hand-left-outline" size={24} color="accentText" />}
        <Column aria-live="polite" gap="none" flex>
          {error === undefined ? (
            <>
              <AppText variant="cardTitle">{title}</AppText>
              <AppText color="muted">{detail}</AppText>
            </>
          ) : (
            <ErrorNotice error={error} />
          )}
        </Column>
        {selectedRow ? (
          <IconButton isOutlined icon="close" label="Cancel" onPress={clearSelection} />
        ) : (
          isReordering && <Button variant="primary" size="standard" label="Done" onPress={onReorderDone} />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ prompt: { minHeight: touchSize.standard } });
