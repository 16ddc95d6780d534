export * from "./groupStats";
export * from "./leaders";
export * from "./levelProposals";
export * from "./matchTotals";
export { OPPONENT_LEVELS, type OpponentLevel, type PlayerMatch } from "./playerMatches";
export * from "./playerStats";
export { countRefereeDuties, type PlayerSummary } from "./playerSummary";
export * from "./scope";
export * from "./standings";
