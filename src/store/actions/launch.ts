import { Platform } from 'react-native';
import { DAMAGED_RECORDS_TITLE, damagedRecordsMessage, launchFailure } from '../../content/operationWording';
import { deleteDeviceDatabase, openDeviceSql } from '../../services/device/database';
import { deviceFiles } from '../../services/device/files';
import { readSettings } from '../../services/device/settingsStorage';
import { openEngine, type Engine } from '../../services/engine';
import { openSqliteStore } from '../../services/storage/sqliteStore';
import { AppError } from '../../types/errors';
import { isDiskFull, toAppError } from '../../utils/errors';
import { createQueue } from '../../utils/queue';
import { messageOf } from '../../utils/wording';
import { useBrowsing } from '../browsing';
import { inform } from '../dialogs';
import { useGroupView } from '../groupView';
import { clearOverlays } from '../overlays';
import { useSession } from '../session';
import { useSettings } from '../settings';
import { hideToast } from '../toast';

const inTurn = createQueue();

const showLaunchFailure = (error: unknown): void => {
    const isKnown = error instanceof AppError || isDiskFull(error);
    useSession.setState({
        failure: isKnown ? toAppError(error) : launchFailure(messageOf(error), Platform.OS === 'web'),
    });
};

const openOnDevice = async (): Promise<Engine> => {
    const store = await openSqliteStore(await openDeviceSql());
    return openEngine(store, deviceFiles).catch(async (error: unknown) => {
        await store.close();
        throw error;
    });
};

export const openLibrary = (): Promise<void> =>
    inTurn(async () => {
        if (useSession.getState().engine) return;
        const [engine, settings] = await Promise.all([openOnDevice(), readSettings()]);
        useSettings.setState(settings);
        useGroupView.setState(engine.searching.viewAtLaunch);
        useSession.setState({ engine, failure: null });
        const { damagedCollections, commands } = engine;
        if (damagedCollections.size > 0) inform(DAMAGED_RECORDS_TITLE, damagedRecordsMessage(damagedCollections));
        // The first screen doesn't wait for the checks.
        setTimeout(() => void commands.runLaunchChecks(), 0);
    }).catch(showLaunchFailure);

export const closeLibrary = (): Promise<void> =>
    inTurn(async () => {
        await useSession.getState().engine?.close();
        useSession.setState(useSession.getInitialState());
        clearOverlays();
        useBrowsing.setState(useBrowsing.getInitialState());
        useGroupView.setState(useGroupView.getInitialState());
        hideToast();
    });

/** Replaces a damaged database with an empty one. The launch checks then find the app's own files again. */
export const startAfresh = (): Promise<void> =>
    closeLibrary().then(deleteDeviceDatabase).then(openLibrary, showLaunchFailure);
