import {
  canReorderLadder,
  getLadder,
  listLadderRows,
  type ChallengePair,
  type Group
} from "@classcourt/domain";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { useScreenAwake } from "../../hooks/common/useScreenAwake";
import { useLadderSelection } from "../../hooks/ladder/useLadderSelection";
import { useLayout } from "../../layout/useLayout";
import { describeScoring } from "../../messages/scoreMessages";
import { paths } from "../../navigation/paths";
import { useAppState } from "../../providers/AppProvider";
import { ExportButton } from "../export";
import { Button, EmptyState, GroupPicker, IconButton, Screen, SplitView, TabBar } from "../ui";
import { ChallengeHistory } from "./ChallengeHistory";
import { ChallengeScoreSheet } from "./ChallengeScoreSheet";
import { LadderList } from "./LadderList";
import { LadderScoringSheet } from "./LadderScoringSheet";
import { OpenChallengeStrip } from "./OpenChallengeStrip";
import { SelectionBar } from "./SelectionBar";
import { StartingOrderCard } from "./StartingOrderCard";

const LADDER_FRACTION = 0.52;

const TABS = [
  { key: "ladder", label: "Ladder" },
  { key: "history", label: "History" }
] as const;

interface LadderScreenProps {
  group: Group;
  onGroupChange(groupId: string): void;
}

export function LadderScreen({ group, onGroupChange }: LadderScreenProps): ReactElement {
  const { isTablet } = useLayout();
  const defaultPointsToWin = useAppState((state) => state.settings.defaultPointsToWin);
  const [tabKey, setTabKey] = useState<"ladder" | "history">("ladder");
  const [scoredPair, setScoredPair] = useState<ChallengePair>();
  const [isScoringSheetOpen, setIsScoringSheetOpen] = useState(false);
  const [isReordering, setIsReordering] = useState(false);
  const selection = useLadderSelection(group, isReordering, setScoredPair);
  useScreenAwake();

  const { scoring } = getLadder(group, defaultPointsToWin);
  const rows = listLadderRows(group);
  const groupPicker = <GroupPicker groupId={group.id} onChange={onGroupChange} />;

  if (rows.length < 2 && group.challenges.length === 0) {
    return (
      <Screen title="Challenges" subtitle={group.name} toolbar={groupPicker} layout="wide">
        <EmptyState
          icon="swap-vertical"
          title="A ladder needs two players"
          message={`Add players to ${group.name}, and they appear here in level order.`}
        >
          <Button
            variant="primary"
            icon="add"
            label="Add players"
            onPress={() => router.push(paths.toGroup(group.id))}
          />
        </EmptyState>
      </Screen>
    );
  }

  const isLadderVisible = isTablet || tabKey === "ladder";
  const ladder = (
    <LadderList
      rows={rows}
      selection={selection}
      header={
        <>
          {groupPicker}
          {canReorderLadder(group) && (
            <StartingOrderCard
              group={group}
              onManualReorder={() => {
                selection.clearSelection();
                setIsReordering(true);
              }}
            />
          )}
        </>
      }
    />
  );
  const history = <ChallengeHistory group={group} onEdit={setScoredPair} />;
  return (
    <Screen
      title="Challenges"
      subtitle={`${group.name} · ${describeScoring(scoring)}`}
      layout="fill"
      actions={
        <>
          <IconButton icon="options-outline" label="Scoring" onPress={() => setIsScoringSheetOpen(true)} />
          <ExportButton subject={{ kind: "ladder", groupId: group.id }} />
        </>
      }
      toolbar={
        <>
          {!isTablet && (
            <TabBar<typeof tabKey> label="Challenges" tabs={TABS} selectedKey={tabKey} onSelect={setTabKey} />
          )}
          {isLadderVisible && <OpenChallengeStrip group={group} onSelect={setScoredPair} />}
        </>
      }
      footerFraction={isTablet ? LADDER_FRACTION : undefined}
      footer={
        isLadderVisible && (
          <SelectionBar
            group={group}
            selection={selection}
            isReordering={isReordering}
            onReorderDone={() => setIsReordering(false)}
          />
        )
      }
    >
      {isTablet ? (
        <SplitView list={ladder} detail={history} listFraction={LADDER_FRACTION} />
      ) : isLadderVisible ? (
        ladder
      ) : (
        history
      )}
      {scoredPair && (
        <ChallengeScoreSheet
          key={scoredPair.id}
          group={group}
          pair={scoredPair}
          scoring={scoring}
          onClose={() => setScoredPair(undefined)}
        />
      )}
      {isScoringSheetOpen && (
        <LadderScoringSheet
          groupId={group.id}
          scoring={scoring}
          onClose={() => setIsScoringSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
