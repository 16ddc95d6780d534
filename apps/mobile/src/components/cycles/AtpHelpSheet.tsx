import { MAX_GRADE, type Cycle } from "@classcourt/domain";
import type { ReactElement } from "react";

import { AppText, Card, ListCard, ListRow, Sheet } from "../ui";
import { AtpScaleGrid } from "./AtpScaleGrid";

export function AtpHelpSheet({ cycle, onClose }: { cycle: Cycle; onClose(): void }): ReactElement {
  return (
    <Sheet title="How the ranking works" onClose={onClose}>
      <Card>
        <AppText variant="cardTitle">Points per session in this cycle</AppText>
        <AtpScaleGrid atpScale={cycle.atpScale} />
      </Card>
      <ListCard>
        <ListRow
          icon="podium-outline"
          title="Rank"
          description="Most points first. The best single finish breaks a tie; players who are still equal share a rank."
        />
        <ListRow icon="trending-up" title="Trend" description="Ranks gained or lost in the latest session." />
        <ListRow
          icon="calendar-outline"
          title="Mean"
          description="Points per session attended. A missed session earns no points and leaves the mean as it is."
        />
        <ListRow
          icon="school-outline"
          title="Grade"
          description={`${MAX_GRADE} × (N − rank + 1) ÷ N, for N ranked players. Tap a player to see theirs.`}
        />
      </ListCard>
    </Sheet>
  );
}
