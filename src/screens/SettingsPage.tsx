import { Linking } from 'react-native';
import { CriteriaRows } from '../components/CriteriaRows';
import { FactRows } from '../components/FactRows';
import { OptionRow } from '../components/OptionRow';
import { PageFrame } from '../components/PageFrame';
import { RowGroup } from '../components/RowGroup';
import { SwitchRow } from '../components/SwitchRow';
import { ToolbarEditor } from '../components/ToolbarEditor';
import { NO_CRITERIA } from '../content/searchWording';
import { keysOf, SHORTCUTS } from '../content/shortcutList';
import { useNoticePermission } from '../hooks/useNoticePermission';
import { changeSettings } from '../store/actions/settings';
import { tidyLeftoverCopies } from '../store/actions/trash';
import { usePreferences } from '../store/preferences';
import { router } from '../store/router';
import { useShelf } from '../store/session';
import { COMMAND_KEY } from '../store/shortcuts';
import { showToast } from '../store/toast';
import { counted } from '../utils/wording';

export const SettingsPage = () => {
    const { defaultCriteria, notificationsOn } = usePreferences();
    const trashCount = useShelf((shelves) => shelves.trash.length);
    const [permission, askPermission] = useNoticePermission();
    const blocked = notificationsOn && (permission === 'denied' || permission === 'undetermined');

    return (
        <PageFrame scrolls title="Settings">
            <RowGroup heading="Files">
                <OptionRow
                    icon="trash-outline"
                    title="Trash"
                    detail={`${counted(trashCount, 'file')} to restore`}
                    onPress={() => router.navigate('Trash')}
                />
                <OptionRow
                    icon="documents-outline"
                    title="Leftover copies"
                    detail="Trash the app's copies of tracks that you removed"
                    onPress={tidyLeftoverCopies}
                />
            </RowGroup>
            <RowGroup heading="Default criteria">
                <CriteriaRows
                    criteria={defaultCriteria}
                    onChange={(chosen) =>
                        chosen.length > 0 ? changeSettings({ defaultCriteria: chosen }) : showToast(NO_CRITERIA)
                    }
                />
            </RowGroup>
            <RowGroup heading="Duplicates toolbar">
                <ToolbarEditor />
            </RowGroup>
            <RowGroup heading="When work finishes">
                {permission === 'unavailable' ? (
                    <OptionRow
                        icon="notifications-off-outline"
                        title="Notifications"
                        detail="Not available here. A toast shows instead."
                    />
                ) : (
                    <SwitchRow
                        icon="notifications-outline"
                        title="Notifications"
                        value={notificationsOn}
                        onChange={(on) => changeSettings({ notificationsOn: on })}
                    />
                )}
                {blocked && (
                    <OptionRow
                        icon="settings-outline"
                        title="Allow notifications"
                        detail="Until you do, only a toast shows. Tap here, or turn on Notifications for this app in your phone's settings."
                        onPress={permission === 'denied' ? () => void Linking.openSettings() : askPermission}
                    />
                )}
            </RowGroup>
            <FactRows
                heading="Keyboard shortcuts"
                facts={SHORTCUTS.map((shortcut) => [shortcut.does, keysOf(shortcut, COMMAND_KEY)])}
            />
        </PageFrame>
    );
};
