/** A device gives an app no chance to ask before it is closed. */
export function useUnloadGuard(_hasUnsavedChanges: boolean): void {}
