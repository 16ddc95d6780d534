import type { ReactElement } from "react";

import { useGroup, useSelectedGroup } from "../../hooks/common/useGroups";
import { MissingRecordScreen, NoGroupScreen } from "../ui";
import { LadderScreen } from "./LadderScreen";

export function ChallengesScreen({ initialGroupId }: { initialGroupId?: string }): ReactElement {
  const initialGroup = useGroup(initialGroupId);
  const [group, selectGroup] = useSelectedGroup(initialGroupId);
  if (initialGroupId !== undefined && !initialGroup) return <MissingRecordScreen recordName="group" />;
  if (!group) return <NoGroupScreen title="Challenges" />;
  return <LadderScreen key={group.id} group={group} onGroupChange={selectGroup} />;
}
