import { formatCount, formatFullName, LEVELS, type Level, type LevelProposal } from "@classcourt/domain";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "../../theme";
import { AppText, Column, IconButton, PositionMark, Row } from "../ui";

interface LevelProposalRowProps {
  proposal: LevelProposal;
  level: Level;
  onChange(playerId: string, level: Level): void;
}

export const LevelProposalRow = memo(function LevelProposalRow({
  proposal: { player, position, missedSessionCount },
  level,
  onChange
}: LevelProposalRowProps): ReactElement {
  const name = formatFullName(player);
  const isChanged = level !== player.level;
  const levelIndex = LEVELS.indexOf(level);
  return (
    <Row style={styles.row}>
      <PositionMark position={position} />
      <Column gap="none" flex>
        <AppText variant="label">{name}</AppText>
        <AppText variant="caption" color="muted">
          {isChanged ? `${level > player.level ? "Up" : "Down"} from level ${player.level}` : "No change"}
        </AppText>
        {missedSessionCount ? (
          <AppText variant="caption" color="warning">
            Missed {formatCount(missedSessionCount, "session")}
          </AppText>
        ) : null}
      </Column>
      <Row gap="none" role="group" aria-label={`${name}, level ${level}`}>
        <IconButton
          icon="remove-circle-outline"
          color="muted"
          label={`Lower the level of ${name}`}
          isDisabled={levelIndex === 0}
          onPress={() => onChange(player.id, LEVELS[levelIndex - 1])}
        />
        <AppText variant="title" color={isChanged ? "accentText" : "text"}>
          {level}
        </AppText>
        <IconButton
          icon="add-circle-outline"
          color="muted"
          label={`Raise the level of ${name}`}
          isDisabled={levelIndex === LEVELS.length - 1}
          onPress={() => onChange(player.id, LEVELS[levelIndex + 1])}
        />
      </Row>
    </Row>
  );
});

const styles = StyleSheet.create({ row: { paddingLeft: spacing.md, paddingVertical: spacing.xs } });
