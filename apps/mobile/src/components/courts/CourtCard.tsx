import { SIDES, type GymCourt, type PlayerNames, type ReadyMatch, type Tournament } from "@classcourt/domain";
import type { ReactElement } from "react";
import { View } from "react-native";

import { bindInitials, describeCourtMatch, formatMatchOrigin } from "../../messages/courtMessages";
import { createStyleHook, radius, solidBorder, spacing, touchSize } from "../../theme";
import { AppText, IconButton, Row, Touchable } from "../ui";
import type { MatchHandlers } from "./MatchHandlers";

function CourtNumber({ court, isFree }: { court: number; isFree?: boolean }): ReactElement {
  const styles = useStyles();
  const color = isFree ? "accentText" : "onAccent";
  return (
    <View style={[styles.number, isFree && styles.freeNumber]}>
      <AppText variant="caption" color={color}>
        Court
      </AppText>
      <AppText variant="score" color={color}>
        {court}
      </AppText>
    </View>
  );
}

function describeFreeCourt({ name, status, linkedTournamentId }: Tournament): string {
  if (status === "done") return `${name} has finished`;
  return linkedTournamentId ? `${name} · no match for it yet` : "No match for it yet";
}

function FreeCourtCard({ court, tournament }: Pick<GymCourt, "court" | "tournament">): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={`Court ${court}: free`} style={[styles.card, styles.freeCard]}>
      <CourtNumber court={court} isFree />
      <View style={styles.details}>
        <AppText variant="section" color="muted">
          Free
        </AppText>
        <AppText variant="caption" color="muted">
          {describeFreeCourt(tournament)}
        </AppText>
      </View>
    </View>
  );
}

interface MatchCourtCardProps extends MatchHandlers {
  court: number;
  match: ReadyMatch;
  names: PlayerNames;
  label: string;
  origin: string;
}

/** It takes texts in place of the tournament, so that a score renders only the court that it frees. */
function MatchCourtCard({
  court,
  match,
  names,
  label,
  origin,
  onOpenMatch,
  onMoveMatch
}: MatchCourtCardProps): ReactElement {
  const styles = useStyles();
  const { liveScore, refereeId } = match;
  return (
    <View style={styles.card}>
      <Touchable label={label} onPress={() => onOpenMatch(match.tournamentId, match.id)} style={styles.match}>
        <CourtNumber court={court} />
        <View style={styles.details}>
          <AppText variant="caption" color="accentText">
            {origin + (liveScore ? " · Live" : "")}
          </AppText>
          {SIDES.map((side) => (
            <Row key={side} style={side === "B" && styles.secondPlayer}>
              <AppText variant="section" flex>
                {bindInitials(names.getShortName(match[`player${side}Id`]))}
              </AppText>
              {liveScore && (
                <AppText variant="section" color="accentText" style={styles.score}>
                  {liveScore[`score${side}`]}
                </AppText>
              )}
            </Row>
          ))}
          {refereeId !== undefined && (
            <AppText variant="caption" color="muted">{`Referee: ${names.getShortName(refereeId)}`}</AppText>
          )}
        </View>
      </Touchable>
      <IconButton
        icon="swap-vertical"
        color="muted"
        label={`Move the match on court ${court}`}
        onPress={() => onMoveMatch(match.tournamentId, match.id)}
      />
    </View>
  );
}

type CourtCardProps = GymCourt & MatchHandlers & { names: PlayerNames };

export function CourtCard({
  court,
  tournament,
  match,
  names,
  onOpenMatch,
  onMoveMatch
}: CourtCardProps): ReactElement {
  if (!match) return <FreeCourtCard court={court} tournament={tournament} />;
  return (
    <MatchCourtCard
      court={court}
      match={match}
      names={names}
      label={describeCourtMatch(tournament, match, names)}
      origin={formatMatchOrigin(tournament, match)}
      onOpenMatch={onOpenMatch}
      onMoveMatch={onMoveMatch}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    overflow: "hidden",
    ...solidBorder,
    borderColor: colors.cardBorder,
    borderRadius: radius.lg,
    backgroundColor: colors.card
  },
  freeCard: { borderStyle: "dashed", borderColor: colors.buttonBorder, backgroundColor: colors.background },
  match: { flex: 1, alignSelf: "stretch", flexDirection: "row", alignItems: "center" },
  number: {
    minWidth: touchSize.primary,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    backgroundColor: colors.accent
  },
  freeNumber: { backgroundColor: colors.accentTint },
  details: { flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.sm },
  // The line tells two players from one name that wraps.
  secondPlayer: { marginTop: 2, paddingTop: 2, borderTopWidth: 1, borderTopColor: colors.divider },
  score: { flexShrink: 0 }
}));
