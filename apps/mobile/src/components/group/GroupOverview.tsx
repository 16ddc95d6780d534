import type { Group, TournamentEntry } from "@classcourt/domain";
import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { describeTournamentEntry } from "../../messages/statusLabels";
import { paths } from "../../navigation/paths";
import { spacing } from "../../theme";
import {
  Column,
  CONTENT_PADDING,
  ListCard,
  ListRow,
  Section,
  useCardRowStyle,
  type CardRowEdges,
  type IconName
} from "../ui";

interface GroupLink {
  icon: IconName;
  title: string;
  getPath(groupId: string): string;
}

const PLAY_LINKS: readonly GroupLink[] = [
  { icon: "flash-outline", title: "Quick tournament", getPath: paths.toQuickSetup },
  { icon: "git-network-outline", title: "Full tournament", getPath: paths.toFullSetup },
  { icon: "swap-vertical-outline", title: "Challenges", getPath: paths.toChallenges }
];
const RESULT_LINKS: readonly GroupLink[] = [
  { icon: "podium-outline", title: "Cycles", getPath: paths.toCycles },
  { icon: "stats-chart-outline", title: "Statistics", getPath: paths.toGroupStats },
  { icon: "share-outline", title: "Import/Export", getPath: paths.toImportExport }
];

function LinkCard({ groupId, links }: { groupId: string; links: readonly GroupLink[] }): ReactElement {
  return (
    <ListCard>
      {links.map(({ icon, title, getPath }) => (
        <ListRow key={title} icon={icon} title={title} onPress={() => router.navigate(getPath(groupId))} />
      ))}
    </ListCard>
  );
}

function TournamentRow({ entry }: { entry: TournamentEntry }): ReactElement {
  const isFinished = entry.status === "done";
  return (
    <ListRow
      isHighlighted={!isFinished}
      icon={isFinished ? "trophy-outline" : "play-circle-outline"}
      title={entry.name}
      description={describeTournamentEntry(entry)}
      onPress={() => router.navigate(paths.toTournament(entry))}
    />
  );
}

function FramedTournamentRow({ entry, ...edges }: CardRowEdges & { entry: TournamentEntry }): ReactElement {
  return (
    <View style={[useCardRowStyle(edges), edges.isFirst && styles.firstRow]}>
      <TournamentRow entry={entry} />
    </View>
  );
}

/** The group's links and its tournaments, latest first. It reads their headers and decodes none. */
export function GroupOverview({ group }: { group: Group }): ReactElement {
  const entries = [...group.tournamentEntries].reverse();
  const runningEntries = entries.filter(({ status }) => status !== "done");
  const finishedEntries = entries.filter(({ status }) => status === "done");
  return (
    <FlashList
      data={finishedEntries}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <FramedTournamentRow
          entry={item}
          isFirst={index === 0}
          isLast={index === finishedEntries.length - 1}
        />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={CONTENT_PADDING}
      ListHeaderComponent={
        <Column gap="xl">
          {runningEntries.length > 0 && (
            <Section title="In play">
              <ListCard>
                {runningEntries.map((entry) => (
                  <TournamentRow key={entry.id} entry={entry} />
                ))}
              </ListCard>
            </Section>
          )}
          <Section title="Play">
            <LinkCard groupId={group.id} links={PLAY_LINKS} />
          </Section>
          <Section title="Results">
            <LinkCard groupId={group.id} links={RESULT_LINKS} />
          </Section>
          <Section
            title="Finished tournaments"
            description={
              finishedEntries.length === 0 ? "Each one will be listed here, with its ranking." : undefined
            }
          />
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({ firstRow: { marginTop: spacing.md } });
