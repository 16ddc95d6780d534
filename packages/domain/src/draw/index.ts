export type { PoolDraw } from "./balanceGenders";
export { getDrawOrder } from "./drawOrder";
export * from "./drawPools";
export * from "./errors";
export * from "./playerCount";
export * from "./poolSizes";
export * from "./schema";
export * from "./setupPreferences";
export { splitPlayers } from "./splitPlayers";
