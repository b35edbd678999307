import { Platform } from 'react-native';
import { openDeviceSql } from '../../services/device/database';
import { deviceFiles } from '../../services/device/files';
import { readSettings } from '../../services/device/settingsFile';
import { openEngine, runLaunchChecks } from '../../services/engine';
import { openSqliteStore } from '../../services/storage/sqliteStore';
import { createQueue } from '../../utils/queue';
import { messageOf } from '../../utils/wording';
import { useBrowsing } from '../browsing';
import { useDialog } from '../dialogs';
import { usePreferences } from '../preferences';
import { useSession } from '../session';
import { hideToast } from '../toast';
import { refreshFolders } from './running';

const inTurn = createQueue();

const HINT = Platform.OS === 'web' ? 'If the app is open in another tab, close that tab and reload this one. ' : '';

export const openLibrary = (): Promise<void> =>
    inTurn(async () => {
        if (useSession.getState().engine) return;
        try {
            const [engine, settings] = await Promise.all([
                openDeviceSql()
                    .then(openSqliteStore)
                    .then((store) => openEngine(store, deviceFiles)),
                readSettings(),
            ]);
            usePreferences.setState(settings);
            useSession.setState({ engine, failure: null });
            // The first screen doesn't wait for the checks.
            setTimeout(() => void refreshFolders(engine).then(() => runLaunchChecks(engine)), 0);
        } catch (error) {
            useSession.setState({ failure: `${HINT}Nothing was changed. (${messageOf(error)})` });
        }
    });

export const closeLibrary = (): Promise<void> =>
    inTurn(async () => {
        await useSession.getState().engine?.close();
        useSession.setState(useSession.getInitialState());
        useDialog.setState(useDialog.getInitialState());
        hideToast();
        useBrowsing.setState(useBrowsing.getInitialState());
    });
