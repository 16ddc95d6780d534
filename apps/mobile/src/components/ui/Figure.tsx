import type { ReactElement } from "react";
import { View } from "react-native";

import type { TextVariant } from "../../theme";
import { AppText, type TextColor } from "./AppText";

interface FigureProps {
  label: string;
  value: string | number;
  /** Follows `value` in small type: "of 28", "/ 20". */
  suffix?: string;
  variant?: TextVariant;
  color?: TextColor;
}

/** A labelled number. A screen reader gets it as one item: "Rank 3rd of 28". */
export function Figure({ label, value, suffix, variant = "section", color }: FigureProps): ReactElement {
  return (
    <View accessible role="group" aria-label={[label, value, suffix].join(" ").trim()}>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText variant={variant} color={color}>
        {value}
        {suffix ? <AppText variant="label" color="muted">{` ${suffix}`}</AppText> : null}
      </AppText>
    </View>
  );
}
