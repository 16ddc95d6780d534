import { formatCount, type FinalPhaseRoute } from "@classcourt/domain";
import type { ReactElement } from "react";
import { View } from "react-native";

import { createStyleHook, radius, solidBorder, spacing } from "../../../theme";
import { AppText, Card, Icon, Row } from "../../ui";

const ORIGIN_NOUNS = {
  qualifiers: "qualifier",
  firstRoundLosers: "round-1 loser",
  nonQualifiers: "non-qualifier"
};

const DESTINATIONS = {
  main: { label: "Main bracket", icon: "trophy-outline" },
  repechage: { label: "Repechage", icon: "arrow-up-circle-outline" },
  consolation: { label: "Consolation", icon: "git-network-outline" },
  placement: { label: "Placement", icon: "podium-outline" },
  ranking: { label: "Finished", icon: "flag-outline" }
} as const;

function RouteRow({ route: { origin, playerCount, destination } }: { route: FinalPhaseRoute }): ReactElement {
  const styles = useStyles();
  const originLabel = formatCount(playerCount, ORIGIN_NOUNS[origin]);
  const { label, icon } = DESTINATIONS[destination];
  const hasMatches = destination !== "ranking";
  const color = hasMatches ? "accentText" : "muted";
  return (
    <Row accessible role="img" aria-label={`${originLabel}: ${label}`} gap="none" align="stretch">
      <Row style={[styles.node, styles.origin]}>
        <AppText variant="caption">{originLabel}</AppText>
      </Row>
      <Row gap="none" style={styles.connector}>
        <View style={[styles.line, hasMatches && styles.activeLine]} />
        <Icon name="caret-forward" size={12} color={color} />
      </Row>
      <Row gap="xs" style={[styles.node, hasMatches ? styles.activeDestination : styles.destination]}>
        <Icon name={icon} size={16} color={color} />
        <AppText variant="caption" color={color}>
          {label}
        </AppText>
      </Row>
    </Row>
  );
}

export function RouteDiagram({ title, routes }: { title: string; routes: FinalPhaseRoute[] }): ReactElement {
  return (
    <Card padding="compact" style={useStyles().card}>
      <AppText variant="label" color="muted">
        {title}
      </AppText>
      {routes.map((route) => (
        <RouteRow key={route.origin} route={route} />
      ))}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { backgroundColor: colors.sheet, borderColor: colors.divider },
  node: {
    flex: 5,
    minHeight: 36,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    ...solidBorder,
    borderRadius: radius.sm
  },
  origin: { borderColor: colors.cardBorder, backgroundColor: colors.card },
  destination: { borderColor: colors.controlBorder, borderStyle: "dashed" },
  activeDestination: { borderColor: colors.accentBorder, backgroundColor: colors.accentTint },
  connector: { flex: 1 },
  line: { flex: 1, height: 2, marginRight: -spacing.xs, backgroundColor: colors.muted },
  activeLine: { backgroundColor: colors.accentText }
}));
