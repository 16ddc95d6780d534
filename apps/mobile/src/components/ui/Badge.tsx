import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radius, spacing } from "../../theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { TONE_COLORS, useToneStyles, type Tone } from "./tones";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = "neutral", icon }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, useToneStyles()[tone]]}>
      {icon && <Icon name={icon} size={12} color={TONE_COLORS[tone]} />}
      <AppText variant="caption" color={TONE_COLORS[tone]} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: radius.pill
  }
});
