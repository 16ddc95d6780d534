import type { ReactElement } from "react";
import { View } from "react-native";

import { createStyleHook, radius, spacing, touchSize } from "../../theme";
import { AppText, IconButton, Row } from "../ui";
import type { TreeMetrics } from "./Subtree";
import { countReadyMatches, type TreeColumn } from "./treeColumns";

const DIRECTIONS = {
  previous: { icon: "chevron-back", label: "Earlier rounds" },
  next: { icon: "chevron-forward", label: "Later rounds" }
} as const;

interface PageButtonProps {
  direction: keyof typeof DIRECTIONS;
  /** The columns beyond the visible ones, in `direction`. */
  hiddenColumns: readonly TreeColumn[];
  onPress(): void;
}

function PageButton({ direction, hiddenColumns, onPress }: PageButtonProps): ReactElement | null {
  const styles = useStyles();
  if (hiddenColumns.length === 0) return null;
  const { icon, label } = DIRECTIONS[direction];
  const readyCount = countReadyMatches(hiddenColumns);
  return (
    <View>
      <IconButton
        icon={icon}
        label={readyCount > 0 ? `${label}, ${readyCount} to play` : label}
        isOutlined
        onPress={onPress}
      />
      {readyCount > 0 && (
        <AppText aria-hidden variant="caption" color="onAccent" align="center" style={styles.count}>
          {readyCount}
        </AppText>
      )}
    </View>
  );
}

interface RoundPagerProps extends TreeMetrics {
  columns: readonly TreeColumn[];
  firstIndex: number;
  visibleCount: number;
  onChange(firstIndex: number): void;
}

/** The names of the visible columns, with a button at each end that has more. */
export function RoundPager({
  columns,
  firstIndex,
  visibleCount,
  cardWidth,
  connectorWidth,
  onChange
}: RoundPagerProps): ReactElement {
  const styles = useStyles();
  const endIndex = firstIndex + visibleCount;
  return (
    <Row gap="none" style={[styles.pager, { columnGap: 2 * connectorWidth }]}>
      {columns.slice(firstIndex, endIndex).map(({ name }, index) => (
        // Keyed by screen position, so that a page button keeps the keyboard focus.
        <Row key={index} gap="xs" style={{ width: cardWidth }}>
          {index === 0 && (
            <PageButton
              direction="previous"
              hiddenColumns={columns.slice(0, firstIndex)}
              onPress={() => onChange(firstIndex - 1)}
            />
          )}
          <AppText variant="label" headingLevel={2} align="center" flex>
            {name}
          </AppText>
          {index === visibleCount - 1 && (
            <PageButton
              direction="next"
              hiddenColumns={columns.slice(endIndex)}
              onPress={() => onChange(firstIndex + 1)}
            />
          )}
        </Row>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  pager: {
    minHeight: touchSize.standard + 2 * spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider
  },
  count: {
    position: "absolute",
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: spacing.lg,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.sm,
    overflow: "hidden",
    backgroundColor: colors.accent,
    pointerEvents: "none"
  }
}));
