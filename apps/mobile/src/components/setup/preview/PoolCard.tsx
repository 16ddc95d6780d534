import { getPoolComposition, getPoolName, type Player, type SetupSide } from "@classcourt/domain";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { createStyleHook, spacing, touchSize } from "../../../theme";
import { AppText, Card, Row, Touchable } from "../../ui";
import { describeComposition } from "../setupText";
import { DraggableRow } from "./DraggableRow";
import { isSamePool } from "./dropZones";
import type { PoolEditor } from "./usePoolEditor";

interface PoolCardProps {
  side: SetupSide;
  poolIndex: number;
  players: Player[];
  editor: PoolEditor;
}

export function PoolCard({ side, poolIndex, players, editor }: PoolCardProps): ReactElement {
  const styles = useStyles();
  const { names, dragController, selectedZone, pressZone, dropPlayer } = editor;
  const zone = { sideIndex: side.sideIndex, poolIndex };
  const isHovered = useStore(dragController.state, ({ hoveredZone }) => isSamePool(hoveredZone, zone));
  const isMoveTarget = selectedZone?.sideIndex === side.sideIndex && selectedZone.poolIndex !== poolIndex;
  const poolName = getPoolName(side, poolIndex);
  const header = (
    <>
      <Row justify="between" gap="xs">
        <AppText variant="cardTitle" color="accentText">
          {poolName}
        </AppText>
        {isMoveTarget && (
          <AppText variant="label" numberOfLines={1}>
            Move here
          </AppText>
        )}
      </Row>
      <AppText variant="caption" color="muted">
        {describeComposition(getPoolComposition(players))}
      </AppText>
    </>
  );
  return (
    <View ref={dragController.createZoneRef(zone)} collapsable={false} style={styles.fill}>
      <Card
        role="group"
        aria-label={`${poolName}, ${side.name}`}
        padding="none"
        isHighlighted={isHovered}
        style={styles.fill}
      >
        {isMoveTarget ? (
          <Touchable
            label={`Move here, ${poolName}`}
            onPress={() => pressZone(zone)}
            style={[styles.header, styles.moveTarget]}
          >
            {header}
          </Touchable>
        ) : (
          <View style={styles.header}>{header}</View>
        )}
        {players.map((player) => (
          <DraggableRow
            key={player.id}
            {...zone}
            player={player}
            name={names.getShortName(player.id)}
            isSelected={selectedZone?.playerId === player.id}
            dragController={dragController}
            pressZone={pressZone}
            dropPlayer={dropPlayer}
          />
        ))}
      </Card>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  fill: { flexGrow: 1 },
  header: { minHeight: touchSize.standard, padding: spacing.sm, paddingLeft: spacing.md },
  moveTarget: { backgroundColor: colors.accentTint }
}));
