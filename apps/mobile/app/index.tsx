import { useEffect, type ReactElement } from "react";

import { preloadScreens } from "../src/components/deferScreen";
import { HomeScreen } from "../src/components/home/HomeScreen";

export default function HomeRoute(): ReactElement {
  useEffect(() => preloadScreens(), []);
  return <HomeScreen />;
}
