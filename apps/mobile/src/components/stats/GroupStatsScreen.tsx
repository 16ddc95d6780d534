import { formatCount, formatFullName, getGroupStats, type Group, type StatsScope } from "@classcourt/domain";
import { router } from "expo-router";
import { useDeferredValue, useState, type ReactElement } from "react";

import { useGroup } from "../../hooks/common/useGroups";
import { useLayout } from "../../layout/useLayout";
import { useSafeWidth } from "../../layout/useSafeWidth";
import { paths } from "../../navigation/paths";
import { ExportButton } from "../export";
import { AppText, EmptyState, IconButton, MissingRecordScreen, Screen, ScrollPane, SplitView } from "../ui";
import { GroupStatsTable } from "./GroupStatsTable";
import { PlayerStatsView } from "./PlayerStatsView";
import { ScopePicker } from "./ScopePicker";
import { SortSheet } from "./SortSheet";
import { DEFAULT_SORT, sortRows, type StatsColumn } from "./statsColumns";

const LIST_FRACTION = 0.5;

export function GroupStatsScreen({ groupId }: { groupId: string }): ReactElement {
  const group = useGroup(groupId);
  return group ? <LoadedGroupStatsScreen group={group} /> : <MissingRecordScreen recordName="group" />;
}

function LoadedGroupStatsScreen({ group }: { group: Group }): ReactElement {
  const { isTablet } = useLayout();
  const width = useSafeWidth();
  const [scope, setScope] = useState<StatsScope>({});
  const [sort, setSort] = useState(DEFAULT_SORT);
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const [selectedPlayerId, setSelectedPlayerId] = useState<string>();
  const rowsByName = getGroupStats(group, scope);
  const rows = sortRows(rowsByName, sort);
  const hasMatches = rows.some(({ matchCount }) => matchCount > 0);
  const selectedPlayer = (rows.find(({ player }) => player.id === selectedPlayerId) ?? rows.at(0))?.player;
  // The table paints first; the detail follows in a background render.
  const detailPlayer = useDeferredValue<typeof selectedPlayer | null>(selectedPlayer, null);

  function sortByColumn(column: StatsColumn): void {
    setSort({ column, isDescending: column === sort.column ? !sort.isDescending : column.isDescending });
  }

  function openPlayer(playerId: string): void {
    if (isTablet) setSelectedPlayerId(playerId);
    else router.push(paths.toPlayerStats(group.id, playerId, scope));
  }

  const table = (
    <GroupStatsTable
      rows={rows}
      sort={sort}
      paneWidth={isTablet ? width * LIST_FRACTION : width}
      selectedPlayerId={isTablet ? selectedPlayer?.id : undefined}
      onSort={sortByColumn}
      onOpenPlayer={openPlayer}
    />
  );
  const detail = detailPlayer && (
    <ScrollPane key={detailPlayer.id}>
      <AppText variant="title" headingLevel={2}>
        {formatFullName(detailPlayer)}
      </AppText>
      <PlayerStatsView group={group} player={detailPlayer} scope={scope} onOpenPlayer={openPlayer} />
    </ScrollPane>
  );

  return (
    <Screen
      title="Statistics"
      subtitle={`${group.name} · ${formatCount(rows.length, "player")}`}
      layout="fill"
      actions={
        hasMatches && (
          <>
            <IconButton icon="swap-vertical" label="Sort" onPress={() => setIsSortSheetOpen(true)} />
            <ExportButton subject={{ kind: "statistics", groupId: group.id, scope }} />
          </>
        )
      }
      toolbar={<ScopePicker group={group} scope={scope} onChange={setScope} />}
    >
      {hasMatches &&
        (isTablet ? <SplitView listFraction={LIST_FRACTION} list={table} detail={detail} /> : table)}
      {!hasMatches && (
        <ScrollPane>
          <EmptyState
            icon="stats-chart-outline"
            title="No match yet"
            message="Enter a score in a tournament or a challenge, and the statistics appear at once."
          />
        </ScrollPane>
      )}
      {isSortSheetOpen && (
        <SortSheet sort={sort} onSort={sortByColumn} onClose={() => setIsSortSheetOpen(false)} />
      )}
    </Screen>
  );
}
