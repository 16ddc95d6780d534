import {
  findFinishError,
  formatCount,
  getTournamentProgress,
  listDecisiveLiveScores,
  listMatches,
  previewFinalRanking,
  type Match,
  type PlayerNames
} from "@classcourt/domain";
import { useState, type ReactElement } from "react";

import { getErrorMessage } from "../../../messages/getErrorMessage";
import { useApp } from "../../../providers/AppProvider";
import { finishTournament } from "../../../state/tournamentCommands";
import { PositionRow } from "../../ranking/PositionRow";
import { PagedListCard } from "../../stats/PagedListCard";
import { AppText, Card, Notice, Section, Sheet, ToggleRow } from "../../ui";
import { getSideText } from "../matchText";
import type { OptionSheetProps } from "./types";
import { SubmitFooter } from "./SubmitFooter";

function formatLiveScore(match: Match, names: PlayerNames): string {
  const sideA = getSideText(match, "A", names);
  const sideB = getSideText(match, "B", names);
  return `${sideA.name} ${sideA.score}–${sideB.score} ${sideB.name}`;
}

export function FinishSheet({ tournament, names, onClose }: OptionSheetProps): ReactElement {
  const app = useApp();
  const [takesLiveScores, setTakesLiveScores] = useState(true);
  const decisiveIds = listDecisiveLiveScores(tournament).map(({ matchId }) => matchId);
  const { doneCount, totalCount } = getTournamentProgress(tournament);
  const unplayedCount = totalCount - doneCount - (takesLiveScores ? decisiveIds.length : 0);
  const refusal = findFinishError(tournament, { takesLiveScores });

  async function submitFinish(): Promise<void> {
    await finishTournament(app, tournament, { takesLiveScores });
    onClose();
  }

  return (
    <Sheet
      title="Finish now"
      subtitle={`${tournament.name} · ${formatCount(unplayedCount, "match", "matches")} not played`}
      onClose={onClose}
      footer={
        <SubmitFooter
          label="Finish with this ranking"
          isDisabled={refusal !== undefined}
          onSubmit={submitFinish}
        />
      }
    >
      {decisiveIds.length > 0 && (
        <Card padding="compact">
          <ToggleRow
            label="Take the current scores"
            description="Whoever leads wins the match."
            value={takesLiveScores}
            onChange={setTakesLiveScores}
          />
          {listMatches(tournament)
            .filter(({ liveScore }) => liveScore)
            .map((match) => (
              <AppText key={match.id} variant="label">
                {formatLiveScore(match, names) + (decisiveIds.includes(match.id) ? "" : " (tied, not taken)")}
              </AppText>
            ))}
        </Card>
      )}
      {refusal ? (
        <Notice tone="warning" message={getErrorMessage(refusal)} />
      ) : (
        <Section
          title="The ranking will be"
          description={`${
            tournament.status === "pools"
              ? "By rank in the pool, then by points per match."
              : "An unplayed match goes to the better seed."
          } You can reopen the tournament later.`}
        >
          <PagedListCard
            items={previewFinalRanking(tournament, { takesLiveScores })}
            itemsName="positions"
            renderItem={(row) => <PositionRow key={row.playerId} row={row} names={names} />}
          />
        </Section>
      )}
    </Sheet>
  );
}
