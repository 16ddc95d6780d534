import type { Size } from "../../common";
import { selectColumns } from "../table";
import type { ReportSection, TableSection } from "../types";
import type { Block } from "./paginate";
import { splitTree } from "./splitTree";
import { createFiguresBlock, createPodiumBlock } from "./summaryBlocks";
import { createTableBlocks, getTableHeaderHeight } from "./tableBlocks";
import { createTreeBlock } from "./treeBlocks";

const MIN_ROW_HEIGHT = 22;
const MAX_ROW_HEIGHT = 56;
const MULTI_PAGE_ROW_HEIGHT = 30;

function createFixedBlocks(section: Exclude<ReportSection, TableSection>, width: number): Block[] {
  if (section.kind === "tree") return splitTree(section).map(createTreeBlock);
  return [section.kind === "podium" ? createPodiumBlock(section, width) : createFiguresBlock(section, width)];
}

/** The row height at which `sections` fill one page, if they can. */
function getRowHeight(sections: readonly ReportSection[], { width, height }: Size): number {
  let availableHeight = height;
  let rowCount = 0;
  sections.forEach((section, index) => {
    if (section.kind === "table") {
      availableHeight -= getTableHeaderHeight(section, index === 0);
      rowCount += Math.max(1, section.rows.length);
    } else {
      for (const block of createFixedBlocks(section, width)) availableHeight -= block.height;
    }
  });
  const rowHeight = Math.floor(availableHeight / rowCount);
  return rowHeight < MIN_ROW_HEIGHT ? MULTI_PAGE_ROW_HEIGHT : Math.min(rowHeight, MAX_ROW_HEIGHT);
}

function splitAtPageStarts(sections: readonly ReportSection[]): ReportSection[][] {
  const runs: ReportSection[][] = [];
  for (const section of sections) {
    if (runs.length === 0 || (section.kind === "table" && section.startsPage)) runs.push([]);
    runs[runs.length - 1].push(section);
  }
  return runs;
}

export function layoutSections(sections: readonly ReportSection[], contentSize: Size): Block[] {
  return splitAtPageStarts(sections).flatMap((run) => {
    const rowSize = { width: contentSize.width, height: getRowHeight(run, contentSize) };
    const [firstBlock, ...otherBlocks] = run.flatMap((section, index) =>
      section.kind === "table"
        ? createTableBlocks(selectColumns(section, "pdf"), rowSize, index === 0)
        : createFixedBlocks(section, contentSize.width)
    );
    return [{ ...firstBlock, startsPage: true }, ...otherBlocks];
  });
}
