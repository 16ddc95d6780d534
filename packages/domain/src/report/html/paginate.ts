import type { Size } from "../../common";
import { markup, type Markup } from "./markup";

/** Content of a known size that a page break never divides. */
export interface Block extends Size {
  content: Markup;
  startsPage?: boolean;
  /** Inserted before this block when the block overflows onto a new page. */
  continuationHeader?: Block;
}

export function createBlock(className: string, { width, height }: Size, children: Markup | Markup[]): Block {
  return {
    width,
    height,
    content: markup`<div class="${className}" style="width:${width}px;height:${height}px">${children}</div>`
  };
}

/**
 * Flows `blocks` into lines and pages, as the style sheet's `flex-wrap` will. Pages are computed here because
 * the print engines of iOS, Android and browsers differ in `break-inside` and in repeated table headers.
 */
export function paginateBlocks(blocks: readonly Block[], contentSize: Size): Block[][] {
  const pages: Block[][] = [[]];
  let line = { top: 0, width: 0, height: 0 };
  for (const block of blocks) {
    if (line.width + block.width > contentSize.width)
      line = { top: line.top + line.height, width: 0, height: 0 };
    if (line.top > 0 && (block.startsPage || line.top + block.height > contentSize.height)) {
      pages.push(block.continuationHeader ? [block.continuationHeader] : []);
      line = { top: block.continuationHeader?.height ?? 0, width: 0, height: 0 };
    }
    pages[pages.length - 1].push(block);
    line.width += block.width;
    line.height = Math.max(line.height, block.height);
  }
  return pages;
}
