import { LINE_HEIGHT } from "./fitText";
import type { Markup } from "./markup";
import {
  COLUMN_HEADER_HEIGHT,
  FOOTER_HEIGHT,
  HEADER_HEIGHT,
  PAGE_PADDING,
  PAGE_SIZES,
  SECTION_TITLE_HEIGHT,
  type PageOrientation
} from "./page";
import { FIGURES_PER_LINE, PODIUM_STEP_WIDTH } from "./summaryBlocks";
import { CELL_PADDING } from "./tableBlocks";
import { COLUMN_GAP, MATCH_LABEL_HEIGHT, MATCH_WIDTH, SCORE_WIDTH, TREE_HEADER_HEIGHT } from "./treeBlocks";

/** Fills are decoration: every page reads the same from a printer that omits backgrounds. */
const COLORS = {
  text: "#0f172a",
  muted: "#475569",
  border: "#94a3b8",
  fill: "#f1f5f9",
  accent: "#84cc16",
  accentTint: "#ecfccb"
};

const TABLE_RULES = `
.table-start { display: flex; flex-direction: column; justify-content: flex-end; }
.headings, .row { display: flex; flex: none; width: 100%; }
.headings, .rounds { height: ${COLUMN_HEADER_HEIGHT}px; font-size: 11px; font-weight: 700; color: ${COLORS.muted}; white-space: nowrap; }
.headings { border-bottom: 2px solid ${COLORS.text}; }
.row { border-bottom: 1px solid ${COLORS.border}; }
.headings > div, .row > div { display: flex; flex: none; align-items: center; justify-content: center; padding: 0 ${CELL_PADDING}px; overflow: hidden; }
main div.name, main div.note, main div.bar { justify-content: flex-start; }
main div.rightAlignedName { justify-content: flex-end; text-align: right; }
.row .name, .row .rightAlignedName { font-weight: 600; }
.row .note, .row .minorNumber { font-size: 13px; color: ${COLORS.muted}; }
.row .keyNumber, .row .bar { font-weight: 800; }
.row .keyNumber { background: ${COLORS.fill}; }
.row .bar i { height: 45%; margin-right: 8px; border: 1px solid; border-radius: 3px; background: ${COLORS.accent}; }
.row .grid { padding: 0; border-left: 1px solid ${COLORS.border}; white-space: nowrap; }
.row .grid:last-child { flex: 1; border-right: 1px solid ${COLORS.border}; font-weight: 800; }
.scoreBox b { display: flex; align-items: center; justify-content: center; width: 100%; height: 80%; border: 1px solid; border-radius: 5px; }`;

const SUMMARY_RULES = `
.podium { display: flex; align-items: flex-end; justify-content: center; text-align: center; }
.podium > div { width: ${PODIUM_STEP_WIDTH}px; margin: 0 3px; }
.podium span { display: block; padding: 0 4px 4px; font-weight: 800; }
.podium b { display: flex; align-items: center; justify-content: center; border: 2px solid; border-radius: 10px 10px 0 0; background: ${COLORS.fill}; font-size: 28px; font-weight: 800; }
.podium > div:nth-child(2) b { background: ${COLORS.accent}; font-size: 44px; }
.figures { display: grid; grid-template-columns: repeat(${FIGURES_PER_LINE}, 1fr); gap: 8px; }
.figures > div { display: flex; flex-direction: column; justify-content: center; padding: 0 14px; border: 1px solid ${COLORS.border}; border-radius: 10px; font-size: 12px; color: ${COLORS.muted}; }
.figures b { font-size: 30px; font-weight: 800; color: ${COLORS.text}; }`;

const TREE_RULES = `
.tree { position: relative; }
.rounds { display: flex; }
.rounds > div { display: flex; align-items: center; width: ${MATCH_WIDTH}px; margin-right: ${COLUMN_GAP}px; border-bottom: 1px solid ${COLORS.border}; }
.slots { position: absolute; top: ${TREE_HEADER_HEIGHT + MATCH_LABEL_HEIGHT / 2}px; bottom: -${MATCH_LABEL_HEIGHT / 2}px; width: 100%; }
.slots svg { position: absolute; width: 100%; height: 100%; }
.slots path { fill: none; stroke: ${COLORS.text}; stroke-width: 1.5; vector-effect: non-scaling-stroke; }
.dashed { stroke-dasharray: 4 3; }
.match, .bye { position: absolute; width: ${MATCH_WIDTH}px; max-height: 84px; transform: translateY(-50%); }
.slots small { position: absolute; bottom: 100%; font-size: 9px; line-height: ${MATCH_LABEL_HEIGHT}px; color: ${COLORS.muted}; white-space: nowrap; }
.side { display: flex; align-items: center; height: 50%; border: 1px solid ${COLORS.text}; border-radius: 6px 6px 0 0; overflow: hidden; }
.side + .side { border-top: 0; border-radius: 0 0 6px 6px; }
.side span { flex: 1; padding: 0 6px; }
.side b { display: flex; flex: none; align-items: center; justify-content: center; width: ${SCORE_WIDTH}px; height: 100%; border-left: 1px solid; font-size: 16px; font-weight: inherit; }
.winner { background: ${COLORS.accentTint}; font-weight: 800; }
.placeholder span { color: ${COLORS.muted}; }
.bye .side { border-color: ${COLORS.border}; }
.bye .side b { display: none; }`;

/**
 * The margins are the padding of each page, because iOS and Android do not apply `@page` margins alike. A zero
 * `@page` margin also removes a browser's own header and footer.
 */
function createPageRules(orientation: PageOrientation): string {
  const { width, height } = PAGE_SIZES[orientation];
  const { top, side, bottom } = PAGE_PADDING;
  return `
@page { size: A4 ${orientation}; margin: 0; }
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { width: ${width}px; font-family: -apple-system, Roboto, "Segoe UI", Helvetica, Arial, sans-serif; font-variant-numeric: tabular-nums; line-height: ${LINE_HEIGHT}; color: ${COLORS.text}; background: #fff; }
span { min-width: 0; overflow-wrap: anywhere; }
.page { display: flex; flex-direction: column; height: ${height}px; padding: ${top}px ${side}px ${bottom}px; overflow: hidden; }
.page + .page { page-break-before: always; }
header { display: flex; flex: none; justify-content: space-between; height: ${HEADER_HEIGHT - 14}px; margin-bottom: 14px; border-bottom: 4px solid ${COLORS.accent}; }
header > div + div { text-align: right; }
h1, header strong { display: flex; flex-direction: column; justify-content: flex-end; height: 36px; font-weight: 800; }
header p { display: flex; flex-direction: column; justify-content: center; height: 24px; color: ${COLORS.muted}; }
h2 { display: flex; flex: none; align-items: flex-end; height: ${SECTION_TITLE_HEIGHT}px; font-size: 18px; font-weight: 800; white-space: nowrap; }
main { display: flex; flex: 1; flex-wrap: wrap; align-content: ${orientation === "landscape" ? "stretch" : "flex-start"}; min-height: 0; }
footer { display: flex; flex: none; align-items: flex-end; justify-content: space-between; height: ${FOOTER_HEIGHT}px; font-size: 10px; color: ${COLORS.muted}; }
footer p + p { flex: none; margin-left: 24px; }`;
}

export function createStyleSheet(orientation: PageOrientation): Markup {
  return { source: createPageRules(orientation) + TABLE_RULES + SUMMARY_RULES + TREE_RULES };
}
