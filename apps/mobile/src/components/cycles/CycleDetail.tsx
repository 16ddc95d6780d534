import { getAtpTable } from "@classcourt/domain";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { CycleContext } from "../../hooks/cycles/useCycle";
import { paths } from "../../navigation/paths";
import { spacing } from "../../theme";
import { Button, CONTENT_PADDING, EmptyState, Section } from "../ui";
import { AtpTableView } from "./AtpTableView";

/** A cycle's ATP table, in the right column of a tablet. */
export function CycleDetail({ group, cycle, paneWidth }: CycleContext & { paneWidth: number }): ReactElement {
  const table = getAtpTable(group, cycle);
  return (
    <>
      <View style={styles.header}>
        <Section
          title="ATP ranking"
          description={cycle.name}
          action={<Button label="Open cycle" onPress={() => router.push(paths.toCycle(cycle.id))} />}
        />
      </View>
      {table.rows.length > 0 ? (
        <AtpTableView cycle={cycle} table={table} basis="total" paneWidth={paneWidth} />
      ) : (
        <EmptyState
          icon="podium-outline"
          title="No session yet"
          message="Open the cycle to add a finished tournament to it."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { ...CONTENT_PADDING, paddingBottom: spacing.xs } });
