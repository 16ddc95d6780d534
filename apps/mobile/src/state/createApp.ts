import { DomainError, type Group } from "@classcourt/domain";
import { createStore, type StoreApi } from "zustand";
import * as v from "valibot";

import type { Services } from "../services/Services";
import { isSettingsKey } from "../storage/records";
import { createRepository, type Repository, type StoredData } from "../storage/repository";
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from "../storage/settings";
import { StorageError } from "../storage/StorageError";
import { createWriteQueue, type EnqueueWrite } from "./writeQueue";

export interface AppState extends StoredData {
  /** "blocked" while another browser tab holds the data. */
  loadStatus: "loading" | "blocked" | "ready" | "failed";
  pendingWriteCount: number;
}

/** What every command receives. Each write is queued, and `state` changes only after it succeeds. */
export interface App {
  services: Services;
  repository: Repository;
  state: StoreApi<AppState>;
  enqueueWrite: EnqueueWrite;
  loadData(): Promise<void>;
  addGroup(group: Group): Promise<void>;
  /** `reduce` reads the state left by the previous write. Resolves to the saved group. */
  updateGroup(groupId: string, reduce: (group: Group) => Group, coalesceKey?: string): Promise<Group>;
  removeGroup(groupId: string): Promise<void>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export function createApp(services: Services): App {
  const repository = createRepository(services.store);
  const state = createStore<AppState>(() => ({
    loadStatus: "loading",
    pendingWriteCount: 0,
    settings: DEFAULT_SETTINGS,
    groups: [],
    unreadableRecords: [],
    isErased: false
  }));
  const enqueueWrite = createWriteQueue((pendingWriteCount) => state.setState({ pendingWriteCount }));

  function listOtherGroups(groupId: string): Group[] {
    return state.getState().groups.filter(({ id }) => id !== groupId);
  }

  async function saveGroup(group: Group): Promise<void> {
    await repository.saveGroup(group);
    state.setState({ groups: [...listOtherGroups(group.id), group] });
  }

  return {
    services,
    repository,
    state,
    enqueueWrite,
    async loadData() {
      try {
        await services.instanceLock.acquireLock(() => state.setState({ loadStatus: "blocked" }));
        state.setState({ ...(await repository.loadData()), loadStatus: "ready" });
      } catch {
        state.setState({ loadStatus: "failed" });
      }
    },
    addGroup: (group) => enqueueWrite(() => saveGroup(group)),
    updateGroup: (groupId, reduce, coalesceKey) =>
      enqueueWrite(async () => {
        const group = state.getState().groups.find(({ id }) => id === groupId);
        if (!group) throw new DomainError("groupNotFound", { groupId }, `no group has groupId ${groupId}`);
        const nextGroup = reduce(group);
        if (nextGroup !== group) await saveGroup(nextGroup);
        return nextGroup;
      }, coalesceKey),
    removeGroup: (groupId) =>
      enqueueWrite(async () => {
        await repository.removeGroup(groupId);
        state.setState({ groups: listOtherGroups(groupId) });
      }),
    updateSettings: (changes) =>
      enqueueWrite(async () => {
        const key = state.getState().unreadableRecords.find((record) => isSettingsKey(record.key))?.key;
        if (key)
          throw new StorageError(
            "settingsUnreadable",
            { key },
            `record "${key}" is unreadable and must not be overwritten`
          );
        const settings = v.parse(settingsSchema, { ...state.getState().settings, ...changes });
        await repository.saveSettings(settings);
        state.setState({ settings });
      })
  };
}
