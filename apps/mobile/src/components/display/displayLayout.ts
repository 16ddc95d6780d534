import type { Size } from "@classcourt/domain";

import type { Layout } from "../../layout/useLayout";
import { spacing } from "../../theme";

export const DISPLAY_GAP = spacing.md;

/** The width-to-height ratio at which a tile holds the largest names. */
const TILE_ASPECT_RATIO = 2.4;
const MIN_TILE: Size = { width: 250, height: 116 };
const MAX_STATUS_HEIGHT = 220;
const MIN_ROW_HEIGHT = 30;
const ROWS_PER_SHORT_EDGE = 23;
const PHONE_PANEL_ROW_COUNT = 12;
/** The fraction of a landscape screen's width, or of a portrait screen's height, that the two panels take. */
const PANEL_FRACTIONS = { landscape: 0.31, portrait: 0.34 };

export interface DisplayLayout {
  /** The panels are beside the tiles; otherwise below them. */
  hasSidePanels: boolean;
  /** The two panels are one above the other; otherwise side by side. */
  hasStackedPanels: boolean;
  gridWidth: number;
  courtTile: Size;
  /** The first tile. It spans the cells that the courts leave over. */
  statusTile: Size;
  /** Of "Next" and of the standings. Without courts, the standings are the only panel. */
  panel: Size;
  /** Of one line in a panel. */
  rowHeight: number;
}

function divideLength(length: number, partCount: number): number {
  return Math.floor((length - DISPLAY_GAP * (partCount - 1)) / partCount);
}

/** Fills `area` with the largest tiles. They overflow its height only to keep their minimum size. */
function layOutTiles(
  area: Size,
  courtCount: number,
  fontScale = 1
): Pick<DisplayLayout, "courtTile" | "statusTile"> {
  const maxColumnCount = Math.max(1, Math.floor((area.width + DISPLAY_GAP) / (MIN_TILE.width + DISPLAY_GAP)));
  const grids = Array.from({ length: maxColumnCount }, (_, index) => {
    const columnCount = index + 1;
    const rowCount = Math.ceil((courtCount + 1) / columnCount);
    const [width, height] = [divideLength(area.width, columnCount), divideLength(area.height, rowCount)];
    return { width, height, statusSpan: columnCount * rowCount - courtCount };
  });
  const scales = grids.map(({ width, height }) => Math.min(width / TILE_ASPECT_RATIO, height));
  const { width, height: fittingHeight, statusSpan } = grids[scales.indexOf(Math.max(...scales))];
  const height = Math.max(fittingHeight, MIN_TILE.height * fontScale);
  return {
    courtTile: { width, height },
    statusTile: { width: statusSpan * (width + DISPLAY_GAP) - DISPLAY_GAP, height }
  };
}

/** Divides `area` so that a tablet shows everything at once. On a phone, the panels are below the fold. */
export function getDisplayLayout(
  area: Size,
  courtCount: number,
  { isTablet, fontScale }: Pick<Layout, "isTablet" | "fontScale">
): DisplayLayout {
  const { width, height } = area;
  const rowHeight = Math.max(
    MIN_ROW_HEIGHT * fontScale,
    Math.floor(Math.min(width, height) / ROWS_PER_SHORT_EDGE)
  );
  const phonePanel = { width, height: PHONE_PANEL_ROW_COUNT * rowHeight };
  const stacked = { hasSidePanels: false, hasStackedPanels: true, gridWidth: width, rowHeight };
  if (courtCount === 0) {
    const tiles = layOutTiles({ width, height: Math.min(height / 4, MAX_STATUS_HEIGHT) }, 0, fontScale);
    const panelHeight = Math.max(phonePanel.height, height - tiles.statusTile.height - DISPLAY_GAP);
    return { ...stacked, ...tiles, panel: { width, height: panelHeight } };
  }
  // A phone in landscape is as wide as a tablet.
  if (!isTablet || height < MIN_TILE.height * 4) {
    const gridHeight = Math.min(height, (courtCount + 1) * (MIN_TILE.height + DISPLAY_GAP));
    return {
      ...stacked,
      ...layOutTiles({ width, height: gridHeight }, courtCount, fontScale),
      panel: phonePanel
    };
  }
  const isLandscape = width > height;
  const panel = isLandscape
    ? { width: Math.floor(width * PANEL_FRACTIONS.landscape), height: divideLength(height, 2) }
    : { width: divideLength(width, 2), height: Math.floor(height * PANEL_FRACTIONS.portrait) };
  const grid = isLandscape
    ? { width: width - panel.width - DISPLAY_GAP, height }
    : { width, height: height - panel.height - DISPLAY_GAP };
  return {
    hasSidePanels: isLandscape,
    hasStackedPanels: isLandscape,
    gridWidth: grid.width,
    ...layOutTiles(grid, courtCount),
    panel,
    rowHeight
  };
}
