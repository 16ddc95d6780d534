import type { PlayerNames, Tournament } from "@classcourt/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AccentProvider, spacing } from "../../theme";
import { BracketTab } from "../bracket/BracketTab";
import { PlacementTab } from "../bracket/PlacementTab";
import { CourtsPanel } from "../courts/CourtsPanel";
import { TabBar } from "../ui";
import { BoardProvider, useBoard } from "./BoardContext";
import { BoardList } from "./BoardList";
import { OverviewTab } from "./OverviewTab";
import { PoolTab } from "./PoolTab";
import { PositionsTab } from "./PositionsTab";
import type { BoardSide, SelectTab } from "./useBoardSides";

function TabContent({ tournament, tabKey }: { tournament: Tournament; tabKey: string }): ReactElement {
  const { contentWidth, onOpenMatch } = useBoard();
  switch (tabKey) {
    case "courts":
      return (
        <BoardList viewKey="courts">
          <CourtsPanel tournamentId={tournament.id} width={contentWidth} onOpenMatch={onOpenMatch} />
        </BoardList>
      );
    case "overview":
      return <OverviewTab tournament={tournament} />;
    case "main":
    case "repechage":
    case "consolation":
      return <BracketTab tournament={tournament} phase={tabKey} />;
    case "placement":
      return <PlacementTab tournament={tournament} />;
    case "positions":
      return <PositionsTab tournament={tournament} />;
    default:
      return <PoolTab tournament={tournament} poolId={tabKey} />;
  }
}

interface BoardPaneProps extends BoardSide {
  names: PlayerNames;
  width: number;
  viewOffsets: Map<string, number>;
  onSelectTab: SelectTab;
  onOpenMatch(tournamentId: string, matchId: string): void;
}

/** One tournament's tab bar and its selected tab. */
export function BoardPane({
  tournament,
  tabs,
  selectedTab,
  names,
  width,
  viewOffsets,
  onSelectTab,
  onOpenMatch
}: BoardPaneProps): ReactElement {
  const { id, groupId, name, split, entrants } = tournament;
  return (
    <AccentProvider accentIndex={split?.sideIndex}>
      <BoardProvider
        tournamentId={id}
        groupId={groupId}
        names={names}
        contentWidth={width - 2 * spacing.lg}
        playerCount={entrants.length}
        viewOffsets={viewOffsets}
        onOpenMatch={onOpenMatch}
      >
        <View role="region" aria-label={name} style={styles.pane}>
          <View style={styles.tabBar}>
            <TabBar
              label="Pools and brackets"
              tabs={tabs}
              selectedKey={selectedTab.key}
              onSelect={(tabKey) => onSelectTab(id, tabKey)}
            />
          </View>
          <TabContent key={selectedTab.key} tournament={tournament} tabKey={selectedTab.key} />
        </View>
      </BoardProvider>
    </AccentProvider>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  tabBar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs }
});
