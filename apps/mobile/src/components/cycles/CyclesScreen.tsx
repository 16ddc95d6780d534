import { listCycles } from "@classcourt/domain";
import { useState, type ReactElement } from "react";

import { useSelectedGroup } from "../../hooks/common/useGroups";
import { useLayout } from "../../layout/useLayout";
import { Button, EmptyState, Grid, GroupPicker, NoGroupScreen, Screen } from "../ui";
import { CycleCard } from "./CycleCard";
import { NewCycleSheet } from "./NewCycleSheet";

export function CyclesScreen({ initialGroupId }: { initialGroupId?: string }): ReactElement {
  const [group, setGroupId] = useSelectedGroup(initialGroupId);
  const { isTablet } = useLayout();
  const [isCreating, setIsCreating] = useState(false);
  if (!group) return <NoGroupScreen title="Cycles" />;
  const columnCount = isTablet && group.cycles.length > 1 ? 2 : 1;
  return (
    <Screen
      title="Cycles"
      subtitle={group.name}
      layout={columnCount > 1 ? "wide" : "narrow"}
      toolbar={<GroupPicker groupId={group.id} onChange={setGroupId} />}
      footer={<Button variant="primary" icon="add" label="New cycle" onPress={() => setIsCreating(true)} />}
    >
      {group.cycles.length === 0 ? (
        <EmptyState
          icon="calendar-outline"
          title="No cycle yet"
          message="A cycle adds up several tournaments into one ATP ranking. Create one, then add each lesson's final ranking to it."
        />
      ) : (
        <Grid columnCount={columnCount} gap="lg">
          {listCycles(group).map((cycle) => (
            <CycleCard key={cycle.id} group={group} cycle={cycle} />
          ))}
        </Grid>
      )}
      {isCreating && (
        <NewCycleSheet group={group} onChangeGroup={setGroupId} onClose={() => setIsCreating(false)} />
      )}
    </Screen>
  );
}
