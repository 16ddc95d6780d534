import { SIDES, type PlayerNames, type ReadyMatch, type Size, type Tournament } from "@classcourt/domain";
import type { ReactElement } from "react";
import { View } from "react-native";

import { bindInitials, formatMatchOrigin } from "../../messages/courtMessages";
import { createStyleHook, spacing } from "../../theme";
import { DisplayText } from "./DisplayText";
import { fitFontSize } from "./fitText";

/** Fractions of the content's height (captions), of its width (score) and of one player's half (name). */
const FRACTIONS = { oneLineCaption: 0.2, twoLineCaption: 0.3, score: 0.2, name: 0.72 };
const CAPTION_PADDING_LINES = 0.3;

function Caption({ lines, box }: { lines: string[]; box: Size }): ReactElement {
  const styles = useStyles();
  const lineBox = { width: box.width, height: box.height / (lines.length + CAPTION_PADDING_LINES) };
  const fontSize = Math.min(...lines.map((line) => fitFontSize(line, lineBox)));
  return (
    <View style={[styles.caption, { height: box.height }]}>
      {lines.map((line, index) => (
        <DisplayText
          key={index}
          variant="label"
          color={index === 0 ? "accentText" : "text"}
          fontSize={fontSize}
          numberOfLines={1}
        >
          {line}
        </DisplayText>
      ))}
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
  const captionLines = [
    formatMatchOrigin(tournament, match),
    ...(refereeId ? [`Referee: ${names.getShortName(refereeId)}`] : [])
  ];
  const captionHeight = size.height * (refereeId ? FRACTIONS.twoLineCaption : FRACTIONS.oneLineCaption);
  const height = (size.height - captionHeight) / 2 - spacing.sm;
  const scoreBox = { width: liveScore ? width * FRACTIONS.score : 0, height };
  const playerNames = SIDES.map((side) => bindInitials(names.getShortName(match[`player${side}Id`])));
  const nameFontSize = Math.min(
    ...playerNames.map((name) =>
      fitFontSize(name, { width: width - scoreBox.width, height }, height * FRACTIONS.name)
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
      <Caption lines={captionLines} box={{ width, height: captionHeight }} />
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
  caption: { justifyContent: "center", paddingHorizontal: spacing.md, backgroundColor: colors.accentTint }
}));
