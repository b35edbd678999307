import { create } from 'zustand';
import { DEFAULT_SETTINGS } from '../services/device/settingsFile';
import type { Settings } from '../types/records';

export const usePreferences = create<Settings>(() => DEFAULT_SETTINGS);
