import { formatSigned, sumBy, type Size } from "../../common";
import type { Cell, CellStyle, TableSection } from "../types";
import { renderFittedText } from "./fitText";
import { markup, type Markup } from "./markup";
import { COLUMN_HEADER_HEIGHT, SECTION_GAP, SECTION_TITLE_HEIGHT } from "./page";
import { createBlock, type Block } from "./paginate";

export const CELL_PADDING = 6;
const TEXT_HEIGHT_RATIO = 0.85;
/** The fraction of a "bar" cell that the longest bar takes; its value takes the remainder. */
const MAX_BAR_PERCENT = 80;

interface ColumnLayout {
  style: CellStyle;
  width: number;
  maxValue: number;
}

function listColumnLayouts({ columns, rows }: TableSection, tableWidth: number): ColumnLayout[] {
  const fixedWidth = sumBy(columns, ({ width = 0 }) => width);
  const sharedWidth = (tableWidth - fixedWidth) / columns.filter(({ width }) => !width).length;
  return columns.map(({ style = "number", width = Math.floor(sharedWidth) }, index) => ({
    style,
    width,
    maxValue: style === "bar" ? Math.max(1, ...rows.map((row) => Number(row[index] ?? 0))) : 0
  }));
}

function renderCellContent(cell: Cell, { style, width, maxValue }: ColumnLayout, rowHeight: number): Markup {
  if (style === "scoreBox") return markup`<b>${cell}</b>`;
  if (cell === undefined) return markup``;
  if (typeof cell === "string") {
    const box = { width: width - 2 * CELL_PADDING, height: rowHeight * TEXT_HEIGHT_RATIO };
    return renderFittedText(cell, box, style === "note" ? 12 : getRowFontSize(rowHeight));
  }
  if (style === "bar")
    return markup`<i style="width:${Math.round((MAX_BAR_PERCENT * cell) / maxValue)}%"></i>${cell}`;
  return markup`${style === "signedNumber" || cell < 0 ? formatSigned(cell) : cell}`;
}

function renderCell({ style, width }: ColumnLayout, content: Markup): Markup {
  return markup`<div class="${style}" style="width:${width}px">${content}</div>`;
}

function getRowFontSize(rowHeight: number): number {
  return Math.min(18, Math.round(8 + rowHeight / 4.5));
}

/** The height of the title and the column headings, and of the gap to a preceding section. */
export function getTableHeaderHeight({ title }: TableSection, isFirstOnPage: boolean): number {
  return COLUMN_HEADER_HEIGHT + (title ? SECTION_TITLE_HEIGHT : 0) + (isFirstOnPage ? 0 : SECTION_GAP);
}

/** One block per row. The first includes the header, so that a page never ends with a header. */
export function createTableBlocks(table: TableSection, rowSize: Size, isFirstOnPage: boolean): Block[] {
  const layouts = listColumnLayouts(table, rowSize.width);
  const headings = table.columns.map(({ label, shortLabel = label }, index) =>
    renderCell(layouts[index], markup`${shortLabel}`)
  );
  const rows = table.rows.map((row) => {
    const cells = layouts.map((layout, index) =>
      renderCell(layout, renderCellContent(row[index], layout, rowSize.height))
    );
    return markup`<div class="row" style="height:${rowSize.height}px;font-size:${getRowFontSize(rowSize.height)}px">${cells}</div>`;
  });

  function createHeader(titleSuffix: string, height: number, firstRow?: Markup): Block {
    const title = table.title ? markup`<h2>${table.title}${titleSuffix}</h2>` : undefined;
    return createBlock(
      "table-start",
      { width: rowSize.width, height },
      markup`${title}<div class="headings">${headings}</div>${firstRow}`
    );
  }

  const continuationHeader = createHeader(" (continued)", getTableHeaderHeight(table, true));
  return [
    createHeader("", getTableHeaderHeight(table, isFirstOnPage) + rowSize.height, rows.at(0)),
    ...rows.slice(1).map((content) => ({ ...rowSize, content, continuationHeader }))
  ];
}
