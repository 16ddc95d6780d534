import { listRunningSessions, type Group } from "@classcourt/domain";
import { router } from "expo-router";
import { useDeferredValue, useState, type ReactElement } from "react";

import { useGroups, useSelectedGroup } from "../../hooks/common/useGroups";
import { useLayout } from "../../layout/useLayout";
import { paths } from "../../navigation/paths";
import { Logo } from "../shell/Logo";
import { Button, IconButton, ListCard, Screen, ScrollPane, Section, SplitView } from "../ui";
import { BackupReminder } from "./BackupReminder";
import { GroupDetail } from "./GroupDetail";
import { GroupRow } from "./GroupRow";
import { RecoveryNotice } from "./RecoveryNotice";
import { RunningSessionCard } from "./RunningSessionCard";
import { SessionDetail } from "./SessionDetail";
import { ShortcutBar } from "./ShortcutBar";
import { StartActions } from "./StartActions";
import { UnreadableDataNotice } from "./UnreadableDataNotice";
import { Welcome } from "./Welcome";

/** The other rows mount after the first paint. */
const INITIAL_GROUP_ROW_COUNT = 8;

/** `useGroups` renders its caller on every change of focus, so the content is a separate component. */
export function HomeScreen(): ReactElement {
  const groups = useGroups();
  const [recentGroup] = useSelectedGroup();
  return <HomeContent groups={groups} recentGroup={recentGroup} />;
}

function HomeContent({
  groups,
  recentGroup
}: {
  groups: readonly Group[];
  recentGroup?: Group;
}): ReactElement {
  const { isTablet } = useLayout();
  const groupRowCount = useDeferredValue(Infinity, INITIAL_GROUP_ROW_COUNT);
  const sessions = listRunningSessions(groups);
  /** The id of the group or tournament that a tablet shows in its right column. */
  const [selectedId, setSelectedId] = useState<string>();
  const chosenGroup = groups.find(({ id }) => id === selectedId);
  const session = chosenGroup ? undefined : (sessions.find(({ id }) => id === selectedId) ?? sessions.at(0));
  const group = chosenGroup ?? session?.group ?? recentGroup;
  const detailId = isTablet ? (session ?? group)?.id : undefined;

  /** A tablet shows an item in its right column first, and opens it on the next tap. */
  function activateItem(id: string, path: string): void {
    if (isTablet && id !== detailId) setSelectedId(id);
    else router.navigate(path);
  }

  const list = (
    <>
      <UnreadableDataNotice />
      {!group && <RecoveryNotice />}
      {sessions.length > 0 && (
        <Section title="In play">
          {sessions.map((item) => (
            <RunningSessionCard
              key={item.id}
              session={item}
              isSelected={item.id === detailId}
              onPress={() => activateItem(item.id, paths.toBoard(item.id))}
            />
          ))}
        </Section>
      )}
      {!group && <Welcome />}
      <StartActions groupId={isTablet ? group?.id : undefined} isProminent={group !== undefined} />
      <BackupReminder />
      {group && (
        <Section
          title="Groups"
          action={
            <Button
              variant="ghost"
              icon="add"
              label="New group"
              onPress={() => router.navigate(paths.newGroup)}
            />
          }
        >
          <ListCard>
            {groups.slice(0, groupRowCount).map((item) => (
              <GroupRow
                key={item.id}
                group={item}
                isSelected={item.id === detailId}
                onActivate={activateItem}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );

  return (
    <Screen
      title="ClassCourt"
      layout={detailId ? "fill" : "narrow"}
      leading={<Logo />}
      actions={
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => router.navigate(paths.settings)}
        />
      }
      footer={<ShortcutBar groupId={isTablet ? group?.id : undefined} />}
    >
      {isTablet && group ? (
        <SplitView
          list={<ScrollPane>{list}</ScrollPane>}
          detail={
            <ScrollPane key={detailId}>
              {session ? <SessionDetail session={session} /> : <GroupDetail group={group} />}
            </ScrollPane>
          }
        />
      ) : (
        list
      )}
    </Screen>
  );
}
