import { getPairScale, hasRanking, type Session } from "@classcourt/domain";
import { useState, type ReactElement } from "react";

import { showErrorToast } from "../../hooks/common/useAction";
import type { CycleContext } from "../../hooks/cycles/useCycle";
import { useLayout } from "../../layout/useLayout";
import { useApp } from "../../providers/AppProvider";
import { changePairScale } from "../../state/cycleCommands";
import { Button, Grid, Sheet } from "../ui";
import { PairScaleChoice } from "./PairScaleChoice";
import { SessionCard } from "./SessionCard";

export function SessionList({
  group,
  cycle,
  sessions
}: CycleContext & { sessions: readonly Session[] }): ReactElement {
  const app = useApp();
  const { isTablet } = useLayout();
  const [editedSession, setEditedSession] = useState<Session>();
  const closeSheet = (): void => setEditedSession(undefined);
  const rankedSessions = sessions.filter(hasRanking);
  return (
    <>
      <Grid columnCount={isTablet ? 2 : 1}>
        {sessions.map((session) => (
          <SessionCard
            key={session.id}
            group={group}
            cycle={cycle}
            session={session}
            title={
              hasRanking(session) ? `Session ${rankedSessions.indexOf(session) + 1}` : "Reopened session"
            }
            onEditScale={() => setEditedSession(session)}
          />
        ))}
      </Grid>
      {editedSession && (
        <Sheet
          title="Points for this session"
          onClose={closeSheet}
          footer={<Button variant="primary" label="Done" blocksDoubleTap onPress={closeSheet} />}
        >
          <PairScaleChoice
            group={group}
            tournament={editedSession.tournaments[0]}
            atpScale={cycle.atpScale}
            value={getPairScale(cycle, editedSession.id)}
            onChange={(pairScale) =>
              changePairScale(app, cycle, { tournamentId: editedSession.id, pairScale }).catch(showErrorToast)
            }
          />
        </Sheet>
      )}
    </>
  );
}
