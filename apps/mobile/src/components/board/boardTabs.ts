import {
  getPoolName,
  hasCourts,
  listBracketViews,
  listMatches,
  listRankingRows,
  sumBy,
  type KnockoutPhase,
  type Tournament
} from "@classcourt/domain";

import type { Tab } from "../ui";

const PHASE_LABELS: Record<KnockoutPhase, string> = {
  main: "Main bracket",
  repechage: "Repechage",
  consolation: "Consolation",
  placement: "Placement"
};

const COURTS_TAB: Tab = { key: "courts", label: "Courts", icon: "grid-outline" };
const POSITIONS_TAB: Tab = { key: "positions", label: "Positions", icon: "podium-outline", count: 0 };

export interface TabOptions {
  hasCourtsTab: boolean;
  hasOverviewTab: boolean;
}

/** The number of ready matches by pool id or knockout phase. */
type ReadyCounts = Map<string, number>;

function countReadyMatches(tournament: Tournament): ReadyCounts {
  const counts: ReadyCounts = new Map();
  for (const { status, poolId, phase } of listMatches(tournament)) {
    const key = poolId ?? phase;
    if (status === "ready") counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  return counts;
}

function createMatchTab(key: string, label: string, count = 0): Tab {
  return { key, label, count, accessibilityLabel: count > 0 ? `${label}, ${count} to play` : label };
}

function listPoolTabs(tournament: Tournament, readyCounts: ReadyCounts, hasOverviewTab: boolean): Tab[] {
  const tabs = tournament.pools.map(({ id, index }) =>
    createMatchTab(id, getPoolName(tournament, index), readyCounts.get(id))
  );
  const readyCount = sumBy(tabs, ({ count = 0 }) => count);
  return hasOverviewTab && tabs.length > 1
    ? [createMatchTab("overview", "All pools", readyCount), ...tabs]
    : tabs;
}

function listFinalPhaseTabs(tournament: Tournament, readyCounts: ReadyCounts): Tab[] {
  const phases = new Set(listBracketViews(tournament).map(({ phase }) => phase));
  const tabs = [...phases].map((phase) => createMatchTab(phase, PHASE_LABELS[phase], readyCounts.get(phase)));
  return tabs.length > 0 && listRankingRows(tournament).length > 0 ? [...tabs, POSITIONS_TAB] : tabs;
}

/**
 * The Courts tab, the tabs of the current phase, then those of the other phase. A key is "courts", "overview",
 * a pool id, a knockout phase or "positions".
 */
export function listBoardTabs(tournament: Tournament, { hasCourtsTab, hasOverviewTab }: TabOptions): Tab[] {
  const { status, seedOrder } = tournament;
  const readyCounts = countReadyMatches(tournament);
  const poolTabs = listPoolTabs(tournament, readyCounts, hasOverviewTab);
  const finalPhaseTabs = listFinalPhaseTabs(tournament, readyCounts);
  const tabs = seedOrder ? [...finalPhaseTabs, ...poolTabs] : [...poolTabs, ...finalPhaseTabs];
  return hasCourtsTab && status !== "done" && hasCourts(tournament) ? [COURTS_TAB, ...tabs] : tabs;
}

/** The Courts tab, or the first tab with a match to play. */
export function getDefaultTab(tabs: readonly Tab[]): Tab {
  return tabs.find(({ count }) => count !== 0) ?? tabs[0];
}

/** Where play goes on once `selectedTab` has no match to play: the next tab that has one. */
export function findNextTab(tabs: readonly Tab[], selectedTab: Tab): Tab | undefined {
  if (selectedTab.count !== 0) return undefined;
  return [...tabs.slice(tabs.indexOf(selectedTab)), ...tabs].find(({ count = 0 }) => count > 0);
}
