/** Key-value storage. A `set` or `remove` applies wholly or not at all. */
export interface Store {
  /** Undefined when only the disk limits the size. */
  quotaBytes?: number;
  get(key: string): Promise<string | null>;
  /** Rejects with `StorageFull` when `value` does not fit. */
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  listKeys(): Promise<readonly string[]>;
}

export class StorageFull extends Error {
  override readonly name = "StorageFull";

  constructor(key: string, options?: ErrorOptions) {
    super(`storage quota exceeded while writing key "${key}"`, options);
  }
}
