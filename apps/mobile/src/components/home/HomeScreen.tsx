import { router } from "expo-router";
import type { ReactElement } from "react";

import { paths } from "../../navigation/paths";
import { Logo } from "../shell/Logo";
import { IconButton, Screen } from "../ui";

export function HomeScreen(): ReactElement {
  return (
    <Screen
      title="ClassCourt"
      leading={<Logo />}
      actions={
        <IconButton icon="settings-outline" label="Settings" onPress={() => router.push(paths.settings)} />
      }
    >
      {null}
    </Screen>
  );
}
