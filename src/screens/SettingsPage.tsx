import { Linking } from 'react-native';
import { CriteriaRows } from '../components/controls/CriteriaRows';
import { OptionRow } from '../components/controls/OptionRow';
import { SwitchRow } from '../components/controls/SwitchRow';
import { ToolbarEditor } from '../components/controls/ToolbarEditor';
import { FactRows } from '../components/display/FactRows';
import { PageFrame } from '../components/display/PageFrame';
import { RowGroup } from '../components/display/RowGroup';
import { NO_CRITERIA } from '../content/searchWording';
import { keysOf, SHORTCUTS } from '../content/shortcutList';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { changeSettings } from '../store/actions/settings';
import { confirmTrashLeftovers } from '../store/actions/trash';
import { router } from '../store/router';
import { useCatalog } from '../store/session';
import { useSettings } from '../store/settings';
import { COMMAND_KEY } from '../store/shortcuts';
import { showToast } from '../store/toast';
import { pluralize } from '../utils/wording';

export const SettingsPage = () => {
    const { defaultCriteria, notificationsOn } = useSettings();
    const trashCount = useCatalog((state) => state.trash.length);
    const [permission, askPermission] = useNotificationPermission();
    const blocked = notificationsOn && (permission === 'denied' || permission === 'undetermined');

    return (
        <PageFrame scrolls title="Settings">
            <RowGroup heading="Files">
                <OptionRow
                    icon="trash-outline"
                    title="Trash"
                    detail={`${pluralize(trashCount, 'file')} to restore`}
                    onPress={() => router.navigate('Trash')}
                />
                <OptionRow
                    icon="documents-outline"
                    title="Leftover copies"
                    detail="Trash the app's copies of tracks that you removed"
                    onPress={confirmTrashLeftovers}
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
