import {
  formatDate,
  formatDayAndMonth,
  formatOrdinal,
  NO_VALUE,
  type AtpRow,
  type Session
} from "@classcourt/domain";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { useLayout } from "../../layout/useLayout";
import { radius, spacing, useTheme } from "../../theme";
import { AppText } from "../ui";

const PLOT_HEIGHT = 96;
const MIN_BAR_HEIGHT = 4;
const COLUMN_MIN_WIDTH = 34;
const COLUMN_MAX_WIDTH = 108;
/** The fraction of its column that a bar covers. */
const BAR_WIDTH_FRACTION = 0.7;

interface AtpChartProps {
  sessions: readonly Session[];
  row: AtpRow;
  /** The points of a full-height bar. One value for the whole cycle makes two players' charts comparable. */
  maxPoints: number;
}

function describeSession({ records, missedSessionIndexes }: AtpRow, index: number): string {
  const record = records[index];
  if (record) return `${record.points} points, ${formatOrdinal(record.position)} of ${record.playerCount}`;
  return missedSessionIndexes.includes(index) ? "missed" : "still in play";
}

/** The bars are SVG in percentages of the width. The labels are native text, which follows the text size. */
export function AtpChart({ sessions, row, maxPoints }: AtpChartProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale, width: windowWidth } = useLayout();
  const formatPercent = (columnCount: number): string => `${(100 * columnCount) / sessions.length}%`;
  const widthLimits = {
    width: sessions.length * COLUMN_MIN_WIDTH * fontScale,
    maxWidth: sessions.length * COLUMN_MAX_WIDTH * fontScale
  };
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={[styles.content, widthLimits]}>
      <View aria-hidden style={styles.labels}>
        {row.records.map((record, index) => (
          <AppText
            key={index}
            variant={record ? "label" : "caption"}
            color={record ? "text" : "warning"}
            align="center"
            flex
          >
            {record?.points ?? (row.missedSessionIndexes.includes(index) ? "abs." : NO_VALUE)}
          </AppText>
        ))}
      </View>
      <View aria-hidden style={styles.plot}>
        {/* Android caches the path of a shape, so percentages need a remount after a rotation. */}
        <Svg key={windowWidth} width="100%" height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
          {row.records.flatMap((record, index) => {
            const shape = {
              x: formatPercent(index + (1 - BAR_WIDTH_FRACTION) / 2),
              width: formatPercent(BAR_WIDTH_FRACTION),
              rx: radius.sm
            };
            if (row.missedSessionIndexes.includes(index))
              return (
                <Rect
                  key={index}
                  {...shape}
                  y={1}
                  height={PLOT_HEIGHT - 2}
                  fill="none"
                  stroke={colors.warning}
                  strokeDasharray="4 4"
                />
              );
            const height = record ? Math.max(MIN_BAR_HEIGHT, (PLOT_HEIGHT * record.points) / maxPoints) : 0;
            return [
              <Rect
                key={index}
                {...shape}
                y={0}
                height={PLOT_HEIGHT}
                fill={colors.track}
                fillOpacity={0.55}
              />,
              <Rect
                key={`bar${index}`}
                {...shape}
                y={PLOT_HEIGHT - height}
                height={height}
                fill={colors.accent}
              />
            ];
          })}
        </Svg>
      </View>
      <View style={styles.labels}>
        {sessions.map(({ id, date }, index) => {
          const record = row.records[index];
          return (
            <View
              key={id}
              accessible
              role="img"
              aria-label={`${formatDate(date)}: ${describeSession(row, index)}`}
              style={styles.column}
            >
              <AppText variant="caption" align="center">
                {record ? formatOrdinal(record.position) : NO_VALUE}
              </AppText>
              <AppText variant="caption" color="muted" align="center">
                {formatDayAndMonth(date).replace(" ", "\n")}
              </AppText>
            </View>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, flexDirection: "column", gap: spacing.xs },
  labels: { flexDirection: "row", alignItems: "center" },
  plot: { height: PLOT_HEIGHT },
  column: { flex: 1, gap: spacing.xs }
});
