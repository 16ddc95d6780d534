import { getAtpTable, hasFullAttendance, listCycleSessions, type RankingBasis } from "@classcourt/domain";
import { useState, type ReactElement } from "react";

import { useCycle, type CycleContext } from "../../hooks/cycles/useCycle";
import { useLayout } from "../../layout/useLayout";
import { useSafeWidth } from "../../layout/useSafeWidth";
import { ExportButton } from "../export";
import { CycleSchoolSheet } from "../export/CycleSchoolSheet";
import { UpdateLevelsSheet } from "../stats/UpdateLevelsSheet";
import {
  Button,
  Column,
  EmptyState,
  IconButton,
  MissingRecordScreen,
  Row,
  Screen,
  ScrollPane,
  TabBar
} from "../ui";
import { AddSessionsSheet } from "./AddSessionsSheet";
import { AtpHelpSheet } from "./AtpHelpSheet";
import { AtpTableView } from "./AtpTableView";
import { formatCyclePeriod } from "./cycleText";
import { EditCycleSheet } from "./EditCycleSheet";
import { RankingBasisToggle } from "./RankingBasisToggle";
import { ScaleOfferNotice } from "./ScaleOfferNotice";
import { SessionList } from "./SessionList";

const TOGGLE_WIDTH = 250;

export function CycleScreen({ cycleId }: { cycleId: string }): ReactElement {
  const context = useCycle(cycleId);
  return context ? <LoadedCycleScreen {...context} /> : <MissingRecordScreen recordName="cycle" />;
}

function LoadedCycleScreen({ group, cycle }: CycleContext): ReactElement {
  const { isTablet, fontScale } = useLayout();
  const paneWidth = useSafeWidth();
  const [tabKey, setTabKey] = useState<"ranking" | "sessions">("ranking");
  const [selectedBasis, setSelectedBasis] = useState<RankingBasis>("total");
  const [openSheet, setOpenSheet] = useState<"edit" | "sessions" | "levels" | "grades" | "help">();
  const closeSheet = (): void => setOpenSheet(undefined);
  const sessions = listCycleSessions(group, cycle);
  const table = getAtpTable(group, cycle, selectedBasis);
  // With full attendance the toggle is hidden, so an earlier choice of "mean" could not be reverted.
  const basis = hasFullAttendance(table) ? "total" : selectedBasis;
  const hasRanking = table.rows.length > 0;
  const isRankingShown = hasRanking && tabKey === "ranking";
  const basisToggle = <RankingBasisToggle table={table} basis={basis} onChange={setSelectedBasis} />;

  return (
    <Screen
      title={cycle.name}
      subtitle={`${group.name} · ${formatCyclePeriod(cycle)}`}
      layout="fill"
      actions={
        <>
          {hasRanking && (
            <ExportButton subject={{ kind: "cycle", groupId: group.id, cycleId: cycle.id, basis }} />
          )}
          <IconButton icon="create-outline" label="Edit cycle" onPress={() => setOpenSheet("edit")} />
        </>
      }
      toolbar={
        hasRanking && (
          <Row gap="lg">
            <Column flex>
              <TabBar
                label="Cycle"
                tabs={[
                  { key: "ranking", label: "Ranking" },
                  { key: "sessions", label: "Sessions", count: sessions.length }
                ]}
                selectedKey={tabKey}
                onSelect={(key) => setTabKey(key)}
              />
            </Column>
            {isTablet && isRankingShown && (
              <Column style={{ width: TOGGLE_WIDTH * fontScale }}>{basisToggle}</Column>
            )}
            <IconButton
              icon="help-circle-outline"
              label="How the ranking works"
              color="muted"
              onPress={() => setOpenSheet("help")}
            />
          </Row>
        )
      }
      footer={
        isRankingShown ? (
          <Row align="stretch">
            <Button
              size="large"
              label="Update levels"
              accessibilityLabel="Update levels from this ranking"
              flex
              onPress={() => setOpenSheet("levels")}
            />
            <Button variant="primary" label="Export grades" flex onPress={() => setOpenSheet("grades")} />
          </Row>
        ) : (
          <Button
            variant="primary"
            icon="add"
            label="Add sessions"
            onPress={() => setOpenSheet("sessions")}
          />
        )
      }
    >
      {isRankingShown ? (
        <AtpTableView
          cycle={cycle}
          table={table}
          basis={basis}
          paneWidth={paneWidth}
          controls={!isTablet && basisToggle}
        />
      ) : (
        <ScrollPane>
          {!hasRanking && (
            <>
              <ScaleOfferNotice cycle={cycle} />
              <EmptyState
                icon="podium-outline"
                title="No ranking yet"
                message="Add a finished tournament as a session. Each final position earns ATP points."
              />
            </>
          )}
          <SessionList group={group} cycle={cycle} sessions={sessions} />
        </ScrollPane>
      )}
      {openSheet === "edit" && <EditCycleSheet cycle={cycle} onClose={closeSheet} />}
      {openSheet === "sessions" && <AddSessionsSheet group={group} cycle={cycle} onClose={closeSheet} />}
      {openSheet === "levels" && (
        <UpdateLevelsSheet cycleId={cycle.id} initialBasis={basis} onClose={closeSheet} />
      )}
      {openSheet === "grades" && (
        <CycleSchoolSheet group={group} cycle={cycle} initialBasis={basis} onClose={closeSheet} />
      )}
      {openSheet === "help" && <AtpHelpSheet cycle={cycle} onClose={closeSheet} />}
    </Screen>
  );
}
