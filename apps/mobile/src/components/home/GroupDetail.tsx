import { formatDate, type Group } from "@classcourt/domain";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { describeTournamentEntry } from "../../messages/statusLabels";
import { paths } from "../../navigation/paths";
import { Button, ListCard, ListRow, Section } from "../ui";
import { RosterCard } from "./RosterCard";

const LISTED_TOURNAMENT_COUNT = 3;

export function GroupDetail({ group }: { group: Group }): ReactElement {
  const latestEntries = group.tournamentEntries.slice(-LISTED_TOURNAMENT_COUNT).reverse();
  return (
    <>
      <Section
        title={group.name}
        description={group.activity || `Created on ${formatDate(group.createdAt)}`}
        action={<Button label="Open group" onPress={() => router.navigate(paths.toGroup(group.id))} />}
      >
        <RosterCard group={group} />
      </Section>
      {latestEntries.length > 0 && (
        <Section
          title="Latest tournaments"
          action={
            <Button
              variant="ghost"
              icon="stats-chart-outline"
              label="Statistics"
              onPress={() => router.navigate(paths.toGroupStats(group.id))}
            />
          }
        >
          <ListCard>
            {latestEntries.map(({ id, name, createdAt, status }) => (
              <ListRow
                key={id}
                icon="trophy-outline"
                title={name}
                description={describeTournamentEntry({ createdAt, status })}
                onPress={() => router.navigate(paths.toTournament({ id, status }))}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}
