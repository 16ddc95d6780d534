import { GENDERS, LEVELS, listRosterPlayers, type Group, type Player } from "@classcourt/domain";
import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useLayout } from "../../layout/useLayout";
import { paths } from "../../navigation/paths";
import { spacing, touchSize } from "../../theme";
import { AppText, Button, CONTENT_PADDING, EmptyState, Row, ScrollPane } from "../ui";
import { PlayerRow } from "./PlayerRow";

/** Above this text size, a full heading is wider than its single cell. */
const MAX_FULL_HEADING_FONT_SCALE = 1.05;
/** Players are added above the first visible row too, and must not appear outside the viewport. */
const SCROLL_ANCHORING = { disabled: true };
/** A phone's screenful. By default, FlashList lays out its first rows in several measured passes. */
const FIRST_BATCH = { initialDrawBatchSize: 9 };

function describeRoster(players: readonly Player[]): string {
  const counts = [
    ...GENDERS.map((gender) => [players.filter((player) => player.gender === gender).length, gender]),
    [players.filter(({ absent }) => absent).length, "absent"]
  ];
  return counts.flatMap(([count, label]) => (count ? [`${count}\u00a0${label}`] : [])).join(" · ");
}

export function PlayerList({ group }: { group: Group }): ReactElement {
  const { isWide, fontScale } = useLayout();
  const players = listRosterPlayers(group.players);
  if (players.length === 0) {
    return (
      <ScrollPane>
        <EmptyState
          icon="people-outline"
          title="No players yet"
          message="Paste your class list, add players one by one, or import your school's CSV file."
        >
          <Button
            icon="document-text-outline"
            label="Import a file"
            onPress={() => router.navigate(paths.toImportExport(group.id))}
          />
        </EmptyState>
      </ScrollPane>
    );
  }

  const isAbbreviated = fontScale > MAX_FULL_HEADING_FONT_SCALE;
  const headings = [
    { text: isAbbreviated && !isWide ? "F/M" : "Gender", style: isWide ? styles.genders : styles.cell },
    { text: isAbbreviated && !isWide ? "Lvl" : "Level", style: isWide ? styles.levels : styles.cell },
    { text: isAbbreviated ? "Here" : "Present", style: styles.cell }
  ];
  return (
    <>
      <Row gap="none" align="end" style={styles.header}>
        <AppText variant="caption" color="muted" flex>
          {describeRoster(players)}
        </AppText>
        {headings.map(({ text, style }) => (
          <AppText
            key={text}
            aria-hidden
            variant="caption"
            color="muted"
            align="center"
            numberOfLines={1}
            style={style}
          >
            {text}
          </AppText>
        ))}
      </Row>
      <FlashList
        data={players}
        overrideProps={FIRST_BATCH}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <PlayerRow
            player={item}
            isExpanded={isWide}
            isFirst={index === 0}
            isLast={index === players.length - 1}
          />
        )}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    marginHorizontal: spacing.lg + 1,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm
  },
  cell: { width: touchSize.standard },
  genders: { width: touchSize.standard * GENDERS.length, marginRight: spacing.lg },
  levels: { width: touchSize.standard * LEVELS.length, marginRight: spacing.lg },
  content: { ...CONTENT_PADDING, paddingTop: 0 }
});
