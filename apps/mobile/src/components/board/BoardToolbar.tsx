import { getTournamentProgress, type Tournament } from "@classcourt/domain";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { CourtHandoverNotice } from "../courts/CourtHandoverNotice";
import { ProjectedFinish } from "../courts/ProjectedFinish";
import { MatchTimerBar } from "../timer/MatchTimerBar";
import { Column, ProgressBar, Row } from "../ui";
import { AttendanceOffer } from "./AttendanceOffer";
import { SideSwitch } from "./SideSwitch";

interface BoardToolbarProps {
  tournament: Tournament;
  /** `tournament` alone, or both sides of its pair. */
  tournaments: readonly Tournament[];
  onTakeAttendance(): void;
}

function selectSide({ id }: Tournament): void {
  router.setParams({ tournamentId: id });
}

export function BoardToolbar({ tournament, tournaments, onTakeAttendance }: BoardToolbarProps): ReactElement {
  const { id, status } = tournament;
  return (
    <>
      {tournaments.length > 1 ? (
        <Column gap="xs">
          <SideSwitch tournaments={tournaments} selectedId={id} onSelect={selectSide} />
          <Row justify={tournament === tournaments[1] ? "end" : undefined}>
            <ProjectedFinish key={id} tournament={tournament} />
          </Row>
        </Column>
      ) : (
        <Row>
          <Column flex>
            <ProgressBar fraction={getTournamentProgress(tournament).percent / 100} />
          </Column>
          <ProjectedFinish key={id} tournament={tournament} />
        </Row>
      )}
      <AttendanceOffer tournament={tournament} onAccept={onTakeAttendance} />
      {status === "done" && <CourtHandoverNotice tournamentId={id} />}
      <MatchTimerBar tournament={tournament} />
    </>
  );
}
