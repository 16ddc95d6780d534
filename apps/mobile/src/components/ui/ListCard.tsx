import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { createStyleHook, radius } from "../../theme";
import { Card, Divider } from "./Card";

/** A card of rows with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card padding="none">
      {(Children.toArray(children) as ReactElement[]).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export interface CardRowEdges {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's part of a `ListCard`'s frame, for a virtualized list, whose rows have no common parent. */
export function useCardRowStyle({ isFirst, isLast }: Partial<CardRowEdges> = {}): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.row, isFirst && styles.firstRow, isLast && styles.lastRow];
}

const useStyles = createStyleHook((colors) => ({
  row: {
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.cardBorder,
    borderTopColor: colors.divider,
    backgroundColor: colors.card
  },
  firstRow: {
    borderTopColor: colors.cardBorder,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg
  },
  lastRow: { borderBottomWidth: 1, borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg }
}));
