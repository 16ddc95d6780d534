import {
  formatScore,
  getPlayerNames,
  listOpenChallenges,
  type Group,
  type OpenChallenge,
  type PlayerNames
} from "@classcourt/domain";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { getChallengeSideNames } from "../../messages/ladderMessages";
import { formatSideNames } from "../../messages/scoreMessages";
import { spacing } from "../../theme";
import { AppText, PressableCard } from "../ui";

interface OpenChallengeCardProps {
  challenge: OpenChallenge;
  names: PlayerNames;
  onSelect(challenge: OpenChallenge): void;
}

function OpenChallengeCard({ challenge, names, onSelect }: OpenChallengeCardProps): ReactElement {
  const { court, liveScore } = challenge;
  const statusText = `Court ${court}${liveScore ? ` · Live ${formatScore(liveScore)}` : ""}`;
  const playersText = formatSideNames(getChallengeSideNames(challenge, names));
  return (
    <PressableCard
      blocksDoubleTap
      label={`${statusText}, ${playersText}`}
      padding="none"
      onPress={() => onSelect(challenge)}
      style={styles.card}
    >
      <AppText variant="caption" color="warning">
        {statusText}
      </AppText>
      <AppText variant="cardTitle">{playersText}</AppText>
    </PressableCard>
  );
}

/** One card per open challenge, in a line that scrolls sideways. Renders nothing when none is open. */
export function OpenChallengeStrip({
  group,
  onSelect
}: { group: Group } & Pick<OpenChallengeCardProps, "onSelect">): ReactElement | null {
  const challenges = listOpenChallenges(group);
  if (challenges.length === 0) return null;
  const names = getPlayerNames(group.players);
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Open challenges"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {challenges.map((challenge) => (
        <OpenChallengeCard key={challenge.id} challenge={challenge} names={names} onSelect={onSelect} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  card: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm }
});
