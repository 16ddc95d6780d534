import type { ConnectorStyle, TreeSection, TreeSide, TreeSlot } from "../types";
import { renderFittedText } from "./fitText";
import { markup, type Markup } from "./markup";
import { COLUMN_HEADER_HEIGHT, SECTION_TITLE_HEIGHT } from "./page";
import type { Block } from "./paginate";

export const MATCH_WIDTH = 236;
export const COLUMN_GAP = 24;
export const MATCH_LABEL_HEIGHT = 14;
export const SCORE_WIDTH = 36;
const COLUMN_WIDTH = MATCH_WIDTH + COLUMN_GAP;
export const TREE_HEADER_HEIGHT = SECTION_TITLE_HEIGHT + COLUMN_HEADER_HEIGHT;
/** Pagination uses the minimum. The style sheet then stretches the trees of a page over its free height. */
const MIN_SLOT_HEIGHT = 68;
const MAX_SLOT_HEIGHT = 136;
/** The fraction of a slot's height that its two sides take. */
const SIDES_PERCENT = 74;
const NAME_BOX = {
  width: MATCH_WIDTH - SCORE_WIDTH - 14,
  height: (MIN_SLOT_HEIGHT * SIDES_PERCENT) / 200 - 2
};
const NAME_FONT_SIZE = 16;
/** Small enough to leave space for a handwritten name. */
const PLACEHOLDER_FONT_SIZE = 9;

function getCenterPercent(slotIndex: number, slotCount: number): number {
  return (100 * (slotIndex + 0.5)) / slotCount;
}

function renderSide({ text, isPlaceholder, isWinner, score }: TreeSide): Markup {
  const className = isPlaceholder ? "placeholder" : isWinner ? "winner" : "";
  const name = renderFittedText(text, NAME_BOX, isPlaceholder ? PLACEHOLDER_FONT_SIZE : NAME_FONT_SIZE);
  return markup`<div class="side ${className}">${name}<b>${score}</b></div>`;
}

function renderRound(slots: readonly TreeSlot[], roundIndex: number, treeTitle: string): Markup[] {
  return slots.map(({ label, sides }, slotIndex) => {
    const top = getCenterPercent(slotIndex, slots.length);
    const style = `left:${roundIndex * COLUMN_WIDTH}px;top:${top}%;height:${SIDES_PERCENT / slots.length}%`;
    const caption = label === treeTitle ? undefined : markup`<small>${label}</small>`;
    return markup`<div class="${label ? "match" : "bye"}" style="${style}">${caption}${sides.map(renderSide)}</div>`;
  });
}

/** An SVG path whose x is in pixels and whose y is a percentage of the height. */
function renderConnectors(rounds: TreeSection["rounds"], style: ConnectorStyle): Markup {
  const commands = rounds.slice(0, -1).flatMap(({ slots }, roundIndex) =>
    slots.map(({ connector }, slotIndex) => {
      if (connector !== style) return "";
      const start = getCenterPercent(slotIndex, slots.length);
      const end = getCenterPercent(Math.floor(slotIndex / 2), slots.length / 2);
      return `M${roundIndex * COLUMN_WIDTH + MATCH_WIDTH} ${start}h${COLUMN_GAP / 2}V${end}h${COLUMN_GAP / 2}`;
    })
  );
  return markup`<path class="${style}" d="${commands.join("")}"/>`;
}

export function createTreeBlock({ title, rounds }: TreeSection): Block {
  const slotCount = Math.max(...rounds.map(({ slots }) => slots.length));
  const width = rounds.length * COLUMN_WIDTH;
  const height = TREE_HEADER_HEIGHT + slotCount * MIN_SLOT_HEIGHT;
  const maxHeight = TREE_HEADER_HEIGHT + slotCount * MAX_SLOT_HEIGHT;
  const connectors = [renderConnectors(rounds, "solid"), renderConnectors(rounds, "dashed")];
  const content = markup`<div class="tree" style="width:${width}px;min-height:${height}px;max-height:${maxHeight}px">
<h2>${title}</h2>
<div class="rounds">${rounds.map(({ name }) => markup`<div>${name === title ? "" : name}</div>`)}</div>
<div class="slots">
<svg viewBox="0 0 ${width} 100" preserveAspectRatio="none">${connectors}</svg>
${rounds.flatMap(({ slots }, roundIndex) => renderRound(slots, roundIndex, title))}
</div></div>`;
  return { width, height, content };
}
