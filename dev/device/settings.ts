import {DEFAULT_SETTINGS, SETTINGS_STORAGE_KEY} from './defaults';
import {createEmitter} from './emitter';
import type {DeviceSettings} from './types';

export const settingsChanges = createEmitter<Partial<DeviceSettings>>();

export function getSettings(): DeviceSettings {
  const storedSettings = localStorage.getItem(SETTINGS_STORAGE_KEY) ?? '{}';
  return {...DEFAULT_SETTINGS, ...JSON.parse(storedSettings)};
}

export function updateSettings(changes: Partial<DeviceSettings>): void {
  localStorage.setItem(
    SETTINGS_STORAGE_KEY,
    JSON.stringify({...getSettings(), ...changes}),
  );
  settingsChanges.emit(changes);
}
