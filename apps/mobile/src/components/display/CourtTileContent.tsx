import { SIDES, type PlayerNames, type ReadyMatch, type Tournament } from "@classcourt/domain";
import type { ReactElement } from "react";
import { View } from "react-native";

import { bindInitial, formatMatchOrigin } from "../../messages/courtMessages";
import { createStyleHook, spacing } from "../../theme";
import { DisplayText } from "./DisplayText";
import { fitFontSize, type Size } from "./fitText";

/** Shares of the content's height (caption), of its width (score, referee) and of one player's half (name). */
const SHARES = { caption: 0.22, score: 0.2, referee: 0.66, name: 0.68 };

interface CaptionProps {
  origin: string;
  referee: string | undefined;
  box: Size;
}

function Caption({ origin, referee, box }: CaptionProps): ReactElement {
  const styles = useStyles();
  const refereeWidth = referee ? box.width * SHARES.referee : 0;
  const fitCaption = (text: string, width: number): number =>
    fitFontSize(text, { width, height: box.height - spacing.xs }, box.height * 0.55);
  return (
    <View style={[styles.line, styles.caption, { height: box.height }]}>
      <DisplayText
        variant="label"
        color="accentText"
        fontSize={fitCaption(origin, box.width - refereeWidth)}
        numberOfLines={2}
        flex
      >
        {origin}
      </DisplayText>
      {referee !== undefined && (
        <DisplayText
          align="right"
          fontSize={fitCaption(referee, refereeWidth)}
          style={{ width: refereeWidth }}
        >
          {referee}
        </DisplayText>
      )}
    </View>
  );
}

interface MatchContentProps {
  tournament: Tournament;
  match: ReadyMatch;
  names: PlayerNames;
  size: Size;
}

/** The two players on either side of the net, above a caption. */
export function MatchContent({ tournament, match, names, size }: MatchContentProps): ReactElement {
  const styles = useStyles();
  const { liveScore, refereeId } = match;
  const width = size.width - 2 * spacing.md;
  const height = (size.height * (1 - SHARES.caption)) / 2 - spacing.sm;
  const scoreBox = { width: liveScore ? width * SHARES.score : 0, height };
  const playerNames = SIDES.map((side) => bindInitial(names.getShortName(match[`player${side}Id`])));
  const nameFontSize = Math.min(
    ...playerNames.map((name) =>
      fitFontSize(name, { width: width - scoreBox.width, height }, height * SHARES.name)
    )
  );
  return (
    <View style={styles.fill}>
      {SIDES.map((side, index) => (
        <View key={side} style={[styles.line, styles.fill, index === 0 && styles.net]}>
          <DisplayText variant="score" fontSize={nameFontSize} flex>
            {playerNames[index]}
          </DisplayText>
          {liveScore && (
            <DisplayText
              variant="score"
              color="accentText"
              fontSize={fitFontSize("88", scoreBox)}
              align="right"
              style={[styles.score, { width: scoreBox.width }]}
            >
              {liveScore[`score${side}`]}
            </DisplayText>
          )}
        </View>
      ))}
      <Caption
        origin={bindInitial(formatMatchOrigin(tournament, match))}
        referee={refereeId && `Referee ${bindInitial(names.getShortName(refereeId))}`}
        box={{ width, height: size.height * SHARES.caption }}
      />
    </View>
  );
}

export function FreeContent({ size, caption }: { size: Size; caption: string }): ReactElement {
  const styles = useStyles();
  const box = { width: size.width - 2 * spacing.md, height: size.height / 3 };
  return (
    <View style={styles.free}>
      <DisplayText color="muted" fontSize={fitFontSize("Free", box)}>
        Free
      </DisplayText>
      <DisplayText variant="label" color="accentText" fontSize={fitFontSize(caption, box, box.height / 3)}>
        {caption}
      </DisplayText>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  fill: { flex: 1 },
  free: { flex: 1, justifyContent: "center", paddingHorizontal: spacing.md },
  line: { flexDirection: "row", alignItems: "center", paddingHorizontal: spacing.md },
  net: { borderBottomWidth: 2, borderColor: colors.cardBorder },
  score: { flexShrink: 0 },
  caption: { backgroundColor: colors.accentTint }
}));
