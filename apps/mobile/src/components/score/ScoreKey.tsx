import type { ReactElement } from "react";

import { createStyleHook, radius, touchSize, type TextVariant } from "../../theme";
import { AppText, Icon, Touchable, type IconName, type TouchableProps } from "../ui";

/** Half the visible gap between two keys. */
export const KEY_INSET = 2;

interface ScoreKeyProps extends Omit<TouchableProps, "children"> {
  text?: string | number;
  icon?: IconName;
  textVariant?: TextVariant;
}

/** A key on a card. Its border has the card's colour, so the gap between two keys is still a touch target. */
export function ScoreKey({
  text,
  icon,
  textVariant = "button",
  style,
  ...touchableProps
}: ScoreKeyProps): ReactElement {
  const styles = useStyles();
  const { isSelected } = touchableProps;
  return (
    <Touchable {...touchableProps} style={[styles.key, isSelected && styles.selected, style]}>
      {text !== undefined && (
        <AppText variant={textVariant} color={isSelected ? "onAccent" : "text"}>
          {text}
        </AppText>
      )}
      {icon && <Icon name={icon} size={24} />}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  key: {
    minWidth: touchSize.standard,
    minHeight: touchSize.standard,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    borderWidth: KEY_INSET,
    borderColor: colors.card,
    borderRadius: radius.md + KEY_INSET,
    backgroundColor: colors.track
  },
  selected: { backgroundColor: colors.accent }
}));
