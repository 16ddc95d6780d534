import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { createStyleHook, spacing, touchSize } from "../../theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Column } from "./Stacks";
import { Touchable } from "./Touchable";

interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  /** Replaces the chevron. It may hold a control only when the row has no `onPress`. */
  trailing?: ReactNode;
  onPress?(): void;
  isHighlighted?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  description,
  icon,
  trailing,
  onPress,
  isHighlighted,
  isDestructive,
  isDisabled
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const style = [styles.row, isHighlighted && styles.highlighted];
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={isDestructive ? "danger" : "accentText"} />}
      <Column gap="none" flex>
        <AppText variant="cardTitle" color={isDestructive ? "danger" : "text"}>
          {title}
        </AppText>
        {description ? <AppText color="muted">{description}</AppText> : null}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="muted" />)}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      label={description ? `${title}, ${description}` : title}
      onPress={onPress}
      isDisabled={isDisabled}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    minHeight: touchSize.primary,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md
  },
  highlighted: { backgroundColor: colors.accentTint }
}));
