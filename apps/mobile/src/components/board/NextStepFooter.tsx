import { router } from "expo-router";
import type { ReactElement } from "react";

import { useLayout } from "../../layout/useLayout";
import { paths } from "../../navigation/paths";
import { AccentProvider } from "../../theme";
import { Button, Row, type ButtonProps } from "../ui";
import { findNextTab } from "./boardTabs";
import type { BoardSide, SelectTab } from "./useBoardSides";

export function hasNextStep({ tournament, tabs, selectedTab }: BoardSide): boolean {
  return tournament.status === "done" || findNextTab(tabs, selectedTab) !== undefined;
}

function getNextStep({ tournament, tabs, selectedTab }: BoardSide, selectTab: SelectTab): ButtonProps {
  const nextTab = findNextTab(tabs, selectedTab);
  return nextTab
    ? {
        label: `Continue in ${nextTab.key === "overview" ? "the pools" : nextTab.label}`,
        icon: "arrow-forward",
        onPress: () => selectTab(tournament.id, nextTab.key)
      }
    : {
        label: "Final ranking",
        icon: "trophy",
        onPress: () => router.navigate(paths.toRanking(tournament.id))
      };
}

interface NextStepFooterProps {
  /** The sides on screen. */
  sides: readonly BoardSide[];
  onSelectTab: SelectTab;
}

/** Leads from a tab with nothing to play to the next matches, or to the ranking. */
export function NextStepFooter({ sides, onSelectTab }: NextStepFooterProps): ReactElement {
  const { isShort } = useLayout();
  return (
    <Row>
      {sides.filter(hasNextStep).map((side) => {
        const { id, name, split } = side.tournament;
        const step = getNextStep(side, onSelectTab);
        return (
          <AccentProvider key={id} accentIndex={split?.sideIndex}>
            <Button
              {...step}
              label={sides.length > 1 ? `${name}: ${step.label}` : step.label}
              variant="primary"
              size={isShort ? "standard" : "large"}
              flex
            />
          </AccentProvider>
        );
      })}
    </Row>
  );
}
