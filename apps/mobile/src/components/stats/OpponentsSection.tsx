import {
  findRosterPlayer,
  formatCount,
  getPlayerNames,
  type Group,
  type OpponentRecord
} from "@classcourt/domain";
import type { ReactElement } from "react";

import { PagedListCard, Section } from "../ui";
import { RecordRow } from "./RecordRow";

const INITIAL_OPPONENT_COUNT = 5;

interface OpponentsSectionProps {
  group: Group;
  opponents: readonly OpponentRecord[];
  onOpenPlayer(playerId: string): void;
}

export function OpponentsSection({ group, opponents, onOpenPlayer }: OpponentsSectionProps): ReactElement {
  const names = getPlayerNames(group.players);
  return (
    <Section
      title="Head to head"
      description={`${formatCount(opponents.length, "opponent")}, most played first`}
    >
      <PagedListCard
        items={opponents}
        itemsName="opponents"
        initialCount={INITIAL_OPPONENT_COUNT}
        renderItem={({ opponentId, ...totals }) => (
          <RecordRow
            key={opponentId}
            title={names.getFullName(opponentId)}
            totals={totals}
            onPress={findRosterPlayer(group, opponentId) && (() => onOpenPlayer(opponentId))}
          />
        )}
      />
    </Section>
  );
}
