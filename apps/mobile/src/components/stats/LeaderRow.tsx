import type { ReactElement } from "react";

import { AppText, Column, PositionMark, ProgressBar, Row } from "../ui";

interface LeaderRowProps {
  rank: number;
  name: string;
  value: string | number;
  /** This player's value as a fraction of the best one. */
  fraction: number;
}

export function LeaderRow({ rank, name, value, fraction }: LeaderRowProps): ReactElement {
  return (
    <Row gap="md">
      <PositionMark position={rank} />
      <Column gap="xs" flex>
        <Row>
          <AppText variant="label" flex>
            {name}
          </AppText>
          <AppText variant="cardTitle">{value}</AppText>
        </Row>
        <ProgressBar fraction={fraction} />
      </Column>
    </Row>
  );
}
