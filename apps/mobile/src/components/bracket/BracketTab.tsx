import { listBracketViews, type KnockoutPhase, type Tournament } from "@classcourt/domain";
import { useState, type ReactElement } from "react";

import { useLayout } from "../../layout/useLayout";
import { spacing } from "../../theme";
import { useBoard } from "../board/BoardContext";
import { BoardList } from "../board/BoardList";
import { useMinCardWidth } from "../board/useMatchGrid";
import { PreviewNotice } from "./PreviewNotice";
import { RoundPager } from "./RoundPager";
import { Subtree, type TreeMetrics } from "./Subtree";
import { getCurrentColumnIndex, listTreeColumns, listTreeRoots, type TreeColumn } from "./treeColumns";

/** With more rounds, the large cards of the first one would not fit a tablet's height. */
const MAX_LARGE_COLUMN_COUNT = 2;

interface BracketTabProps {
  tournament: Tournament;
  phase: Exclude<KnockoutPhase, "placement">;
}

function listPhaseColumns({ tournament, phase }: BracketTabProps): TreeColumn[] {
  const views = listBracketViews(tournament);
  const repechage = phase === "main" ? views.find((view) => view.phase === "repechage") : undefined;
  return views.filter((view) => view.phase === phase).flatMap((view) => listTreeColumns(view, repechage));
}

/** The visible columns share the whole width, so a bracket of few rounds gets large cards on a tablet. */
function useTreeLayout(columnCount: number): TreeMetrics & { visibleCount: number } {
  const { isTablet, isShort } = useLayout();
  const { contentWidth } = useBoard();
  const minWidths = { standard: useMinCardWidth(), large: useMinCardWidth(true) };
  const isLarge =
    isTablet &&
    !isShort &&
    columnCount <= MAX_LARGE_COLUMN_COUNT &&
    contentWidth / columnCount >= minWidths.large + 2 * spacing.xl;
  const connectorWidth = isLarge ? spacing.xl : isTablet ? spacing.md : spacing.sm;
  const gap = 2 * connectorWidth;
  // The first column has no incoming connector.
  const width = contentWidth + connectorWidth;
  const visibleCount = Math.min(columnCount, Math.max(1, Math.floor(width / (minWidths.standard + gap))));
  return { visibleCount, cardWidth: Math.floor(width / visibleCount - gap), connectorWidth, isLarge };
}

/**
 * A bracket as a tree of as many rounds as fit. Its height is that of the first visible round, which follows
 * the play until the teacher chooses one.
 */
export function BracketTab({ tournament, phase }: BracketTabProps): ReactElement {
  const { viewOffsets } = useBoard();
  const columns = listPhaseColumns({ tournament, phase });
  const { visibleCount, ...metrics } = useTreeLayout(columns.length);
  const currentIndex = getCurrentColumnIndex(columns);
  // The key holds `currentIndex`, so a choice expires when play moves to another round.
  const choiceKey = `${tournament.id}/${phase}/column/${currentIndex}`;
  const [choices, setChoices] = useState(() => ({ [choiceKey]: viewOffsets.get(choiceKey) }));
  const firstIndex = Math.min(choices[choiceKey] ?? currentIndex, columns.length - visibleCount);

  function selectColumn(index: number): void {
    viewOffsets.set(choiceKey, index);
    setChoices({ [choiceKey]: index });
  }

  return (
    <>
      <RoundPager
        {...metrics}
        columns={columns}
        firstIndex={firstIndex}
        visibleCount={visibleCount}
        onChange={selectColumn}
      />
      <BoardList key={firstIndex} initialRowCount={4} viewKey={`${phase}/${firstIndex}`}>
        {tournament.status === "pools" && <PreviewNotice />}
        {listTreeRoots(columns.slice(firstIndex, firstIndex + visibleCount)).map((root) => (
          <Subtree key={root.cell.key} {...metrics} {...root} />
        ))}
      </BoardList>
    </>
  );
}
