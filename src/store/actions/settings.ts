import { writeSettings } from '../../services/device/settingsFile';
import type { Settings } from '../../types/records';
import { usePreferences } from '../preferences';
import { action } from './running';

export const changeSettings = action(async (_engine, fields: Partial<Settings>) => {
    const before = usePreferences.getState();
    usePreferences.setState(fields);
    try {
        await writeSettings(usePreferences.getState());
    } catch (error) {
        usePreferences.setState(before);
        throw error;
    }
});
