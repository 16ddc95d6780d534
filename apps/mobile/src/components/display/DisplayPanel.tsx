import type { Size } from "@classcourt/domain";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { createStyleHook, radius, spacing, touchSize } from "../../theme";
import { Row } from "../ui";
import { DisplayText } from "./DisplayText";

const HEADER_HEIGHT = touchSize.standard;
const BORDER_WIDTH = 1;

/** The font size of a panel's line, as a fraction of its height. */
export const ROW_FONT_FRACTION = 0.62;

/** The area that a panel of `size` leaves to its children. */
export function getPanelContentSize({ width, height }: Size): Size {
  return {
    width: width - 2 * (spacing.md + BORDER_WIDTH),
    height: height - HEADER_HEIGHT - spacing.xs - 2 * BORDER_WIDTH
  };
}

interface DisplayPanelProps {
  title: string;
  size: Size;
  actions?: ReactNode;
  children: ReactNode;
}

export function DisplayPanel({ title, size, actions, children }: DisplayPanelProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="region" aria-label={title} style={[styles.panel, size]}>
      <Row gap="none" style={styles.header}>
        <DisplayText headingLevel={2} fontSize={HEADER_HEIGHT / 2} numberOfLines={1} flex>
          {title}
        </DisplayText>
        {actions}
      </Row>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  panel: {
    overflow: "hidden",
    borderWidth: BORDER_WIDTH,
    borderColor: colors.cardBorder,
    borderRadius: radius.lg,
    backgroundColor: colors.card
  },
  header: { height: HEADER_HEIGHT, paddingLeft: spacing.md },
  content: { paddingHorizontal: spacing.md }
}));
