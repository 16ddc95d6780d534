import {
  formatDate,
  formatList,
  getLadder,
  listOrderSources,
  type Group,
  type StartingOrder
} from "@classcourt/domain";
import type { ReactElement } from "react";

import { showUndoToast } from "../../hooks/common/showUndoToast";
import { useAction } from "../../hooks/common/useAction";
import { useApp } from "../../providers/AppProvider";
import { saveStartingOrder } from "../../state/ladderCommands";
import { ErrorNotice, ListCard, ListRow, Section, Sheet } from "../ui";

interface StartingOrderSheetProps {
  group: Group;
  onManualReorder(): void;
  onClose(): void;
}

export function StartingOrderSheet({
  group,
  onManualReorder,
  onClose
}: StartingOrderSheetProps): ReactElement {
  const app = useApp();
  const { runAction, error } = useAction("inline");
  const sources = listOrderSources(group);

  async function applyOrder(order: StartingOrder, message: string): Promise<void> {
    const previousOrder = { kind: "explicit", playerIds: getLadder(group).rankedPlayerIds } as const;
    if (!(await runAction(() => saveStartingOrder(app, group.id, order)))) return;
    onClose();
    showUndoToast(app, { message }, () => saveStartingOrder(app, group.id, previousOrder));
  }

  return (
    <Sheet
      title="Starting order"
      subtitle="After the first challenge, only results change it"
      onClose={onClose}
      footer={error !== undefined && <ErrorNotice error={error} />}
    >
      <ListCard>
        <ListRow
          icon="podium-outline"
          title="By level"
          description="Strongest first, then by name"
          onPress={() => applyOrder({ kind: "level" }, "Ordered by level")}
        />
        <ListRow
          icon="shuffle"
          title="At random"
          description="Anyone can start first"
          onPress={() =>
            applyOrder({ kind: "random", randomSeed: app.services.ids.createRandomSeed() }, "Ladder shuffled")
          }
        />
        <ListRow
          icon="hand-left-outline"
          title="By hand"
          description="Tap a player, then their new rank"
          onPress={() => {
            onClose();
            onManualReorder();
          }}
        />
      </ListCard>
      <Section
        title="From a tournament"
        description={
          sources.length > 0
            ? "Its final ranking, then the other players by level"
            : "Finish a tournament with this group to start from its ranking"
        }
      >
        {sources.length > 0 && (
          <ListCard>
            {sources.map((sides) => (
              <ListRow
                key={sides[0].id}
                icon="trophy-outline"
                title={formatList(sides.map(({ name }) => name))}
                description={formatDate(sides[0].createdAt)}
                onPress={() =>
                  applyOrder(
                    { kind: "tournament", tournamentId: sides[0].id },
                    "Ordered by the final ranking"
                  )
                }
              />
            ))}
          </ListCard>
        )}
      </Section>
    </Sheet>
  );
}
