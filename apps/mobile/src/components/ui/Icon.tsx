import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";

import { useTheme } from "../../theme";
import type { TextColor } from "./AppText";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** Decorative: the enclosing control or adjacent text carries the label. */
export function Icon({ name, size = 20, color = "text" }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
}
