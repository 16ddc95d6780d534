import {
  formatCount,
  formatMatchCount,
  getPlayerNames,
  listReadyMatches,
  sortByKeys,
  type Group,
  type RunningSession,
  type Tournament
} from "@classcourt/domain";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { paths } from "../../navigation/paths";
import { AccentProvider } from "../../theme";
import { Badge, Button, ListCard, ListRow, Section } from "../ui";
import { LeadersCard } from "./LeadersCard";

const LISTED_MATCH_COUNT = 6;

interface SideDetailProps {
  group: Group;
  tournament: Tournament;
  matchCount: number;
}

function SideDetail({ group, tournament, matchCount }: SideDetailProps): ReactElement {
  const { id, name, entrants, status } = tournament;
  const names = getPlayerNames(group.players);
  const isDone = status === "done";
  const readyMatches = sortByKeys(listReadyMatches(tournament), ({ court = Infinity, round }) => [
    court,
    round
  ]);
  return (
    <Section
      title={name}
      description={`${formatCount(entrants.length, "player")} · ${isDone ? "finished" : `${formatMatchCount(readyMatches.length)} ready`}`}
      action={
        <Button
          variant="primary"
          size="standard"
          label={isDone ? "Open ranking" : "Open board"}
          onPress={() => router.navigate(paths.toTournament(tournament))}
        />
      }
    >
      <LeadersCard group={group} tournamentId={id} />
      {readyMatches.length > 0 && (
        <ListCard>
          {readyMatches
            .slice(0, matchCount)
            .map(({ id: matchId, playerAId = "", playerBId = "", label, court, liveScore }) => (
              <ListRow
                key={matchId}
                title={`${names.getShortName(playerAId)} – ${names.getShortName(playerBId)}`}
                description={liveScore ? `${label} · live ${liveScore.scoreA}–${liveScore.scoreB}` : label}
                trailing={court !== undefined && <Badge tone="accent" label={`Court ${court}`} />}
              />
            ))}
        </ListCard>
      )}
    </Section>
  );
}

export function SessionDetail({
  session: { group, tournaments }
}: {
  session: RunningSession;
}): ReactElement[] {
  return tournaments.map((tournament) => (
    <AccentProvider key={tournament.id} accentIndex={tournament.split?.sideIndex}>
      <SideDetail
        group={group}
        tournament={tournament}
        matchCount={LISTED_MATCH_COUNT / tournaments.length}
      />
    </AccentProvider>
  ));
}
