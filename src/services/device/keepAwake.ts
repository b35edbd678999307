import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { newId } from '../../utils/ids';

/** A locked screen suspends the app. The work neither waits for the system's answer nor fails with it. */
export const keepAwakeDuring = async <T>(work: () => Promise<T>): Promise<T> => {
    const tag = newId();
    const activating = activateKeepAwakeAsync(tag).catch(() => undefined);
    try {
        return await work();
    } finally {
        activating.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
    }
};
