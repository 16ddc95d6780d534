import { POOL_POINTS, type Tiebreak } from "@classcourt/domain";
import type { ReactElement } from "react";

import { ListCard, ListRow, Section, Sheet } from "../ui";
import { TIEBREAK_LABELS } from "./standingColumns";

const TIEBREAK_DESCRIPTIONS: [Tiebreak, string][] = [
  ["headToHead", "Pool points from the matches between all the tied players."],
  ["pointDifference", "Over all of the pool's matches."],
  ["pointsScored", "Over all of the pool's matches."],
  ["seeding", "The order of the draw."]
];

export function StandingsHelpSheet({ onClose }: { onClose(): void }): ReactElement {
  return (
    <Sheet title="How standings work" onClose={onClose}>
      <ListCard>
        <ListRow
          title="Pts"
          description={`Pool points: ${POOL_POINTS.win} for a win, ${POOL_POINTS.loss} for a loss and ${POOL_POINTS.forfeit} for a forfeit.`}
        />
        <ListRow title="P and W" description="Matches played and won, forfeits included." />
        <ListRow title="+/−" description="Points scored less points conceded. A forfeit adds none." />
        <ListRow title="#" description="The rank. A highlighted rank qualifies for the main bracket." />
      </ListCard>
      <Section title="Tiebreaks" description="Used in this order when players have the same pool points.">
        <ListCard>
          {TIEBREAK_DESCRIPTIONS.map(([tiebreak, description], index) => (
            <ListRow
              key={tiebreak}
              title={`${index + 1}. ${TIEBREAK_LABELS[tiebreak]}`}
              description={description}
            />
          ))}
        </ListCard>
      </Section>
    </Sheet>
  );
}
