import {
  formatCount,
  formatList,
  listLinkedTournaments,
  listTournamentCycles,
  sumBy,
  type Group,
  type Tournament
} from "@classcourt/domain";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import type { TournamentSheetProps } from "../../../hooks/common/useTournament";
import { describeSideRemoval } from "../../../messages/cycleMessages";
import { paths } from "../../../navigation/paths";
import { useApp } from "../../../providers/AppProvider";
import { showToast } from "../../../state/feedback";
import { deleteTournaments } from "../../../state/tournamentCommands";
import { Button, Column, Notice, OptionCard, Sheet, SubmitFooter } from "../../ui";

function describeLoss(group: Group, tournaments: readonly Tournament[]): string {
  const resultCount = sumBy(tournaments, ({ results }) => results.length);
  const cycles = new Set(tournaments.flatMap(({ id }) => listTournamentCycles(group, id)));
  const deletedItems = [
    "the draw",
    ...(resultCount > 0 ? [formatCount(resultCount, "result"), "the statistics from them"] : []),
    ...[...cycles].map(({ name }) => `the points earned in ${name}`)
  ];
  const pointsWarnings = describeSideRemoval(
    group,
    tournaments.map(({ id }) => id)
  );
  return [`You will lose ${formatList(deletedItems)}.`, ...pointsWarnings, "This cannot be undone."].join(
    " "
  );
}

export function DeleteSheet({ group, tournament, onClose }: TournamentSheetProps): ReactElement {
  const app = useApp();
  const [deletesBoth, setDeletesBoth] = useState(false);
  const sides = listLinkedTournaments(group, tournament);
  const otherSide = sides.find((side) => side !== tournament);
  const deletedSides = deletesBoth ? sides : [tournament];
  const deletedNames = formatList(deletedSides.map(({ name }) => name));

  async function submitDeletion(): Promise<void> {
    await deleteTournaments(
      app,
      group.id,
      deletedSides.map(({ id }) => id)
    );
    onClose();
    if (otherSide && !deletesBoth) router.setParams({ tournamentId: otherSide.id });
    else router.dismissTo(paths.home);
    showToast({ message: `${deletedNames} deleted` });
  }

  return (
    <Sheet
      title={`Delete ${deletedNames}?`}
      onClose={onClose}
      footer={
        <>
          <SubmitFooter
            variant="destructive"
            label={deletesBoth ? "Delete both" : "Delete"}
            onSubmit={submitDeletion}
          />
          <Button size="large" label="Cancel" onPress={onClose} />
        </>
      }
    >
      {otherSide && (
        <Column gap="sm" role="radiogroup" aria-label="Tournaments to delete">
          <OptionCard
            title={`Only ${tournament.name}`}
            description={`${otherSide.name} is kept, on its own`}
            isSelected={!deletesBoth}
            onPress={() => setDeletesBoth(false)}
          />
          <OptionCard
            title="Both tournaments"
            description={`${otherSide.name} is deleted too`}
            isSelected={deletesBoth}
            onPress={() => setDeletesBoth(true)}
          />
        </Column>
      )}
      <Notice tone="warning" message={describeLoss(group, deletedSides)} />
    </Sheet>
  );
}
