import type { FormulaSummary, FullFormula, SetupSide } from "@classcourt/domain";
import type { ReactElement } from "react";

import { OptionCard } from "../../ui";
import { changeFormula, describeSides, summarizeSide, type SideEditor } from "./sideEditor";

interface FormulaOptionProps<Field extends keyof FullFormula> {
  editor: SideEditor;
  title: string;
  field: Field;
  /** `true` makes the card a checkbox; any other value makes it a radio button. */
  value: FullFormula[Field];
  /** The consequence for `side`. `summary` is that of its formula with this option selected. */
  describeEffect(summary: FormulaSummary, side: SetupSide): string;
}

export function FormulaOption<Field extends keyof FullFormula>({
  editor,
  title,
  field,
  value,
  describeEffect
}: FormulaOptionProps<Field>): ReactElement {
  const { sides } = editor;
  const isCheckbox = value === true;
  const isSelected = sides.every(({ formula }) => formula[field] === value);

  return (
    <OptionCard
      role={isCheckbox ? "checkbox" : "radio"}
      title={title}
      description={describeSides(sides, (side) =>
        describeEffect(summarizeSide(side, { [field]: value }), side)
      )}
      isSelected={isSelected}
      onPress={() => changeFormula(editor, { [field]: isCheckbox ? !isSelected : value })}
    />
  );
}
