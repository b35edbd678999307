import { StyleSheet, View } from 'react-native';
import { forgetUnreachable, pickFolderAgain } from '../store/actions/folders';
import { openedEngine, useOperations, useSession } from '../store/session';
import { GUTTER } from '../theme/look';
import type { Operation } from '../types/records';
import { IconAction } from './IconAction';
import { OptionRow } from './OptionRow';
import { Pill } from './Pill';
import { PillRow } from './PillRow';
import { RowGroup } from './RowGroup';

const NAMES: Record<Operation['kind'], string> = {
    import: 'import',
    search: 'search',
    purge: 'purge',
    deadCheck: 'file check',
    export: 'export',
};

/** An operation that a kill cut short, and the folders that can't be read. */
export const LibraryAlerts = () => {
    const interrupted = useOperations((state) => state.interrupted);
    const folders = useSession((state) => state.unreachableFolders);
    if (!interrupted && folders.length === 0) return null;
    return (
        <View style={styles.alerts}>
            {interrupted && (
                <RowGroup>
                    <OptionRow
                        icon="alert-circle-outline"
                        title={`The last ${NAMES[interrupted.kind]} failed`}
                        detail={`${interrupted.error} What was done is kept.`}
                    >
                        <IconAction
                            icon="close"
                            label="Dismiss"
                            onPress={() => openedEngine().operations.state.setState({ interrupted: null })}
                        />
                    </OptionRow>
                </RowGroup>
            )}
            {folders.map((folder) => (
                <RowGroup key={folder.id}>
                    <OptionRow
                        icon="folder-outline"
                        title={`"${folder.name}" can't be read`}
                        detail="Its tracks keep their status and are never purged."
                    />
                    <View style={styles.buttons}>
                        <PillRow>
                            <Pill label="Forget" onPress={() => forgetUnreachable(folder)} />
                            <Pill tone="main" label="Pick again" onPress={() => pickFolderAgain(folder)} />
                        </PillRow>
                    </View>
                </RowGroup>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    alerts: { paddingHorizontal: GUTTER, paddingBottom: 8, gap: 10 },
    buttons: { padding: 14, paddingTop: 4 },
});
