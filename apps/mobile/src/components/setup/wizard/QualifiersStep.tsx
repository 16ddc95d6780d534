import {
  formatCount,
  listIntegers,
  MAX_QUALIFIERS_PER_POOL,
  type FormulaSummary,
  type SetupSide
} from "@classcourt/domain";
import type { ReactElement } from "react";

import { describePhaseMatches } from "../setupText";
import { FormulaOption } from "./FormulaOption";
import { OptionGroup } from "./OptionGroup";
import type { SideEditor } from "./sideEditor";

const QUALIFIER_COUNTS = listIntegers(1, MAX_QUALIFIERS_PER_POOL);

function describeMainBracket(
  { qualifierCount, byeCount, matchCounts }: FormulaSummary,
  { players }: SetupSide
): string {
  if (qualifierCount === 1) return "The pool's winner wins the tournament";
  return [
    qualifierCount === players.length
      ? "Everyone qualifies"
      : `${qualifierCount} of ${players.length} qualify`,
    describePhaseMatches(matchCounts.main, "bracket"),
    ...(byeCount > 0 ? [formatCount(byeCount, "bye")] : [])
  ].join(" · ");
}

export function QualifiersStep({ editor }: { editor: SideEditor }): ReactElement {
  return (
    <OptionGroup title="Who reaches the main bracket">
      {QUALIFIER_COUNTS.map((count) => (
        <FormulaOption
          key={count}
          editor={editor}
          title={`${count} per pool`}
          field="qualifiersPerPool"
          value={count}
          describeEffect={describeMainBracket}
        />
      ))}
    </OptionGroup>
  );
}
