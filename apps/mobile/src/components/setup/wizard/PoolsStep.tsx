import { fullFormulaSchema, listIntegers, MAX_POOL_SIZE, MIN_POOL_SIZE } from "@classcourt/domain";
import type { ReactElement } from "react";

import { AppText, Section, SegmentedControl } from "../../ui";
import { describePoolSizes, SEEDING_LABELS } from "../setupText";
import { EqualLevelsNotice } from "./EqualLevelsNotice";
import { FormulaOption } from "./FormulaOption";
import { OptionGroup } from "./OptionGroup";
import { changeFormula, describeSides, summarizeSide, type SideEditor } from "./sideEditor";

const POOL_SIZE_OPTIONS = listIntegers(MIN_POOL_SIZE, MAX_POOL_SIZE).map((value) => ({
  value,
  label: String(value),
  accessibilityLabel: `Pools of ${value}`
}));

const SEEDING_DESCRIPTIONS = {
  snake: "Pools of equal strength",
  level: "Players of similar level play together",
  random: "Levels are ignored"
};

export function PoolsStep({ editor }: { editor: SideEditor }): ReactElement {
  const { form, sides } = editor;
  const { poolSize } = sides[0].formula;
  return (
    <>
      <Section title="Pool size">
        <SegmentedControl
          label="Pool size"
          isLabelHidden
          options={POOL_SIZE_OPTIONS}
          value={sides.every(({ formula }) => formula.poolSize === poolSize) ? poolSize : undefined}
          onChange={(nextPoolSize) => changeFormula(editor, { poolSize: nextPoolSize })}
        />
        <AppText color="muted">
          {describeSides(sides, (side) => {
            const { poolSizes, matchCounts } = summarizeSide(side);
            return `${describePoolSizes(poolSizes)} · ${matchCounts.pool} matches`;
          })}
        </AppText>
      </Section>
      <OptionGroup title="Seeding">
        {fullFormulaSchema.entries.seeding.options.map((seeding) => (
          <FormulaOption
            key={seeding}
            editor={editor}
            title={SEEDING_LABELS[seeding]}
            field="seeding"
            value={seeding}
            describeEffect={() => SEEDING_DESCRIPTIONS[seeding]}
          />
        ))}
      </OptionGroup>
      <FormulaOption
        editor={editor}
        title="Mixed balancing"
        field="mixedBalancing"
        value
        describeEffect={(_, { players, formula }) => {
          if (new Set(players.map(({ gender }) => gender)).size === 1)
            return "No effect: everyone has the same gender";
          return `Evens out girls and boys between pools${formula.seeding === "level" ? ", as far as levels allow" : ""}`;
        }}
      />
      {sides.some(({ formula }) => formula.seeding !== "random") && (
        <EqualLevelsNotice groupId={form.group.id} sides={sides} consequence="the pools are random" />
      )}
    </>
  );
}
