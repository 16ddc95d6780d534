import type { PlayerNames, Size, Tournament } from "@classcourt/domain";
import { useEffect, useState, type ReactElement } from "react";
import { View } from "react-native";

import { AccentProvider, createStyleHook, spacing } from "../../theme";
import { IconButton, Row } from "../ui";
import { DisplayPanel, getPanelContentSize, ROW_FONT_FRACTION } from "./DisplayPanel";
import { DisplayText } from "./DisplayText";
import { fitFontSize } from "./fitText";
import { listStandingsColumns, type StandingsBlock } from "./standingsColumns";

const PAGE_DURATION_MS = 8_000;
/** In row heights. */
const MIN_COLUMN_WIDTH = 10;

function StandingsTable({
  title,
  rows,
  names,
  rowSize
}: StandingsBlock & { names: PlayerNames; rowSize: Size }): ReactElement {
  const styles = useStyles();
  const { width, height } = rowSize;
  const fontSize = Math.floor(height * ROW_FONT_FRACTION);
  const [rankWidth, pointsWidth] = [fontSize * 2, rows[0].poolPoints === undefined ? 0 : fontSize * 3.4];
  const nameBox = { width: width - rankWidth - pointsWidth, height };
  return (
    <>
      <View style={[styles.row, styles.title, rowSize]}>
        <DisplayText headingLevel={3} color="accentText" fontSize={fitFontSize(title, rowSize, fontSize)}>
          {title}
        </DisplayText>
      </View>
      {rows.map(({ playerId, rank, poolPoints }) => {
        const name = names.getShortName(playerId);
        return (
          <View key={playerId} style={[styles.row, rowSize]}>
            <DisplayText color="muted" fontSize={fontSize} style={{ width: rankWidth }}>
              {rank}
            </DisplayText>
            <DisplayText fontSize={fitFontSize(name, nameBox, fontSize)} flex>
              {name}
            </DisplayText>
            {poolPoints !== undefined && (
              <DisplayText variant="label" color="muted" fontSize={fontSize}>
                {`${poolPoints}\u00a0${poolPoints === 1 ? "pt" : "pts"}`}
              </DisplayText>
            )}
          </View>
        );
      })}
    </>
  );
}

interface StandingsPanelProps {
  sides: readonly Tournament[];
  names: PlayerNames;
  size: Size;
  rowHeight: number;
}

/** The standings that fit, and the rest on pages that advance on a timer. */
export function StandingsPanel({ sides, names, size, rowHeight }: StandingsPanelProps): ReactElement {
  const [advanceCount, setAdvanceCount] = useState(0);
  const [isPaused, setIsPaused] = useState(false);
  const { width, height } = getPanelContentSize(size);
  const lineCount = Math.ceil(height / rowHeight);
  const columnsPerPage = Math.max(1, Math.floor(width / (rowHeight * MIN_COLUMN_WIDTH)));
  const rowSize = { width: (width + spacing.xxl) / columnsPerPage - spacing.xxl, height: height / lineCount };
  const columns = listStandingsColumns(sides, lineCount);
  const pageCount = Math.max(1, Math.ceil(columns.length / columnsPerPage));
  const pageIndex = advanceCount % pageCount;
  const isAutoAdvancing = pageCount > 1 && !isPaused;

  useEffect(() => {
    if (!isAutoAdvancing) return undefined;
    const timeout = setTimeout(() => setAdvanceCount(advanceCount + 1), PAGE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isAutoAdvancing, advanceCount]);

  const pageControls = pageCount > 1 && (
    <>
      <DisplayText
        variant="label"
        color="muted"
        fontSize={rowSize.height / 2}
      >{`${pageIndex + 1}/${pageCount}`}</DisplayText>
      <IconButton
        icon={isPaused ? "play-outline" : "pause-outline"}
        color="muted"
        label={isPaused ? "Turn the pages again" : "Stay on this page"}
        onPress={() => setIsPaused(!isPaused)}
      />
      <IconButton
        icon="chevron-forward"
        color="muted"
        label="Next page"
        onPress={() => setAdvanceCount(advanceCount + 1)}
      />
    </>
  );
  return (
    <DisplayPanel title="Standings" size={size} actions={pageControls}>
      {columns.length === 0 && (
        <DisplayText variant="label" color="muted" fontSize={rowHeight * ROW_FONT_FRACTION}>
          Positions appear as they are decided.
        </DisplayText>
      )}
      <Row gap="xxl" align="start">
        {columns
          .slice(pageIndex * columnsPerPage, (pageIndex + 1) * columnsPerPage)
          .map((blocks, columnIndex) => (
            <View key={columnIndex}>
              {blocks.map((block, blockIndex) => (
                <AccentProvider key={blockIndex} accentIndex={block.tournament.split?.sideIndex}>
                  <StandingsTable {...block} names={names} rowSize={rowSize} />
                </AccentProvider>
              ))}
            </View>
          ))}
      </Row>
    </DisplayPanel>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: "row", alignItems: "center" },
  title: { borderBottomWidth: 1, borderColor: colors.accentBorder }
}));
