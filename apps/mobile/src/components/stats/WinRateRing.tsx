import { formatWinRate } from "@classcourt/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { useLayout } from "../../layout/useLayout";
import { useTheme } from "../../theme";
import { AppText } from "../ui";

const SIZE = 100;
const CENTER = SIZE / 2;
const STROKE_WIDTH = 9;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: CENTER, cy: CENTER, r: RADIUS, fill: "none", strokeWidth: STROKE_WIDTH };

export function WinRateRing({ winRate }: { winRate: number | undefined }): ReactElement {
  const { colors } = useTheme();
  const size = SIZE * useLayout().fontScale;
  return (
    <View
      accessible
      role="group"
      aria-label={`Win rate ${formatWinRate(winRate)}`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg
        aria-hidden
        width={size}
        height={size}
        viewBox={`0 0 ${SIZE} ${SIZE}`}
        style={StyleSheet.absoluteFill}
      >
        <Circle {...RING} stroke={colors.track} />
        {winRate ? (
          <Circle
            {...RING}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[winRate * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        ) : null}
      </Svg>
      <AppText variant="title">{formatWinRate(winRate)}</AppText>
      <AppText variant="caption" color="muted">
        won
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: "center", justifyContent: "center" } });
