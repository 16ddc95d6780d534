import type { ReactElement } from "react";
import { Image, StyleSheet } from "react-native";

import { radius, spacing } from "../../theme";

export function Logo(): ReactElement {
  return <Image aria-hidden source={require("../../../assets/logo.png")} style={styles.logo} />;
}

const styles = StyleSheet.create({
  logo: { width: 36, height: 36, marginHorizontal: spacing.md, borderRadius: radius.md }
});
