import { getTournamentProgress, listTimedSides, type Size, type Tournament } from "@classcourt/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useProjectedFinish } from "../../hooks/courts/useProjectedFinish";
import { useMatchTimer } from "../../hooks/timer/useMatchTimer";
import { AccentProvider, radius, spacing, touchSize } from "../../theme";
import { TimerControls } from "../timer/TimerControls";
import { TIMER_STATUSES } from "../timer/timerStatuses";
import { Column, ProgressBar, Row, useToneStyles } from "../ui";
import { DisplayText } from "./DisplayText";
import { fitFontSize } from "./fitText";

const CAPTION_FRACTION = 0.22;

interface CellProps {
  tournament: Tournament;
  size: Size;
  /** True when the tile has a cell for each side. */
  isNamed: boolean;
}

function TimerCell({ tournament, size, isNamed }: CellProps): ReactElement {
  const { status, remainingText } = useMatchTimer(tournament);
  const { label, tone, color } = TIMER_STATUSES[status];
  // Half a tile is too narrow for the controls beside the digits, so they go below.
  const [Cell, Controls] = isNamed ? [Column, Row] : [Row, Column];
  const width = size.width - 2 * spacing.md - (isNamed ? 0 : touchSize.primary);
  const height = size.height - 2 * spacing.xs - (isNamed ? touchSize.primary : 0);
  const captionBox = { width, height: height * CAPTION_FRACTION };
  const timeBox = { width, height: height - captionBox.height };
  const caption = isNamed ? `${tournament.name} · ${label}` : label;
  return (
    <Cell gap="none" align="center" style={[styles.cell, styles.timer, useToneStyles()[tone]]}>
      <Column gap="none" align="center" justify="center" flex>
        <DisplayText
          role="timer"
          variant="score"
          color={color}
          fontSize={fitFontSize(remainingText, timeBox)}
        >
          {remainingText}
        </DisplayText>
        <DisplayText
          color={color}
          align="center"
          numberOfLines={2}
          fontSize={fitFontSize(caption, captionBox)}
        >
          {caption}
        </DisplayText>
      </Column>
      <Controls gap="xs" align="center">
        <TimerControls tournament={tournament} status={status} />
      </Controls>
    </Cell>
  );
}

function ProgressCell({ tournament, size, isNamed }: CellProps): ReactElement {
  const { doneCount, totalCount, percent } = getTournamentProgress(tournament);
  const finishText = useProjectedFinish(tournament);
  const width = size.width - 2 * spacing.lg;
  const captionBox = { width, height: size.height * CAPTION_FRACTION };
  const title = isNamed ? tournament.name : "Matches played";
  const figure = `${doneCount}/${totalCount}`;
  const captionLines = tournament.status === "done" ? ["Finished"] : finishText?.split(" · ");
  return (
    <Column gap="xs" justify="center" style={[styles.cell, styles.progress, useToneStyles().neutral]}>
      <DisplayText color="accentText" fontSize={fitFontSize(title, captionBox, captionBox.height / 2)}>
        {title}
      </DisplayText>
      <DisplayText
        variant="score"
        fontSize={fitFontSize(`${totalCount}/${totalCount}`, { width, height: size.height * 0.35 })}
      >
        {figure}
      </DisplayText>
      <ProgressBar fraction={percent / 100} />
      {captionLines && (
        <DisplayText
          variant="label"
          color="muted"
          fontSize={fitFontSize(captionLines[0], { width, height: captionBox.height * 0.6 })}
        >
          {captionLines.join("\n")}
        </DisplayText>
      )}
    </Column>
  );
}

/** The timers of `sides`, or their progress when neither is in time mode. */
export function StatusTile({ sides, size }: { sides: readonly Tournament[]; size: Size }): ReactElement {
  const timedSides = listTimedSides(sides);
  const [Cell, cellSides] = timedSides.length > 0 ? [TimerCell, timedSides] : [ProgressCell, sides];
  const cellSize = { width: (size.width + spacing.sm) / cellSides.length - spacing.sm, height: size.height };
  return (
    <View style={[styles.tile, size]}>
      {cellSides.map((side) => (
        <AccentProvider key={side.id} accentIndex={side.split?.sideIndex}>
          <Cell tournament={side} size={cellSize} isNamed={cellSides.length > 1} />
        </AccentProvider>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: "row", gap: spacing.sm },
  cell: { flex: 1, borderWidth: 1, borderRadius: radius.lg },
  timer: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  progress: { paddingHorizontal: spacing.md }
});
