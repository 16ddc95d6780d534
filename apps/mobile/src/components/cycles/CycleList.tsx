import { findCycle, listCycles, type Group } from "@classcourt/domain";
import { router } from "expo-router";
import { useDeferredValue, useState, type ReactElement } from "react";

import { useLayout } from "../../layout/useLayout";
import { useSafeWidth } from "../../layout/useSafeWidth";
import { paths } from "../../navigation/paths";
import { Column, ScrollPane, SplitView } from "../ui";
import { CycleCard } from "./CycleCard";
import { CycleDetail } from "./CycleDetail";

export const CYCLE_LIST_FRACTION = 0.38;

/** The cycles of `group`, which has at least one. A tablet shows the selected one beside them. */
export function CycleList({ group }: { group: Group }): ReactElement {
  const { isTablet } = useLayout();
  const detailWidth = useSafeWidth() * (1 - CYCLE_LIST_FRACTION);
  const cycles = listCycles(group);
  const [selectedId, setSelectedId] = useState<string>();
  const selectedCycle = isTablet ? (findCycle(group, selectedId) ?? cycles[0]) : undefined;
  // The cards paint first; the table follows in a background render.
  const detailCycle = findCycle(group, useDeferredValue(selectedCycle?.id ?? "", ""));

  /** As on Home, a tablet selects a cycle first, and opens it on the next tap. */
  function activateCycle(cycleId: string): void {
    if (selectedCycle && cycleId !== selectedCycle.id) setSelectedId(cycleId);
    else router.push(paths.toCycle(cycleId));
  }

  const list = (
    <ScrollPane>
      <Column>
        {cycles.map((cycle) => (
          <CycleCard
            key={cycle.id}
            group={group}
            cycle={cycle}
            isSelected={cycle === selectedCycle}
            onPress={() => activateCycle(cycle.id)}
          />
        ))}
      </Column>
    </ScrollPane>
  );
  if (!isTablet) return list;
  return (
    <SplitView
      listFraction={CYCLE_LIST_FRACTION}
      list={list}
      detail={
        detailCycle && (
          <CycleDetail key={detailCycle.id} group={group} cycle={detailCycle} paneWidth={detailWidth} />
        )
      }
    />
  );
}
