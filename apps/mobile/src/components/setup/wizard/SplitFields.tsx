import { changeSplitCriterion, formatCount, type SetupDraft } from "@classcourt/domain";
import type { ReactElement } from "react";

import type { SetupForm } from "../../../hooks/setup/useSetupForm";
import { AccentProvider } from "../../../theme";
import { Section, SegmentedControl } from "../../ui";
import { NameField } from "../NameField";
import { EqualLevelsNotice } from "./EqualLevelsNotice";
import { SplitSideCard } from "./SplitSideCard";

const SPLIT_OPTIONS: { value: SetupDraft["splitCriterion"]; label: string }[] = [
  { value: "none", label: "No split" },
  { value: "level", label: "By level" },
  { value: "gender", label: "By gender" }
];

export function SplitChoice({ form }: { form: SetupForm }): ReactElement {
  const { splitCriterion } = form.draft;
  const { sides } = form.setup;
  const sideSizes = sides.map(
    ({ shortName, players }) => `${shortName}: ${formatCount(players.length, "player")}`
  );
  return (
    <Section
      title="Split into two tournaments"
      description={
        splitCriterion === "none" ? "Each gets its own matches and ranking" : sideSizes.join(" · ")
      }
    >
      <SegmentedControl
        label="Split"
        isLabelHidden
        options={SPLIT_OPTIONS}
        value={splitCriterion}
        onChange={(criterion) => form.updateDraft((draft) => changeSplitCriterion(draft, criterion))}
      />
      {splitCriterion === "level" && (
        <EqualLevelsNotice groupId={form.group.id} sides={sides} consequence="the split is random" />
      )}
    </Section>
  );
}

/** The tournament's name, or the name and the players of each side of a split. */
export function SideFields({ form }: { form: SetupForm }): ReactElement {
  const { splitCriterion } = form.draft;
  const { sides } = form.setup;
  if (splitCriterion === "none") return <NameField form={form} side={sides[0]} />;
  return (
    <Section title="The two tournaments" description="Tap a name to move it across">
      {sides.map((side) => (
        <AccentProvider key={side.sideIndex} accentIndex={side.sideIndex}>
          <SplitSideCard form={form} side={side} criterion={splitCriterion} />
        </AccentProvider>
      ))}
    </Section>
  );
}
