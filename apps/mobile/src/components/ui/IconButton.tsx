import type { ReactElement } from "react";

import { createStyleHook, radius, touchSize } from "../../theme";
import type { TextColor } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: TextColor;
  isOutlined?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ icon, color, isOutlined, ...touchableProps }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...touchableProps} style={[styles.base, isOutlined && styles.outlined]}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  base: {
    width: touchSize.standard,
    height: touchSize.standard,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.md
  },
  outlined: { borderWidth: 1, borderColor: colors.buttonBorder, backgroundColor: colors.card }
}));
