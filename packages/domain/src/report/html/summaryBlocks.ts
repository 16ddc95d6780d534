import type { FiguresSection, PodiumSection } from "../types";
import { renderFittedText } from "./fitText";
import { markup } from "./markup";
import { createBlock, type Block } from "./paginate";

const PODIUM_HEIGHT = 136;
export const PODIUM_STEP_WIDTH = 220;
/** From left to right. */
const PODIUM_STEPS = [
  { position: 2, height: 58, fontSize: 18 },
  { position: 1, height: 80, fontSize: 22 },
  { position: 3, height: 42, fontSize: 18 }
];
const FIGURE_HEIGHT = 88;
export const FIGURES_PER_LINE = 4;

export function createPodiumBlock({ namesByPosition }: PodiumSection, width: number): Block {
  const steps = PODIUM_STEPS.map(({ position, height, fontSize }) => {
    const names = namesByPosition[position - 1];
    const box = { width: PODIUM_STEP_WIDTH - 8, height: (PODIUM_HEIGHT - height) / names.length - 4 };
    const labels = names.map((name) => renderFittedText(name, box, fontSize));
    return markup`<div>${labels}<b style="height:${height}px">${names.length > 0 ? position : ""}</b></div>`;
  });
  return createBlock("podium", { width, height: PODIUM_HEIGHT }, steps);
}

export function createFiguresBlock({ figures }: FiguresSection, width: number): Block {
  return createBlock(
    "figures",
    { width, height: FIGURE_HEIGHT * Math.ceil(figures.length / FIGURES_PER_LINE) },
    figures.map(({ label, value }) => markup`<div><b>${value}</b>${label}</div>`)
  );
}
