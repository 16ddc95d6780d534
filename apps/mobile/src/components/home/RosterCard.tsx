import {
  foldText,
  getPlayerNames,
  getPoolComposition,
  listRosterPlayers,
  sortByKeys,
  type Group
} from "@classcourt/domain";
import type { ReactElement } from "react";

import { useLayout } from "../../layout/useLayout";
import { AppText, Card, Divider, Figure, Grid, Row } from "../ui";

const LISTED_PLAYER_COUNT = 36;

export function RosterCard({ group }: { group: Group }): ReactElement {
  const { isWide } = useLayout();
  const players = listRosterPlayers(group.players);
  const { genderCounts } = getPoolComposition(players);
  const shortNames = sortByKeys(
    players.map(({ id }) => getPlayerNames(group.players).getShortName(id)),
    (name) => [foldText(name)]
  );
  return (
    <Card>
      <Row justify="between" wrap>
        <Figure variant="title" color="accentText" label="Players" value={players.length} />
        <Figure variant="title" label="Girls" value={genderCounts.F} />
        <Figure variant="title" label="Boys" value={genderCounts.M} />
        <Figure variant="title" label="Tournaments" value={group.tournamentEntries.length} />
        <Figure variant="title" label="Challenges" value={group.challenges.length} />
      </Row>
      <Divider />
      {players.length === 0 ? (
        <AppText color="muted">No players yet. Open the group to type or paste their names.</AppText>
      ) : (
        <Grid columnCount={isWide ? 3 : 2} gap="sm">
          {shortNames.slice(0, LISTED_PLAYER_COUNT).map((name, index) => (
            <AppText key={index} numberOfLines={1}>
              {name}
            </AppText>
          ))}
        </Grid>
      )}
      {players.length > LISTED_PLAYER_COUNT && (
        <AppText color="muted">and {players.length - LISTED_PLAYER_COUNT} more</AppText>
      )}
    </Card>
  );
}
