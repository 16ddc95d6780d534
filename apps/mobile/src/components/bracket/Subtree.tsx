import type { ReactElement } from "react";
import { View } from "react-native";

import { createStyleHook, radius, spacing } from "../../theme";
import { TreeCellContent } from "./TreeCellContent";
import type { TreeCell } from "./treeColumns";

export interface TreeMetrics {
  cardWidth: number;
  /** Half the gap between two columns. */
  connectorWidth: number;
  isLarge: boolean;
}

interface SubtreeProps extends TreeMetrics {
  cell: TreeCell;
  /** The number of visible columns before the cell's own. */
  depth: number;
}

/**
 * A cell, centred beside its feeders. Each connector is anchored at 50% of its subtree's height, so the tree
 * needs no measurement and a card can grow with its text.
 */
export function Subtree({ cell, depth, cardWidth, connectorWidth, isLarge }: SubtreeProps): ReactElement {
  const styles = useStyles();
  const { content, feeders, branch } = cell;
  return (
    <View style={[styles.subtree, { paddingRight: connectorWidth }]}>
      {depth > 0 && (
        <>
          <View style={{ width: depth * (cardWidth + 2 * connectorWidth) - connectorWidth }}>
            {feeders.map((feeder) => (
              <Subtree
                key={feeder.key}
                cell={feeder}
                depth={depth - 1}
                cardWidth={cardWidth}
                connectorWidth={connectorWidth}
                isLarge={isLarge}
              />
            ))}
          </View>
          <View style={[feeders.length > 0 && styles.incomingConnector, { width: connectorWidth }]} />
        </>
      )}
      <View style={styles.cell}>
        <TreeCellContent content={content} width={cardWidth} isLarge={isLarge} />
      </View>
      {branch && <View style={[styles.connector, styles[branch], { width: connectorWidth }]} />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  subtree: { alignSelf: "flex-start", flexDirection: "row", alignItems: "center" },
  cell: { paddingVertical: spacing.xs },
  incomingConnector: { height: 1, marginTop: 1, backgroundColor: colors.controlBorder },
  connector: { position: "absolute", right: 0, borderColor: colors.controlBorder },
  only: { top: "50%", borderTopWidth: 1 },
  first: { top: "50%", bottom: 0, borderTopWidth: 1, borderRightWidth: 1, borderTopRightRadius: radius.sm },
  middle: { top: 0, bottom: 0, borderRightWidth: 1 },
  last: {
    top: 0,
    bottom: "50%",
    borderBottomWidth: 1,
    borderRightWidth: 1,
    borderBottomRightRadius: radius.sm
  }
}));
