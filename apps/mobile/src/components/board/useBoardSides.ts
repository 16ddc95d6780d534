import type { Tournament } from "@classcourt/domain";
import { useState } from "react";

import type { Tab } from "../ui";
import { getDefaultTab, listBoardTabs, type TabOptions } from "./boardTabs";

export interface BoardSide {
  tournament: Tournament;
  tabs: Tab[];
  selectedTab: Tab;
}

export type SelectTab = (tournamentId: string, tabKey: string) => void;

/** The tabs of each tournament. The default tab is chosen on mount, so that a score never changes the tab. */
export function useBoardSides(
  tournaments: readonly Tournament[],
  options: TabOptions
): [BoardSide[], SelectTab] {
  const [tabKeys, setTabKeys] = useState(() =>
    Object.fromEntries(
      tournaments.map((tournament) => [tournament.id, getDefaultTab(listBoardTabs(tournament, options)).key])
    )
  );
  const selectTab: SelectTab = (tournamentId, tabKey) =>
    setTabKeys((keys) => ({ ...keys, [tournamentId]: tabKey }));
  const sides = tournaments.map((tournament) => {
    const tabs = listBoardTabs(tournament, options);
    const selectedTab = tabs.find(({ key }) => key === tabKeys[tournament.id]) ?? getDefaultTab(tabs);
    return { tournament, tabs, selectedTab };
  });
  return [sides, selectTab];
}
