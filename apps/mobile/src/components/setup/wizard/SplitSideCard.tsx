import { getPlayerNames, getPoolComposition, type SetupSide, type SplitCriterion } from "@classcourt/domain";
import type { ReactElement } from "react";

import type { SetupForm } from "../../../hooks/setup/useSetupForm";
import { SIDE_TITLES } from "../../../messages/sideTitles";
import { spacing } from "../../../theme";
import { AppText, Card, Column } from "../../ui";
import { NameChip } from "../NameChip";
import { NameField } from "../NameField";
import { NameGrid } from "../NameGrid";
import { usePaneWidths } from "../SetupPanes";
import { describeComposition } from "../setupText";

interface SplitSideCardProps {
  form: SetupForm;
  side: SetupSide;
  criterion: SplitCriterion;
}

export function SplitSideCard({ form, side, criterion }: SplitSideCardProps): ReactElement {
  const { sideIndex, players } = side;
  const otherSideIndex = sideIndex === 0 ? 1 : 0;
  const { secondaryWidth } = usePaneWidths();
  const titles = SIDE_TITLES[criterion];

  function movePlayer(playerId: string): void {
    form.updateDraft(({ sideOverrides }) => ({
      sideOverrides: { ...sideOverrides, [playerId]: otherSideIndex }
    }));
  }

  return (
    <Card role="group" aria-label={titles[sideIndex]} isHighlighted padding="compact">
      <Column gap="none">
        <AppText variant="section" color="accentText" headingLevel={3}>
          {titles[sideIndex]} · {players.length}
        </AppText>
        {players.length > 0 && (
          <AppText color="muted">{describeComposition(getPoolComposition(players))}</AppText>
        )}
      </Column>
      <NameField form={form} side={side} />
      <NameGrid
        players={players}
        names={getPlayerNames(form.group.players)}
        width={secondaryWidth - 2 * spacing.md}
        renderChip={({ id }, name) => (
          <NameChip
            key={id}
            name={name}
            label={`Move ${name} to ${titles[otherSideIndex]}`}
            icon={sideIndex === 0 ? "arrow-down" : "arrow-up"}
            onPress={() => movePlayer(id)}
          />
        )}
      />
    </Card>
  );
}
