import {
  findChallengeLockError,
  findRosterPlayer,
  formatCount,
  formatDate,
  formatFullName,
  getPlayerNames,
  listChallengeDays,
  type Challenge,
  type ChallengeDay,
  type Group
} from "@classcourt/domain";
import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { showErrorToast } from "../../hooks/common/useAction";
import { useToday } from "../../hooks/common/useToday";
import { spacing } from "../../theme";
import { AppText, Chip, CONTENT_PADDING, EmptyState, Row, ScrollPane } from "../ui";
import { ChallengeCard } from "./ChallengeCard";
import { PlayerFilterSheet } from "./PlayerFilterSheet";

/** About one card beyond each edge; the default renders as many cards off screen as on it. */
const DRAW_DISTANCE = 100;

interface ChallengeHistoryProps {
  group: Group;
  onEdit(challenge: Challenge): void;
}

function isDay(item: ChallengeDay | Challenge): item is ChallengeDay {
  return "calendarDate" in item;
}

function DayHeading({ day: { calendarDate, challenges } }: { day: ChallengeDay }): ReactElement {
  const isToday = calendarDate === useToday();
  return (
    <Row justify="between" style={styles.dayHeading}>
      <AppText variant="cardTitle" headingLevel={3}>
        {isToday ? "Today" : formatDate(calendarDate)}
      </AppText>
      <AppText color="muted">{formatCount(challenges.length, "challenge")}</AppText>
    </Row>
  );
}

export function ChallengeHistory({ group, onEdit }: ChallengeHistoryProps): ReactElement {
  const [filterPlayerId, setFilterPlayerId] = useState<string>();
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const filterPlayer = filterPlayerId === undefined ? undefined : findRosterPlayer(group, filterPlayerId);
  const names = getPlayerNames(group.players);
  const items = listChallengeDays(group.challenges, filterPlayer?.id).flatMap((day) => [
    day,
    ...day.challenges
  ]);

  function requestEdit(challenge: Challenge): void {
    const error = findChallengeLockError(group, challenge);
    if (error) showErrorToast(error);
    else onEdit(challenge);
  }

  if (group.challenges.length === 0) {
    return (
      <ScrollPane>
        <EmptyState
          icon="time-outline"
          title="No challenge yet"
          message="Tap a challenger on the ladder, then an opponent. Each result is listed here."
        />
      </ScrollPane>
    );
  }
  return (
    <>
      <Row wrap justify="between" style={styles.header}>
        <AppText variant="section" headingLevel={2}>
          History
        </AppText>
        <Chip
          role="button"
          icon="funnel-outline"
          label={filterPlayer ? formatFullName(filterPlayer) : "All players"}
          accessibilityLabel={`Filter: ${filterPlayer ? formatFullName(filterPlayer) : "All players"}`}
          isSelected={filterPlayer !== undefined}
          onPress={() => setIsFilterOpen(true)}
        />
      </Row>
      <FlashList
        key={filterPlayer?.id}
        data={items}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={(item) => (isDay(item) ? item.calendarDate : item.id)}
        getItemType={(item) => (isDay(item) ? "day" : "challenge")}
        // The default would keep a new result out of view, above the first visible row.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={CONTENT_PADDING}
        ListEmptyComponent={
          <EmptyState
            icon="funnel-outline"
            title="No challenge for this player"
            message="Pick another in the filter."
          />
        }
        renderItem={({ item }) =>
          isDay(item) ? (
            <DayHeading day={item} />
          ) : (
            <ChallengeCard
              challenge={item}
              names={names}
              isEditable={!findChallengeLockError(group, item)}
              onPress={requestEdit}
            />
          )
        }
      />
      {isFilterOpen && (
        <PlayerFilterSheet
          group={group}
          playerId={filterPlayer?.id}
          onSelect={setFilterPlayerId}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  dayHeading: { paddingVertical: spacing.sm }
});
