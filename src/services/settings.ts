import type { Language } from '../domain/language';
import type { ServiceContext } from './context';

/** A JSON value in the settings store. A feature declares its own. */
export interface Setting<Value> {
  key: string;
  defaultValue: Value;
}

export const LANGUAGE_SETTING: Setting<Language> = {
  key: 'language',
  defaultValue: 'hi',
};

export const NOTIFICATIONS_SETTING: Setting<boolean> = {
  key: 'areNotificationsEnabled',
  defaultValue: true,
};

/** Null while the app PIN is off. */
export const PIN_SETTING: Setting<{ salt: string; hash: string } | null> = {
  key: 'pin',
  defaultValue: null,
};

export async function readSetting<Value>(
  { settingsStore }: ServiceContext,
  { key, defaultValue }: Setting<Value>,
): Promise<Value> {
  const stored = await settingsStore.getItem(key);
  return stored === null ? defaultValue : JSON.parse(stored);
}

export async function writeSetting<Value>(
  { settingsStore, events }: ServiceContext,
  { key }: Setting<Value>,
  value: Value,
): Promise<void> {
  await settingsStore.setItem(key, JSON.stringify(value));
  events.emit('change', ['settings']);
}
