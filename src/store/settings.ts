import { create } from 'zustand';
import { DEFAULT_SETTINGS } from '../services/device/settingsStorage';
import type { Settings } from '../types/settings';

export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);
