// Every screen but Home. The web build loads this module as one chunk, after Home has rendered.
export { SettingsScreen } from "./settings/SettingsScreen";
export { BoardScreen } from "./board/BoardScreen";
export { GymDisplayScreen } from "./display/GymDisplayScreen";
export { RankingScreen } from "./ranking/RankingScreen";
export { CycleScreen } from "./cycles/CycleScreen";
export { CyclesScreen } from "./cycles/CyclesScreen";
export { GroupStatsScreen } from "./stats/GroupStatsScreen";
export { PlayerStatsScreen } from "./stats/PlayerStatsScreen";
export { BackupsScreen } from "./backups/BackupsScreen";
export { GroupScreen } from "./group/GroupScreen";
export { NewGroupScreen } from "./group/NewGroupScreen";
export { PlayerEditorScreen } from "./group/PlayerEditorScreen";
export { ImportExportScreen } from "./import/ImportExportScreen";
export { PasteListScreen } from "./import/PasteListScreen";
export { SetupScreen } from "./setup/SetupScreen";
export { ChallengesScreen } from "./ladder/ChallengesScreen";
