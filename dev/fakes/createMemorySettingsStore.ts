import type { SettingsStore } from '../../src/services/devices/settingsStore';

export interface MemorySettingsStore extends SettingsStore {
  items: Map<string, string>;
}

export function createMemorySettingsStore(): MemorySettingsStore {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async key => void items.delete(key),
    clear: async () => items.clear(),
  };
}
