import {
  summarizeFormula,
  updateSides,
  type FormulaSummary,
  type FullFormula,
  type SetupSide
} from "@classcourt/domain";

import type { SetupForm } from "../../../hooks/setup/useSetupForm";
import { formatRange } from "../setupText";

/** The sides that a step shows and changes: one, or both of a split. */
export interface SideEditor {
  form: SetupForm;
  sides: SetupSide[];
}

export function changeFormula({ form, sides }: SideEditor, changes: Partial<FullFormula>): void {
  const sideIndexes = sides.map(({ sideIndex }) => sideIndex);
  form.updateDraft((draft) =>
    updateSides(draft, sideIndexes, ({ formula }) => ({ formula: { ...formula, ...changes } }))
  );
}

/** One text when the sides agree, else one line per side. */
export function describeSides(
  sides: readonly SetupSide[],
  describeSide: (side: SetupSide) => string
): string {
  const texts = sides.map(describeSide);
  if (new Set(texts).size === 1) return texts[0];
  return sides.map(({ shortName }, index) => `${shortName}: ${texts[index]}`).join("\n");
}

export function summarizeSide(
  { players, formula }: SetupSide,
  changes?: Partial<FullFormula>
): FormulaSummary {
  return summarizeFormula(players.length, { ...formula, ...changes });
}

export function describeMatchesPerPlayer({
  minMatchesPerPlayer: min,
  maxMatchesPerPlayer: max
}: FormulaSummary): string {
  return `${formatRange(min, max)} matches each`;
}
