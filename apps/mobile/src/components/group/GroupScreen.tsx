import { countRosterPlayers, formatCount } from "@classcourt/domain";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { useGroup } from "../../hooks/common/useGroups";
import { useDeletion } from "../../hooks/group/useDeletion";
import { useLayout } from "../../layout/useLayout";
import { describeGroupDeletion } from "../../messages/groupMessages";
import { paths } from "../../navigation/paths";
import { useApp } from "../../providers/AppProvider";
import { Button, IconButton, MissingRecordScreen, Row, Screen, SplitView, TabBar, type Tab } from "../ui";
import { AddPlayerSheet } from "./AddPlayerSheet";
import { EditGroupSheet } from "./EditGroupSheet";
import { GroupOverview } from "./GroupOverview";
import { PlayerList } from "./PlayerList";

type TabKey = "players" | "overview";

const TABS: readonly Tab<TabKey>[] = [
  { key: "players", label: "Players" },
  { key: "overview", label: "Play and results" }
];

export function GroupScreen({ groupId }: { groupId: string }): ReactElement | null {
  const app = useApp();
  const group = useGroup(groupId);
  const { isTablet, isWide } = useLayout();
  const { isConfirmed, requestDeletion } = useDeletion();
  const [tabKey, setTabKey] = useState<TabKey>("players");
  const [openSheet, setOpenSheet] = useState<"addPlayer" | "editGroup">();
  if (!group) return isConfirmed ? null : <MissingRecordScreen recordName="group" />;

  const closeSheet = (): void => setOpenSheet(undefined);
  const confirmDeletion = (): Promise<void> =>
    requestDeletion({
      recordName: group.name,
      message: describeGroupDeletion(group),
      deleteRecord: () => app.removeGroup(groupId),
      nextPath: paths.home
    });
  const panes = { players: <PlayerList group={group} />, overview: <GroupOverview group={group} /> };
  const listFraction = isWide ? 0.67 : 0.58;
  const playerCountText = formatCount(countRosterPlayers(group), "player");

  return (
    <Screen
      layout="fill"
      title={group.name}
      subtitle={group.activity ? `${playerCountText} · ${group.activity}` : playerCountText}
      actions={
        <IconButton icon="create-outline" label="Edit group" onPress={() => setOpenSheet("editGroup")} />
      }
      toolbar={
        !isTablet && <TabBar<TabKey> label="Group" tabs={TABS} selectedKey={tabKey} onSelect={setTabKey} />
      }
      footerFraction={isTablet ? listFraction : undefined}
      footer={
        (isTablet || tabKey === "players") && (
          <Row align="stretch">
            <Button
              flex
              size="large"
              label="Paste a list"
              onPress={() => router.navigate(paths.toPasteList(groupId))}
            />
            <Button
              flex
              variant="primary"

              label="Add player"
              onPress={() => setOpenSheet("addPlayer")}
            />
          </Row>
        )
      }
    >
      {isTablet ? (
        <SplitView list={panes.players} detail={panes.overview} listFraction={listFraction} />
      ) : (
        panes[tabKey]
      )}
      {openSheet === "addPlayer" && <AddPlayerSheet group={group} onClose={closeSheet} />}
      {openSheet === "editGroup" && (
        <EditGroupSheet group={group} onDelete={confirmDeletion} onClose={closeSheet} />
      )}
    </Screen>
  );
}
