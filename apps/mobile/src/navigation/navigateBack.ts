import { router } from "expo-router";

import { paths } from "./paths";

export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(paths.home);
}
