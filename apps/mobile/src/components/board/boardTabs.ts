import {
  getPoolName,
  listBracketViews,
  listMatches,
  listRankingRows,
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

export interface TabOptions {
  hasCourtsTab: boolean;
  hasOverviewTab: boolean;
}

/** The number of ready matches by pool id or knockout phase. */
function countReadyMatches(tournament: Tournament): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { status, poolId, phase } of listMatches(tournament)) {
    const key = poolId ?? phase;
    if (status === "ready") counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  return counts;
}

function createMatchTab(key: string, label: string, count = 0): Tab {
  return { key, label, count, accessibilityLabel: count > 0 ? `${label}, ${count} to play` : label };
}

/** A tab's key is "courts", "overview", a pool id, a knockout phase or "positions". */
export function listBoardTabs(tournament: Tournament, { hasCourtsTab, hasOverviewTab }: TabOptions): Tab[] {
  const readyCounts = countReadyMatches(tournament);
  const poolTabs = tournament.pools.map(({ id, index }) =>
    createMatchTab(id, getPoolName(tournament, index), readyCounts.get(id))
  );
  const tabs: Tab[] = [];
  if (hasCourtsTab && tournament.status !== "done" && tournament.courtPlan.courtNumbers.length > 0)
    tabs.push({ key: "courts", label: "Courts", icon: "grid-outline" });
  if (hasOverviewTab && poolTabs.length > 1) {
    const readyCount = poolTabs.reduce((sum, { count = 0 }) => sum + count, 0);
    tabs.push(createMatchTab("overview", "All pools", readyCount));
  }
  tabs.push(...poolTabs);
  for (const phase of new Set(listBracketViews(tournament).map((view) => view.phase)))
    tabs.push(createMatchTab(phase, PHASE_LABELS[phase], readyCounts.get(phase)));
  if (listRankingRows(tournament).length > 0)
    tabs.push({ key: "positions", label: "Positions", icon: "podium-outline", count: 0 });
  return tabs;
}

/** The Courts tab, or the first tab with a match to play, or else the main bracket. */
export function getDefaultTab(tabs: readonly Tab[]): Tab {
  return tabs.find(({ count }) => count !== 0) ?? tabs.find(({ key }) => key === "main") ?? tabs[0];
}

/** Where play goes on once `selectedTab` has no match to play: the next tab that has one. */
export function findNextTab(tabs: readonly Tab[], selectedTab: Tab): Tab | undefined {
  if (selectedTab.count !== 0) return undefined;
  return [...tabs.slice(tabs.indexOf(selectedTab)), ...tabs].find(({ count = 0 }) => count > 0);
}
