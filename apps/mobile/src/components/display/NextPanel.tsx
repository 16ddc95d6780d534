import {
  listNextMatches,
  type PlayerNames,
  type QueueEntry,
  type Size,
  type Tournament
} from "@classcourt/domain";
import type { ReactElement } from "react";
import { View } from "react-native";

import { formatMatchOrigin, formatPairing } from "../../messages/courtMessages";
import { AccentProvider, createStyleHook, spacing } from "../../theme";
import { DisplayPanel, getPanelContentSize, ROW_FONT_FRACTION } from "./DisplayPanel";
import { DisplayText } from "./DisplayText";
import { fitFontSize } from "./fitText";

const MARKER_WIDTH = 4;
/** The height of an entry's caption, in rows. Its pairing takes one row. */
const CAPTION_ROWS = 0.5;

interface NextRowProps extends QueueEntry {
  tournament: Tournament;
  names: PlayerNames;
  rowSize: Size;
}

function NextRow({ tournament, match, poolCourt, names, rowSize }: NextRowProps): ReactElement {
  const styles = useStyles();
  const box = { width: rowSize.width - MARKER_WIDTH - spacing.sm, height: rowSize.height - spacing.xs };
  const captionBox = { ...box, height: rowSize.height * CAPTION_ROWS };
  const pairing = formatPairing(match, names);
  const caption = formatMatchOrigin(tournament, match) + (poolCourt ? ` · Court ${poolCourt}` : "");
  return (
    <View style={[styles.row, { height: box.height + captionBox.height }]}>
      <DisplayText fontSize={fitFontSize(pairing, box, rowSize.height * ROW_FONT_FRACTION)}>
        {pairing}
      </DisplayText>
      <DisplayText
        variant="label"
        color="accentText"
        fontSize={fitFontSize(caption, captionBox)}
        numberOfLines={1}
      >
        {caption}
      </DisplayText>
    </View>
  );
}

interface NextPanelProps {
  sides: readonly Tournament[];
  names: PlayerNames;
  size: Size;
  rowHeight: number;
}

/** The head of each side's queue, as much of it as fits. */
export function NextPanel({ sides, names, size, rowHeight }: NextPanelProps): ReactElement {
  const { width, height } = getPanelContentSize(size);
  const entries = sides
    .flatMap((tournament, sideIndex) =>
      listNextMatches(tournament).map((entry, queueIndex) => ({ entry, tournament, sideIndex, queueIndex }))
    )
    .sort((first, second) => first.queueIndex - second.queueIndex)
    .slice(0, Math.floor(height / (rowHeight * (1 + CAPTION_ROWS))))
    .sort((first, second) => first.sideIndex - second.sideIndex);
  return (
    <DisplayPanel title="Next" size={size}>
      {entries.length === 0 && (
        <DisplayText variant="label" color="muted" fontSize={rowHeight * ROW_FONT_FRACTION}>
          No match is waiting for a court.
        </DisplayText>
      )}
      {entries.map(({ entry, tournament }) => (
        <AccentProvider key={tournament.id + entry.match.id} accentIndex={tournament.split?.sideIndex}>
          <NextRow {...entry} tournament={tournament} names={names} rowSize={{ width, height: rowHeight }} />
        </AccentProvider>
      ))}
    </DisplayPanel>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    justifyContent: "center",
    marginBottom: spacing.xs,
    paddingLeft: spacing.sm,
    borderLeftWidth: MARKER_WIDTH,
    borderColor: colors.accentBorder
  }
}));
