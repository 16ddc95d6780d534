/** An installed app holds its bundle, so it needs no offline cache. */
export function enableOfflineUse(): void {}
