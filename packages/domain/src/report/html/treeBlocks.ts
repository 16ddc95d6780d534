import type { TreeSection, TreeSide, TreeSlot } from "../types";
import { renderFittedText } from "./fitText";
import { markup, type Markup } from "./markup";
import { COLUMN_HEADER_HEIGHT, SECTION_TITLE_HEIGHT } from "./page";
import { createBlock, type Block } from "./paginate";

const COLUMN_WIDTH = 260;
const SLOT_HEIGHT = 68;
export const MATCH_WIDTH = 236;
export const MATCH_LABEL_HEIGHT = 14;
export const SIDE_HEIGHT = 25;
export const SCORE_WIDTH = 36;
const NAME_BOX = { width: MATCH_WIDTH - SCORE_WIDTH - 14, height: SIDE_HEIGHT - 2 };
const NAME_FONT_SIZE = 14;
/** Small enough to leave space for a handwritten name. */
const PLACEHOLDER_FONT_SIZE = 9;

/** The offset of the line between the two sides of a slot. */
function getSlotCenter(slotIndex: number, slotCount: number, treeHeight: number): number {
  return ((slotIndex + 0.5) * treeHeight) / slotCount + MATCH_LABEL_HEIGHT / 2;
}

function renderSide({ text, isPlaceholder, isWinner, score }: TreeSide): Markup {
  const className = isPlaceholder ? "placeholder" : isWinner ? "winner" : "";
  const name = renderFittedText(text, NAME_BOX, isPlaceholder ? PLACEHOLDER_FONT_SIZE : NAME_FONT_SIZE);
  return markup`<div class="side ${className}">${name}<b>${score}</b></div>`;
}

function renderSlot({ label, sides }: TreeSlot, left: number, center: number): Markup {
  const style = `left:${left}px;top:${center - SIDE_HEIGHT - MATCH_LABEL_HEIGHT}px`;
  return markup`<div class="${label ? "match" : "bye"}" style="${style}"><small>${label}</small>${sides.map(renderSide)}</div>`;
}

function getConnectorPath(rounds: TreeSection["rounds"], treeHeight: number): string {
  const halfGap = (COLUMN_WIDTH - MATCH_WIDTH) / 2;
  const commands = rounds.flatMap(({ slots }, roundIndex) =>
    slots.map(({ nextSlotIndex }, slotIndex) => {
      if (nextSlotIndex === undefined) return "";
      const start = getSlotCenter(slotIndex, slots.length, treeHeight);
      const end = getSlotCenter(nextSlotIndex, rounds[roundIndex + 1].slots.length, treeHeight);
      return `M${roundIndex * COLUMN_WIDTH + MATCH_WIDTH} ${start}h${halfGap}V${end}h${halfGap}`;
    })
  );
  return commands.join("");
}

export function createTreeBlock({ title, rounds }: TreeSection): Block {
  const width = rounds.length * COLUMN_WIDTH;
  const height = rounds[0].slots.length * SLOT_HEIGHT;
  const headings = rounds.map(
    ({ name }) => markup`<div style="margin-right:${COLUMN_WIDTH - MATCH_WIDTH}px">${name}</div>`
  );
  const boxes = rounds.flatMap(({ slots }, roundIndex) =>
    slots.map((slot, slotIndex) =>
      renderSlot(slot, roundIndex * COLUMN_WIDTH, getSlotCenter(slotIndex, slots.length, height))
    )
  );
  const connectors = markup`<svg width="${width}" height="${height}"><path d="${getConnectorPath(rounds, height)}"/></svg>`;
  return createBlock(
    "tree",
    { width, height: SECTION_TITLE_HEIGHT + COLUMN_HEADER_HEIGHT + height },
    markup`<h2>${title}</h2><div class="rounds">${headings}</div><div class="slots">${connectors}${boxes}</div>`
  );
}
