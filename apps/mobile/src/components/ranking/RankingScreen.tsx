import { listLinkedTournaments, type Tournament } from "@classcourt/domain";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { useFinishChange } from "../../hooks/board/useFinishChange";
import { useTournament, type TournamentContext } from "../../hooks/common/useTournament";
import { useLayout } from "../../layout/useLayout";
import { paths } from "../../navigation/paths";
import { AccentProvider } from "../../theme";
import { RowList } from "../board/RowList";
import { SideSwitch } from "../board/SideSwitch";
import { MissingRecordScreen, Screen, ScrollPane, SplitView } from "../ui";
import { RankingFooter } from "./RankingFooter";
import { RankingSummary } from "./RankingSummary";
import { usePositionRows } from "./usePositionRows";

/** Shows the ranking of a finished tournament, and the board of a running one. */
function showTournament({ id, status }: Tournament): void {
  if (status === "done") router.setParams({ tournamentId: id });
  else router.dismissTo(paths.toBoard(id));
}

function Ranking({ group, tournament, names }: TournamentContext): ReactElement {
  const { isTablet } = useLayout();
  const tournaments = listLinkedTournaments(group, tournament);
  const isDone = tournament.status === "done";
  // Without a podium, the summary would leave its column empty.
  const isSplit = isTablet && isDone;
  const summary = <RankingSummary group={group} tournament={tournament} names={names} />;
  const rows = usePositionRows(tournament, names);
  const list = (
    <RowList key={tournament.id} playerCount={tournament.entrants.length}>
      {!isSplit && summary}
      {rows}
    </RowList>
  );

  // Undoing the last result returns to the board.
  useFinishChange(tournaments, showTournament);

  return (
    <Screen
      title={isDone ? "Final ranking" : "Positions so far"}
      subtitle={`${tournament.name} · ${group.name}`}
      layout="fill"
      toolbar={
        tournaments.length > 1 && (
          <SideSwitch tournaments={tournaments} selectedId={tournament.id} onSelect={showTournament} />
        )
      }
      footer={<RankingFooter group={group} tournament={tournament} />}
    >
      {isSplit ? <SplitView list={<ScrollPane>{summary}</ScrollPane>} detail={list} /> : list}
    </Screen>
  );
}

export function RankingScreen({ tournamentId }: { tournamentId: string }): ReactElement {
  const context = useTournament(tournamentId);
  if (!context) return <MissingRecordScreen recordName="tournament" />;
  return (
    <AccentProvider accentIndex={context.tournament.split?.sideIndex}>
      <Ranking {...context} />
    </AccentProvider>
  );
}
