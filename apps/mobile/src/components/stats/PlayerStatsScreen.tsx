import { findRosterPlayer, formatFullName, type StatsScope } from "@classcourt/domain";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { useGroup } from "../../hooks/common/useGroups";
import { useLayout } from "../../layout/useLayout";
import { paths } from "../../navigation/paths";
import { ExportButton } from "../export";
import { MissingRecordScreen, Screen } from "../ui";
import { PlayerStatsView } from "./PlayerStatsView";
import { ScopePicker } from "./ScopePicker";

interface PlayerStatsScreenProps {
  groupId: string;
  playerId: string;
  initialScope: StatsScope;
}

export function PlayerStatsScreen({ groupId, playerId, initialScope }: PlayerStatsScreenProps): ReactElement {
  const group = useGroup(groupId);
  const { isTablet } = useLayout();
  const [scope, setScope] = useState(initialScope);
  const player = group && findRosterPlayer(group, playerId);
  if (!player) return <MissingRecordScreen recordName="player" />;
  return (
    <Screen
      title={formatFullName(player)}
      documentTitle="Player statistics"
      subtitle={`${group.name} · Level ${player.level}`}
      layout="wide"
      actions={<ExportButton subject={{ kind: "player", groupId, playerId, scope }} />}
      toolbar={<ScopePicker group={group} scope={scope} playerId={playerId} onChange={setScope} />}
    >
      <PlayerStatsView
        group={group}
        player={player}
        scope={scope}
        hasTwoColumns={isTablet}
        onOpenPlayer={(opponentId) => router.push(paths.toPlayerStats(groupId, opponentId, scope))}
      />
    </Screen>
  );
}
