import { useState, type ReactElement } from "react";

import { useSelectedGroup } from "../../hooks/common/useGroups";
import { useLayout } from "../../layout/useLayout";
import { Button, EmptyState, GroupPicker, NoGroupScreen, Screen } from "../ui";
import { CYCLE_LIST_FRACTION, CycleList } from "./CycleList";
import { NewCycleSheet } from "./NewCycleSheet";

export function CyclesScreen({ initialGroupId }: { initialGroupId?: string }): ReactElement {
  const [group, setGroupId] = useSelectedGroup(initialGroupId);
  const { isTablet } = useLayout();
  const [isCreating, setIsCreating] = useState(false);
  if (!group) return <NoGroupScreen title="Cycles" />;
  const isEmpty = group.cycles.length === 0;
  return (
    <Screen
      title="Cycles"
      subtitle={group.name}
      layout={isEmpty ? "wide" : "fill"}
      toolbar={<GroupPicker groupId={group.id} onChange={setGroupId} />}
      footerFraction={isTablet && !isEmpty ? CYCLE_LIST_FRACTION : undefined}
      footer={<Button variant="primary" icon="add" label="New cycle" onPress={() => setIsCreating(true)} />}
    >
      {isEmpty ? (
        <EmptyState
          icon="podium-outline"
          title="No cycle yet"
          message="A cycle adds up several tournaments into one ATP ranking. Create one, then add each lesson's final ranking to it."
        />
      ) : (
        <CycleList key={group.id} group={group} />
      )}
      {isCreating && (
        <NewCycleSheet group={group} onChangeGroup={setGroupId} onClose={() => setIsCreating(false)} />
      )}
    </Screen>
  );
}
