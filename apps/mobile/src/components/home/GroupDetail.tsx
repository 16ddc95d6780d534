import { formatCount, formatDate, formatFullName, listRosterPlayers, type Group } from "@classcourt/domain";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { useLayout } from "../../layout/useLayout";
import { TOURNAMENT_STATUS_LABELS } from "../../messages/statusLabels";
import { paths } from "../../navigation/paths";
import { AppText, Button, Card, Grid, ListCard, ListRow, Row, Section } from "../ui";

const LISTED_PLAYER_COUNT = 36;
const LISTED_TOURNAMENT_COUNT = 3;

export function GroupDetail({ group }: { group: Group }): ReactElement {
  const { isWide } = useLayout();
  const players = listRosterPlayers(group.players);
  const latestEntries = group.tournamentEntries.slice(-LISTED_TOURNAMENT_COUNT).reverse();
  return (
    <>
      <Section
        title={group.name}
        description={[group.activity, formatCount(players.length, "player")].filter(Boolean).join(" · ")}
      >
        <Row wrap>
          <Button
            flex
            icon="people-outline"
            label="Open group"
            onPress={() => router.navigate(paths.toGroup(group.id))}
          />
          <Button
            flex
            icon="stats-chart-outline"
            label="Statistics"
            onPress={() => router.navigate(paths.toGroupStats(group.id))}
          />
        </Row>
        <Card>
          {players.length === 0 ? (
            <AppText color="muted">No players yet. Open the group to type or paste their names.</AppText>
          ) : (
            <Grid columnCount={isWide ? 3 : 2} gap="sm">
              {players.slice(0, LISTED_PLAYER_COUNT).map((player) => (
                <AppText key={player.id} numberOfLines={1}>
                  {formatFullName(player)}
                </AppText>
              ))}
            </Grid>
          )}
          {players.length > LISTED_PLAYER_COUNT && (
            <AppText color="muted">and {players.length - LISTED_PLAYER_COUNT} more</AppText>
          )}
        </Card>
      </Section>
      {latestEntries.length > 0 && (
        <Section title="Latest tournaments">
          <ListCard>
            {latestEntries.map(({ id, name, createdAt, status }) => (
              <ListRow
                key={id}
                icon="trophy-outline"
                title={name}
                description={`${formatDate(createdAt)} · ${TOURNAMENT_STATUS_LABELS[status]}`}
                onPress={() => router.navigate(status === "done" ? paths.toRanking(id) : paths.toBoard(id))}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}
