import {
  formatOrdinal,
  formatTime,
  getChallengeMovement,
  type Challenge,
  type PlayerNames
} from "@classcourt/domain";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useLayout } from "../../layout/useLayout";
import { bindInitials } from "../../messages/courtMessages";
import { describeRankChange, getChallengeSideNames } from "../../messages/ladderMessages";
import { describeResult } from "../../messages/scoreMessages";
import { spacing } from "../../theme";
import { AppText, Icon, PressableCard, Row, TrendArrow } from "../ui";

const SCORE_WIDTH = 32;

interface PlayerLineProps {
  name: string;
  previousRank: number;
  movement: number;
  score: number;
  isWinner: boolean;
}

function PlayerLine({ name, previousRank, movement, score, isWinner }: PlayerLineProps): ReactElement {
  const { fontScale } = useLayout();
  const color = isWinner ? "text" : "muted";
  return (
    <Row>
      <AppText variant={isWinner ? "cardTitle" : "body"} color={color} flex>
        {bindInitials(name)}
      </AppText>
      <TrendArrow
        rankChange={movement}
        text={movement === 0 ? formatOrdinal(previousRank) : `${previousRank} to ${previousRank - movement}`}
      />
      <AppText
        variant="section"
        color={isWinner ? "accentText" : color}
        align="right"
        style={{ width: SCORE_WIDTH * fontScale }}
      >
        {score}
      </AppText>
    </Row>
  );
}

interface ChallengeCardProps {
  challenge: Challenge;
  names: PlayerNames;
  isEditable: boolean;
  onPress(challenge: Challenge): void;
}

export function ChallengeCard({ challenge, names, isEditable, onPress }: ChallengeCardProps): ReactElement {
  const { challengerRank, defenderRank, scoreA, scoreB, date } = challenge;
  const sideNames = getChallengeSideNames(challenge, names);
  const movement = getChallengeMovement(challenge);
  return (
    <PressableCard
      label={`${sideNames.A} challenged ${sideNames.B}, ${describeResult(challenge, sideNames)}, ${describeRankChange(challenge, sideNames)}`}
      padding="none"
      onPress={() => onPress(challenge)}
      style={styles.card}
    >
      <Row>
        <AppText variant="caption" color="muted" flex>
          {`${formatTime(date)} · ${movement > 0 ? "Ranks swapped" : "Rank defended"}`}
        </AppText>
        {isEditable && <Icon name="pencil" size={14} color="muted" />}
      </Row>
      <PlayerLine
        name={sideNames.A}
        previousRank={challengerRank}
        movement={movement}
        score={scoreA}
        isWinner={scoreA > scoreB}
      />
      <PlayerLine
        name={sideNames.B}
        previousRank={defenderRank}
        movement={-movement}
        score={scoreB}
        isWinner={scoreB > scoreA}
      />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm }
});
