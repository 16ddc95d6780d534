import { listTournamentCycles, type Group, type Tournament } from "@classcourt/domain";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { paths } from "../../navigation/paths";
import { AddToCycleSheet } from "../cycles/AddToCycleSheet";
import { ExportSheet } from "../export";
import { Button, Row } from "../ui";

export function RankingFooter({ group, tournament }: { group: Group; tournament: Tournament }): ReactElement {
  const [sheetName, setSheetName] = useState<"export" | "cycle">();
  const { id: tournamentId, groupId, status } = tournament;
  const cycle = listTournamentCycles(group, tournamentId).at(0);
  const closeSheet = (): void => setSheetName(undefined);

  if (status !== "done")
    return (
      <Button
        variant="primary"
        label="Match board"
        onPress={() => router.dismissTo(paths.toBoard(tournamentId))}
      />
    );
  return (
    <Row align="stretch">
      <Button size="large" label="Export" flex onPress={() => setSheetName("export")} />
      {cycle ? (
        <Button
          variant="primary"
          label="ATP ranking"
          flex
          onPress={() => router.navigate(paths.toCycle(cycle.id))}
        />
      ) : (
        <Button variant="primary" label="Add to cycle" flex onPress={() => setSheetName("cycle")} />
      )}
      {sheetName === "export" && (
        <ExportSheet subject={{ kind: "tournament", groupId, tournamentId }} onClose={closeSheet} />
      )}
      {sheetName === "cycle" && <AddToCycleSheet tournamentId={tournamentId} onClose={closeSheet} />}
    </Row>
  );
}
