import {
  hasCourts,
  listReadyMatches,
  sortByKeys,
  type PlayerNames,
  type Score,
  type Tournament
} from "@classcourt/domain";
import { useState, type ReactElement } from "react";

import { Button, Column, PagedListCard, ToggleRow } from "../../ui";
import { isInPlay } from "../matchText";
import { CurrentScoreRow } from "./CurrentScoreRow";

interface CurrentScoresProps {
  tournament: Tournament;
  names: PlayerNames;
  isEnabled: boolean;
  onToggle(isEnabled: boolean): void;
  onChangeScore(matchId: string, score: Score): void;
}

/** The offer to take the scores of the matches in play. On request it lists every ready match. */
export function CurrentScores({
  tournament,
  names,
  isEnabled,
  onToggle,
  onChangeScore
}: CurrentScoresProps): ReactElement {
  const [showsAllMatches, setShowsAllMatches] = useState(false);
  const readyMatches = listReadyMatches(tournament);
  const matches = showsAllMatches
    ? readyMatches
    : sortByKeys(readyMatches.filter(isInPlay), ({ court = 0 }) => [court]);

  return (
    <Column gap="sm">
      {matches.length > 0 && (
        <ToggleRow
          label="Take the current scores"
          description="Whoever leads wins the match."
          value={isEnabled}
          onChange={onToggle}
        />
      )}
      {matches.length > 0 && isEnabled && (
        <PagedListCard
          items={matches}
          itemsName="matches"
          renderItem={(match) => (
            <CurrentScoreRow
              key={match.id}
              match={match}
              names={names}
              onChange={(score) => onChangeScore(match.id, score)}
            />
          )}
        />
      )}
      {!hasCourts(tournament) && isEnabled && matches.length < readyMatches.length && (
        <Button icon="add" label="Add unfinished scores" onPress={() => setShowsAllMatches(true)} />
      )}
    </Column>
  );
}
