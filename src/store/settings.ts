import { create } from 'zustand';
import { DEFAULT_SETTINGS } from '../services/device/settingsStorage';
import type { Settings } from '../types/records';

export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);
