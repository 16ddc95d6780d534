import { listRosterPlayers, type SetupDraft } from "@classcourt/domain";
import type { ReactElement } from "react";

import { useGroup, useSelectedGroup } from "../../hooks/common/useGroups";
import { MissingRecordScreen, NoGroupScreen } from "../ui";
import { EmptyGroupScreen } from "./EmptyGroupScreen";
import { QuickSetup } from "./QuickSetup";
import { SETUP_TITLES } from "./setupText";
import { SetupWizard } from "./wizard/SetupWizard";

interface SetupScreenProps {
  kind: SetupDraft["kind"];
  /** Defaults to the group used last. */
  groupId?: string;
}

export function SetupScreen({ kind, groupId }: SetupScreenProps): ReactElement {
  const linkedGroup = useGroup(groupId);
  const [group, selectGroup] = useSelectedGroup(groupId);
  if (groupId && !linkedGroup) return <MissingRecordScreen recordName="group" />;
  if (!group) return <NoGroupScreen title={SETUP_TITLES[kind]} />;
  if (listRosterPlayers(group.players).length === 0)
    return <EmptyGroupScreen title={SETUP_TITLES[kind]} group={group} onSelectGroup={selectGroup} />;
  const Setup = kind === "quick" ? QuickSetup : SetupWizard;
  return <Setup key={group.id} group={group} onSelectGroup={selectGroup} />;
}
