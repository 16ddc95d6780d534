import {
  formatCount,
  formatDate,
  listAddableSessions,
  listTournamentCycles,
  type PairScale,
  type Session
} from "@classcourt/domain";
import { Fragment, useState, type ReactElement } from "react";

import type { CycleContext } from "../../hooks/cycles/useCycle";
import { useApp } from "../../providers/AppProvider";
import { addSessionsToCycle } from "../../state/cycleCommands";
import { Column, EmptyState, OptionCard, Sheet, SubmitFooter } from "../ui";
import { formatSessionSize } from "./cycleText";
import { PairScaleChoice } from "./PairScaleChoice";

export function AddSessionsSheet({
  group,
  cycle,
  onClose
}: CycleContext & { onClose(): void }): ReactElement {
  const app = useApp();
  // A session is selected while its id has a value.
  const [pairScalesById, setPairScalesById] = useState<Record<string, PairScale | undefined>>({});
  const sessions = listAddableSessions(group, cycle).reverse();
  const choices = Object.entries(pairScalesById).flatMap(([tournamentId, pairScale]) =>
    pairScale ? { tournamentId, pairScale } : []
  );

  function setChoice(sessionId: string, pairScale: PairScale | undefined): void {
    setPairScalesById({ ...pairScalesById, [sessionId]: pairScale });
  }

  function describeSession(session: Session): string {
    const cycleLabels = listTournamentCycles(group, session.id).map(({ name }) => `in ${name}`);
    return [formatDate(session.date), formatSessionSize(session), ...cycleLabels].join(" · ");
  }

  async function saveSessions(): Promise<void> {
    await addSessionsToCycle(app, cycle, choices);
    onClose();
  }

  return (
    <Sheet
      title="Add sessions"
      subtitle={`Finished tournaments of ${group.name}`}
      onClose={onClose}
      footer={
        sessions.length > 0 && (
          <SubmitFooter
            label={
              choices.length > 0 ? `Add ${formatCount(choices.length, "session")}` : "Choose a tournament"
            }
            isDisabled={choices.length === 0}
            onSubmit={saveSessions}
          />
        )
      }
    >
      <Column gap="sm">
        {sessions.length === 0 && (
          <EmptyState
            icon="trophy-outline"
            title="No tournament to add"
            message="Finish a tournament with this group, then add it here or from its final ranking."
          />
        )}
        {sessions.map((session) => {
          const pairScale = pairScalesById[session.id];
          return (
            <Fragment key={session.id}>
              <OptionCard
                role="checkbox"
                title={session.name}
                description={describeSession(session)}
                isSelected={pairScale !== undefined}
                onPress={() => setChoice(session.id, pairScale ? undefined : "class")}
              />
              {pairScale && (
                <PairScaleChoice
                  group={group}
                  tournament={session.tournaments[0]}
                  atpScale={cycle.atpScale}
                  value={pairScale}
                  onChange={(nextScale) => setChoice(session.id, nextScale)}
                />
              )}
            </Fragment>
          );
        })}
      </Column>
    </Sheet>
  );
}
