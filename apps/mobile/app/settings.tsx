import { deferScreen } from "../src/components/deferScreen";

export default deferScreen("SettingsScreen");
