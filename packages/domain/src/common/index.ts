export * from "./arrays";
export * from "./dates";
export * from "./DomainError";
export * from "./limits";
export * from "./memoizeByIdentity";
export * from "./random";
export * from "./text";
export * from "./titleSchema";
