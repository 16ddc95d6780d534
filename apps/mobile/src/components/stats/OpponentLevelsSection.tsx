import { OPPONENT_LEVELS, type OpponentLevel, type PlayerStats } from "@classcourt/domain";
import type { ReactElement } from "react";

import { ListCard, Section } from "../ui";
import { RecordRow } from "./RecordRow";

const TITLES: Record<OpponentLevel, string> = {
  higher: "Higher level",
  equal: "Same level",
  lower: "Lower level"
};

export function OpponentLevelsSection({
  totalsByLevel
}: {
  totalsByLevel: PlayerStats["totalsByOpponentLevel"];
}): ReactElement {
  return (
    <Section title="By opponent's level" description="With the levels that they had at the time">
      <ListCard>
        {OPPONENT_LEVELS.map((level) => (
          <RecordRow key={level} title={TITLES[level]} totals={totalsByLevel[level]} />
        ))}
      </ListCard>
    </Section>
  );
}
