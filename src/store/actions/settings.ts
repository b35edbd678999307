import { writeSettings } from '../../services/device/settingsStorage';
import type { Settings } from '../../types/settings';
import { useSettings } from '../settings';
import { action } from './running';

export const changeSettings = action(async (_engine, fields: Partial<Settings>) => {
    const before = useSettings.getState();
    useSettings.setState(fields);
    try {
        await writeSettings(useSettings.getState());
    } catch (error) {
        useSettings.setState(before);
        throw error;
    }
});
