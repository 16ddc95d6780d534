import type { GymCourt, PlayerNames, ReadyMatch, Size } from "@classcourt/domain";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { HandoverOffer } from "../../hooks/courts/useCourtHandover";
import { describeCourtMatch } from "../../messages/courtMessages";
import { createStyleHook, radius, solidBorder } from "../../theme";
import { Touchable } from "../ui";
import { FreeContent, MatchContent } from "./CourtTileContent";
import { DisplayText } from "./DisplayText";
import { fitFontSize } from "./fitText";

const BORDER_WIDTH = 2;
const NUMBER_WIDTH_FRACTION = 0.16;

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
  const height = size.height - 2 * BORDER_WIDTH;
  const numberSize = { width: size.width * NUMBER_WIDTH_FRACTION, height };
  const contentSize = { width: size.width - numberSize.width - 2 * BORDER_WIDTH, height };
  const style = [styles.tile, !match && styles.freeTile, size];
  const content = (
    <>
      <View style={[styles.number, !match && styles.freeNumber, numberSize]}>
        <DisplayText
          variant="score"
          color={match ? "onAccent" : "accentText"}
          fontSize={fitFontSize(String(court), numberSize)}
        >
          {court}
        </DisplayText>
      </View>
      {match ? (
        <MatchContent tournament={tournament} match={match} names={names} size={contentSize} />
      ) : (
        <FreeContent size={contentSize} caption={handoverOffer?.label ?? tournament.name} />
      )}
    </>
  );
  if (match) {
    return (
      <Touchable
        label={describeCourtMatch(tournament, match, names)}
        onPress={() => onOpenMatch(match)}
        style={style}
      >
        {content}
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
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={`Court ${court}: free`} style={style}>
      {content}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    flexDirection: "row",
    overflow: "hidden",
    ...solidBorder,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.accent,
    borderRadius: radius.lg,
    backgroundColor: colors.card
  },
  freeTile: { borderStyle: "dashed", borderColor: colors.buttonBorder, backgroundColor: colors.sheet },
  number: { alignItems: "center", justifyContent: "center", backgroundColor: colors.accent },
  freeNumber: { backgroundColor: colors.accentTint }
}));
