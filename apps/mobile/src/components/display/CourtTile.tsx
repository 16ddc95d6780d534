import { SIDES, type GymCourt, type PlayerNames, type ReadyMatch, type Tournament } from "@classcourt/domain";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { HandoverOffer } from "../../hooks/courts/useCourtHandover";
import { describeCourtMatch, formatMatchOrigin } from "../../messages/courtMessages";
import { createStyleHook, radius, spacing } from "../../theme";
import { Touchable } from "../ui";
import { DisplayText } from "./DisplayText";
import { bindInitial, fitFontSize, type Size } from "./fitText";

const BORDER_WIDTH = 2;
const MAX_NAME_FONT_SIZE = 72;
/** Shares of the tile's width, and of its height for the caption. */
const SHARES = { number: 0.16, score: 0.15, caption: 0.22 };

/** The area to the right of the court number. */
function getContentSize({ width, height }: Size): Size {
  return {
    width: width * (1 - SHARES.number) - 2 * (spacing.md + BORDER_WIDTH),
    height: height - 2 * BORDER_WIDTH
  };
}

interface MatchContentProps {
  tournament: Tournament;
  match: ReadyMatch;
  names: PlayerNames;
  size: Size;
}

/** The two players on either side of the net, above a caption. */
function MatchContent({ tournament, match, names, size }: MatchContentProps): ReactElement {
  const styles = useStyles();
  const { liveScore, refereeId } = match;
  const { width, height } = getContentSize(size);
  const captionBox = { width, height: height * SHARES.caption };
  const halfHeight = (height - captionBox.height) / 2 - BORDER_WIDTH;
  const scoreBox = { width: liveScore ? size.width * SHARES.score : 0, height: halfHeight };
  const nameBox = { width: width - scoreBox.width, height: halfHeight };
  const playerNames = SIDES.map((side) => bindInitial(names.getShortName(match[`player${side}Id`])));
  const nameFontSize = Math.min(
    ...playerNames.map((name) => fitFontSize(name, nameBox, Math.min(MAX_NAME_FONT_SIZE, halfHeight * 0.62)))
  );
  const caption =
    formatMatchOrigin(tournament, match) +
    (refereeId ? ` · Referee ${bindInitial(names.getShortName(refereeId))}` : "");
  return (
    <View style={styles.content}>
      {SIDES.map((side, index) => (
        <View key={side} style={[styles.half, index === 0 && styles.net]}>
          <DisplayText variant="score" fontSize={nameFontSize} flex>
            {playerNames[index]}
          </DisplayText>
          {liveScore && (
            <DisplayText
              variant="score"
              color="accentText"
              fontSize={fitFontSize("88", scoreBox)}
              style={styles.score}
            >
              {liveScore[`score${side}`]}
            </DisplayText>
          )}
        </View>
      ))}
      <View style={[styles.caption, { height: captionBox.height }]}>
        <DisplayText
          variant="label"
          color="accentText"
          fontSize={fitFontSize(caption, captionBox, captionBox.height / 2)}
        >
          {caption}
        </DisplayText>
      </View>
    </View>
  );
}

function FreeContent({ size, caption }: { size: Size; caption: string }): ReactElement {
  const styles = useStyles();
  const { width, height } = getContentSize(size);
  const box = { width, height: height * 0.4 };
  return (
    <View style={[styles.content, styles.freeContent]}>
      <DisplayText color="muted" fontSize={fitFontSize("Free", box, height / 4)}>
        Free
      </DisplayText>
      <DisplayText
        variant="label"
        color="accentText"
        fontSize={fitFontSize(caption, box, (height * SHARES.caption) / 2)}
      >
        {caption}
      </DisplayText>
    </View>
  );
}

interface CourtTileProps extends GymCourt {
  names: PlayerNames;
  size: Size;
  /** Present when this court is on offer to the other side. */
  handoverOffer?: HandoverOffer;
  onOpenMatch(match: ReadyMatch): void;
}

export function CourtTile({
  court,
  tournament,
  match,
  names,
  size,
  handoverOffer,
  onOpenMatch
}: CourtTileProps): ReactElement {
  const styles = useStyles();
  const numberBox = { width: size.width * SHARES.number, height: size.height };
  const style = [styles.tile, !match && styles.freeTile, size];
  const courtNumber = (
    <View style={[styles.number, !match && styles.freeNumber, { width: numberBox.width }]}>
      <DisplayText
        variant="score"
        color={match ? "onAccent" : "accentText"}
        fontSize={fitFontSize(String(court), numberBox)}
      >
        {court}
      </DisplayText>
    </View>
  );
  if (match) {
    return (
      <Touchable
        label={describeCourtMatch(tournament, match, names)}
        onPress={() => onOpenMatch(match)}
        style={style}
      >
        {courtNumber}
        <MatchContent tournament={tournament} match={match} names={names} size={size} />
      </Touchable>
    );
  }
  return handoverOffer ? (
    <Touchable
      label={`Court ${court}: free. ${handoverOffer.label}`}
      onPress={handoverOffer.acceptOffer}
      blocksDoubleTap
      style={style}
    >
      {courtNumber}
      <FreeContent size={size} caption={`Tap to give it to ${handoverOffer.runningSide.name}`} />
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={`Court ${court}: free`} style={style}>
      {courtNumber}
      <FreeContent size={size} caption={tournament.name} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    flexDirection: "row",
    overflow: "hidden",
    borderWidth: BORDER_WIDTH,
    borderColor: colors.accent,
    borderRadius: radius.lg,
    backgroundColor: colors.card
  },
  freeTile: { borderStyle: "dashed", borderColor: colors.buttonBorder, backgroundColor: colors.sheet },
  number: { alignItems: "center", justifyContent: "center", backgroundColor: colors.accent },
  freeNumber: { backgroundColor: colors.accentTint },
  content: { flex: 1 },
  freeContent: { justifyContent: "center", paddingHorizontal: spacing.md },
  half: { flex: 1, flexDirection: "row", alignItems: "center", paddingHorizontal: spacing.md },
  net: { borderBottomWidth: BORDER_WIDTH, borderColor: colors.cardBorder },
  score: { flexShrink: 0 },
  caption: { justifyContent: "center", paddingHorizontal: spacing.md, backgroundColor: colors.accentTint }
}));
